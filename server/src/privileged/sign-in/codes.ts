import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { invalidField, SIGN_IN_CODE_DIGITS } from '@taste-archive/contract';
import { MINUTE, shift } from '../../clock';
import { sql } from '../../db/sql';
import { spend } from '../../http/rate-limits';
import type { Services } from '../../services';

const LIFETIME_MINUTES = 10;
const TRIES = 5;

export const STALE_CODE = invalidField('code', 'This code no longer works. Ask for a new one');

interface CodeRequest {
  email: string;
  /** Set when the code is to prove this member's new address. */
  userId?: string;
  networkAddress: string;
  now: Date;
}

const hmac = (secret: string, text: string): Buffer =>
  createHmac('sha256', secret).update(text).digest();

async function limitCodes(
  { db, secret, rateLimits: { code: limits } }: Services,
  { email, networkAddress, now }: CodeRequest,
): Promise<void> {
  const recipient = hmac(secret, email).toString('base64url');
  await spend(db, now, {
    [`code to ${recipient} from ${networkAddress}`]: limits.emailFromNetwork,
    [`code from ${networkAddress}`]: limits.network,
  });
  // Counted last, so that one stranger's refused requests cannot use up a member's allowance.
  await spend(db, now, { [`code to ${recipient}`]: limits.email });
}

/** Makes a code, which only its request id can try or spend. */
export async function issueCode(
  services: Services,
  request: CodeRequest,
): Promise<{ requestId: string; code: string }> {
  await limitCodes(services, request);
  const { email, userId, now } = request;
  const requestId = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  await services.db.run(sql`
    INSERT INTO email_codes (request_id, email, user_id, code_hmac, expires_at)
    VALUES (${requestId}, ${email}, ${userId}, ${hmac(services.secret, requestId + code)},
      ${shift(now, LIFETIME_MINUTES * MINUTE)})`);
  return { requestId, code };
}

export async function sendCode(
  services: Services,
  request: CodeRequest,
): Promise<{ requestId: string }> {
  const { email, userId } = request;
  const { requestId, code } = await issueCode(services, request);
  await services.mailer.send({
    to: email,
    subject: `${code} is your Taste Archive code`,
    text: [
      `Enter this code to ${userId ? 'use this address for' : 'sign in to'} Taste Archive:`,
      code,
      `It works once, for ${LIFETIME_MINUTES} minutes.\nIf you did not ask for it, you can ignore this mail.`,
    ].join('\n\n'),
  });
  return { requestId };
}

/** Resolves to the address that the code proves. */
export async function spendCode(
  { db, secret }: Services,
  { requestId, code, userId, now }: { requestId: string; code: string; userId?: string; now: Date },
): Promise<string> {
  const mayTry = await db.run(sql`
    UPDATE email_codes SET tries = tries + 1
    WHERE request_id = ${requestId} AND user_id IS NOT DISTINCT FROM ${userId}
      AND expires_at > ${now} AND tries < ${TRIES}`);
  if (!mayTry) throw STALE_CODE;
  const spent = await db.first<{ email: string }>(sql`
    DELETE FROM email_codes
    WHERE request_id = ${requestId} AND code_hmac = ${hmac(secret, requestId + code)} RETURNING email`);
  if (!spent) throw invalidField('code', 'This is not the code we sent');
  return spent.email;
}
