import { expect, type Page } from '@playwright/test';
import { latestCode } from '../../dev/mailbox';

/** The app as a member meets it: by the role and name of what is on screen. */
export function drive(page: Page, world) {
  const byRole =
    (role) =>
    (name, within = page) =>
      within.getByRole(role, { name, exact: true });
  const [button, link, tab, field] = ['button', 'link', 'tab', 'textbox'].map(byRole);
  const sheet = page.getByRole('dialog');

  return {
    button,
    link,
    tab,
    field,
    sheet,
    radio: byRole('radio'),
    toggle: (name) => page.getByRole('switch', { name }),
    group: byRole('group'),
    heading: byRole('heading'),
    searchBox: page.getByRole('searchbox'),
    stars: (rating, within = page) => byRole('img')(`${rating} of 5 stars`, within),
    text: (text, within = page) =>
      within.getByText(text, { exact: true }).filter({ visible: true }),
    card: (text = '') => page.getByRole('article').filter({ hasText: text }),
    goToTab: (name) => link(name, page.getByRole('navigation')).click(),
    stored: () => page.evaluate(() => JSON.stringify(localStorage)),
    back: () => button('Back').click(),

    /** Turns the wheel until a row that a long list has yet to draw, or to load, is in view. */
    async scrollTo(target) {
      await page.mouse.move(195, 500);
      await expect(async () => {
        if (!(await target.count())) await page.mouse.wheel(0, 600);
        await target.scrollIntoViewIfNeeded({ timeout: 150 });
        await expect(target).toBeInViewport({ timeout: 1000 });
      }).toPass({ intervals: [0], timeout: 60_000 });
    },

    /** Opens a menu, then presses buttons in its sheet and in those that follow. */
    async choose(menu, ...buttons) {
      await button(`${menu} options`).click();
      for (const name of buttons) await button(name, sheet).click();
    },

    async pickFile(buttonName, name, buffer) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(buttonName).click(),
      ]);
      await chooser.setFiles({ name, buffer });
    },

    /** Opens the app on a device where this member has signed in before. */
    async openAs({ token, id }, path = '/') {
      await page.goto('/health');
      await page.evaluate(
        (session) => localStorage.setItem('session.v1', JSON.stringify(session)),
        { token, memberId: id },
      );
      await page.goto(path);
    },

    async signIn(email) {
      await field('E-mail address').fill(email);
      await button('Send code').click();
      await field('Code').waitFor();
      await field('Code').fill(latestCode(world.mailbox, email));
      await button('Sign in').click();
    },
  };
}
