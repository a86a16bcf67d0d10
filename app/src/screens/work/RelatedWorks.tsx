import type { Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { ShelvedWork, WorkShelf } from '@/components/work/WorkShelf';
import { SectionTitle } from '@/ui/SectionTitle';

export function RelatedWorks({ related }: { related: Work[] }): ReactNode {
  if (related.length === 0) return null;
  return (
    <>
      <SectionTitle>Related works</SectionTitle>
      <WorkShelf>
        {related.map((work) => (
          <ShelvedWork key={work.id} work={work} />
        ))}
      </WorkShelf>
    </>
  );
}
