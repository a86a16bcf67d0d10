import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { sql, type Sql } from '../../db/sql';

/** Two works need about this many fans in common before that is taken at its word. */
const DOUBT = 100;

/** Who likes a work, as a bit for each member of the job's panel, in hex. */
export type Fans = string;

export const fansOf = (workId: Sql): Sql =>
  sql`(SELECT encode(fans, 'hex') FROM work_fans f WHERE f.work_id = ${workId})`;

const toBits = (fans: Fans): Int32Array =>
  new Int32Array(Uint8Array.from(Buffer.from(fans, 'hex')).buffer);

function countBits(word: number): number {
  const inTwos = word - ((word >>> 1) & 0x55555555);
  const inFours = (inTwos & 0x33333333) + ((inTwos >>> 2) & 0x33333333);
  return Math.imul((inFours + (inFours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function countShared(one: Int32Array, other: Int32Array): number {
  let count = 0;
  for (let at = 0; at < one.length; at++) count += countBits((one[at] ?? 0) & (other[at] ?? 0));
  return count;
}

/**
 * How well the `liked` works foretell a like of each of the `others`, as a share of the best.
 * It is EASE (Steck, 2019), solved for these works alone: unlike a sum of likenesses, it counts ten
 * works that have the same fans as one reason, and gives no credit for being liked by everyone.
 */
export function affinities(liked: Fans[], others: Fans[]): number[] {
  if (!liked.length || !others.length) return [];
  const works = [...liked, ...others].map(toBits);
  const shared = new Matrix(works.length, works.length);
  for (const [row, one] of works.entries()) {
    works.slice(0, row + 1).forEach((other, column) => {
      const count = countShared(one, other) + (row === column ? DOUBT : 0);
      shared.set(row, column, count).set(column, row, count);
    });
  }
  const likes = Matrix.columnVector(works.map((_, at) => (at < liked.length ? -1 : 0)));
  const foretold = new CholeskyDecomposition(shared).solve(likes).getColumn(0).slice(liked.length);
  const best = Math.max(Number.EPSILON, ...foretold);
  return foretold.map((value) => Math.max(value, 0) / best);
}
