import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { tick } from '@/device/haptics';
import { onKeys } from '@/device/keys';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { radius, TARGET } from '@/ui/tokens';
import { describeRating } from '../words';
import { Stars } from './Stars';

const PITCH = 50;

export function StarSlider({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (rating: number | null) => void;
}): ReactNode {
  const rating = value ?? 0;
  const leftEdge = useRef(0);

  function set(wanted: number): void {
    const next = Math.min(5, Math.max(0, wanted));
    if (next === rating) return;
    tick();
    onChange(next || null);
  }
  const raise = (): void => set(rating + 0.5);
  const lower = (): void => set(rating - 0.5);
  const followFinger = ({ nativeEvent }: GestureResponderEvent): void =>
    set(Math.max(0.5, Math.ceil((2 * (nativeEvent.pageX - leftEdge.current)) / PITCH) / 2));

  return (
    <View style={layout.centred}>
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label="Rating"
        aria-valuemin={0}
        aria-valuemax={10}
        // A phone takes only whole numbers here, so it counts half stars.
        aria-valuenow={rating * 2}
        aria-valuetext={value ? describeRating(value) : 'No rating'}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'increment' ? raise() : lower()
        }
        {...onKeys({
          ArrowRight: raise,
          ArrowUp: raise,
          ArrowLeft: lower,
          ArrowDown: lower,
          Home: () => set(0),
          End: () => set(5),
        })}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
          followFinger(event);
        }}
        onResponderMove={followFinger}
        style={styles.slider}
      >
        <View aria-hidden style={layout.untouchable}>
          <Stars rating={rating} size={40} pitch={PITCH} />
        </View>
      </View>
      {value ? (
        <Tappable aria-label={`${value} · Clear the rating`} onPress={() => onChange(null)}>
          <Text variant="small" tone="muted">
            {value} · Clear
          </Text>
        </Tappable>
      ) : (
        <Text variant="small" tone="muted" style={styles.hint}>
          Tap or drag to rate
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    minHeight: TARGET,
    justifyContent: 'center',
    borderRadius: radius.control,
    cursor: 'pointer',
    userSelect: 'none',
    touchAction: 'none',
  },
  hint: { lineHeight: TARGET },
});
