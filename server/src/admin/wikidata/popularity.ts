import type { WorkType } from '@taste-archive/contract';

/** The sitelinks that count as 100. Far fewer Wikipedias write about albums than about films. */
const TOP: Record<WorkType, number> = { film: 130, series: 120, music: 70, book: 150 };

export const popularityOf = (type: WorkType, sitelinks: number): number =>
  Math.min(100, Math.round((100 * Math.log1p(sitelinks)) / Math.log1p(TOP[type])));

export function fewestSitelinks(type: WorkType, popularity: number): number {
  let sitelinks = 0;
  while (sitelinks < TOP[type] && popularityOf(type, sitelinks) < popularity) sitelinks++;
  return sitelinks;
}
