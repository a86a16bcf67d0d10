import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { EllipsisIcon } from './icons';
import { openMenu, type MenuItem } from './sheets/menu';

interface Props {
  title: string;
  items: (MenuItem | false)[];
  tone?: 'muted';
}

export function MenuButton({ title, items, tone }: Props): ReactNode {
  return (
    <IconButton
      label={`${title} options`}
      glyph={EllipsisIcon}
      tone={tone}
      onPress={() => openMenu(title, items)}
    />
  );
}
