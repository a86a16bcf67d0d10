import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/ui/Icon';
import { HouseIcon, SearchIcon, SquarePlusIcon, UserIcon } from '@/ui/icons';
import { RAIL_WIDTH } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

export const TABS = [
  { name: 'index', href: '/', label: 'Home', icon: HouseIcon },
  { name: 'upload', href: '/upload', label: 'Upload', icon: SquarePlusIcon },
  { name: 'search', href: '/search', label: 'Search', icon: SearchIcon },
  { name: 'profile', href: '/profile', label: 'Profile', icon: UserIcon },
];

interface Props {
  shape: 'bar' | 'rail';
  current?: string;
  onOpen: (tab: (typeof TABS)[number]) => void;
}

export function MainNav({ shape, current, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[
        styles[shape],
        shape === 'bar' ? { paddingBottom: insets.bottom } : { paddingTop: insets.top + space.s },
      ]}
    >
      {TABS.map((tab) => {
        const selected = tab.name === current;
        const tone = selected ? 'ink' : 'muted';
        return (
          <Tappable
            key={tab.name}
            href={tab.href}
            onPress={() => onOpen(tab)}
            aria-current={selected && 'page'}
            accessibilityState={{ selected }}
            style={[styles.tab, shape === 'bar' && styles.barTab]}
          >
            <Icon glyph={tab.icon} size={22} tone={tone} />
            <Text variant="caption" tone={tone} bold={selected} maxFontSizeMultiplier={1.5}>
              {tab.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line },
  rail: { width: RAIL_WIDTH, gap: space.m, borderRightWidth: 1, borderColor: colors.line },
  tab: { alignItems: 'center', gap: 2, minHeight: 56 },
  barTab: { flex: 1 },
}));
