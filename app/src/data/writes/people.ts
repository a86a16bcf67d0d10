import type { Input, Person, Profile } from '@taste-archive/contract';
import { queryClient } from '../cache';
import { patchCached } from '../cached-things';
import { api } from '../client';
import { write, type Outcome } from '../write';

function showFollowing(id: string, following: boolean): void {
  patchCached<Profile>(id, 'followerCount', (profile) => ({
    followerCount: profile.followerCount + Number(following) - Number(profile.following),
  }));
  patchCached<Person>(id, 'following', () => ({ following }));
}

export const setFollowing = (userId: string, following: boolean): Outcome =>
  write({
    send: () =>
      api(following ? 'PUT /follows/:userId' : 'DELETE /follows/:userId', { params: { userId } }),
    optimistic: {
      target: userId,
      show: () => showFollowing(userId, following),
      undo: () => showFollowing(userId, !following),
    },
    outdates: [
      'GET /feed',
      'GET /users/:handle',
      'GET /users/:handle/followers',
      'GET /users/:handle/following',
    ],
  });

export const setBlocked = (userId: string, blocked: boolean): Outcome =>
  write({
    send: () =>
      api(blocked ? 'PUT /blocks/:userId' : 'DELETE /blocks/:userId', { params: { userId } }),
    // A screen that is not open would show the blocked member until it had loaded again.
    onDone: () => queryClient.resetQueries({ type: 'inactive' }),
    outdates: 'everything',
  });

export const report = (body: Input<'POST /reports'>['body']): Outcome =>
  write({
    send: () => api('POST /reports', { body }),
    outdates: ['GET /moderation/reports'],
    inForm: true,
  });
