import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';

/**
 * A browser reports scrolling in the middle of a frame, which would then wait for the list's next
 * row. This tells the list just after the frame, so that the row is drawn in the gap before the next.
 */
export const renderListScroller = ({
  onScroll,
  style,
  ...props
}: ScrollViewProps): ReactElement => (
  <View style={style}>
    <ScrollView
      {...props}
      // The list's own is empty in a browser, and would be drawn in the scroller's place.
      refreshControl={undefined}
      scrollEventThrottle={1}
      onScroll={(event) => setTimeout(() => onScroll?.(event))}
      style={[StyleSheet.absoluteFill, styles.scroller]}
    />
  </View>
);

const styles = StyleSheet.create({
  scroller: {
    // A new row then lays out nothing outside the list, provided that this is no flex item.
    contain: 'strict',
    // The list keeps its place by itself.
    overflowAnchor: 'none',
  } as ViewStyle,
});
