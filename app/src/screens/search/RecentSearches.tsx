import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRecentSearches } from '@/data/recent-searches';
import { Chip } from '@/ui/Chip';
import { ClockIcon, XIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { space } from '@/ui/tokens';

export function RecentSearches({ onPick }: { onPick: (search: string) => void }): ReactNode {
  const { searches, clear } = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Recent searches"
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[layout.tightRow, layout.gutter]}
    >
      {searches.map((search) => (
        <Chip key={search} label={search} icon={ClockIcon} onPress={() => onPick(search)} />
      ))}
      <Chip label="Clear" aria-label="Clear recent searches" icon={XIcon} onPress={clear} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginTop: space.xs, marginBottom: -space.m },
});
