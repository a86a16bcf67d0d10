import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/components/cover/Cover';
import type { CoverSubject } from '@/components/cover/palette';
import { useContentWidth } from '@/ui/layout';
import { space } from '@/ui/tokens';

// The years only pick each cover's colours and motif.
const KINDS: CoverSubject[] = [
  { type: 'film', title: 'Films', releaseYear: 1912 },
  { type: 'series', title: 'Series', releaseYear: 1990 },
  { type: 'music', title: 'Music', releaseYear: 1908 },
  { type: 'book', title: 'Books', releaseYear: 1920 },
];

export function Shelf(): ReactNode {
  const width = (Math.min(400, useContentWidth() - 2 * space.l) - 3 * space.s) / KINDS.length;
  return (
    <View style={styles.shelf}>
      {KINDS.map((kind) => (
        <Cover key={kind.type} work={kind} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
});
