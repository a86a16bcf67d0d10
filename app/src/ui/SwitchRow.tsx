import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './Row';
import { themedStyles } from './theme';
import { radius } from './tokens';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...words }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row
      {...words}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.off },
  on: { alignItems: 'flex-end', backgroundColor: colors.ink },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.background },
}));
