import type { Page, Route } from '@playwright/test';

const QUIET_MS = 250;

/** Resolves once the page has had the time to act on what it knows, and has nothing left to do. */
export const settle = (page: Page): Promise<void> =>
  page.evaluate(
    `new Promise((idle) => setTimeout(requestIdleCallback, ${QUIET_MS}, () => idle()))`,
  );

/**
 * Holds back the page's API requests from now on. The function that it returns lets them through,
 * a round at a time until no more come, and resolves to the paths of each round. So a request that
 * waits for the reply to another falls in a later round.
 */
export async function holdRequests(page: Page): Promise<() => Promise<string[][]>> {
  const held: Route[] = [];
  await page.route('**/api/**', (route) => held.push(route));

  async function release(route: Route): Promise<string> {
    await route.fulfill({ response: await route.fetch() });
    return new URL(route.request().url()).pathname;
  }

  return async function releaseInRounds() {
    const rounds = [];
    await page.getByRole('main').first().waitFor();
    for (await settle(page); held.length > 0; await settle(page))
      rounds.push(await Promise.all(held.splice(0).map(release)));
    return rounds;
  };
}
