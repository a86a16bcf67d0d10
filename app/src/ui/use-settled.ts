import { startTransition, useEffect, useState } from 'react';

/** Follows a value once it has stood still, which skips the keystrokes of a quick burst. */
export function useSettled<Value>(value: Value, pauseMs = 200): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    // As a transition, what it redraws gives way to the next key.
    const timer = setTimeout(() => startTransition(() => setSettled(value)), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
