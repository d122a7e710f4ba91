import type { Locator, Page } from '@playwright/test';

/** Long enough for a sheet to open between the two taps. */
const DEFAULT_GAP_MS = 300;
const FRAME_DURATION_MS = 20;
/** `pauseAt` rejects a time that has passed when the call arrives. */
const PAUSE_OFFSET_MS = 5000;

export interface Point {
  x: number;
  y: number;
}

interface DoubleTapOptions {
  gapMs?: number;
  /** Awaited between the taps, when the first tap reveals it only after a database write. */
  revealedElement?: Locator;
}

/** Waits until `target` accepts taps, then returns a point at `heightFraction` of its height. */
export async function getTapPoint(target: Locator, heightFraction = 0.5): Promise<Point> {
  await target.hover();
  // A sheet animates on the page's clock, and can look still to Playwright between two of its frames.
  await target.page().clock.runFor(DEFAULT_GAP_MS);
  const box = await target.boundingBox();
  if (!box) throw new Error('The target has no bounding box.');
  return { x: box.x + box.width / 2, y: box.y + box.height * heightFraction };
}

/**
 * Taps one point twice, `gapMs` apart on the page's clock, so that a slow machine cannot lengthen
 * the gap. Requires `page.clock.install()` before the page loads.
 */
export async function doubleTapPoint(
  page: Page,
  { x, y }: Point,
  { gapMs = DEFAULT_GAP_MS, revealedElement }: DoubleTapOptions = {},
): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);
  await page.mouse.click(x, y);
  // React renders between the frames.
  for (let elapsedMs = 0; elapsedMs < gapMs; elapsedMs += FRAME_DURATION_MS)
    await page.clock.runFor(FRAME_DURATION_MS);
  await revealedElement?.waitFor();
  await page.mouse.click(x, y);
  await page.clock.resume();
}

export async function doubleTapElement(target: Locator, options?: DoubleTapOptions): Promise<void> {
  await doubleTapPoint(target.page(), await getTapPoint(target), options);
}
