/** Content that a page break may split between two items. A range excludes `endIndex`. */
export interface Block {
  itemCount: number;
  /** The fewest items that may follow the block's heading at the bottom of a page. */
  minItemCount: number;
  estimateHeight: (startIndex: number, endIndex: number) => number;
  renderHtml: (startIndex: number, endIndex: number) => string;
}

export function createUnsplittableBlock(height: number, html: string): Block {
  return { itemCount: 1, minItemCount: 1, estimateHeight: () => height, renderHtml: () => html };
}

export function sumLengths(lengths: readonly number[]): number {
  return lengths.reduce((total, length) => total + length, 0);
}

function findEndIndex(block: Block, startIndex: number, maxHeight: number): number {
  let endIndex = startIndex;
  while (endIndex < block.itemCount && block.estimateHeight(startIndex, endIndex + 1) <= maxHeight)
    endIndex += 1;
  return endIndex;
}

/** Returns the HTML of each page. An item taller than `pageHeight` gets a page to itself. */
export function paginateBlocks(blocks: readonly Block[], pageHeight: number): string[] {
  const pages: string[] = [];
  let pageHtml = '';
  let usedHeight = 0;
  for (const block of blocks) {
    let startIndex = 0;
    while (startIndex < block.itemCount) {
      const minEndIndex = Math.min(startIndex + block.minItemCount, block.itemCount);
      const isPageFull = usedHeight + block.estimateHeight(startIndex, minEndIndex) > pageHeight;
      if (usedHeight > 0 && (startIndex > 0 || isPageFull)) {
        pages.push(pageHtml);
        pageHtml = '';
        usedHeight = 0;
      }
      const endIndex = Math.max(
        findEndIndex(block, startIndex, pageHeight - usedHeight),
        startIndex + 1,
      );
      pageHtml += block.renderHtml(startIndex, endIndex);
      usedHeight += block.estimateHeight(startIndex, endIndex);
      startIndex = endIndex;
    }
  }
  return [...pages, pageHtml];
}
