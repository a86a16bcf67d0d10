import { readdirSync } from 'node:fs';
import axe from 'axe-core';
import { expect, test } from './fixtures';
import { furnishEveryScreen } from './screens';

test.use({ viewport: { width: 320, height: 640 } });

const THUMB = 44;

/** Runs axe in light and in dark, and looks for cut-off text and cramped controls on the narrowest screen. */
async function inspect(page, place) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar').first()).not.toBeInViewport();
  await page.evaluate(axe.source);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(() => {
      const groundOf = (tag) => getComputedStyle(document.querySelector(tag)).backgroundColor;
      return groundOf('main') === groundOf('body') && document.getAnimations().length === 0;
    });
    const faults = await page.evaluate(async (dark) => {
      // Dark differs from light in its colours alone.
      const { violations } = await window.axe.run({
        resultTypes: ['violations'],
        ...(dark
          ? { runOnly: ['color-contrast', 'link-in-text-block'] }
          : { rules: { 'target-size': { enabled: true } } }),
      });
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
    }, colorScheme === 'dark');
    expect.soft(faults, `${place} in ${colorScheme}`).toEqual([]);
  }

  const cutOff = await page.evaluate(() => {
    const scrollsSideways = (element) =>
      element &&
      ((getComputedStyle(element).overflowX === 'auto' &&
        element.scrollHeight <= element.clientHeight) ||
        scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto]')]
      .filter(
        (text) => text.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(text),
      )
      .map((text) => text.textContent);
  });
  expect.soft(cutOff, `${place} at 320 wide`).toEqual([]);

  const cramped = await page.evaluate((thumb) => {
    const paneOf = (element) =>
      element &&
      (getComputedStyle(element).overflowY === 'auto' ? element : paneOf(element.parentElement));
    const controls = [
      ...(document.querySelector('[role=dialog]') ?? document).querySelectorAll(
        'a, button, [role=tab], [role=radio]',
      ),
    ]
      .filter((control) => control.checkVisibility({ visibilityProperty: true }))
      .map((control) => ({ control, pane: paneOf(control), box: control.getBoundingClientRect() }));
    const overlap = (a, b) =>
      Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top) > 1;
    return controls
      .filter(
        ({ box, pane }) =>
          Math.round(Math.min(box.width, box.height)) < thumb ||
          controls.some(
            (other) => other.box !== box && other.pane === pane && overlap(box, other.box),
          ),
      )
      .map(({ control }) => control.ariaLabel ?? control.textContent);
  }, THUMB);
  expect.soft(cramped, `${place} has controls too small or close for a thumb`).toEqual([]);

  const misshapen = await page.evaluate(() => {
    const stretchedCovers = [...document.querySelectorAll('svg[viewBox^="0 0 100 "]')].filter(
      (drawing) => Math.abs(drawing.parentElement.clientHeight - drawing.clientHeight) > 1,
    );
    const unpaddedTexts = [...document.querySelectorAll('[dir=auto]')].filter((text) => {
      const { display, paddingTop } = getComputedStyle(text);
      return display === 'inline' && paddingTop !== '0px';
    });
    return [...stretchedCovers, ...unpaddedTexts].map(({ outerHTML }) => outerHTML);
  });
  expect.soft(misshapen, `${place} has a stretched cover, or text without its padding`).toEqual([]);

  // In development, each of these raises an error whose overlay covers the tabs.
  const strayProps = await page.evaluate(() =>
    [...document.querySelectorAll('div')]
      .flatMap((div) => div.getAttributeNames())
      .filter((name) => !/^(aria-|data-|(class|dir|id|role|style|tabindex)$)/.test(name)),
  );
  expect.soft(strayProps, `${place} passes a phone's props to the page`).toEqual([]);
}

const SHARES = 3;

for (let share = 0; share < SHARES; share++) {
  test(`every screen passes axe and fits 320 wide (${share + 1} of ${SHARES})`, async ({
    app,
    page,
    world,
  }) => {
    test.slow();
    const { me, addresses } = await furnishEveryScreen(world);
    const routes = readdirSync('app/src/app', { recursive: true }).filter((file) =>
      /(?<!_layout|sign-in)\.tsx?$/.test(file),
    );
    expect(addresses, 'a new screen needs its address in screens.ts').toHaveLength(routes.length);

    await app.openAs(me, '/health');
    for (const address of addresses.filter((_, index) => index % SHARES === share)) {
      await page.goto(address);
      await inspect(page, address);
    }
  });
}

test('the gates, a sheet and a toast pass axe', async ({ app, page, world }) => {
  await page.goto('/');
  await app.button('Send code').click();
  await inspect(page, 'Sign-in');

  await app.openAs(await world.signIn());
  await app.button('Continue').click();
  await inspect(page, 'Onboarding');

  const member = await world.member();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openAs(member, '/settings');
  await app.button('Request data deletion').click();
  await app.sheet.waitFor();
  await inspect(page, 'a sheet');

  await app.button('Request deletion', app.sheet).click();
  await app.text(/^Deletion is pending/).waitFor();
  await inspect(page, 'a toast');

  await app.signIn(member.email);
  await app.button('Keep my account').waitFor();
  await inspect(page, 'Deletion pending');
});

test('the focus rings buttons and boxed fields, but not the page that a post is written on', async ({
  app,
  page,
  world,
}) => {
  const [member, work] = await Promise.all([world.member(), world.work()]);
  await app.openAs(member, `/works/${work.id}/compose`);
  await app.field('Your words').focus();
  await expect(app.field('Your words')).toHaveCSS('outline-width', '0px');
  await page.keyboard.press('Tab');
  await expect(app.button('Add date')).toHaveCSS('outline-width', '2px');
  await page.goto('/search');
  await app.searchBox.focus();
  await expect(app.searchBox).toHaveCSS('outline-style', 'solid');
});
