import type { ReactNode } from 'react';
import { shareLink } from '@/device/share';
import { IconButton } from './IconButton';
import { ShareIcon } from './icons';

export function ShareButton({ title, path }: { title: string; path: string }): ReactNode {
  return <IconButton label="Share" glyph={ShareIcon} onPress={() => shareLink(title, path)} />;
}
