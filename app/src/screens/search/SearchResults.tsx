import { memo, type ReactElement, type ReactNode } from 'react';
import { ARTIST_ROWS } from '@/components/person/ArtistRow';
import { LIST_ROWS } from '@/components/list/ListRow';
import { PERSON_ROWS } from '@/components/person/PersonRow';
import { MissingWork } from '@/components/work/MissingWork';
import { SearchNote } from '@/components/work/SearchNote';
import { WORK_ROWS } from '@/components/work/WorkRow';
import { usePages } from '@/data/queries';
import { SearchIcon } from '@/ui/icons';
import { Notice } from '@/ui/Notice';
import { listContent, PagedList } from '@/ui/PagedList';
import { Segments } from '@/ui/Segments';
import { useParamChoice } from '@/ui/use-param-choice';

export const SearchResults = memo(function SearchResults({ q }: { q: string }): ReactNode {
  const tab = useParamChoice('in', {
    works: 'Works',
    artists: 'Artists',
    lists: 'Lists',
    users: 'Users',
  });
  const input = { query: { q } };
  const when = (shown: typeof tab.value) => ({
    enabled: tab.value === shown,
    steady: true,
    fleeting: true,
  });
  const nothing = (things: string): ReactElement => (
    <Notice
      icon={SearchIcon}
      title={`No ${things} found for “${q}”`}
      detail="Try fewer words."
      action={{ label: 'Look in Works', kind: 'quiet', onPress: () => tab.onChange('works') }}
    />
  );

  const works = usePages('GET /search/works', input, when('works'));
  const content = {
    works: {
      ...listContent({
        query: works,
        rows: WORK_ROWS,
        empty: <MissingWork title={q} nothingFound />,
      }),
      footer: <MissingWork title={q} />,
    },
    artists: listContent({
      query: usePages('GET /search/artists', input, when('artists')),
      rows: ARTIST_ROWS,
      empty: nothing('artists'),
    }),
    lists: listContent({
      query: usePages('GET /search/lists', input, when('lists')),
      rows: LIST_ROWS,
      empty: nothing('lists'),
    }),
    users: listContent({
      query: usePages('GET /search/users', input, when('users')),
      rows: PERSON_ROWS,
      empty: nothing('users'),
    }),
  };
  return (
    <>
      <Segments label="Results" {...tab} />
      {tab.value === 'works' && <SearchNote note={works.note} />}
      <PagedList key={tab.value} topic={q} followsTyping {...content[tab.value]} />
    </>
  );
});
