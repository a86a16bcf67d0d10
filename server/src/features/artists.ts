import type { Artist, artistEndpoints } from '@taste-archive/contract';
import { artistCard } from '../cards/artist';
import { workFields } from '../cards/work';
import { readPage } from '../db/paging';
import { sql } from '../db/sql';
import type { Handlers } from '../http/handler';
import { readArchivers } from './archivers';
import { findArtistId } from './lookups';

export const artistHandlers: Handlers<typeof artistEndpoints> = {
  async 'GET /artists/:id'({ params, db }) {
    const { artist } = await db.one<{ artist: Artist }>(
      sql`SELECT ${artistCard} AS artist FROM artists a WHERE a.id = ${params.id}`,
    );
    return artist;
  },

  async 'GET /artists/:id/works'({ params, query, db }) {
    const id = await findArtistId(db, params.id);
    return readPage(db, {
      item: sql`json_build_object(${workFields}, 'roles', ARRAY(
        SELECT role FROM credits WHERE work_id = w.id AND artist_id = ${id} ORDER BY position))`,
      from: sql`listed_works w`,
      where: sql`w.id IN (SELECT work_id FROM credits WHERE artist_id = ${id})`,
      order: {
        direction: 'DESC',
        keys: [
          ['coalesce(w.release_year, -32768)', 'integer'],
          ['w.id', 'uuid'],
        ],
      },
      cursor: query.cursor,
    });
  },

  async 'GET /artists/:id/archivers'({ params, query, db }) {
    const id = await findArtistId(db, params.id);
    return readArchivers(db, sql`e.artist_id = ${id}`, query.cursor);
  },
};
