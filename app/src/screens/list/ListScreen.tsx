import type { List, ListItem } from '@taste-archive/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HiddenBanner } from '@/components/HiddenBanner';
import { Byline } from '@/components/post/Byline';
import { reportItem } from '@/components/report';
import { counted, dotted } from '@/components/words';
import { WorkRow } from '@/components/work/WorkRow';
import { subjectOf } from '@/data/cached-things';
import { useListItems } from '@/data/list-items';
import { useMe } from '@/data/me';
import { useReply } from '@/data/queries';
import { deleteList } from '@/data/writes/lists';
import { Awaiting } from '@/ui/Awaiting';
import { Button } from '@/ui/Button';
import { Headline } from '@/ui/Headline';
import { ListPlusIcon, PenLineIcon, PlusIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { MenuButton } from '@/ui/MenuButton';
import { leaveIfDone } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { PagedList, type RowKind } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { ShareButton } from '@/ui/ShareButton';
import { deleteItem } from '@/ui/sheets/delete-item';
import { Text } from '@/ui/Text';

const ITEM_ROWS: RowKind<ListItem> = {
  shape: 'row',
  keyOf: ({ work }) => work.id,
  render: ({ work, note }, index) => (
    <WorkRow
      work={work}
      trailing={
        <Text variant="heading" tone="muted">
          {index + 1}
        </Text>
      }
    >
      {note && <Text>{note}</Text>}
    </WorkRow>
  ),
};

function ListHeader({ list, own }: { list: List; own: boolean }): ReactNode {
  return (
    <View style={layout.head}>
      <HiddenBanner hidden={list.hidden} />
      <View>
        <Headline>{list.title}</Headline>
        <Byline
          author={list.owner}
          note={dotted(list.visibility === 'private' && 'Private', counted(list.itemCount, 'work'))}
        />
        {list.criterion && <Text selectable>{list.criterion}</Text>}
      </View>
      {own && (
        <View style={layout.buttons}>
          <Button
            label="Add works"
            icon={PlusIcon}
            href={`/lists/${list.id}/add`}
            style={layout.grow}
          />
          <Button
            label="Edit list"
            kind="quiet"
            icon={PenLineIcon}
            href={`/lists/${list.id}/edit`}
            style={layout.grow}
          />
        </View>
      )}
    </View>
  );
}

export function ListScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const query = useReply('GET /lists/:id', { params: { id } });
  const items = useListItems(id);
  const list = subjectOf<List>(query, { id }, 'itemCount');
  if (!list)
    return (
      <Screen title="List" untitled>
        <Awaiting query={query} shape="row" />
      </Screen>
    );

  const own = list.owner.id === me.id;
  const actions = (
    <>
      {list.visibility === 'public' && <ShareButton title={list.title} path={`/lists/${id}`} />}
      <MenuButton
        title="List"
        items={[
          own ? deleteItem('list', () => deleteList(id).then(leaveIfDone)) : reportItem('list', id),
        ]}
      />
    </>
  );
  const next = own
    ? { label: 'Find the first work', href: `/lists/${id}/add` }
    : { label: 'See their other lists', href: `/users/${list.owner.handle}?tab=list` };
  return (
    <Screen title={list.title} untitled actions={actions}>
      <PagedList
        query={items}
        rows={ITEM_ROWS}
        header={<ListHeader list={list} own={own} />}
        empty={
          <Notice
            icon={ListPlusIcon}
            title="This list is empty"
            action={{ ...next, kind: 'quiet' }}
          />
        }
      />
    </Screen>
  );
}
