import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';

function formatSheet(rows: readonly string[][]): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map(
      (text, index) =>
        `<c r="${String.fromCharCode(65 + index)}${rowIndex + 1}" t="inlineStr"><is><t>${text}</t></is></c>`,
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

export function buildArchive(textByPath: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(textByPath).map(([path, text]) => [path, strToU8(text)])),
  );
}

/** Returns a minimal .xlsx file. Each sheet has at most 26 columns, and its text is not escaped. */
export function buildWorkbook(rowsBySheetName: Record<string, string[][]>): Uint8Array {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    name,
    rows,
    id: index + 1,
  }));
  const sheetElements = sheets.map(
    ({ name, id }) => `<sheet r:id="rId${id}" sheetId="${id}" name="${name}"/>`,
  );
  const relationships = sheets.map(
    ({ id }) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIP_TYPE}" Target="worksheets/sheet${id}.xml"/>`,
  );
  return buildArchive({
    'xl/workbook.xml': `<workbook><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    ...Object.fromEntries(
      sheets.map(({ rows, id }) => [`xl/worksheets/sheet${id}.xml`, formatSheet(rows)]),
    ),
  });
}
