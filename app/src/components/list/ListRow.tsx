import type { List } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { MediaRow, type MediaRowOptions } from '@/ui/MediaRow';
import type { RowKind } from '@/ui/PagedList';
import { CoverStrip } from '../cover/CoverStrip';
import { counted, dotted } from '../words';

export function ListRow({ list, ...options }: MediaRowOptions & { list: List }): ReactNode {
  return (
    <MediaRow
      href={options.onPress ? undefined : `/lists/${list.id}`}
      picture={<CoverStrip works={list.firstWorks} width={36} />}
      title={list.title}
      detail={dotted(
        counted(list.itemCount, 'work'),
        list.visibility === 'private' ? 'Private' : `@${list.owner.handle}`,
        list.hidden && 'Hidden by moderation',
      )}
      {...options}
    />
  );
}

export const LIST_ROWS: RowKind<List> = {
  shape: 'row',
  keyOf: ({ id }) => id,
  render: (list) => <ListRow list={list} />,
};
