import type { Page } from '@playwright/test';

/** Lists the dates and words of the current screen that span more than one line. */
export function listBadLineBreaks(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const dateOrWord = /\b[A-Z][a-z]+\s\d{1,2},\s\d{4}|[\p{L}\d’]{2,}/gu;
    const brokenTexts = new Set<string>();
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.parentElement?.matches('#root :not([aria-hidden="true"] *)')) continue;
      for (const { 0: text, index } of (node.nodeValue ?? '').matchAll(dateOrWord)) {
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
        if (lineTops.size > 1) brokenTexts.add(text);
      }
    }
    return [...brokenTexts];
  });
}
