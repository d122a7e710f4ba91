import { expect } from '@playwright/test';
import { listSeriousViolations } from './accessibility';
import type { AppPage } from './AppPage';

const OUTPUT_DIRECTORY = 'screenshots';
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
/** Sheets animate in JavaScript after a resize, which Playwright cannot observe. */
const ANIMATION_DURATION_MS = 350;

/** Saves the current screen in both themes at both widths, then scans it for accessibility. */
export async function captureScreen({ page }: AppPage, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${colorScheme}-${viewport.width}/${name}.png`,
      });
    }
  }
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
}
