import { Fragment, useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonLine, type SkeletonShape } from './Skeleton';
import { space } from './tokens';

/** How the items of a list are told apart and drawn. */
export interface RowKind<Item> {
  shape: SkeletonShape;
  columns?: number;
  keyOf(item: Item): string;
  /** Where items come in two heights, this lets the list foresee a line's. */
  isShort?(item: Item): boolean;
  render(item: Item, index: number): ReactNode;
}

/** One item, or in a grid, those that stand side by side. */
interface Line {
  key: string;
  rows: RowKind<unknown>;
  start: number;
  items: unknown[];
}

export function toLines<Item>(items: Item[], rows: RowKind<Item>): Line[] {
  const { columns = 1 } = rows;
  return items.flatMap((item, start) =>
    start % columns
      ? []
      : { key: rows.keyOf(item), rows, start, items: items.slice(start, start + columns) },
  );
}

export const typeOfLine = ({ rows, items }: Line): string =>
  items.every((item) => rows.isShort?.(item)) ? 'short' : rows.shape;

/** Spares the lines on screen when a page arrives, or when another line changes. */
export const isSameLine = (one: Line, other: Line): boolean =>
  one.rows === other.rows &&
  one.start === other.start &&
  one.items.length === other.items.length &&
  one.items.every((item, column) => item === other.items[column]);

function renderLine({ item: { rows, start, items } }: { item: Line }): ReactNode {
  if (!rows.columns) return rows.render(items[0], start);
  return (
    <View style={styles.gridLine}>
      {items.map((item, column) => (
        <Fragment key={column}>{rows.render(item, start + column)}</Fragment>
      ))}
    </View>
  );
}

function DeferredLine({ line }: { line: Line }): ReactNode {
  const item = useDeferredValue<Line | null>(line, null);
  // Keyed, so that a link under a finger or the focus never turns into another.
  const drawn = useMemo(
    () => item && <Fragment key={item.key}>{renderLine({ item })}</Fragment>,
    [item],
  );
  return drawn ?? <SkeletonLine shape={line.rows.shape} />;
}

export const DRAW_AT_ONCE = {
  keyExtractor: (line: Line): string => line.key,
  renderItem: renderLine,
  recycleItems: true,
};

/** Drawing gives way to a key. Each place keeps its old line until all the new ones are ready. */
export const DRAW_BETWEEN_KEYS = {
  keyExtractor: (line: Line): string => String(line.start),
  renderItem: ({ item }: { item: Line }): ReactNode => <DeferredLine line={item} />,
  recycleItems: false,
};

const styles = StyleSheet.create({
  gridLine: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingBottom: space.m,
  },
});
