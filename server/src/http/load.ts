import { ApiError, LIMITS } from '@taste-archive/contract';
import { limitAsync } from 'es-toolkit';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { SECOND } from '../clock';
import type { Services } from '../services';

/** Whatever can be typed fits in this, and needs no room set aside. */
export const SMALL_BODY_BYTES = 64 * 2 ** 10;

/** What one server takes on at once. */
export const CAPACITY = {
  waitingConnections: 4096,
  waitingStatements: 400,
  largeBodyBytes: 128 * 2 ** 20,
  largeBodyBytesPerMember: LIMITS.importBytes + LIMITS.avatarBytes,
  filesOpenPerRoute: 2,
};

const WARNING_INTERVAL = 10 * SECOND;

export class Overloaded extends ApiError {
  readonly retryAfterSeconds = 2;

  constructor() {
    super('unavailable');
  }
}

/** A small file can unpack to a great deal, so uploads take turns to be opened. */
export const inTurns = <Call>(handle: (call: Call) => Promise<unknown>): typeof handle =>
  limitAsync(handle, CAPACITY.filesOpenPerRoute);

export interface LoadGuard {
  /** Sets memory aside for a request's body, until its reply is sent or its caller leaves. */
  reserve(bytes: number, memberId: string, reply: FastifyReply): void;
}

/** Refuses work before it starts, so that what was admitted can still finish. */
export function guardLoad(
  server: FastifyInstance,
  { db, readDb, clock, log }: Services,
): LoadGuard {
  const reservations = new Set<{ bytes: number; memberId: string }>();
  const total = (held: { bytes: number }[]): number =>
    held.reduce((sum, { bytes }) => sum + bytes, 0);
  let warnedAt = 0;

  function refuse(): never {
    const now = clock.now().getTime();
    if (now - warnedAt > WARNING_INTERVAL) {
      warnedAt = now;
      log.warn('Overloaded, and refusing requests');
    }
    throw new Overloaded();
  }

  server.addHook('onRequest', (_request, _reply, next) => {
    if (db.pool.waitingCount + readDb.pool.waitingCount >= CAPACITY.waitingStatements) refuse();
    next();
  });

  return {
    reserve(bytes, memberId, { raw: response, request: { socket } }) {
      if (bytes <= SMALL_BODY_BYTES || socket.destroyed) return;
      const all = [...reservations];
      const own = all.filter((held) => held.memberId === memberId);
      if (bytes + total(all) > CAPACITY.largeBodyBytes) refuse();
      if (bytes + total(own) > CAPACITY.largeBodyBytesPerMember) refuse();

      const reservation = { bytes, memberId };
      const release = (): void => {
        reservations.delete(reservation);
        socket.off('close', release);
      };
      reservations.add(reservation);
      response.once('close', release);
      // A pipelined response that never got its turn does not close.
      socket.once('close', release);
    },
  };
}
