import type { Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { Cover } from './Cover';

/** Three small covers, with blanks where there are fewer. */
export function CoverStrip({ works, width }: { works: Work[]; width: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {[works[0], works[1], works[2]].map((work, place) =>
        work ? (
          <Cover key={place} work={work} width={width} />
        ) : (
          <View key={place} style={[styles.blank, { width }]} />
        ),
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  blank: { aspectRatio: 2 / 3, borderRadius: radius.cover, backgroundColor: colors.raised },
}));
