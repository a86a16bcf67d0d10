import type { MouseEvent } from 'react';

/** A real anchor, so that it can be copied or opened in a new tab. */
export const linkProps = (href: string, open: () => void): object => ({
  href,
  onPress(event: MouseEvent) {
    if (event.metaKey || event.ctrlKey || event.shiftKey) return;
    event.preventDefault();
    open();
  },
});
