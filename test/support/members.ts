import { randomBytes, randomUUID } from 'node:crypto';
import { signInByMail } from '../../dev/api-client';
import { apiClient } from './client';

export const uniqueHandle = (stem = 'member') => `${stem}_${randomBytes(3).toString('hex')}`;

/** Makes accounts as people do: by a code sent over SMTP. */
export function accounts(url, mailbox) {
  const visitor = apiClient(url);

  async function signIn(email = `${uniqueHandle()}@example.test`) {
    const session = await signInByMail(visitor, mailbox, email);
    const client = apiClient(url, { authorization: `Bearer ${session.token}` });
    return { ...client, ...session, id: session.me.id, email };
  }

  async function member(profile = {}) {
    const account = await signIn();
    const { call } = account;
    const handle: string = profile.handle ?? uniqueHandle();
    const me = await call('PATCH /me', {
      body: {
        handle,
        displayName: handle,
        favouriteGenres: ['drama', 'jazz', 'poetry'],
        ...profile,
      },
    });
    return {
      ...account,
      me,
      handle,
      follow: (other) => call('PUT /follows/:userId', { params: { userId: other.id } }),
      block: (other) => call('PUT /blocks/:userId', { params: { userId: other.id } }),
      archive: ({ id }, kind = 'liked') =>
        call('PUT /archive/works/:id', { params: { id }, body: { kind } }),
      post: (work, fields = {}) =>
        call('POST /posts', { body: { id: randomUUID(), workId: work.id, rating: 4, ...fields } }),
      like: ({ id }) => call('PUT /posts/:id/like', { params: { id } }),
      comment: ({ id }, body = 'Agreed.') =>
        call('POST /posts/:id/comments', { params: { id }, body: { id: randomUUID(), body } }),
      report: (targetType, { id }, reason = 'Spam') =>
        call('POST /reports', { body: { targetType, targetId: id, reason } }),
      async list(works = [], fields = {}) {
        const params = { id: randomUUID() };
        await call('POST /lists', {
          body: { ...params, title: 'A list', visibility: 'public', ...fields },
        });
        for (const work of works)
          await call('POST /lists/:id/items', { params, body: { workId: work.id } });
        return call('GET /lists/:id', { params });
      },
    };
  }

  const members = (count) => Promise.all(Array.from({ length: count }, () => member()));

  return { visitor, signIn, member, members };
}
