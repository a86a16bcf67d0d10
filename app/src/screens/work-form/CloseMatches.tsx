import { LIMITS, type Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { WorkRow } from '@/components/work/WorkRow';
import { usePages } from '@/data/queries';
import { SectionTitle } from '@/ui/SectionTitle';
import { useSettled } from '@/ui/use-settled';
import type { WorkFormControl } from './WorkForm';

const SHOWN = 5;

export function CloseMatches({
  control,
  onPick,
}: {
  control: WorkFormControl;
  onPick: (work: Work) => unknown;
}): ReactNode {
  const [title, type] = useWatch({ control, name: ['title', 'type'] });
  const q = useSettled(Array.from(title.trim()).slice(0, LIMITS.searchQuery).join(''));
  const { data: works = [] } = usePages(
    'GET /search/works',
    { query: { q, type } },
    { enabled: q !== '', steady: true, fleeting: true },
  );
  if (!q || works.length === 0) return null;
  return (
    <>
      <SectionTitle>Is it one of these?</SectionTitle>
      {works.slice(0, SHOWN).map((work) => (
        <WorkRow key={work.id} work={work} onPress={() => onPick(work)} />
      ))}
    </>
  );
}
