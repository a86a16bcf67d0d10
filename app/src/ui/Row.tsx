import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { ChevronRightIcon, type Glyph } from './icons';
import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { space } from './tokens';

export interface RowProps extends TappableProps {
  label: string;
  detail?: string;
  icon?: Glyph;
  danger?: boolean;
  trailing?: ReactNode;
}

/** A line of a menu or of settings. */
export function Row({ label, detail, icon, danger, trailing, ...props }: RowProps): ReactNode {
  const tone = danger ? 'accent' : 'ink';
  return (
    <Tappable {...props} style={[layout.row, styles.row]}>
      {icon && <Icon glyph={icon} tone={tone} />}
      <View style={layout.fill}>
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (props.href ? <Icon glyph={ChevronRightIcon} size={18} tone="muted" /> : null)}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.l, paddingVertical: space.s },
});
