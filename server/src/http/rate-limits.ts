import { ApiError, type RateClass } from '@taste-archive/contract';
import { clamp } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import { Lru } from 'toad-cache';
import { HOUR, SECOND, shift } from '../clock';
import type { Queries } from '../db/queries';
import { empty, join, raw, sql, type Sql } from '../db/sql';

/** Requests an hour. Many members can share a network address, so its limits are higher. */
export type RateLimits = Record<RateClass, { member: number; network: number }> & {
  code: { emailFromNetwork: number; email: number; network: number };
};

export const RATE_LIMITS: RateLimits = {
  write: { member: 6000, network: 120_000 },
  search: { member: 20_000, network: 400_000 },
  upload: { member: 60, network: 1200 },
  report: { member: 60, network: 1200 },
  code: { emailFromNetwork: 10, email: 100, network: 2000 },
};

export class RateLimited extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super('rate_limited', {
      message: `Too many requests. Try again in ${Math.ceil(retryAfterSeconds / 60)} min`,
    });
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
export function networkOf(ip = ''): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/**
 * Counts a request under each key in turn, and refuses it at the first that is past its limit for
 * the hour. So one member's refused requests use up nothing that they share with others.
 */
export async function spend(
  db: Queries,
  now: Date,
  limitsByKey: Record<string, number>,
  requests = 1,
): Promise<void> {
  const step = (index: number): Sql => raw(`step${index}`);
  const counts = Object.entries(limitsByKey).map(
    ([key, limit], index) => sql`${step(index)} AS (
      INSERT INTO rate_windows AS w SELECT ${key}, ${requests}, ${shift(now, HOUR)}
      ${index ? sql`FROM ${step(index - 1)} WHERE allowed` : empty}
      ON CONFLICT (key) DO UPDATE SET
        hits = excluded.hits + CASE WHEN w.ends_at > ${now} THEN w.hits ELSE 0 END,
        ends_at = CASE WHEN w.ends_at > ${now} THEN w.ends_at ELSE excluded.ends_at END
      RETURNING hits <= ${limit}::float8 AS allowed, ends_at AS "endsAt")`,
  );
  const refusals = counts.map((_, index) => sql`SELECT * FROM ${step(index)} WHERE NOT allowed`);
  const full = await db.first<{ endsAt: Date }>(
    sql`WITH ${join(counts)} ${join(refusals, ' UNION ALL ')}`,
  );
  if (full) throw new RateLimited(Math.ceil((full.endsAt.getTime() - now.getTime()) / SECOND));
}

/** A high limit is counted ahead, in this many parts, so that most requests need no statement. */
const PARTS_OF_A_LIMIT = 1000;
const LARGEST_PART = 20;
const CALLERS_REMEMBERED = 10_000;

interface Caller {
  memberId: string;
  network: string;
}

/** Makes the function that counts a member's request, and refuses it past a limit. */
export function limitMembers(
  limits: RateLimits,
): (db: Queries, now: Date, rate: RateClass, caller: Caller) => Promise<void> {
  const countedAhead = new Lru<number>(CALLERS_REMEMBERED);
  return async (db, now, rate, { memberId, network }) => {
    const caller = `${rate} ${memberId} ${network}`;
    const left = (): number => countedAhead.get(caller) ?? 0;
    if (!left()) {
      const limit = limits[rate];
      const part = clamp(
        Math.floor(Math.min(limit.member, limit.network) / PARTS_OF_A_LIMIT),
        1,
        LARGEST_PART,
      );
      await spend(
        db,
        now,
        { [`${rate} by ${memberId}`]: limit.member, [`${rate} from ${network}`]: limit.network },
        part,
      );
      countedAhead.set(caller, left() + part);
    }
    countedAhead.set(caller, left() - 1);
  };
}
