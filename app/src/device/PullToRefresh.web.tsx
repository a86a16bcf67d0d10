import { useRef, useState, type ReactNode, type TouchEvent } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PullToRefreshProps } from './PullToRefresh';

const FULL_PULL = 48;
const RESISTANCE = 2;

const fingerY = (event: TouchEvent): number => event.touches[0]?.clientY ?? 0;

/** React Native for Web's refresh control does nothing. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  isAtTop,
  color,
  children,
}: PullToRefreshProps): ReactNode {
  const startY = useRef(Infinity);
  const [pull, setPull] = useState(0);
  const height = refreshing ? FULL_PULL : pull;
  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
      onTouchStart={(event) => (startY.current = isAtTop() ? fingerY(event) : Infinity)}
      onTouchMove={(event) =>
        setPull(
          Math.max(0, Math.min(FULL_PULL, (fingerY(event) - startY.current) / RESISTANCE - 8)),
        )
      }
      onTouchCancel={() => setPull(0)}
      onTouchEnd={() => {
        if (pull === FULL_PULL) onRefresh();
        setPull(0);
      }}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-label="Refreshing"
          color={color}
          style={{ height, opacity: height / FULL_PULL }}
        />
      )}
      {children}
    </div>
  );
}
