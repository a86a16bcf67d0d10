import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

/** A card with a large picture, a row with a small or a round one, or a grid of pictures. */
export type SkeletonShape = 'card' | 'row' | 'round' | 'grid';

export function SkeletonLine({ shape }: { shape: SkeletonShape }): ReactNode {
  const styles = useStyles();
  const picture = <View style={[styles.bone, styles[shape]]} />;
  return (
    <View style={styles.item}>
      {picture}
      {shape === 'grid' ? (
        <>
          {picture}
          {picture}
        </>
      ) : (
        <View style={styles.lines}>
          <View style={[styles.bone, styles.title]} />
          <View style={[styles.bone, styles.detail]} />
        </View>
      )}
    </View>
  );
}

export function Skeleton({
  shape,
  count = 4,
}: {
  shape: SkeletonShape;
  count?: number;
}): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <SkeletonLine key={index} shape={shape} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  bone: { borderRadius: radius.cover, backgroundColor: colors.raised },
  card: { width: 76, height: 114, marginVertical: space.l },
  row: { width: 44, height: 66 },
  round: { width: 44, height: 44, borderRadius: radius.round },
  grid: { flex: 1, aspectRatio: 2 / 3 },
  lines: { flex: 1, gap: space.s },
  title: { width: '65%', height: 16 },
  detail: { width: '40%', height: 12 },
}));
