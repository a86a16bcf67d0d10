import { existsSync } from 'node:fs';
import { z } from 'zod';
import { isLoopback } from './loopback';

const File = z.string().refine(existsSync, 'must name a file that exists');

const Addresses = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must list IP addresses or ranges, parted by commas',
      ),
    ),
  );

function requireTlsWhenRemote(address: string): string {
  const url = new URL(address);
  const host = url.searchParams.get('host') ?? decodeURIComponent(url.hostname);
  const local = host === '' || host.startsWith('/') || isLoopback(host);
  if (local || url.searchParams.has('sslmode')) return address;
  url.searchParams.set('sslmode', 'verify-full');
  return url.href;
}

/** What the admin commands need too. */
export const StorageSettings = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'must look like postgres://user:password@host/database',
    })
    .transform(requireTlsWhenRemote),
  MEDIA_DIR: z.string().default('.data/media'),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});
export type StorageSettings = z.infer<typeof StorageSettings>;

const PORT_MESSAGE = 'must be a number from 0 to 65535';
const SECRET_MESSAGE = 'must have at least 32 characters';

export const Settings = StorageSettings.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' }),
  MAIL_FROM: z.string('must be an e-mail address').includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be the https address that members use' }),
  SECRET: z.string(SECRET_MESSAGE).min(32),
  HOST: z.string().optional(),
  PORT: z.coerce.number(PORT_MESSAGE).int(PORT_MESSAGE).min(0).max(65535).default(3000),
  TLS_CERT_FILE: File.optional(),
  TLS_KEY_FILE: File.optional(),
  TRUST_PROXY: Addresses.optional(),
})
  .refine(
    (settings) => !settings.TLS_CERT_FILE === !settings.TLS_KEY_FILE,
    'Set TLS_CERT_FILE and TLS_KEY_FILE together',
  )
  .refine(
    (settings) => settings.TLS_CERT_FILE ?? settings.TRUST_PROXY,
    'All traffic must use TLS: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a TLS proxy',
  );
export type Settings = z.infer<typeof Settings>;

/** Throws with a line for each variable that is wrong. An empty one counts as missing. */
export function readSettings<T>(schema: z.ZodType<T>, env: NodeJS.ProcessEnv = process.env): T {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(({ path, message }) => [...path.slice(0, 1), message].join(' '))
      .join('\n'),
  );
}
