import { expect, type Page } from '@playwright/test';
import { listSeriousViolations } from './accessibility';
import type { AppPage } from './AppPage';
import { listBadLineBreaks } from './lineBreaks';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_VIEWPORT = { width: 320, height: 640 };
const REGULAR_VIEWPORT = { width: 390, height: 844 };
/** The last layout and theme are the defaults, with which the test continues. */
const LAYOUTS = [
  { name: 'large-text', viewport: REGULAR_VIEWPORT, fontScale: 2, themes: ['light'] },
  { name: '320', viewport: SMALL_VIEWPORT, fontScale: 1, themes: ['dark'] },
  { name: '390', viewport: REGULAR_VIEWPORT, fontScale: 1, themes: ['dark', 'light'] },
] as const;
const ANIMATION_DURATION_MS = 350;
/** Headless Chromium sometimes starts no idle period on a static page. */
const IDLE_TIMEOUT_MS = 2000;

/** Acting on a sheet that still moves makes the browser scroll its containers, which a phone never does. */
function resetAncestorScroll({ parentElement }: Node): void {
  for (let ancestor = parentElement; ancestor; ancestor = ancestor.parentElement)
    ancestor.scrollTop = 0;
}

/** Sheets and toasts animate in JavaScript, which a screenshot does not wait for. */
async function waitForAnimations(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const sheet of await page.locator('[role=dialog]:visible').elementHandles()) {
    await sheet.waitForElementState('stable');
    await sheet.evaluate(resetAncestorScroll);
  }
}

/** `Deferred` mounts its children in a background render, which ends before the page is idle. */
async function waitForDeferredContent(page: Page): Promise<void> {
  await page.evaluate(
    (timeout) => new Promise((resolve) => requestIdleCallback(resolve, { timeout })),
    IDLE_TIMEOUT_MS,
  );
}

/** Saves the current screen in every layout, and checks its line breaks and accessibility. */
export async function captureScreen({ page }: AppPage, screenName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const { name, viewport, fontScale, themes } of LAYOUTS) {
    await page.evaluate((scale) => window.setFontScale(scale), fontScale);
    await page.setViewportSize(viewport);
    for (const colorScheme of themes) {
      await page.emulateMedia({ colorScheme });
      await waitForDeferredContent(page);
      await waitForAnimations(page);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${colorScheme}-${name}/${screenName}.png`,
      });
    }
    expect.soft(await listBadLineBreaks(page), `${screenName}, ${name}`).toEqual([]);
  }
  expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
}
