import { usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { catchLostFocus } from '@/device/keys';
import { useReducedMotion } from '@/device/motion';
import { IconButton } from '../IconButton';
import { XIcon } from '../icons';
import { layout, useIsWide } from '../layout';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { Toasts } from '../Toasts';
import { radius, space } from '../tokens';
import { useSettled } from '../use-settled';
import { closeSheet, sheetAtom } from './sheet';

const DOUBLE_TAP_MS = 300;

/** Shows the open sheet. It holds the toasts too, since nothing outside a modal can lie over it. */
export function SheetHost(): ReactNode {
  const styles = useStyles();
  const sheet = useAtomValue(sheetAtom);
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const still = useReducedMotion();
  const pathname = usePathname();
  // The second tap of a double tap must not close the sheet, nor answer its question.
  const settled = useSettled(sheet, DOUBLE_TAP_MS) === sheet;
  const closeButton = useRef<View>(null);
  useEffect(closeSheet, [pathname]);
  useEffect(() => catchLostFocus(closeButton.current), [sheet]);

  if (!sheet) return <Toasts position="bottom-center" />;
  return (
    <Modal
      aria-label={sheet.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={still ? 'none' : 'fade'}
      onRequestClose={closeSheet}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.wideScrim, { paddingTop: insets.top + space.xxl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            // Or a browser would click whatever lies under the finger.
            event.preventDefault();
            closeSheet();
          }}
        />
        <View
          style={[
            styles.sheet,
            wide && styles.wideSheet,
            { paddingBottom: insets.bottom + space.l },
          ]}
        >
          <View style={[layout.row, styles.head]}>
            <Text variant="heading" level={1} numberOfLines={2} style={layout.fill}>
              {sheet.title}
            </Text>
            <IconButton ref={closeButton} label="Close" glyph={XIcon} onPress={closeSheet} />
          </View>
          <ScrollView key={sheet.title} keyboardShouldPersistTaps="handled">
            {sheet.content}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {!settled && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />}
      <Toasts position="top-center" />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: '#00000080',
  },
  wideScrim: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  wideSheet: { marginBottom: space.xxl, borderRadius: radius.sheet, borderWidth: 1 },
  head: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.s },
}));
