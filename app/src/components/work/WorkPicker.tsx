import { LIMITS, type Work, type WorkType } from '@taste-archive/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePages } from '@/data/queries';
import { ChipChoice } from '@/ui/ChipChoice';
import { layout } from '@/ui/layout';
import { PagedList, type RowKind } from '@/ui/PagedList';
import { SearchField } from '@/ui/SearchField';
import { TYPE_FILTERS } from '../words';
import { MissingWork, type AfterAdding } from './MissingWork';
import { SearchNote } from './SearchNote';

/** Finds a work, starting from the best known. `rows` says what picking one does. */
export function WorkPicker({
  rows,
  ...afterAdding
}: AfterAdding & { rows: RowKind<Work> }): ReactNode {
  const [q, setQuery] = useState('');
  const [type, setType] = useState<WorkType>();
  const works = usePages(
    'GET /search/works',
    { query: { q, type } },
    { steady: true, fleeting: true },
  );
  const missing = { title: q, type, ...afterAdding };
  return (
    <>
      <View style={[layout.gutter, layout.tightStack]}>
        <SearchField label="Title or creator" onSearch={setQuery} maxLength={LIMITS.searchQuery} />
        <ChipChoice label="Type" options={TYPE_FILTERS} value={type} onChange={setType} />
      </View>
      <SearchNote note={works.note} />
      <PagedList
        query={works}
        rows={rows}
        topic={`${q} ${type}`}
        followsTyping
        empty={<MissingWork {...missing} nothingFound />}
        footer={<MissingWork {...missing} />}
      />
    </>
  );
}
