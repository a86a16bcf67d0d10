import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { explainOffline, isOnline } from '@/device/online';
import { PullToRefresh } from '@/device/PullToRefresh';
import { Awaiting } from './Awaiting';
import { Button } from './Button';
import { layout } from './layout';
import type { SkeletonShape } from './Skeleton';
import { useColors } from './theme';
import { space } from './tokens';

/** How the items of a list are told apart and drawn. */
export interface RowKind<Item> {
  shape: SkeletonShape;
  columns?: number;
  keyOf(item: Item): string;
  render(item: Item, index: number): ReactNode;
}

export interface ListContent<Item = unknown> {
  query: UseInfiniteQueryResult<Item[]> & { refresh: () => Promise<unknown> };
  rows: RowKind<Item>;
  empty: ReactElement;
}

/** Lets the segments of a screen, each with its own kind of item, share one list and header. */
export const listContent = <Item,>(content: ListContent<Item>): ListContent => content;

interface Line {
  key: string;
  content: ReactNode;
}

function toLines<Item>(items: Item[], rows: RowKind<Item>): Line[] {
  const { columns = 1 } = rows;
  return items.flatMap((item, index) => {
    const key = rows.keyOf(item);
    if (columns === 1) return { key, content: rows.render(item, index) };
    if (index % columns) return [];
    const cells = items
      .slice(index, index + columns)
      .map((cell, column) => <View key={column}>{rows.render(cell, index + column)}</View>);
    return { key, content: <View style={styles.gridLine}>{cells}</View> };
  });
}

const keyOfLine = (line: Line): string => line.key;
const renderLine = ({ item }: { item: Line }): ReactNode => item.content;

const USUAL_HEIGHTS: Record<SkeletonShape, number> = { card: 190, grid: 180, row: 82, round: 64 };

interface Props<Item> extends ListContent<Item> {
  header?: ReactElement;
  /** The items wait for this, so that they do not jump when the header grows. */
  headerQuery?: UseQueryResult;
  /** Follows the last item. */
  footer?: ReactElement;
  /** Ends the screen. So that it can be reached, further pages wait for a tap. */
  ending?: ReactElement;
  /** When it changes, the list goes back to its top. */
  topic?: string;
  /** How many items the member has added. Each time, the list goes to its end. */
  appended?: number;
}

/** Owns loading, empty, error with retry, offline, refreshing and the next page. */
export function PagedList<Item>({
  query,
  rows,
  empty,
  header,
  headerQuery,
  footer,
  ending,
  topic,
  appended,
}: Props<Item>): ReactNode {
  const { isFetching, isFetchNextPageError, fetchNextPage } = query;
  const awaited = [headerQuery, query].find((each) => each && !each.data);
  const data = awaited ? undefined : query.data;
  const hasNextPage = !awaited && query.hasNextPage;
  const colors = useColors();
  const list = useRef<LegendListRef>(null);
  const [refreshing, setRefreshing] = useState(false);
  const lines = useMemo(() => toLines(data ?? [], rows), [data, rows]);
  const isAtTop = (): boolean => (list.current?.getState().scroll ?? 0) < 1;

  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [topic]);
  useEffect(() => void (appended && list.current?.scrollToEnd()), [appended]);

  function refresh(): void {
    if (!isOnline()) return explainOffline();
    setRefreshing(true);
    void query.refresh().finally(() => setRefreshing(false));
  }

  // Tapping the current tab scrolls to the top, and from there refreshes, as a pull would.
  const tabTarget = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(tabTarget, () => ({
    scrollToTop: () => (isAtTop() ? refresh() : void list.current?.scrollToOffset({ offset: 0 })),
  }));
  useScrollToTop(tabTarget);

  async function loadMore(): Promise<void> {
    if (!hasNextPage || isFetchNextPageError) return;
    // A refetch under way is left to finish, or its news would be lost.
    if (isFetching && !query.isFetchingNextPage) await query.refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  const nextPage = {
    error: isFetchNextPageError ? query.error : null,
    isPaused: query.isPaused,
    refetch: fetchNextPage,
  };
  const more = ending ? (
    <Button
      label="Show more"
      kind="quiet"
      needsNetwork
      onPress={fetchNextPage}
      style={layout.section}
    />
  ) : (
    <Awaiting query={nextPage} shape={rows.shape} count={1} />
  );
  return (
    <PullToRefresh
      refreshing={refreshing}
      onRefresh={refresh}
      isAtTop={isAtTop}
      color={colors.muted}
    >
      <LegendList
        ref={list}
        data={lines}
        keyExtractor={keyOfLine}
        renderItem={renderLine}
        recycleItems
        estimatedItemSize={USUAL_HEIGHTS[rows.shape]}
        ListHeaderComponent={header}
        ListEmptyComponent={awaited ? <Awaiting query={awaited} shape={rows.shape} /> : empty}
        ListFooterComponent={
          <>
            {hasNextPage ? more : lines.length > 0 && footer}
            {!awaited && ending}
          </>
        }
        onEndReached={ending ? undefined : () => void loadMore()}
        onEndReachedThreshold={1}
        refreshing={refreshing}
        onRefresh={refresh}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={styles.content}
      />
    </PullToRefresh>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.l },
  gridLine: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingBottom: space.m,
  },
});
