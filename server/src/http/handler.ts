import type { Readable } from 'node:stream';
import type { Endpoints, Reply, Route, WithParams } from '@taste-archive/contract';
import type { z } from 'zod';
import type { Queries } from '../db/queries';

export interface Viewer {
  id: string;
  /** Onboarding is saved, and no deletion is pending. */
  isMember: boolean;
  isModerator: boolean;
  tokenHash: Buffer;
}

export interface Download {
  filename: string;
  content: Readable | Buffer;
}

/** A request, already authenticated and checked against its row of the contract. */
export type Call<R extends Route> = { now: Date; networkAddress: string } & WithParams<R> &
  (Endpoints[R] extends { access: 'visitor' } ? unknown : { viewer: Viewer; db: Queries }) &
  (Endpoints[R] extends { query: infer Query } ? { query: z.output<Query> } : unknown) &
  (Endpoints[R] extends { body: infer Body } ? { body: z.output<Body> } : unknown) &
  (Endpoints[R] extends { upload: object } ? { file: { name: string; bytes: Buffer } } : unknown);

type Answer<R extends Route> = Endpoints[R] extends { reply: object }
  ? Promise<Reply<R>> | Reply<R>
  : Endpoints[R] extends { download: string }
    ? Promise<Download>
    : Promise<void>;

/** A handler for every row of a table of the contract. */
export type Handlers<Table> = { [R in keyof Table & Route]: (call: Call<R>) => Answer<R> };
