import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius } from './tokens';

interface Props extends TappableProps {
  label: string;
  icon?: Glyph;
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'background' : 'ink';
  return (
    <Tappable aria-checked={props.role && selected} style={[styles.target, style]} {...props}>
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon glyph={icon} size={15} tone={tone} />}
        <Text variant="small" tone={tone} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: 11,
    borderRadius: radius.round,
    // It lets a tinted page show through, where `raised` can vanish.
    backgroundColor: `${colors.off}44`,
  },
  selected: { backgroundColor: colors.ink },
}));
