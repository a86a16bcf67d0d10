import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from './theme';
import { radius } from './tokens';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.line },
  done: { height: 6, minWidth: 6, borderRadius: radius.round, backgroundColor: colors.ink },
}));
