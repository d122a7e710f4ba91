import { test, type Page } from '@playwright/test';
import { expect } from './fixtures';

declare global {
  interface Window {
    tapCount: number;
  }
}

/** Counts the page's own events from now on: each press is one tap, and so is each filled field. */
export async function startTapCounter(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.tapCount = 0;
    for (const eventType of ['pointerdown', 'input']) {
      document.addEventListener(eventType, () => (window.tapCount += 1), { capture: true });
    }
  });
}

export async function expectTapCountWithin(page: Page, maxTapCount: number): Promise<void> {
  const tapCount = await page.evaluate(() => window.tapCount);
  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(maxTapCount);
}
