import escapeHtml from 'escape-html';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { ReportSection } from '../../report';
import { BLOCK_GAP, FONTS, renderElement, renderText, ROW_SPACING } from './pageStyles';
import type { Block } from './paginate';
import { estimateTextHeight } from './textMetrics';

export function layOutHeading(title: string, caption: string | undefined, width: number) {
  return {
    height:
      ROW_SPACING + estimateTextHeight(joinDetails(title, caption), FONTS.sectionTitle, width),
    html: renderElement('h3', '', escapeHtml(title), ' ', renderText('span', 'secondary', caption)),
  };
}

/** Returns `body` under the headings of `section`. The title repeats after a page break. */
export function addHeadings(section: ReportSection, width: number, body: Block): Block {
  const { groupTitle, title, caption } = section;
  const heading = layOutHeading(title, caption, width);
  const groupHeight = groupTitle
    ? BLOCK_GAP + estimateTextHeight(groupTitle, FONTS.groupTitle, width)
    : 0;
  const repeatedHeading = layOutHeading(title, t('reports.page.continued'), width);
  return {
    ...body,
    estimateHeight: (startIndex, endIndex) =>
      BLOCK_GAP +
      (startIndex === 0 ? groupHeight + heading.height : repeatedHeading.height) +
      body.estimateHeight(startIndex, endIndex),
    renderHtml: (startIndex, endIndex) =>
      renderText('h2', '', startIndex === 0 ? groupTitle : undefined) +
      renderElement(
        'section',
        '',
        (startIndex === 0 ? heading : repeatedHeading).html,
        body.renderHtml(startIndex, endIndex),
      ),
  };
}
