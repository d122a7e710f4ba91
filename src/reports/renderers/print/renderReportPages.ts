// The pages are broken here, not by the WebView. When WebKit prints, it has no page margin boxes,
// repeats no table header and ignores CSS columns, so iOS could not name the scout on every page.
import escapeHtml from 'escape-html';
import { splitIntoChunks } from '@/domain/arrays';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import {
  formatByline,
  listVisibleSections,
  type PageOrientation,
  type Report,
  type ReportMetadata,
  type ReportTotal,
} from '../../report';
import { createListBlock, createSlipBlocks, getColumnWidth, renderColumns } from './listBlocks';
import {
  BLOCK_GAP,
  BOX_PADDING,
  FONTS,
  PAGE_SIZES,
  renderElement,
  renderStyleSheet,
  renderText,
  ROW_SPACING,
  SIGNATURE_HEIGHT,
} from './pageStyles';
import { createUnsplittableBlock, paginateBlocks, type Block } from './paginate';
import { createTableBlocks } from './tableBlocks';
import { estimateTextHeight } from './textMetrics';

/** Left free on each page, for differences between fonts and print engines. */
const RESERVED_HEIGHT = 20;
const PAGE_NUMBER_WIDTH = 120;
const SIGNATURES_PER_ROW = 2;

function createTitleBlock({ title, subtitle }: Report, width: number): Block {
  return createUnsplittableBlock(
    BLOCK_GAP +
      estimateTextHeight(title, FONTS.title, width) +
      estimateTextHeight(subtitle, FONTS.body, width),
    renderText('h1', '', title) + renderText('p', 'secondary', subtitle),
  );
}

function createTotalsBlock(totals: readonly ReportTotal[], width: number): Block {
  const textWidth = getColumnWidth(width, totals.length) - 2 * BOX_PADDING;
  const heights = totals.map(
    ({ label, value }) =>
      estimateTextHeight(value, FONTS.groupTitle, textWidth) +
      estimateTextHeight(label, FONTS.body, textWidth),
  );
  const boxes = totals.map(({ label, value }) =>
    renderElement(
      'div',
      'box',
      renderText('p', 'total', value),
      renderText('p', 'secondary', label),
    ),
  );
  return createUnsplittableBlock(
    BLOCK_GAP + 2 * BOX_PADDING + Math.max(0, ...heights),
    renderElement('section', '', renderColumns(boxes, totals.length)),
  );
}

function createSignatureBlock(signerRoles: readonly string[]): Block {
  const dateLabel = renderText('span', 'secondary', t('reports.page.signatureDate'));
  const lines = signerRoles.map((role) =>
    renderElement('div', 'signature', renderText('span', 'secondary', role), dateLabel),
  );
  return createUnsplittableBlock(
    SIGNATURE_HEIGHT + FONTS.body.lineHeight,
    renderColumns(lines, SIGNATURES_PER_ROW),
  );
}

function createSectionBlocks(report: Report, width: number): Block[] {
  const sections = listVisibleSections(report);
  if (report.layout === 'slips') return createSlipBlocks(sections, width);
  return sections.flatMap((section) =>
    section.tableHeadings ? createTableBlocks(section, width) : createListBlock(section, width),
  );
}

function renderPart(
  report: Report,
  metadata: ReportMetadata,
  orientation: PageOrientation,
): string {
  const { width, height } = PAGE_SIZES[orientation];
  const headerText = joinDetails(report.title, formatByline(metadata));
  const headerHeight =
    ROW_SPACING + estimateTextHeight(headerText, FONTS.bold, width - PAGE_NUMBER_WIDTH);
  const footerHeight = BLOCK_GAP + estimateTextHeight(metadata.footer, FONTS.body, width);
  const blocks = [
    createTitleBlock(report, width),
    ...(report.totals ? [createTotalsBlock(report.totals, width)] : []),
    ...createSectionBlocks(report, width),
    ...splitIntoChunks(report.signerRoles ?? [], SIGNATURES_PER_ROW).map(createSignatureBlock),
  ];
  const pages = paginateBlocks(blocks, height - headerHeight - footerHeight - RESERVED_HEIGHT);

  function renderPage(contentHtml: string, index: number): string {
    const pageNumber = t('reports.page.number', { pageNumber: index + 1, pageCount: pages.length });
    return renderElement(
      'article',
      'page',
      renderElement(
        'header',
        '',
        renderText('p', '', headerText),
        renderText('p', 'fixed', pageNumber),
      ),
      contentHtml,
      renderText('footer', '', metadata.footer),
    );
  }

  return pages.map(renderPage).join('\n');
}

/** Renders `report` as Letter pages, each headed by its title and page number. */
export function renderReportPages(report: Report, metadata: ReportMetadata): string {
  const { orientation = 'portrait', printedParts = [report] } = report;
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PAGE_SIZES[orientation].width}">
<title>${escapeHtml(report.title)}</title>
<style>${renderStyleSheet(orientation)}</style>
</head>
<body>${printedParts.map((part) => renderPart(part, metadata, orientation)).join('\n')}</body>
</html>`;
}
