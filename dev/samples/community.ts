import type { WorkType } from '@taste-archive/contract';
import type { Queries } from '../../server/src/db/queries';
import { sql } from '../../server/src/db/sql';
import { createApiClient, signInByMail, type ApiClient } from '../api-client';
import type { Mailbox } from '../mailbox';
import { ADDED_WORKS, MEMBERS, type SampleMember } from './data';

export interface Server {
  url: string;
  mailbox: Pick<Mailbox, 'mails'>;
  bulkDb: Queries;
}

export type Member = SampleMember & ApiClient & { id: string };

export interface KnownWork {
  id: string;
  name: string;
  type: WorkType;
  year: number;
  genres: string[];
  popularity: number;
}

/** The signed-in members, and the works that they can record. */
export interface Community {
  members: Member[];
  works: KnownWork[];
  member: (handle: string) => Member;
  work: (name: string) => KnownWork;
}

export const addressOf = (handle: string): string => `${handle}@example.test`;

export const nameOf = (work: { type: WorkType; title: string; year: number }): string =>
  `${work.type}: ${work.title} (${work.year})`;

async function join({ url, mailbox }: Server, sample: SampleMember): Promise<Member> {
  const { handle, displayName, bio, favouriteGenres } = sample;
  const { token, me } = await signInByMail(createApiClient(url), mailbox, addressOf(handle));
  const client = createApiClient(url, { authorization: `Bearer ${token}` });
  await client.call('PATCH /me', { body: { handle, displayName, bio, favouriteGenres } });
  return { ...sample, ...client, id: me.id };
}

function missing(name: string): never {
  throw new Error(`The samples name "${name}", which does not exist.`);
}

export async function gatherCommunity(server: Server): Promise<Community> {
  const members = await Promise.all(MEMBERS.map((sample) => join(server, sample)));
  const member = (handle: string): Member =>
    members.find((each) => each.handle === handle) ?? missing(handle);

  for (const { by, work } of ADDED_WORKS) await member(by).call('POST /works', { body: work });
  const rows = await server.bulkDb.all<Omit<KnownWork, 'name'> & { title: string }>(
    sql`SELECT id, type, title, release_year AS year, genres, popularity FROM works`,
  );
  const works = rows.map((row) => ({ ...row, name: nameOf(row) }));
  const worksByName = new Map(works.map((each) => [each.name, each]));
  const work = (name: string): KnownWork => worksByName.get(name) ?? missing(name);

  return { members, works, member, work };
}
