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
import { renderListScroller } from '@/device/list-scroller';
import { explainOffline, isOnline } from '@/device/online';
import { PullToRefresh } from '@/device/PullToRefresh';
import { Awaiting } from './Awaiting';
import { Button } from './Button';
import { layout } from './layout';
import {
  DRAW_AT_ONCE,
  DRAW_BETWEEN_KEYS,
  isSameLine,
  toLines,
  typeOfLine,
  type RowKind,
} from './list-lines';
import type { SkeletonShape } from './Skeleton';
import { useColors } from './theme';
import { space } from './tokens';

export type { RowKind };

export interface ListContent<Item = unknown> {
  query: Pick<
    UseInfiniteQueryResult<Item[]>,
    'data' | 'error' | 'isPaused' | 'hasNextPage' | 'isFetchNextPageError'
  > &
    Record<'refetch' | 'refresh' | 'loadMore', () => Promise<unknown>>;
  rows: RowKind<Item>;
  empty: ReactElement;
}

/** Lets the segments of a screen, each with its own kind of item, share one list and header. */
export const listContent = <Item,>(content: ListContent<Item>): ListContent => content;

const USUAL_HEIGHTS: Record<SkeletonShape, number> = { card: 190, grid: 180, row: 82, round: 60 };
const SCREENS_AHEAD = 2;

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
  /** Its items are replaced while the member types. */
  followsTyping?: boolean;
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
  followsTyping,
  appended,
}: Props<Item>): ReactNode {
  const { isFetchNextPageError, loadMore } = query;
  const awaited = [headerQuery, query].find((each) => each && !each.data);
  const data = awaited ? undefined : query.data;
  const hasNextPage = !awaited && query.hasNextPage;
  const loadsByItself = hasNextPage && !isFetchNextPageError && !ending;
  const colors = useColors();
  const list = useRef<LegendListRef>(null);
  const [refreshing, setRefreshing] = useState(false);
  const lines = useMemo(() => toLines(data ?? [], rows), [data, rows]);
  const loadNextPage = (): void => void (loadsByItself && loadMore());
  const isAtTop = (): boolean => (list.current?.getState().scroll ?? 0) < 1;

  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [topic]);
  useEffect(() => void (appended && list.current?.scrollToEnd()), [appended]);

  // A member who scrolls is not left to meet the end, which the list does not always report twice.
  function loadAhead({ index }: { index: number }): void {
    const state = list.current?.getState();
    if (index > 0 && state && state.distanceFromEnd < SCREENS_AHEAD * state.scrollLength)
      loadNextPage();
  }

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

  const nextPage = {
    error: isFetchNextPageError ? query.error : null,
    isPaused: query.isPaused,
    refetch: loadMore,
  };
  const more = ending ? (
    <Button label="Show more" kind="quiet" needsNetwork onPress={loadMore} style={layout.section} />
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
        {...(followsTyping ? DRAW_BETWEEN_KEYS : DRAW_AT_ONCE)}
        itemsAreEqual={isSameLine}
        getItemType={typeOfLine}
        estimatedItemSize={USUAL_HEIGHTS[rows.shape]}
        // Without a View around it, a browser would lay text out inline, and lose its padding.
        ListHeaderComponent={header && <View>{header}</View>}
        ListEmptyComponent={awaited ? <Awaiting query={awaited} shape={rows.shape} /> : empty}
        ListFooterComponent={
          <View>
            {hasNextPage ? more : lines.length > 0 && footer}
            {!awaited && ending}
          </View>
        }
        onEndReached={loadNextPage}
        onFirstVisibleItemChanged={loadAhead}
        onEndReachedThreshold={1}
        refreshing={refreshing}
        onRefresh={refresh}
        renderScrollComponent={renderListScroller}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={styles.content}
      />
    </PullToRefresh>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.l } });
