import { z } from 'zod';
import { Person, User } from '../cards';
import type { EndpointTable } from '../endpoint';
import { pageOf, PageQuery } from '../paging';

export const Profile = Person.extend({
  bio: z.string(),
  followerCount: z.int(),
  followingCount: z.int(),
  followsYou: z.boolean(),
  hidden: z.boolean(),
});
export type Profile = z.infer<typeof Profile>;

export const peopleEndpoints = {
  'GET /users/:handle': { summary: 'A profile.', reply: Profile },
  'GET /users/:handle/followers': {
    summary: 'Who follows a member, latest first.',
    query: PageQuery,
    reply: pageOf(Person),
  },
  'GET /users/:handle/following': {
    summary: 'Whom a member follows, latest first.',
    query: PageQuery,
    reply: pageOf(Person),
  },
  'PUT /follows/:userId': { summary: 'Follow a member.' },
  'DELETE /follows/:userId': { summary: 'Stop following a member.' },
} as const satisfies EndpointTable;

export const blockEndpoints = {
  'GET /blocks': {
    summary: 'The members you have blocked.',
    query: PageQuery,
    reply: pageOf(User),
  },
  'PUT /blocks/:userId': { summary: 'Block a member, which ends follows both ways.' },
  'DELETE /blocks/:userId': { summary: 'Unblock a member.' },
} as const satisfies EndpointTable;
