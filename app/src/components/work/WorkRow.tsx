import type { Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { MediaRow, type MediaRowOptions } from '@/ui/MediaRow';
import type { RowKind } from '@/ui/PagedList';
import { Cover } from '../cover/Cover';
import { describeWork } from '../words';

/** It opens the work's page, unless it is given something else to do. */
export function WorkRow({ work, ...options }: MediaRowOptions & { work: Work }): ReactNode {
  return (
    <MediaRow
      href={options.onPress ? undefined : `/works/${work.id}`}
      picture={<Cover work={work} width={44} />}
      title={work.title}
      detail={describeWork(work)}
      {...options}
    />
  );
}

export const WORK_ROWS: RowKind<Work> = {
  shape: 'row',
  keyOf: ({ id }) => id,
  render: (work) => <WorkRow work={work} />,
};
