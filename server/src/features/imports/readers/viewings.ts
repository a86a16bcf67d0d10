import { hasVerdict } from '@taste-archive/contract';
import { partition, sortBy } from 'es-toolkit';
import type { Facts, Sourced, Verdict } from '../history';

type Viewing = Sourced<Verdict>;

function absorb(viewing: Viewing, other: Viewing): void {
  viewing.rating ??= other.rating;
  viewing.body ??= other.body;
  viewing.rows.push(...other.rows);
}

const dayOf = ({ consumedOn, postedAt }: Viewing): string => consumedOn ?? postedAt ?? '';

/** The rows of one diary entry as one viewing, oldest first. */
function joinEntries(rows: Viewing[]): Viewing[] {
  const entries = new Map<unknown, Viewing>();
  for (const row of rows) {
    const key = `${row.entry} ${row.consumedOn}`;
    const same = entries.get(key);
    if (!same) entries.set(key, row);
    else if (same.body && row.body && same.body !== row.body) entries.set(row, row);
    else absorb(same, row);
  }
  return sortBy([...entries.values()], [dayOf]);
}

/** The viewing at which a work got its overall rating. */
const ratedAt = (entries: Viewing[], overall: Viewing): Viewing | undefined =>
  entries.findLast(({ rating }) => rating === overall.rating) ??
  entries.findLast(
    ({ rating, postedAt }) => !rating && (postedAt ?? '') <= (overall.postedAt ?? ''),
  );

/**
 * Letterboxd tells of one viewing in up to four rows: watched, rated, logged and reviewed. This
 * makes one verdict of them, and turns each viewing without a verdict into a mark of Seen.
 */
export function settleViewings({ verdicts, marks, items }: Facts): Facts {
  const [logged, others] = partition(verdicts, ({ entry }) => !!entry);
  const entries = joinEntries(logged);
  const viewings = [...entries];
  const [judged, watched] = partition(others, hasVerdict);
  for (const other of [...judged, ...watched]) {
    const same = hasVerdict(other) ? ratedAt(entries, other) : viewings[0];
    if (same) absorb(same, other);
    else viewings.push(other);
  }
  const [posts, seen] = partition(viewings, hasVerdict);
  const seenMarks = seen.map(({ consumedOn, postedAt, rows }) => ({
    kind: 'seen' as const,
    seenOn: consumedOn ? [consumedOn] : [],
    addedAt: postedAt,
    rows,
  }));
  return { verdicts: posts, marks: [...marks, ...seenMarks], items };
}
