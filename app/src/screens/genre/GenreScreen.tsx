import { genreLabel, type WorkType } from '@taste-archive/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TYPE_FILTERS } from '@/components/words';
import { SearchNote } from '@/components/work/SearchNote';
import { WORK_ROWS } from '@/components/work/WorkRow';
import { usePages } from '@/data/queries';
import { ChipChoice } from '@/ui/ChipChoice';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';

export function GenreScreen(): ReactNode {
  const { genre } = useLocalSearchParams<{ genre: string }>();
  const [type, setType] = useState<WorkType>();
  const works = usePages(
    'GET /search/works',
    { query: { genre, type } },
    { steady: true, fleeting: true },
  );
  const wayOut = type
    ? { label: 'Show all types', onPress: () => setType(undefined) }
    : { label: 'Search', href: '/search' };
  return (
    <Screen title={genreLabel(genre)}>
      <View style={layout.gutter}>
        <ChipChoice label="Type" options={TYPE_FILTERS} value={type} onChange={setType} />
      </View>
      <SearchNote note={works.note} />
      <PagedList
        query={works}
        rows={WORK_ROWS}
        topic={type}
        empty={<Notice title="No such works in this genre" action={wayOut} />}
      />
    </Screen>
  );
}
