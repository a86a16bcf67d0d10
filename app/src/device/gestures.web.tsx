import { useRef, type ReactNode } from 'react';
import type { DraggableProps } from './gestures';

// A browser's pointer events do all that the app needs of Gesture Handler, without its 230 kB.

export { Fragment as GestureRoot } from 'react';

export function Draggable({ onLift, onCarry, onDrop, children }: DraggableProps): ReactNode {
  const liftedAt = useRef<number>(undefined);

  function drop(finished: boolean): void {
    if (liftedAt.current === undefined) return;
    liftedAt.current = undefined;
    onDrop(finished);
  }

  return (
    <div
      style={{ display: 'flex', touchAction: 'none', userSelect: 'none' }}
      onPointerDown={({ button, currentTarget, pointerId, clientY }) => {
        if (button !== 0) return;
        currentTarget.setPointerCapture(pointerId);
        liftedAt.current = clientY;
        onLift();
      }}
      onPointerMove={({ clientY }) => {
        if (liftedAt.current !== undefined) onCarry(clientY - liftedAt.current);
      }}
      onPointerUp={() => drop(true)}
      onLostPointerCapture={() => drop(false)}
    >
      {children}
    </div>
  );
}
