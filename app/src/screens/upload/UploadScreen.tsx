import type { Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { WorkPicker } from '@/components/work/WorkPicker';
import { WORK_ROWS, WorkRow } from '@/components/work/WorkRow';
import type { RowKind } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Drafts } from './Drafts';

const ROWS: RowKind<Work> = {
  ...WORK_ROWS,
  render: (work) => <WorkRow work={work} href={`/works/${work.id}/compose`} />,
};

export function UploadScreen(): ReactNode {
  return (
    <Screen kind="tab" title="Record a work">
      <Drafts />
      <WorkPicker rows={ROWS} then="compose" />
    </Screen>
  );
}
