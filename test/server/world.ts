import { afterAll } from 'vitest';
import { startWorld } from '../support/world';

/** A world that lasts for the calling test file. */
export async function openWorld(options?: Parameters<typeof startWorld>[0]) {
  const world = await startWorld(options);
  afterAll(() => world.close());
  return world;
}

export const ids = (things) => things.map(({ id }) => id);

export const refusal = (status, error, fields?) => ({
  status,
  body: fields ? { error, fields } : { error },
});
