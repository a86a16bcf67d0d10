import type { ImportTitle, SkippedRow } from '@taste-archive/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePages } from '@/data/queries';
import { useImport } from '@/data/use-import';
import { MediaRow } from '@/ui/MediaRow';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { listContent, PagedList, type RowKind } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { Text } from '@/ui/Text';
import { useParamChoice } from '@/ui/use-param-choice';
import { SettledTitle, UnsureTitle } from './Titles';

const SKIPPED_ROWS: RowKind<SkippedRow> = {
  shape: 'row',
  keyOf: ({ file, line }) => `${file} ${line}`,
  render: ({ file, line, title, reason }) => (
    <MediaRow title={title || reason} titleVariant="label" detail={`${file}, line ${line}`}>
      {title !== '' && <Text>{reason}</Text>}
    </MediaRow>
  ),
};

const empty = (
  <Notice
    title="None in this file"
    action={{ label: 'Back to the import', kind: 'quiet', onPress: goBack }}
  />
);

export function ImportRowsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const params = { id };
  const group = useParamChoice('group', {
    unsure: 'Unsure',
    matched: 'Matched',
    added: 'New',
    skipped: 'Skipped',
  });
  const outcome = group.value === 'skipped' ? undefined : group.value;
  const canPick = useImport(id).data?.state === 'ready';
  const titles = usePages(
    'GET /imports/:id/titles',
    { params, query: { outcome: outcome ?? 'unsure' } },
    { enabled: Boolean(outcome), fleeting: true },
  );
  const skipped = usePages(
    'GET /imports/:id/skipped',
    { params },
    { enabled: !outcome, fleeting: true },
  );

  const rows: RowKind<ImportTitle> = {
    shape: 'row',
    keyOf: (title) => title.id,
    render: (title) =>
      canPick && title.candidates.length > 0 ? (
        <UnsureTitle importId={id} title={title} />
      ) : (
        <SettledTitle title={title} />
      ),
  };
  return (
    <Screen title="In your file">
      <Segments label="Rows" {...group} />
      <PagedList
        key={group.value}
        {...(outcome
          ? listContent({ query: titles, rows, empty })
          : listContent({ query: skipped, rows: SKIPPED_ROWS, empty }))}
      />
    </Screen>
  );
}
