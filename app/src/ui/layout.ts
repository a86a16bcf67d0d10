import { StyleSheet, useWindowDimensions } from 'react-native';
import { READABLE_WIDTH, space } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  start: { alignSelf: 'flex-start' },
  centred: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.m },
  tightRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.s,
  },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  grow: { flexGrow: 1 },
  stack: { gap: space.m },
  tightStack: { gap: space.xs },
  gutter: { paddingHorizontal: space.l },
  head: { paddingHorizontal: space.l, paddingBottom: space.s, gap: space.m },
  chipBar: { paddingHorizontal: space.l, paddingVertical: 6 },
  section: { padding: space.l, gap: space.l },
  untouchable: { pointerEvents: 'none' },
});

export const RAIL_WIDTH = 96;

export const useIsWide = (): boolean =>
  useWindowDimensions().width >= READABLE_WIDTH + 2 * RAIL_WIDTH;

export const useContentWidth = (): number => Math.min(useWindowDimensions().width, READABLE_WIDTH);
