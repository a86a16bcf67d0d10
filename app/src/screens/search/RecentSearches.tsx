import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRecentSearches } from '@/data/recent-searches';
import { Chip } from '@/ui/Chip';
import { ChipStrip } from '@/ui/ChipStrip';
import { ClockIcon, XIcon } from '@/ui/icons';
import { space } from '@/ui/tokens';

export function RecentSearches({ onPick }: { onPick: (search: string) => void }): ReactNode {
  const { searches, clear } = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <ChipStrip label="Recent searches" style={styles.strip}>
      {searches.map((search) => (
        <Chip key={search} label={search} icon={ClockIcon} onPress={() => onPick(search)} />
      ))}
      <Chip label="Clear" aria-label="Clear recent searches" icon={XIcon} onPress={clear} />
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: space.xs, marginBottom: -space.m },
});
