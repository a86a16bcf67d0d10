import type { Page } from '@playwright/test';
import { locate, type Route } from '@taste-archive/contract';

function matcher(route: Route) {
  const { method, path } = locate(route);
  const pattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
  return (request) => request.method() === method && pattern.test(new URL(request.url()).pathname);
}

/** Trouble between the app and its server. Each kind lasts until the function it gives is called. */
export function networkOf(page: Page) {
  async function intercept(route: Route, handle) {
    const matches = matcher(route);
    let mended = false;
    await page.route('**/api/**', (call) =>
      !mended && matches(call.request()) ? handle(call) : call.fallback(),
    );
    return () => void (mended = true);
  }

  return {
    intercept,
    refuse: (route: Route) =>
      intercept(route, (call) => call.fulfill({ status: 503, json: { error: 'unavailable' } })),

    /** The server does what it is asked, but the app never hears of it. */
    loseReplies: (route: Route) =>
      intercept(route, async (call) => {
        await call.fetch();
        await call.abort();
      }),

    async hold(route: Route, urlEnding = '') {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      await intercept(route, async (call) => {
        if (call.request().url().endsWith(urlEnding)) await released;
        await call.fallback();
      });
      return release;
    },

    /** Does something, and waits for the server's reply to it. */
    async replyTo(route: Route, act) {
      const matches = matcher(route);
      await Promise.all([page.waitForResponse((reply) => matches(reply.request())), act()]);
    },
  };
}
