import type { Locator, Page } from '@playwright/test';

const STEPS = 6;

export async function centreOf(target: Locator) {
  // Waits until it stands still and nothing covers it.
  await target.hover({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Each presses at a point, and stays down until it is lifted. */
export const POINTERS = {
  async mouse({ mouse }: Page, { x, y }) {
    await mouse.move(x, y);
    await mouse.down();
    return {
      moveBy: (dx, dy) => mouse.move((x += dx), (y += dy), { steps: STEPS }),
      lift: () => mouse.up(),
    };
  },

  async finger(page: Page, { x, y }) {
    const browser = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x, y });
    return {
      async moveBy(dx, dy) {
        for (let step = 0; step < STEPS; step++)
          await touch('touchMove', { x: (x += dx / STEPS), y: (y += dy / STEPS) });
      },
      lift: () => touch('touchEnd'),
    };
  },
};

export async function drag(pointer: keyof typeof POINTERS, target: Locator, dx, dy) {
  const held = await POINTERS[pointer](target.page(), await centreOf(target));
  await held.moveBy(dx, dy);
  await held.lift();
}
