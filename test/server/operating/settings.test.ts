import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { openMailbox } from '../../../dev/mailbox';
import { createLog } from '../../../server/src/log';
import { smtpMailer } from '../../../server/src/mail/mailer';
import { readSettings, Settings } from '../../../server/src/settings';

const A_FILE = import.meta.filename;
const S3_KEYS = { S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };

const read = (changes = {}) =>
  readSettings(Settings, {
    DATABASE_URL: 'postgres://localhost/taste',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Taste Archive <hello@example.test>',
    PUBLIC_URL: 'https://example.test',
    SECRET: 'x'.repeat(32),
    TRUST_PROXY: '127.0.0.1, 10.0.0.0/8,::1',
    ...changes,
  });

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://localhost/taste'],
  ['SMTP_URL', ''],
  ['SMTP_URL', 'smtp:mail'],
  ['SMTP_URL', 'mail.example.test'],
  ['MAIL_FROM', ''],
  ['MAIL_FROM', 'Taste Archive'],
  ['CONTACT_EMAIL', 'the front desk'],
  ['PUBLIC_URL', ''],
  ['PUBLIC_URL', 'http://example.test'],
  ['SECRET', ''],
  ['SECRET', 'x'.repeat(31)],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['LOG_LEVEL', 'loud'],
  ['TRUST_PROXY', ''],
  ['TRUST_PROXY', 'true, yes'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TLS_CERT_FILE', 'missing.pem', { TLS_KEY_FILE: A_FILE }],
  ['TLS_KEY_FILE', '', { TLS_CERT_FILE: A_FILE }],
  ['S3_URL', 'avatars', S3_KEYS],
  ['S3_URL', 'http://store.example.test/avatars', S3_KEYS],
  ['S3_SECRET_ACCESS_KEY', '', { ...S3_KEYS, S3_URL: 'https://store.example.test/avatars' }],
])('%s=%s is refused in one line that names it', (name, value, others = {}) => {
  expect(() => read({ ...others, [name]: value })).toThrow(new RegExp(`^.*${name}.*$`));
});

test('several wrong settings get a line each, which never quotes them', () => {
  expect(() => read({ SECRET: 'hunter2', SMTP_URL: 'smpt://me:hunter2@localhost' })).toThrow(
    new Error(
      'SMTP_URL must look like smtps://user:password@host\nSECRET must have at least 32 characters',
    ),
  );
});

test("the contact address is the sender's unless it is set", () => {
  expect(read().CONTACT_EMAIL).toBe('hello@example.test');
  expect(read({ CONTACT_EMAIL: 'help@example.test' }).CONTACT_EMAIL).toBe('help@example.test');
});

test('behind a proxy the server listens on loopback, unless HOST says otherwise', () => {
  expect(read().HOST).toBe('127.0.0.1');
  expect(read({ HOST: '10.0.0.5' }).HOST).toBe('10.0.0.5');
  expect(read({ TLS_CERT_FILE: A_FILE, TLS_KEY_FILE: A_FILE }).HOST).toBe('0.0.0.0');
});

const VERIFIED = {};

test.each([
  ['postgres://db.example.test/taste', VERIFIED],
  ['postgres://localhost.example.test/taste', VERIFIED],
  ['postgres://localhost/taste?host=db.example.test', VERIFIED],
  ['postgres://db.example.test/taste?sslmode=', VERIFIED],
  ['postgres://db.example.test/taste?sslmode=disable', false],
  ['postgres://127.0.0.1/taste', false],
  ['postgres://[::1]/taste', false],
  ['postgres:///taste?host=/var/run/postgresql', false],
])('the driver reads TLS for %s as %j', (DATABASE_URL, tls) => {
  expect(new pg.Client(read({ DATABASE_URL }).DATABASE_URL).ssl).toEqual(tls);
});

test.each([
  ['smtp://mail.example.test', 0],
  ['smtp://mail.example.test?requireTLS=false&ignoreTLS=true', 0],
  ['smtp://localhost', 1],
])('with the options of %s, a mail server without TLS is handed %i', async (SMTP_URL, count) => {
  const mailbox = await openMailbox();
  onTestFinished(mailbox.close);
  const url = mailbox.smtpUrl + new URL(read({ SMTP_URL }).SMTP_URL).search;
  const [{ status }] = await Promise.allSettled([
    smtpMailer(url, 'hello@example.test', createLog('silent')).send({
      to: 'member@example.test',
      subject: 'Hello',
      text: 'Hello',
    }),
  ]);
  expect([status, mailbox.mails.length]).toEqual([count ? 'fulfilled' : 'rejected', count]);
});
