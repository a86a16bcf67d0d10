import type { Work } from '@taste-archive/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WorkPicker } from '@/components/work/WorkPicker';
import { WORK_ROWS, WorkRow } from '@/components/work/WorkRow';
import { useListItems } from '@/data/list-items';
import { addToList } from '@/data/writes/lists';
import { showToast } from '@/device/toast';
import { Icon } from '@/ui/Icon';
import { CheckIcon } from '@/ui/icons';
import { Screen } from '@/ui/Screen';

export function AddToListScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const held = new Set(useListItems(id).data?.map(({ work }) => work.id));

  async function add(work: Work): Promise<void> {
    if ((await addToList(id, work.id)).ok) showToast(`Added ${work.title}`);
  }

  const render = (work: Work): ReactNode => (
    <WorkRow
      work={work}
      onPress={() => add(work)}
      trailing={held.has(work.id) && <Icon glyph={CheckIcon} tone="accent" />}
    />
  );
  return (
    <Screen title="Add works">
      <WorkPicker rows={{ ...WORK_ROWS, render }} listId={id} />
    </Screen>
  );
}
