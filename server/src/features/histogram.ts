const starsAt = (step: number): number => (step + 1) / 2;

export const total = (counts: number[]): number => counts.reduce((sum, count) => sum + count, 0);

/** Ten counts, from half a star to five. */
export const histogramOf = (countsByRating: Record<number, number> | null): number[] =>
  Array.from({ length: 10 }, (_, step) => countsByRating?.[starsAt(step)] ?? 0);

export const averageOf = (histogram: number[]): number | null =>
  total(histogram)
    ? total(histogram.map((count, step) => count * starsAt(step))) / total(histogram)
    : null;
