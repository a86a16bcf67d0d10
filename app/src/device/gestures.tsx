import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export interface DraggableProps {
  onLift: () => void;
  /** How far down it has been dragged. */
  onCarry: (distance: number) => void;
  /** A drag that the system broke off is not finished. */
  onDrop: (finished: boolean) => void;
  children: ReactElement;
}

export function Draggable({ onLift, onCarry, onDrop, children }: DraggableProps): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onStart(onLift)
    .onUpdate(({ translationY }) => onCarry(translationY))
    .onEnd((_, finished) => onDrop(finished));
  return <GestureDetector gesture={pan}>{children}</GestureDetector>;
}
