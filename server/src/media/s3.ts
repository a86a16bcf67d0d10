import { randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { SECOND } from '../clock';
import type { MediaStore } from './store';

interface Keys {
  accessKeyId: string;
  secretAccessKey: string;
  /** Without one it is read from the bucket's host name, or else is us-east-1. */
  region?: string;
}

const TIMEOUT = 10 * SECOND;

/** Fails unless the bucket takes a file, so that wrong keys show at start. */
export async function s3Store(bucket: URL, keys: Keys): Promise<MediaStore> {
  const client = new AwsClient({ ...keys, service: 's3', retries: 2 });
  const folder = bucket.origin + bucket.pathname.replace(/\/?$/, '/');

  async function send(method: string, name: string, body?: Buffer): Promise<Buffer> {
    const signal = AbortSignal.timeout(TIMEOUT);
    const response = await client.fetch(folder + name, { method, body, signal });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok || (method === 'DELETE' && response.status === 404)) return bytes;
    throw Object.assign(new Error(`the store answered ${response.status} ${response.statusText}`), {
      code: `S3_${response.status}`,
    });
  }

  // Stores make writers of one name wait, and servers may start together.
  const trial = `write-check-${randomUUID()}`;
  await send('PUT', trial, Buffer.from('ok'));
  await send('DELETE', trial);
  return {
    put: async (name, bytes) => void (await send('PUT', name, bytes)),
    get: (name) => send('GET', name),
    remove: async (name) => void (await send('DELETE', name)),
  };
}
