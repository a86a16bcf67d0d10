import { atom, useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Chip } from '@/ui/Chip';
import { EyeOffIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';

const uncoveredAtom = atom<string[]>([]);

interface Props {
  /** One tap uncovers this post and its comments wherever they show. */
  post: { id: string; spoiler: boolean };
  children: ReactNode;
}

/** Covered text is not drawn at all, so a screen reader cannot give it away. */
export const Spoiler = ({ post, children }: Props): ReactNode =>
  post.spoiler ? <Covered post={post}>{children}</Covered> : children;

function Covered({ post, children }: Props): ReactNode {
  const [uncovered, setUncovered] = useAtom(uncoveredAtom);
  if (uncovered.includes(post.id)) return children;
  return (
    <Chip
      label="Spoiler · tap to show"
      icon={EyeOffIcon}
      style={layout.start}
      onPress={() => setUncovered([...uncovered, post.id])}
    />
  );
}
