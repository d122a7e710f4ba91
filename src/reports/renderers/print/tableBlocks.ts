import type { ReportSection } from '../../report';
import {
  CELL_SPACING,
  FONTS,
  renderElement,
  renderText,
  ROW_SPACING,
  type Font,
} from './pageStyles';
import { sumLengths, type Block } from './paginate';
import { addHeadings } from './sectionHeading';
import { estimateMaxWidth, estimateTextHeight } from './textMetrics';

/** Wider cell text wraps, unless the page has width to spare. */
const MAX_TEXT_WIDTH = 170;
/** Room for a handwritten tick. */
const MIN_TEXT_WIDTH = 14;
/** A column up to this wide holds marks or numbers. */
const MAX_CENTERED_WIDTH = 44;

interface TableColumn {
  heading: string;
  cells: readonly string[];
  minWidth: number;
  /** The width of the widest text on one line. */
  textWidth: number;
}

function createColumn(heading: string, cells: readonly string[]): TableColumn {
  const textWidth = Math.max(
    MIN_TEXT_WIDTH,
    estimateMaxWidth(heading.split(' '), FONTS.bold),
    estimateMaxWidth(cells, FONTS.body),
  );
  return {
    heading,
    cells,
    textWidth,
    minWidth: Math.min(textWidth, MAX_TEXT_WIDTH) + CELL_SPACING,
  };
}

function sumMinWidths(columns: readonly TableColumn[]): number {
  return sumLengths(columns.map(({ minWidth }) => minWidth));
}

/** Splits `columns` into groups of similar width, none wider than `maxWidth`. */
function groupColumns(columns: readonly TableColumn[], maxWidth: number): TableColumn[][] {
  const totalWidth = sumMinWidths(columns);
  const targetWidth = totalWidth / Math.ceil(totalWidth / maxWidth);
  let group: TableColumn[] = [];
  const groups = [group];
  for (const column of columns) {
    const groupWidth = sumMinWidths(group);
    if (groupWidth >= targetWidth || groupWidth + column.minWidth > maxWidth) {
      group = [];
      groups.push(group);
    }
    group.push(column);
  }
  return groups;
}

function createTableBody(columns: readonly TableColumn[], rowCount: number, width: number): Block {
  const spareWidth = width - sumMinWidths(columns);
  const totalTextWidth = sumLengths(columns.map(({ textWidth }) => textWidth));
  const getWidth = ({ minWidth, textWidth }: TableColumn) =>
    minWidth + (spareWidth * textWidth) / totalTextWidth;

  function layOutRow(tagName: string, font: Font, getText: (column: TableColumn) => string) {
    const heights = columns.map((column) =>
      estimateTextHeight(getText(column), font, getWidth(column) - CELL_SPACING),
    );
    const cells = columns.map((column) =>
      renderText(tagName, column.minWidth <= MAX_CENTERED_WIDTH ? 'centered' : '', getText(column)),
    );
    return {
      height: ROW_SPACING + Math.max(...heights),
      html: renderElement('tr', '', ...cells),
    };
  }

  const headerRow = layOutRow('th', FONTS.bold, ({ heading }) => heading);
  const rows = Array.from({ length: rowCount }, (_, index) =>
    layOutRow('td', FONTS.body, ({ cells }) => cells[index] ?? ''),
  );
  const columnTags = columns.map(
    (column) => `<col style="width:${((100 * getWidth(column)) / width).toFixed(2)}%">`,
  );
  const listRows = (startIndex: number, endIndex: number) => [
    headerRow,
    ...rows.slice(startIndex, endIndex),
  ];
  return {
    itemCount: rowCount,
    minItemCount: 3,
    estimateHeight: (...range) => sumLengths(listRows(...range).map(({ height }) => height)),
    renderHtml: (...range) =>
      renderElement('table', '', ...columnTags, ...listRows(...range).map(({ html }) => html)),
  };
}

/** A table wider than the page becomes several tables, each with the label column. */
export function createTableBlocks(section: ReportSection, width: number): Block[] {
  const { rows, tableHeadings: [labelHeading = '', ...cellHeadings] = [] } = section;
  const labelColumn = createColumn(
    labelHeading,
    rows.map(({ label }) => label),
  );
  const cellColumns = cellHeadings.map((heading, index) =>
    createColumn(
      heading,
      rows.map(({ cells }) => cells?.[index] ?? ''),
    ),
  );
  return groupColumns(cellColumns, width - labelColumn.minWidth).map((columns, index) =>
    addHeadings(
      index === 0 ? section : { ...section, groupTitle: undefined },
      width,
      createTableBody([labelColumn, ...columns], rows.length, width),
    ),
  );
}
