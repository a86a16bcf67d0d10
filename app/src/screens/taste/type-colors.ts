import type { WorkType } from '@taste-archive/contract';

/** Each keeps a contrast of 3 on both backgrounds. */
export const TYPE_COLORS: Record<WorkType, string> = {
  film: '#C8502B',
  series: '#2F8088',
  music: '#6479D6',
  book: '#8F8A2E',
};
