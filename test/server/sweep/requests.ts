import { randomUUID } from 'node:crypto';
import {
  ArchiveFilter,
  FeedScope,
  MatchGroup,
  ReportState,
  type Input,
  type Route,
} from '@taste-archive/contract';
import { fileForm } from '../../support/client';
import { rareWord, ratingsFile } from '../../support/furnish';
import { pictureForm } from '../../support/pictures';

/** Stands for each thing that a request can name, and none of them exists. */
export const NOTHING = {
  member: { id: randomUUID(), handle: rareWord() },
  post: { id: randomUUID() },
  list: { id: randomUUID() },
  comment: { id: randomUUID() },
  notice: { id: randomUUID() },
  report: { id: randomUUID() },
  upload: { id: randomUUID(), titleId: randomUUID() },
  word: rareWord(),
};

export const newIds = () => ({ post: randomUUID(), list: randomUUID(), comment: randomUUID() });

type Things = typeof NOTHING &
  Record<'work' | 'otherWork' | 'addedWork' | 'artist', { id: string }> & {
    newIds: ReturnType<typeof newIds>;
  };

const picture = await pictureForm();
const code = { requestId: randomUUID(), code: '12345678' };
const newWork = { type: 'book', title: 'Added Along the Way', year: 2001, creator: 'Ana Reis' };

const plain = () => ({});
const byId =
  (name, rest = {}) =>
  (things) => ({ params: { id: things[name].id }, ...rest });
const byHandle = ({ member }) => ({ params: { handle: member.handle } });
const byUserId = ({ member }) => ({ params: { userId: member.id } });
const byWorkId = ({ otherWork }) => ({ params: { workId: otherWork.id } });
const listItem = ({ list, work }) => ({ params: { id: list.id, workId: work.id } });
const pair = ({ otherWork, work }) => ({ duplicateId: otherWork.id, keptId: work.id });
const withQueries = (input, queries) => queries.map((query) => ({ ...input, query }));
const each = (name, { options }) => options.map((value) => ({ [name]: value }));
/** The word, its start, the word with a slip, and no query. */
const searches = ({ word }) =>
  [word, word.slice(0, 8), `${word.slice(0, 5)}a${word.slice(6)}`, ''].map((q) => ({
    query: { q },
  }));

/**
 * Well-formed requests to every endpoint, aimed at the given things. They can be sent in this
 * order: what removes something comes after what needs it.
 */
