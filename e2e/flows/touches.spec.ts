import type { Locator } from '@playwright/test';
import { getTapPoint } from '../support/doubleTap';
import { expect, test } from '../support/fixtures';

test.use({ hasTouch: true });

interface TouchOptions {
  durationMs?: number;
  /** The distance that the finger moves before it lifts. */
  offset?: { x: number; y: number };
}

const MOVE_STEP_COUNT = 8;

/** Playwright's `tap` lifts the finger at once, before a preloaded screen has rendered. */
async function touchElement(target: Locator, { durationMs = 250, offset }: TouchOptions = {}) {
  const { x, y } = await getTapPoint(target);
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await new Promise((resolve) => setTimeout(resolve, durationMs));
  for (let step = 1; offset && step <= MOVE_STEP_COUNT; step++) {
    const fraction = step / MOVE_STEP_COUNT;
    const touchPoints = [{ x: x + offset.x * fraction, y: y + offset.y * fraction }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.open({ sample: '40' });
});

for (const durationMs of [250, 900]) {
  test(`a touch of ${durationMs} ms opens a form with its field focused`, async ({ app, page }) => {
    await app.openTab('Settings');

    await touchElement(app.getButton(/^Troop name/), { durationMs });

    await expect(page.getByRole('textbox', { name: 'Troop name' })).toBeFocused();
  });
}

test('a preloaded list mounts the rows that a scroll reaches', async ({ app, page }) => {
  await app.openTab('Scouts');
  await touchElement(app.getButton(/^Select/));
  await page.getByRole('checkbox').nth(3).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByRole('checkbox', { name: /^\S+ [W-Z]/ }).last()).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('a preloaded form focuses its first invalid field', async ({ app, page }) => {
  await app.openTab('Scouts');
  await touchElement(app.getButton('Add scout'));

  await app.pressButton('Save');

  await expect(page.getByRole('textbox', { name: 'First name' })).toBeFocused();
});

test('a swipe on a scout shows Delete and does not open the scout', async ({ app }) => {
  await app.openTab('Scouts');

  await touchElement(app.getButton(/^Ben Adler,/), { offset: { x: -140, y: 0 } });

  await expect(app.getButton('Delete Ben Adler')).toBeVisible();
  await expect(app.getHeading('Scouts')).toBeVisible();
});

test('a tap after an abandoned touch opens the tapped screen', async ({ app }) => {
  await app.openTab('Settings');
  await touchElement(app.getButton(/^Your name/), { durationMs: 50, offset: { x: 0, y: 120 } });

  await touchElement(app.getButton(/^Troop name/));

  await expect(app.getHeading('Troop name')).toBeVisible();
});
