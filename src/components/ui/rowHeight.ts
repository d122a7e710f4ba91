import { SIZES, textStyles } from '@/theme';

/** About the most that one line of a row holds on a phone. */
const MAX_LINE_LENGTH = 42;
const VERTICAL_PADDING = 20;

/** Returns a lower bound of the height of a `ListRow` on a phone. */
export function getMinListRowHeight(title: string, detail = ''): number {
  const countLines = (text: string) => Math.ceil(text.length / MAX_LINE_LENGTH);
  const textHeight =
    countLines(title) * textStyles.body.lineHeight +
    countLines(detail) * textStyles.caption.lineHeight;
  return Math.max(SIZES.row, textHeight + VERTICAL_PADDING);
}
