import type { ComponentProps, ReactNode } from 'react';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';

type Props = TappableProps & ComponentProps<typeof Icon> & { label: string };

export function IconButton({
  label,
  glyph,
  size = 22,
  tone,
  filled,
  style,
  ...props
}: Props): ReactNode {
  return (
    <Tappable aria-label={label} style={[layout.centred, style]} {...props}>
      <Icon glyph={glyph} size={size} tone={tone} filled={filled} />
    </Tappable>
  );
}
