import { randomUUID } from 'node:crypto';
import { ApiError, endpoints, ERRORS, locate, parseInput, ROUTES } from '@taste-archive/contract';

export const pageOf = (...items) => ({ items, nextCursor: null });

export const aUser = (handle = 'side_b') => ({
  id: randomUUID(),
  handle,
  displayName: handle,
  avatarUrl: null,
});

export const aMember = (fields = {}) => ({
  ...aUser('film_owl'),
  email: 'owl@example.test',
  bio: '',
  favouriteGenres: ['drama', 'noir', 'jazz'],
  role: 'member',
  status: 'active',
  hidden: false,
  eraseAt: null,
  ...fields,
});

export const aWork = (fields = {}) => ({
  id: randomUUID(),
  type: 'film',
  title: 'Quiet Harbour',
  releaseYear: 2019,
  creator: null,
  genres: [],
  artworkUrl: null,
  source: 'bundled',
  archived: null,
  originalTitle: null,
  description: null,
  credits: [],
  ratingCount: 0,
  averageRating: null,
  histogram: null,
  seenOn: [],
  ...fields,
});

export const aPost = (fields = {}) => ({
  id: randomUUID(),
  author: aUser(),
  work: aWork(),
  rating: 4,
  body: null,
  consumedOn: null,
  spoiler: false,
  visibility: 'public',
  hidden: false,
  createdAt: new Date().toISOString(),
  editedAt: null,
  likeCount: 0,
  commentCount: 0,
  liked: false,
  ...fields,
});

const routeOf = (method, { pathname }) =>
  ROUTES.find((route) => {
    const place = locate(route);
    return (
      place.method === method &&
      new RegExp(`^${place.path.replace(/:\w+/g, '[^/]+')}$`).test(pathname)
    );
  });

/**
 * Answers the app's requests from `answers`: a reply, or a function of the body, for each route.
 * Both directions are held to the contract. A route with no answer is unreachable.
 */
export function standInServer(answers) {
  const requests = [];
  globalThis.fetch = async (url, { method, body, headers }) => {
    const route = routeOf(method, new URL(url));
    const request = {
      route,
      body: body && JSON.parse(body),
      authorization: headers.get('authorization'),
    };
    requests.push(request);
    if (!(route in answers)) throw new TypeError('Network request failed');
    const { body: bodySchema, reply: replySchema } = endpoints[route];
    try {
      const input = bodySchema && parseInput(bodySchema, request.body);
      const reply =
        typeof answers[route] === 'function' ? await answers[route](input) : answers[route];
      return replySchema
        ? Response.json(replySchema.parse(reply))
        : new Response(null, { status: 204 });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return Response.json(
        { error: error.code, fields: error.fields },
        { status: ERRORS[error.code].status },
      );
    }
  };
  return {
    answers,
    requests,
    sent: (route) => requests.filter((request) => request.route === route),
  };
}
