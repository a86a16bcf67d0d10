import type { List, ListItem } from '@taste-archive/contract';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FormScreen } from '@/components/forms/FormScreen';
import { LoadedForm } from '@/components/forms/LoadedForm';
import { useListItems } from '@/data/list-items';
import { useMe } from '@/data/me';
import { useReply, type PagedQuery } from '@/data/queries';
import { editList, moveItem } from '@/data/writes/lists';
import { Awaiting } from '@/ui/Awaiting';
import { Divider } from '@/ui/Divider';
import { PlusIcon } from '@/ui/icons';
import { ReorderList } from '@/ui/reorder/ReorderList';
import { Row } from '@/ui/Row';
import { EditableItem } from './EditableItem';
import { ListFields, useListForm } from './ListFields';

const TITLE = 'Edit list';

export function EditListScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const items = useListItems(id);
  return (
    <LoadedForm title={TITLE} query={useReply('GET /lists/:id', { params: { id } })}>
      {(list) =>
        list.owner.id === me.id ? (
          <ListEditor list={list} items={items} />
        ) : (
          <Redirect href={`/lists/${id}`} />
        )
      }
    </LoadedForm>
  );
}

const workIdOf = ({ work }: ListItem): string => work.id;

function ListEditor({ list, items }: { list: List; items: PagedQuery<ListItem> }): ReactNode {
  const { id } = list;
  const form = useListForm({
    list,
    send: (fields) => editList(id, fields),
    onSent: () => router.dismissTo(`/lists/${id}`),
  });
  const { fontScale } = useWindowDimensions();
  const works = items.data ?? [];
  const header = (
    <>
      <ListFields form={form} />
      <Divider />
      <Row
        label="Add works"
        detail="Changes to the works are saved at once"
        icon={PlusIcon}
        href={`/lists/${id}/add`}
      />
      <Divider />
      {!items.data && <Awaiting query={items} shape="row" />}
    </>
  );
  return (
    <FormScreen title={TITLE} verb="Save" form={form}>
      <ReorderList
        items={works}
        keyOf={workIdOf}
        rowHeight={Math.round(60 + 22 * fontScale)}
        header={header}
        render={(item, position) => (
          <EditableItem
            listId={id}
            item={item}
            position={position}
            isLast={position === works.length - 1}
          />
        )}
        onMove={(item, position) => void moveItem(id, item, position)}
      />
    </FormScreen>
  );
}
