import type { Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { subjectOf } from '@/data/cached-things';
import { useDraftedWorkIds } from '@/data/drafts';
import { useReply } from '@/data/queries';
import { Chip } from '@/ui/Chip';
import { ChipStrip } from '@/ui/ChipStrip';
import { PenLineIcon } from '@/ui/icons';
import { Text } from '@/ui/Text';

function Draft({ id }: { id: string }): ReactNode {
  const work = subjectOf<Work>(
    useReply('GET /works/:id', { params: { id } }),
    { id },
    'releaseYear',
  );
  return <Chip label={work?.title ?? 'A post'} icon={PenLineIcon} href={`/works/${id}/compose`} />;
}

/** The way back to posts that were begun and not published. */
export function Drafts(): ReactNode {
  const workIds = useDraftedWorkIds();
  if (workIds.length === 0) return null;
  return (
    <ChipStrip label="Drafts">
      <Text aria-hidden variant="small" tone="muted">
        Drafts
      </Text>
      {workIds.map((id) => (
        <Draft key={id} id={id} />
      ))}
    </ChipStrip>
  );
}
