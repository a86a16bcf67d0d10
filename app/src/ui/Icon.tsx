import { memo, type ReactNode } from 'react';
import type { Glyph } from './icons';
import { useColors } from './theme';
import type { Colors } from './tokens';

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: keyof Colors;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  tone = 'ink',
  filled,
}: Props): ReactNode {
  const color = useColors()[tone];
  return (
    <Drawing
      aria-hidden
      size={size}
      color={color}
      fill={filled ? color : 'none'}
      strokeWidth={1.75}
    />
  );
});
