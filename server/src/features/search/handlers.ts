import type { searchEndpoints } from '@taste-archive/contract';
import { artistCard } from '../../cards/artist';
import { listCard } from '../../cards/list';
import { personCard } from '../../cards/user';
import { sql } from '../../db/sql';
import type { Handlers } from '../../http/handler';
import type { Source } from './candidates';
import { find } from './find';
import { findWorks } from './works';

const ARTISTS: Source = {
  kind: 'artist',
  offered: sql`listed_artists a WHERE a.id = n.id`,
  card: artistCard,
};

const LISTS: Source = {
  kind: 'list',
  offered: sql`lists l WHERE l.id = n.id AND l.published`,
  card: listCard,
};

const USERS: Source = {
  kind: 'user',
  offered: sql`users u WHERE u.id = n.id`,
  card: personCard,
  popularity: sql`10 * log(u.follower_count + 1)`,
};

export const searchHandlers: Handlers<typeof searchEndpoints> = {
  'GET /search/works': ({ db, query }) => findWorks(db, query),
  'GET /search/artists': ({ db, query }) => find(db, ARTISTS, query),
  'GET /search/lists': ({ db, query }) => find(db, LISTS, query),
  'GET /search/users': ({ db, query }) => find(db, USERS, query),
};
