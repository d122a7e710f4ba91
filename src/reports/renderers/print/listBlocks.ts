import escapeHtml from 'escape-html';
import { splitIntoChunks } from '@/domain/arrays';
import { preventDateWrapping } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import type { ReportRow, ReportSection } from '../../report';
import {
  BLOCK_GAP,
  BOX_PADDING,
  CELL_GAP,
  COLUMN_GAP,
  FONTS,
  MAX_VALUE_WIDTH_FRACTION,
  renderElement,
  renderText,
  ROW_SPACING,
} from './pageStyles';
import { createUnsplittableBlock, sumLengths, type Block } from './paginate';
import { addHeadings, layOutHeading } from './sectionHeading';
import { estimateMaxWidth, estimateTextHeight, estimateTextWidth } from './textMetrics';

const MIN_COLUMN_LENGTH = 3;
/** The share of a list's rows that may wrap when the list gets columns by default. */
const MAX_WRAPPED_FRACTION = 0.2;
const SLIPS_PER_ROW = 3;
/** A longer section takes several slips, so that none is taller than a page. */
const MAX_SLIP_ROW_COUNT = 20;

export function getColumnWidth(width: number, columnCount: number): number {
  return (width - COLUMN_GAP * (columnCount - 1)) / columnCount;
}

/** Renders `columnCount` equal columns. Those beyond `contents` stay empty. */
export function renderColumns(contents: readonly string[], columnCount: number): string {
  const columns = Array.from({ length: columnCount }, (_, index) =>
    renderElement('div', '', contents[index] ?? ''),
  );
  return renderElement('div', 'columns', ...columns);
}

function layOutRows(rows: readonly ReportRow[], width: number) {
  const markerWidth = estimateMaxWidth(
    rows.map(({ marker = '' }) => marker),
    FONTS.bold,
  );
  const maxValueWidth = width * MAX_VALUE_WIDTH_FRACTION;

  function estimateRowHeight({ label, detail, value = '' }: ReportRow): number {
    const valueWidth = Math.min(estimateTextWidth(value, FONTS.body), maxValueWidth);
    const sideWidths = [markerWidth, valueWidth].map((side) => (side > 0 ? side + CELL_GAP : 0));
    const labelWidth = Math.max(width - sumLengths(sideWidths), FONTS.body.size);
    const labelHeight = estimateTextHeight(joinDetails(label, detail), FONTS.body, labelWidth);
    return (
      ROW_SPACING + Math.max(labelHeight, estimateTextHeight(value, FONTS.body, maxValueWidth))
    );
  }

  function renderRow({ marker = '', label, detail, value }: ReportRow): string {
    return renderElement(
      'div',
      'row',
      markerWidth > 0
        ? `<span class="marker" style="width:${markerWidth}px">${escapeHtml(marker)}</span>`
        : '',
      renderElement(
        'span',
        'label',
        escapeHtml(preventDateWrapping(label)),
        detail ? renderText('span', 'secondary', ` · ${detail}`) : '',
      ),
      value ? renderText('span', 'value', value) : '',
    );
  }

  return { heights: rows.map(estimateRowHeight), htmlRows: rows.map(renderRow) };
}

function getDefaultColumnCount(rows: readonly ReportRow[], width: number): number {
  const rowWidths = rows.map(({ marker, label, detail, value }) =>
    estimateTextWidth(joinDetails(marker, label, detail, value), FONTS.body),
  );
  const isSuitable = (columnCount: number) =>
    rows.length >= MIN_COLUMN_LENGTH * columnCount &&
    rowWidths.filter((rowWidth) => rowWidth > getColumnWidth(width, columnCount)).length <=
      MAX_WRAPPED_FRACTION * rows.length;
  return [3, 2].find(isSuitable) ?? 1;
}

export function createListBlock(section: ReportSection, width: number): Block {
  const { rows, columnCount = getDefaultColumnCount(rows, width) } = section;
  const { heights, htmlRows } = layOutRows(rows, getColumnWidth(width, columnCount));
  const splitIntoColumns = <Item>(items: Item[]) =>
    splitIntoChunks(items, Math.ceil(items.length / columnCount));
  return addHeadings(section, width, {
    itemCount: rows.length,
    minItemCount: MIN_COLUMN_LENGTH * columnCount,
    estimateHeight: (startIndex, endIndex) =>
      Math.max(...splitIntoColumns(heights.slice(startIndex, endIndex)).map(sumLengths)),
    renderHtml: (startIndex, endIndex) =>
      renderColumns(
        splitIntoColumns(htmlRows.slice(startIndex, endIndex)).map((column) =>
          renderElement('div', 'list', ...column),
        ),
        columnCount,
      ),
  });
}

/** Returns one block for each row of slips. */
export function createSlipBlocks(sections: readonly ReportSection[], width: number): Block[] {
  const contentWidth = getColumnWidth(width, SLIPS_PER_ROW) - 2 * BOX_PADDING;
  const slipSections = sections.flatMap((section) =>
    splitIntoChunks(section.rows, MAX_SLIP_ROW_COUNT).map((rows) => ({ ...section, rows })),
  );
  const slips = slipSections.map(({ title, caption, rows }) => {
    const heading = layOutHeading(title, caption, contentWidth);
    const { heights, htmlRows } = layOutRows(rows, contentWidth);
    return {
      height: 2 * BOX_PADDING + heading.height + sumLengths(heights),
      html: renderElement('div', 'box slip', heading.html, ...htmlRows),
    };
  });
  return splitIntoChunks(slips, SLIPS_PER_ROW).map((rowSlips) => {
    const contents = rowSlips.map(({ html }) => html);
    return createUnsplittableBlock(
      BLOCK_GAP + Math.max(...rowSlips.map(({ height }) => height)),
      renderElement('section', '', renderColumns(contents, SLIPS_PER_ROW)),
    );
  });
}
