import type { WorkType } from '@taste-archive/contract';
import { artistCard } from '../../cards/artist';
import { listCard, listSize } from '../../cards/list';
import { personCard } from '../../cards/user';
import { workCard } from '../../cards/work';
import { sql, type Sql } from '../../db/sql';
import { genreWords } from './entries';
import { typeTerm, type Kind } from './terms';

/** The things of one kind that a search may offer its viewer. */
export interface Source {
  kind: Kind;
  from: Sql;
  where: Sql;
  /** Words that everything meeting `where` is indexed by, so that the index can rule out the rest. */
  terms?: string[];
  id: Sql;
  name: Sql;
  card: Sql;
  /** From 0 to 100. Without it, the indexed popularity counts. */
  popularity?: Sql;
}

/** `columns` of the thing with an id, or no row when it may not be offered. Never made a join. */
export const lookUp = ({ from, where, id }: Source, wantedId: Sql, columns: Sql): Sql =>
  sql`LATERAL (SELECT ${columns} FROM ${from} WHERE ${id} = ${wantedId} AND ${where} OFFSET 0)`;

export interface WorkFilters {
  type?: WorkType;
  genre?: string;
}

export const worksWith = ({ type, genre }: WorkFilters): Source => ({
  kind: 'work',
  from: sql`listed_works w`,
  where: sql`${type ? sql`w.type = ${type}` : sql`true`}
    AND ${genre ? sql`${genre} = ANY (w.genres)` : sql`true`}`,
  terms: [...(type ? [typeTerm(type)] : []), ...genreWords(genre ?? '')],
  id: sql`w.id`,
  name: sql`w.title`,
  card: workCard,
  popularity: sql`w.popularity`,
});

export const ARTISTS: Source = {
  kind: 'artist',
  from: sql`listed_artists a`,
  where: sql`true`,
  id: sql`a.id`,
  name: sql`a.name`,
  card: artistCard,
};

export const LISTS: Source = {
  kind: 'list',
  from: sql`lists l`,
  where: sql`l.published`,
  id: sql`l.id`,
  name: sql`l.title`,
  card: listCard,
  popularity: sql`least(${listSize(sql`l.id`)}, 10)`,
};

export const USERS: Source = {
  kind: 'user',
  from: sql`users u`,
  where: sql`true`,
  id: sql`u.id`,
  name: sql`(u.handle || ' ' || u.display_name)`,
  card: personCard,
  popularity: sql`u.popularity`,
};