export const REQUESTS: { [R in Route]: (things: Things) => Input<R> | Input<R>[] } = {
  'GET /about': plain,
  'GET /me': plain,
  'GET /me/export': plain,
  'GET /genres': plain,
  'GET /feed': () => withQueries({}, each('scope', FeedScope)),
  'GET /activity': plain,
  'GET /activity/unread': plain,
  'GET /blocks': plain,
  'GET /recommendations': () => withQueries({}, [{}, { type: 'film' }]),
  'GET /search/works': searches,
  'GET /search/artists': searches,
  'GET /search/lists': searches,
  'GET /search/users': searches,
  'GET /posts/:id': byId('post'),
  'GET /posts/:id/comments': byId('post'),
  'GET /lists/:id': byId('list'),
  'GET /lists/:id/items': byId('list'),
  'GET /works/:id': byId('work'),
  'GET /works/:id/posts': byId('work'),
  'GET /works/:id/archivers': (things) => [byId('work')(things), byId('otherWork')(things)],
  'GET /works/:id/lists': byId('work'),
  'GET /works/:id/own-lists': byId('work'),
  'GET /works/:id/related': byId('work'),
  'GET /artists/:id': byId('artist'),
  'GET /artists/:id/works': byId('artist'),
  'GET /artists/:id/archivers': byId('artist'),
  'GET /users/:handle': byHandle,
  'GET /users/:handle/followers': byHandle,
  'GET /users/:handle/following': byHandle,
  'GET /users/:handle/lists': byHandle,
  'GET /users/:handle/posts': (things) =>
    withQueries(byHandle(things), [{}, { q: things.word }, { sort: 'highest', year: 2020 }]),
  'GET /users/:handle/archive': (things) =>
    withQueries(byHandle(things), [
      ...each('filter', ArchiveFilter),
      { q: things.word },
      { sort: 'lowest' },
    ]),
  'GET /users/:handle/taste': (things) => withQueries(byHandle(things), [{}, { year: 2020 }]),
  'GET /users/:handle/match': byHandle,
  'GET /users/:handle/match/works': (things) =>
    withQueries(byHandle(things), each('group', MatchGroup)),
  'GET /imports': plain,
  'GET /imports/:id': byId('upload'),
  'GET /imports/:id/titles': byId('upload', { query: { outcome: 'added' } }),
  'GET /imports/:id/skipped': byId('upload'),
  'GET /moderation/reports': () => withQueries({}, each('state', ReportState)),
  'GET /moderation/deletions': plain,
  'GET /moderation/log': plain,
  'GET /moderation/merges/preview': (things) => ({ query: pair(things) }),

  'POST /auth/code': ({ newIds }) => ({ body: { email: `${newIds.post}@example.test` } }),
  'POST /auth/session': () => ({ body: code }),
  'POST /me/email/code': ({ newIds }) => ({ body: { email: `${newIds.post}@example.test` } }),
  'PUT /me/email': () => ({ body: code }),
  'POST /avatars': () => ({ body: picture }),
  'PATCH /me': () => ({ body: { bio: 'Edited' } }),
  'PUT /activity/:id/read': byId('notice'),
  'POST /posts': ({ newIds, work }) => ({ body: { id: newIds.post, workId: work.id, rating: 1 } }),
  'PATCH /posts/:id': byId('post', { body: { body: 'Edited' } }),
  'PUT /posts/:id/like': byId('post'),
  'POST /posts/:id/comments': ({ newIds, post }) => ({
    params: { id: post.id },
    body: { id: newIds.comment, body: 'Hello' },
  }),
  'POST /lists': ({ newIds }) => ({
    body: { id: newIds.list, title: 'New', visibility: 'public' },
  }),
  'PATCH /lists/:id': byId('list', { body: { title: 'Edited' } }),
  'POST /lists/:id/items': ({ list, otherWork }) => ({
    params: { id: list.id },
    body: { workId: otherWork.id },
  }),
  'PATCH /lists/:id/items/:workId': (things) => ({
    ...listItem(things),
    body: { note: 'Edited', position: 1 },
  }),
  'PUT /archive/works/:id': byId('work', { body: { kind: 'seen' } }),
  'PUT /archive/artists/:id': byId('artist', { body: {} }),
  'PUT /follows/:userId': byUserId,
  'PUT /dismissals/:workId': byWorkId,
  'POST /works': () => ({ body: newWork }),
  'POST /imports': () => ({
    body: fileForm(ratingsFile(['Imported Along the Way']), 'ratings.csv'),
  }),
  'PUT /imports/:id/titles/:titleId': ({ upload: { id, titleId } }) => ({
    params: { id, titleId },
    body: { workId: null },
  }),
  'POST /imports/:id/apply': byId('upload', { body: {} }),
  'POST /imports/:id/publish': byId('upload'),
  'POST /reports': ({ post, list, comment, member: user, addedWork: work }) =>
    Object.entries({ post, list, comment, user, work }).map(([targetType, { id }]) => ({
      body: { targetType, targetId: id, reason: 'Spam' },
    })),
  'POST /moderation/reports/:id': byId('report', { body: { action: 'undo' } }),
  'PUT /moderation/works/:id': byId('addedWork', { body: newWork }),
  'POST /moderation/merges': (things) => ({ body: pair(things) }),

  'POST /imports/:id/undo': byId('upload'),
  'DELETE /imports/:id': byId('upload'),
  'DELETE /dismissals/:workId': byWorkId,
  'DELETE /follows/:userId': byUserId,
  'DELETE /archive/works/:id': byId('work'),
  'DELETE /archive/artists/:id': byId('artist'),
  'DELETE /lists/:id/items/:workId': listItem,
  'DELETE /lists/:id': byId('list'),
  'DELETE /comments/:id': byId('comment'),
  'DELETE /posts/:id/like': byId('post'),
  'DELETE /posts/:id': byId('post'),
  'PUT /blocks/:userId': byUserId,
  'DELETE /blocks/:userId': byUserId,
  'POST /me/deletion': plain,
  'DELETE /me/deletion': plain,
  'DELETE /auth/session': plain,
  'DELETE /auth/sessions': plain,
};

export const ROUTES_IN_ORDER = Object.keys(REQUESTS) as Route[];

export const requestsTo = (route: Route, things: Things) => [REQUESTS[route](things)].flat();
