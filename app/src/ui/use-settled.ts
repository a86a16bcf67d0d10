import { useEffect, useState } from 'react';

/** Follows a value once it has stood still, which skips the keystrokes of a quick burst. */
export function useSettled<Value>(value: Value, pauseMs = 80): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
