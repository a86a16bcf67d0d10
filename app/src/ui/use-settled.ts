import { startTransition, useEffect, useEffectEvent, useState } from 'react';

/** Passes a value on once it has stood still, which skips the keystrokes of a quick burst. */
export function useWhenSettled<Value>(
  value: Value,
  take: (value: Value) => void,
  pauseMs = 200,
): void {
  // As a transition, what it redraws gives way to the next key.
  const passOn = useEffectEvent(() => startTransition(() => take(value)));
  useEffect(() => {
    const timer = setTimeout(passOn, pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
}

export function useSettled<Value>(value: Value, pauseMs?: number): Value {
  const [settled, setSettled] = useState(value);
  useWhenSettled(value, setSettled, pauseMs);
  return settled;
}
