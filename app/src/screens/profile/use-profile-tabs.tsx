import type { ArchiveFilter } from '@taste-archive/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LIST_ROWS } from '@/components/list/ListRow';
import { POST_ROWS } from '@/components/post/PostCard';
import { usePages } from '@/data/queries';
import type { ButtonProps } from '@/ui/Button';
import { ChipChoice } from '@/ui/ChipChoice';
import { IconButton } from '@/ui/IconButton';
import {
  BookmarkIcon,
  ListPlusIcon,
  PenLineIcon,
  PlusIcon,
  SlidersHorizontalIcon,
  XIcon,
  type Glyph,
} from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { listContent, type ListContent } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Segments } from '@/ui/Segments';
import { useParamChoice } from '@/ui/use-param-choice';
import { ARCHIVED_ARTIST_ROWS, useArchiveGrid } from './archive-rows';
import { FilterBar, type Filters } from './FilterBar';

const EMPTY_SHELVES: Record<ArchiveFilter, string> = {
  works: 'No liked works yet',
  artists: 'No artists yet',
  later: 'Nothing kept for later',
  seen: 'Nothing marked as seen',
};

/** The Post, List and Archive tabs: the controls that head the list, and what it then holds. */
export function useProfileTabs(
  handle: string,
  own: boolean,
): { controls: ReactElement; content: ListContent } {
  const params = { handle };
  const tab = useParamChoice('tab', { post: 'Post', list: 'List', archive: 'Archive' });
  const shelf = useParamChoice('shelf', {
    works: 'Works',
    artists: 'Artists',
    later: 'Later',
    seen: 'Seen',
  });
  const [filters, setFilters] = useState<Filters>();
  const grid = useArchiveGrid();

  const canFilter = tab.value === 'post' || (tab.value === 'archive' && shelf.value !== 'artists');
  const query = (canFilter && filters) || {};
  const filtered = Object.values(query).some(Boolean);
  const when = (shown: typeof tab.value) => ({
    enabled: tab.value === shown,
    steady: filtered,
    fleeting: filtered,
  });
  const empty = (icon: Glyph, title: string, ownAction: ButtonProps): ReactElement =>
    filtered ? (
      <Notice
        title="Nothing matches"
        action={{ label: 'Clear the filters', kind: 'quiet', onPress: () => setFilters(undefined) }}
      />
    ) : (
      <Notice
        icon={icon}
        title={title}
        action={own && ownAction}
        otherAction={
          own
            ? { label: 'Import your history', href: '/imports' }
            : { label: 'Find more people', href: '/search' }
        }
      />
    );

  const content = {
    post: listContent({
      query: usePages('GET /users/:handle/posts', { params, query }, when('post')),
      rows: POST_ROWS,
      empty: empty(PenLineIcon, 'No posts yet', { label: 'Write a post', href: '/upload' }),
    }),
    list: listContent({
      query: usePages('GET /users/:handle/lists', { params }, when('list')),
      rows: LIST_ROWS,
      empty: empty(ListPlusIcon, 'No lists yet', { label: 'Start one', href: '/lists/new' }),
    }),
    archive: listContent({
      query: usePages(
        'GET /users/:handle/archive',
        { params, query: { ...query, filter: shelf.value } },
        when('archive'),
      ),
      rows: shelf.value === 'artists' ? ARCHIVED_ARTIST_ROWS : grid,
      empty: empty(BookmarkIcon, EMPTY_SHELVES[shelf.value], {
        label: 'Find something to keep',
        href: '/search',
      }),
    }),
  };

  const filterButton = (
    <IconButton
      label="Search and filter"
      aria-expanded={Boolean(filters)}
      glyph={filters ? XIcon : SlidersHorizontalIcon}
      size={19}
      tone="muted"
      onPress={() => setFilters(filters ? undefined : {})}
    />
  );
  const controls = (
    <>
      <Segments label="Records" {...tab} trailing={canFilter && filterButton} />
      {canFilter && filters && (
        <FilterBar
          filters={filters}
          onChange={(change) => setFilters((open) => open && { ...open, ...change })}
        />
      )}
      {tab.value === 'archive' && (
        <View style={layout.chipBar}>
          <ChipChoice label="Archive filter" {...shelf} />
        </View>
      )}
      {tab.value === 'list' && own && <Row label="New list" icon={PlusIcon} href="/lists/new" />}
    </>
  );
  return { controls, content: content[tab.value] };
}
