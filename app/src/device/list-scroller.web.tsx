import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps, type ViewStyle } from 'react-native';

/**
 * A browser reports scrolling in the middle of a frame, which would then wait for the list's next
 * row. This tells the list just after the frame, so that the row is drawn in the gap before the next.
 */
export const renderListScroller = ({
  onScroll,
  style,
  ...props
}: ScrollViewProps): ReactElement => (
  <ScrollView
    {...props}
    // The list's own is empty in a browser, and would be drawn in the scroller's place.
    refreshControl={undefined}
    scrollEventThrottle={1}
    onScroll={(event) => setTimeout(() => onScroll?.(event))}
    style={[style, styles.scroller]}
  />
);

const styles = StyleSheet.create({
  // A new row lays out nothing outside the list, and the list keeps its place by itself.
  scroller: { contain: 'strict', overflowAnchor: 'none' } as ViewStyle,
});
