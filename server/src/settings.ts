import { existsSync } from 'node:fs';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { isSafeHttp, withDatabaseTls, withMailTls } from './outgoing-tls';

const File = z.string().refine(existsSync, 'must name a file that exists');

const Addresses = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z
        .union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or ranges, parted by commas',
        )
        .refine((range) => !range.endsWith('/0'), 'must not hold every address'),
    ),
  );

const EMAIL_MESSAGE = 'must be an e-mail address';
const Email = z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE });

const addressOf = (sender: string): string => parseAddresses(sender)[0]?.address ?? '';

const BUCKET_MESSAGE = 'must be the https address of a bucket';
const BucketUrl = z
  .url({ protocol: /^https?$/, error: BUCKET_MESSAGE })
  .transform((address) => new URL(address))
  .refine(isSafeHttp, BUCKET_MESSAGE);

const together = (...names: string[]): z.core.$ZodCheck<Record<string, unknown>> =>
  z.refine(
    (settings) => new Set(names.map((name) => !settings[name])).size === 1,
    `Set ${new Intl.ListFormat('en-GB').format(names)} together`,
  );

/** What the admin commands need too. */
export const StorageSettings = z
  .object({
    DATABASE_URL: z
      .url({
        protocol: /^postgres(ql)?$/,
        error: 'must look like postgres://user:password@host/database',
      })
      .transform(withDatabaseTls),
    MEDIA_DIR: z.string().default('.data/media'),
    S3_URL: BucketUrl.optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z.string().optional(),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
  })
  .check(together('S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'));
export type StorageSettings = z.infer<typeof StorageSettings>;

const PORT_MESSAGE = 'must be a number from 0 to 65535';
const SECRET_MESSAGE = 'must have at least 32 characters';

export const Settings = StorageSettings.safeExtend({
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must look like smtps://user:password@host',
    })
    .transform(withMailTls),
  MAIL_FROM: z
    .string(EMAIL_MESSAGE)
    .refine((sender) => Email.safeParse(addressOf(sender)).success, EMAIL_MESSAGE),
  CONTACT_EMAIL: Email.optional(),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be the https address that members use' }),
  SECRET: z.string(SECRET_MESSAGE).min(32),
  HOST: z.string().optional(),
  PORT: z.coerce.number(PORT_MESSAGE).int(PORT_MESSAGE).min(0).max(65535).default(3000),
  TLS_CERT_FILE: File.optional(),
  TLS_KEY_FILE: File.optional(),
  TRUST_PROXY: Addresses.optional(),
})
  .check(together('TLS_CERT_FILE', 'TLS_KEY_FILE'))
  .refine(
    (settings) => settings.TLS_CERT_FILE ?? settings.TLS_KEY_FILE ?? settings.TRUST_PROXY,
    'All traffic must use TLS: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a TLS proxy',
  )
  .transform((settings) => ({
    ...settings,
    CONTACT_EMAIL: settings.CONTACT_EMAIL ?? addressOf(settings.MAIL_FROM),
    HOST: settings.HOST ?? (settings.TLS_CERT_FILE ? '0.0.0.0' : '127.0.0.1'),
  }));
export type Settings = z.infer<typeof Settings>;

/** Throws with a line for each variable that is wrong. An empty one counts as missing. */
export function readSettings<T>(schema: z.ZodType<T>, env: NodeJS.ProcessEnv = process.env): T {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) =>
    [...path.slice(0, 1), message].join(' '),
  );
  throw new Error([...new Set(lines)].join('\n'));
}

/** Names the settings behind a failure that shows only once they are used. */
export const blame =
  (...names: (keyof Settings)[]) =>
  (cause: Error): never => {
    throw new Error(`${names.join(' and ')} cannot be used: ${cause.message}`, { cause });
  };
