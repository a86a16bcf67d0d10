import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useRef, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Draggable } from '@/device/gestures';
import { renderListScroller } from '@/device/list-scroller';
import { Icon } from '../Icon';
import { GripVerticalIcon } from '../icons';
import { layout } from '../layout';
import { themedStyles } from '../theme';
import { TARGET } from '../tokens';
import { useDrag } from './use-drag';

interface Props<Item> {
  items: Item[];
  rowHeight: number;
  header: ReactNode;
  keyOf: (item: Item) => string;
  render: (item: Item, index: number) => ReactNode;
  onMove: (item: Item, index: number) => void;
}

/** Rows with a handle to drag them by. The libraries that do this draw every row, which 500 rows cannot afford. */
export function ReorderList<Item>({
  items,
  rowHeight,
  header,
  keyOf,
  render,
  onMove,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const list = useRef<LegendListRef>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [move, drag] = useDrag({ list, headerHeight, rowHeight });
  const lifted = move && items[move.from];

  function renderRow({ item, index }: { item: Item; index: number }): ReactNode {
    function drop(finished: boolean): void {
      const made = drag.drop();
      if (finished && made && made.to !== made.from) onMove(item, made.to);
    }
    const isTarget = move?.to === index && move.from !== index;
    return (
      <View style={[styles.row, { height: rowHeight }, move?.from === index && styles.vacated]}>
        {render(item, index)}
        <Draggable onLift={() => drag.lift(index)} onCarry={drag.carry} onDrop={drop}>
          <View testID="drag-handle" collapsable={false} style={styles.handle}>
            <Icon glyph={GripVerticalIcon} tone="muted" />
          </View>
        </Draggable>
        {isTarget && (
          <View style={[styles.target, move.to < move.from ? styles.above : styles.below]} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <LegendList
        ref={list}
        data={items}
        extraData={[move, drag]}
        keyExtractor={keyOf}
        renderItem={renderRow}
        getFixedItemSize={() => rowHeight}
        recycleItems
        // The gesture would end if its row were scrolled out of existence.
        alwaysRender={move && { indices: [move.from] }}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {header}
          </View>
        }
        renderScrollComponent={renderListScroller}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
      />
      {lifted && (
        <Animated.View
          aria-hidden
          style={[styles.lifted, { height: rowHeight, transform: [{ translateY: drag.top }] }]}
        >
          {render(lifted, move.to)}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  vacated: { opacity: 0.3 },
  handle: { width: TARGET, alignItems: 'center', justifyContent: 'center', cursor: 'pointer' },
  target: { position: 'absolute', left: 0, right: 0, height: 3, backgroundColor: colors.accent },
  above: { top: 0 },
  below: { bottom: 0 },
  lifted: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    paddingRight: TARGET,
    opacity: 0.92,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
}));
