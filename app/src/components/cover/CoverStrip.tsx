import type { Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { Cover } from './Cover';

interface Props {
  works: Work[];
  places?: number;
  width: number;
}

/** Small covers side by side, with a blank in each place that has no work. */
export function CoverStrip({ works, places = 3, width }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {Array.from({ length: places }, (_, place) => works[place]).map((work, place) =>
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
