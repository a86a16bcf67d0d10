import type { Import } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { counted, formatNumber } from '@/components/words';
import { Divider } from '@/ui/Divider';
import { layout } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

type Summary = NonNullable<Import['summary']>;

function Total({ count, one, many }: { count: number; one: string; many: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={counted(count, one, many)} style={layout.grow}>
      <Text variant="title">{formatNumber(count)}</Text>
      <Text variant="small" tone="muted">
        {count === 1 ? one : many}
      </Text>
    </View>
  );
}

export function RecordTotals({ summary: { records, rows } }: { summary: Summary }): ReactNode {
  return (
    <View style={layout.section}>
      <View style={layout.buttons}>
        <Total count={records.posts} one="post" many="posts" />
        <Total count={records.archiveEntries} one="archive entry" many="archive entries" />
        <Total count={records.lists} one="list" many="lists" />
      </View>
      <Text variant="small" tone="muted">
        From {counted(rows.total, 'row')}: {formatNumber(rows.used)} used,{' '}
        {formatNumber(rows.alreadyHere)} already here, {formatNumber(rows.skipped)} skipped.
      </Text>
    </View>
  );
}

export function WorkTotals({
  run: { id, state },
  summary: { works, rows },
}: {
  run: Import;
  summary: Summary;
}): ReactNode {
  const groups = [
    {
      group: 'unsure',
      count: works.unsure,
      label: counted(works.unsure, 'unsure work'),
      detail: state === 'ready' ? 'Pick the right one, or it is added as new' : undefined,
    },
    { group: 'matched', count: works.matched, label: `${counted(works.matched, 'work')} matched` },
    {
      group: 'added',
      count: works.added,
      label: counted(works.added, 'new work'),
      detail: 'Not in the catalog, so added for you',
    },
    { group: 'skipped', count: rows.skipped, label: `${counted(rows.skipped, 'row')} skipped` },
  ];
  return (
    <>
      <Divider />
      {groups.map(
        ({ group, count, ...words }) =>
          count > 0 && <Row key={group} {...words} href={`/imports/${id}/rows?group=${group}`} />,
      )}
      <Divider />
    </>
  );
}
