import fc from 'fast-check';
import { parse, unparse } from 'papaparse';
import { assertReadableFile } from '@/domain/imports/fileChecks';
import { parseCsvBatch } from '@/domain/imports/parsing/csvRows';
import { ADVANCEMENT_HEADER, joinLines, readFixture } from './csvText';
import { importText } from './importText';

const cleanText = readFixture('legacy_export.csv');
const cleanRows = parse<string[]>(cleanText, { skipEmptyLines: true }).data;

test.each([
  ['a byte order mark', `\uFEFF${cleanText}`],
  ['LF line endings', cleanText.replaceAll('\r\n', '\n')],
  ['CR line endings', cleanText.replaceAll('\r\n', '\r')],
  ['mixed line endings', unparse(cleanRows).replace('\r\n', '\n')],
  ['semicolons', `sep=;\r\n${unparse(cleanRows, { delimiter: ';', quotes: true })}`],
  ['tabs', unparse(cleanRows, { delimiter: '\t' })],
  ['title and blank rows', joinLines('"Otter" patrol records', ',,,', cleanText, ',,,', ' ')],
  ['reversed columns', unparse(cleanRows.map((cells) => [...cells].reverse()))],
  ['padded cells', unparse(cleanRows.map((cells) => cells.map((cell) => ` ${cell}\u00A0`)))],
  ['uppercase headings', cleanText.replace(/.*/, (header) => header.toUpperCase())],
  ['a repeated header', cleanText + cleanText],
])('a file with %s gives the same records', async (_description, text) => {
  const { changes, skippedRows } = await importText(text);

  expect(changes).toEqual((await importText(cleanText)).changes);
  expect(skippedRows).toEqual([]);
});

test.each([
  ['no text', '', { code: 'empty' }],
  ['only a header', ADVANCEMENT_HEADER, { code: 'empty' }],
  ['other columns', 'Campout,Cost\nCamporee,25', { code: 'unknownFormat' }],
  ['a ZIP signature', 'PK\u0003\u0004\u0014\0', { code: 'workbook' }],
  ['UTF-16 text', Buffer.from(cleanText, 'utf16le').toString('utf8'), { code: 'notUtf8' }],
  ['a doubly encoded name', 'First Name\nZoÃ«', { code: 'notUtf8' }],
  [
    'no date column',
    cleanText.replace('Date Completed', 'When'),
    { code: 'missingColumn', value: 'Date Completed' },
  ],
  [
    'no first name column',
    'Name,Patrol\nTavi,Otter',
    { code: 'missingColumn', value: 'First Name' },
  ],
])('a file with %s is rejected', async (_description, text, expectedError) => {
  await expect(importText(text)).rejects.toMatchObject(expectedError);
});

test.each([
  ['before', '""900000001"'],
  ['after', '900000001"""'],
])(
  'a truncated record that was saved with the quote %s the next member id is rejected',
  async (_position, cellEnd) => {
    const text = readFixture('truncated_record.csv').replace(
      'quo\r\n"900000001"',
      `quo\r\n${cellEnd}`,
    );

    await expect(importText(text)).rejects.toMatchObject({ code: 'embeddedRecord', value: '9' });
  },
);

test.each(['"', '"Cut off', '"Say ""hello""', '"Line one\n\nline, two'])(
  'award records that end in %j cost no other row, wherever they are',
  async (ending) => {
    const truncatedLine = `"900000001","Tavi","","Quillon","Award Requirements",${ending}`;
    const text = cleanText.replaceAll('\r\n', joinLines('', truncatedLine, truncatedLine));

    expect((await importText(text)).changes).toEqual((await importText(cleanText)).changes);
  },
);

test('batch boundaries never change the rows of a valid file', () => {
  const cellArbitrary = fc.string({
    unit: fc.constantFrom('a', '"', ',', '\n', '\r\n', 'text '.repeat(9)),
  });
  fc.assert(
    fc.property(fc.array(cellArbitrary, { minLength: 4 }), (cells) => {
      const expectedRows = Array.from({ length: 1500 }, (_, index) => [String(index), ...cells]);
      const text = unparse(expectedRows, { quotes: true });
      const rows = [];
      for (let offset = 0; offset < text.length;) {
        const batch = parseCsvBatch(text, offset, ',');
        rows.push(...batch.rows.map((row) => row.cells));
        offset = batch.endOffset;
      }
      return JSON.stringify(rows) === JSON.stringify(expectedRows);
    }),
    { numRuns: 25 },
  );
});

test('the size limit is 100 MB', () => {
  expect(() => assertReadableFile({ name: 'troop.csv', byteCount: 100_000_000 })).not.toThrow();
  expect(() => assertReadableFile({ name: 'troop.csv', byteCount: 100_000_001 })).toThrow(
    'tooLarge',
  );
});
