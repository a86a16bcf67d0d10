import { useEffect, useState } from 'react';

/** Follows typed text, skipping the keystrokes of a quick burst. */
export function useSettled(text: string, pauseMs = 80): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), pauseMs);
    return () => clearTimeout(timer);
  }, [text, pauseMs]);
  return settled;
}
