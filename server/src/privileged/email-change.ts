import { invalidField, type emailChangeEndpoints } from '@taste-archive/contract';
import type { Queries } from '../db/queries';
import { sql } from '../db/sql';
import type { Handlers } from '../http/handler';
import { UNDELIVERABLE } from '../mail/mailer';
import type { Services } from '../services';
import { readMe } from './me';
import { issueCode, sendCode, spendCode, STALE_CODE } from './sign-in/codes';

const ALREADY_IN_USE = {
  subject: 'This address already has a Taste Archive account',
  text: [
    'Someone asked to move another Taste Archive account to this address. An address can have only one account, so nothing has changed.',
    'If it was not you, you can ignore this mail.',
  ].join('\n\n'),
};

const CHANGED = {
  subject: 'Your Taste Archive address has changed',
  text: [
    'Your Taste Archive account now signs in with another e-mail address.',
    'If you did not change it, write at once to the address under Contact on the sign-in screen.',
  ].join('\n\n'),
};

const findHolder = (db: Queries, email: string): Promise<{ id: string } | undefined> =>
  db.first(sql`SELECT id FROM users WHERE email = ${email}`);

export const emailChangeHandlers = (services: Services): Handlers<typeof emailChangeEndpoints> => ({
  async 'POST /me/email/code'({ body: { email }, viewer, networkAddress, now }) {
    const request = { email, userId: viewer.id, networkAddress, now };
    const holder = await findHolder(services.db, email);
    if (!holder) return sendCode(services, request);
    if (holder.id === viewer.id) throw invalidField('email', 'This is your address already');
    // The code is real but never sent, so only the mailbox learns that the address is taken.
    const { requestId } = await issueCode(services, request);
    await services.mailer.send({ to: email, ...ALREADY_IN_USE });
    return { requestId };
  },

  async 'PUT /me/email'({ body, viewer, now }) {
    const { db, mailer } = services;
    const email = await spendCode(services, { ...body, userId: viewer.id, now });
    if (await findHolder(db, email)) throw STALE_CODE;
    const before = await readMe(db, viewer.id);
    // Told first, so that no change goes untold. A mailbox that has closed must not hold it up.
    await mailer.send({ to: before.email, ...CHANGED }).catch((error: Error) => {
      if (error !== UNDELIVERABLE) throw error;
    });
    await db.run(sql`UPDATE users SET email = ${email} WHERE id = ${viewer.id}`);
    return { ...before, email };
  },
});
