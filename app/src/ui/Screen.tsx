import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/device/online';
import { setPageTitle } from '@/device/page-title';
import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { ChevronLeftIcon, WifiOffIcon, XIcon } from './icons';
import { layout } from './layout';
import { goBack } from './navigation';
import { Text } from './Text';
import { themedStyles } from './theme';
import { READABLE_WIDTH, space } from './tokens';

interface Props {
  title: string;
  /** A tab or a gate has a large title. A page has Back, and a form has Close. */
  kind?: 'tab' | 'gate' | 'page' | 'form';
  /** The content shows the title in its own way, so the bar keeps it for screen readers alone. */
  untitled?: boolean;
  actions?: ReactNode;
  /** The colour behind the status bar and the top bar. */
  tint?: string;
  children: ReactNode;
}

export function Screen({
  title,
  kind = 'page',
  untitled,
  actions,
  tint,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const focused = useIsFocused();
  const isRoot = kind === 'tab' || kind === 'gate';

  useEffect(() => {
    if (focused) setPageTitle(title);
  }, [focused, title]);

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <View style={[styles.column, kind !== 'tab' && { paddingBottom: insets.bottom }]}>
        <View style={{ paddingTop: insets.top, backgroundColor: tint }}>
          <View style={[styles.bar, isRoot && untitled && styles.emptyBar]}>
            {kind === 'page' && (
              <IconButton label="Back" glyph={ChevronLeftIcon} size={24} onPress={goBack} />
            )}
            {kind === 'form' && <IconButton label="Close" glyph={XIcon} onPress={goBack} />}
            <View style={layout.fill}>
              <Text
                level={1}
                variant={isRoot ? 'display' : 'heading'}
                numberOfLines={1}
                unseen={untitled}
                style={isRoot && !untitled && styles.largeTitle}
              >
                {title}
              </Text>
            </View>
            {actions}
          </View>
          <View aria-live="polite" style={layout.gutter}>
            {!online && (
              <Banner icon={WifiOffIcon} label="Offline" detail="Showing what was last loaded" />
            )}
          </View>
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: READABLE_WIDTH },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.xs },
  emptyBar: { minHeight: space.l },
  largeTitle: { paddingHorizontal: space.m, paddingTop: space.xs },
}));
