// Estimates of text size. They round up from Arial, which is wider than Android's Roboto.
import { preventDateWrapping } from '@/formatting/dates';
import type { Font } from './pageStyles';

const WIDTH_CLASSES: readonly (readonly [characters: string, emWidth: number])[] = [
  [" \u00A0ijlftI.,:;!/'’", 0.28],
  ['r()-·“”', 0.34],
  ['cksvxyzJ', 0.51],
  ['abdeghnopquL0123456789–', 0.565],
  ['ABEFKPSTVXYZ&', 0.67],
  ['wCDGHNOQRU', 0.78],
  ['mM', 0.88],
];
const DEFAULT_EM_WIDTH = 1;
const BOLD_WIDTH_FACTOR = 1.1;

const EM_WIDTH_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap(([characters, emWidth]) =>
    Array.from(characters, (character) => [character, emWidth] as const),
  ),
);

export function estimateTextWidth(text: string, { size, isBold }: Font): number {
  let emWidth = 0;
  for (const character of text) emWidth += EM_WIDTH_BY_CHARACTER.get(character) ?? DEFAULT_EM_WIDTH;
  return emWidth * size * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

export function estimateMaxWidth(texts: readonly string[], font: Font): number {
  return Math.ceil(
    texts.reduce((width, text) => Math.max(width, estimateTextWidth(text, font)), 0),
  );
}

/** Returns the height of `text` when it wraps at `maxWidth`, and 0 when there is no text. */
export function estimateTextHeight(text: string | undefined, font: Font, maxWidth: number): number {
  if (!text) return 0;
  const spaceWidth = estimateTextWidth(' ', font);
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of preventDateWrapping(text).split(' ')) {
    const wordWidth = estimateTextWidth(word, font);
    if (lineWidth > 0 && lineWidth + wordWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    // A word wider than the line is broken.
    lineCount += Math.floor(wordWidth / maxWidth);
    lineWidth += (wordWidth % maxWidth) + spaceWidth;
  }
  return lineCount * font.lineHeight;
}
