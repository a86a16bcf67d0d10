import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { layout } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

export function Banner({
  icon,
  label,
  detail,
}: {
  icon: Glyph;
  label: string;
  detail?: string;
}): ReactNode {
  return (
    <View style={[layout.wrap, useStyles().banner]}>
      <Icon glyph={icon} size={16} />
      <Text variant="small" bold>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    marginVertical: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));
