import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { Toaster, type ToastPosition } from 'sonner-native';
import { ToastActionStyle } from '@/device/toast';
import { useColors } from './theme';
import { radius, space, TARGET, TYPE } from './tokens';

const ABOVE_TAB_BAR = 72;
// The library's own animations do not run on the web.
const FADE = { enter: FadeIn.duration(150), exit: FadeOut.duration(150) };

const ACTION = { ...TYPE.label, padding: space.m, textDecorationLine: 'underline' } as const;

export function Toasts({ position }: { position: ToastPosition }): ReactNode {
  const colors = useColors();
  return (
    <View aria-live="polite" style={[StyleSheet.absoluteFill, styles.layer]}>
      <ToastActionStyle value={{ ...ACTION, color: colors.background }}>
        <Toaster
          position={position}
          offset={position === 'bottom-center' ? ABOVE_TAB_BAR : space.l}
          visibleToasts={2}
          animation={FADE}
          icons={{ info: <></> }}
          toastOptions={{
            style: {
              paddingVertical: space.xs,
              borderRadius: radius.control,
              backgroundColor: colors.ink,
            },
            textContainerStyle: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET },
            titleStyle: { ...TYPE.body, flex: 1, fontWeight: '400', color: colors.background },
            buttonsStyle: { marginTop: 0 },
          }}
        />
      </ToastActionStyle>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { maxWidth: 480, marginHorizontal: 'auto', pointerEvents: 'box-none' },
});
