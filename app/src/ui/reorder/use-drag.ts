import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useState, type RefObject } from 'react';
import { Animated } from 'react-native';
import { tick } from '@/device/haptics';

const EDGE = 56;
/** Points a frame, for each point that the row is held past the edge. */
const EDGE_SPEED = 0.4;
const MOST_SPEED = 60;

export interface Move {
  from: number;
  to: number;
}

export interface DragControls {
  /** Where the lifted row is, from the top of the list's frame. */
  top: Animated.Value;
  lift: (index: number) => void;
  carry: (distance: number) => void;
  drop: () => Move | undefined;
}

const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

interface Geometry {
  list: RefObject<LegendListRef | null>;
  headerHeight: number;
  rowHeight: number;
}

function createDrag(
  { list, headerHeight, rowHeight }: Geometry,
  show: (move: Move | undefined) => void,
): DragControls {
  const top = new Animated.Value(0);
  let move: Move | undefined;
  let liftedAt = 0;
  let heldAt = 0;
  let frame = 0;

  function aim(): void {
    if (!move || !list.current) return;
    const { scroll, data } = list.current.getState();
    const to = clamp(Math.round((heldAt + scroll - headerHeight) / rowHeight), 0, data.length - 1);
    if (to !== move.to) show((move = { ...move, to }));
  }

  function scrollAtEdges(): void {
    if (!list.current) return;
    const { scroll, scrollLength } = list.current.getState();
    const pastEdge =
      heldAt -
      clamp(heldAt, Math.min(EDGE, liftedAt), Math.max(scrollLength - rowHeight - EDGE, liftedAt));
    if (pastEdge)
      void list.current.scrollToOffset({
        offset: Math.max(0, scroll + clamp(pastEdge * EDGE_SPEED, -MOST_SPEED, MOST_SPEED)),
        animated: false,
      });
    aim();
    frame = requestAnimationFrame(scrollAtEdges);
  }

  return {
    top,
    lift(index) {
      tick();
      heldAt = liftedAt = headerHeight + index * rowHeight - (list.current?.getState().scroll ?? 0);
      top.setValue(heldAt);
      show((move = { from: index, to: index }));
      scrollAtEdges();
    },
    carry(distance) {
      top.setValue((heldAt = liftedAt + distance));
      aim();
    },
    drop() {
      const made = move;
      cancelAnimationFrame(frame);
      show((move = undefined));
      return made;
    },
  };
}

/** Follows a row that is dragged over a list of equal rows, and scrolls when it is held at an edge. */
export function useDrag({
  list,
  headerHeight,
  rowHeight,
}: Geometry): [Move | undefined, DragControls] {
  const [move, setMove] = useState<Move>();
  const controls = useMemo(
    () => createDrag({ list, headerHeight, rowHeight }, setMove),
    [list, headerHeight, rowHeight],
  );
  useEffect(() => () => void controls.drop(), [controls]);
  return [move, controls];
}
