import { test as base, expect } from '@playwright/test';
import { sql } from '../../server/src/db/sql';
import { WEB_APP_DIR } from '../../server/src/paths';
import { startWorld } from '../support/world';
import { drive } from './app';
import { networkOf } from './network';

export { expect };

export const test = base.extend({
  /** The real server with the bundled catalog, serving the built app. A worker's tests share one. */
  world: [
    async ({}, provide) => {
      const world = await startWorld({ hosting: { webAppDir: WEB_APP_DIR }, runJobs: true });
      // All suites run at once, within PostgreSQL's usual 100 connections.
      for (const { pool } of [world.services.db, world.services.readDb]) pool.options.max = 3;
      const bundled = (title, type = 'film') =>
        world.db.one(
          sql`SELECT id, title FROM works WHERE title = ${title} AND type = ${type} ORDER BY popularity DESC`,
        );
      await provide({ ...world, bundled });
      await world.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ world }, provide) => provide(world.url),
  network: ({ page }, provide) => provide(networkOf(page)),

  /** Fails the test on an uncaught error, or on anything that the Content Security Policy refused. */
  app: async ({ page, world }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        faults.push(message.text());
    });
    await provide({ ...drive(page, world), takeFaults: () => faults.splice(0) });
    expect(faults).toEqual([]);
  },
});
