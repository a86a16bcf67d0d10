import type { List, Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/list/ListRow';
import { usePages } from '@/data/queries';
import { addToList } from '@/data/writes/lists';
import { showToast } from '@/device/toast';
import { Awaiting } from '@/ui/Awaiting';
import { ChevronDownIcon, PlusIcon } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { closeSheet, openSheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/Text';

export const openListSheet = (work: Work): void =>
  openSheet('Add to list', <OwnLists workId={work.id} />);

function OwnLists({ workId }: { workId: string }): ReactNode {
  const lists = usePages(
    'GET /works/:id/own-lists',
    { params: { id: workId } },
    { fleeting: true },
  );

  async function add(list: List): Promise<void> {
    if (!(await addToList(list.id, workId)).ok) return;
    closeSheet();
    showToast(`Added to ${list.title}`);
  }

  return (
    <>
      <Row label="New list" icon={PlusIcon} href={`/lists/new?workId=${workId}`} />
      {lists.data?.map((list) => (
        <ListRow key={list.id} list={list} onPress={() => add(list)}>
          {list.hasWork && (
            <Text variant="small" tone="accent">
              Holds this work
            </Text>
          )}
        </ListRow>
      )) ?? <Awaiting query={lists} shape="row" count={2} />}
      {lists.hasNextPage && (
        <Row label="More lists" icon={ChevronDownIcon} onPress={lists.fetchNextPage} />
      )}
    </>
  );
}
