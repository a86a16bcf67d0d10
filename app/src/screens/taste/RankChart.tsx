import type { ReactNode } from 'react';
import { View } from 'react-native';
import { counted, formatNumber } from '@/components/words';
import { layout } from '@/ui/layout';
import { SectionTitle } from '@/ui/SectionTitle';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';

interface Bar {
  name: string;
  count: number;
  href: string;
}

export function RankChart({ title, bars }: { title: string; bars: Bar[] }): ReactNode {
  const styles = useStyles();
  if (bars.length === 0) return null;
  const longest = Math.max(...bars.map(({ count }) => count));
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {bars.map(({ name, count, href }) => (
        <Tappable
          key={href}
          href={href}
          aria-label={`${name}: ${counted(count, 'record')}`}
          style={[layout.gutter, layout.tightStack]}
        >
          <View style={layout.row}>
            <Text numberOfLines={1} style={layout.fill}>
              {name}
            </Text>
            <Text variant="small" tone="muted">
              {formatNumber(count)}
            </Text>
          </View>
          <View style={[styles.bar, { width: `${(100 * count) / longest}%` }]} />
        </Tappable>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: 5, borderRadius: radius.round, backgroundColor: colors.muted },
}));
