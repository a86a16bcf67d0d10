/** A phone scrolls on a thread of its own, so the list's usual scroller will do. */
export const renderListScroller = undefined;
