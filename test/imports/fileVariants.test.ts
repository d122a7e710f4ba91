import dayjs from 'dayjs';
import fc from 'fast-check';
import { unparse } from 'papaparse';
import { createCsvTables } from '@/domain/imports/tables/csvTable';
import { ADVANCEMENT_HEADER, joinLines, listCsvFixtures, parseRows, readFixture } from './csvText';
import { importText } from './importText';

const cleanText = readFixture('legacy_export.csv');
const cleanRows = parseRows(cleanText);

type Rewrite = (text: string) => string;

const rewriteCells =
  (rewrite: Rewrite): Rewrite =>
  (text) =>
    unparse(parseRows(text).map((cells) => cells.map(rewrite)));

const rewriteDates = (format: string) =>
  rewriteCells((cell) => {
    const [, month, day, year] = /^(\d\d?)[/-](\d\d?)[/-](\d{4})$/.exec(cell) ?? [];
    return year ? dayjs([year, month, day].join('-')).format(format) : cell;
  });

/** Returns the records and the skipped rows that `text` gives, ignoring letter case and row numbers. */
async function summarizeImport(text: string): Promise<string> {
  const { changes, skippedRows } = await importText(text);
  return JSON.stringify([changes, skippedRows.map(({ reason }) => reason)], null, 1).toLowerCase();
}

describe.each<[string, Rewrite]>([
  ['semicolons', (text) => unparse(parseRows(text), { delimiter: ';' })],
  ['tabs', (text) => unparse(parseRows(text), { delimiter: '\t' })],
  ['uppercase text', (text) => text.toUpperCase()],
  ['lowercase text', (text) => text.toLowerCase()],
  ['padded cells', rewriteCells((cell) => ` ${cell}\u00A0`)],
  ['ISO dates', rewriteDates('YYYY-MM-DD')],
  ['month names', rewriteDates('MMM D, YYYY')],
  ['two-digit years', rewriteDates('M/D/YY')],
  ['title rows', (text) => joinLines('Troop 214 records', 'Printed:,1/5/2027', '', text)],
])('saved again with %s', (_description, rewrite) => {
  // The other files have a defect or a date order that saving them again would change.
  test.each(
    listCsvFixtures().filter(
      (name) => !/cut_off|not_utf8|stray|truncated|day_first|manual/.test(name),
    ),
  )('%s gives the same result', async (name) => {
    const text = readFixture(name);

    expect(await summarizeImport(rewrite(text))).toBe(await summarizeImport(text));
  });
});

test.each([
  ['a byte order mark', `\uFEFF${cleanText}`],
  ['LF line endings', cleanText.replaceAll('\r\n', '\n')],
  ['CR line endings', cleanText.replaceAll('\r\n', '\r')],
  ['mixed line endings', unparse(cleanRows).replace('\r\n', '\n')],
  ['a separator hint', `sep=;\r\n${unparse(cleanRows, { delimiter: ';', quotes: true })}`],
  ['title and blank rows', joinLines('"Otter" patrol records', ',,,', cleanText, ',,,', ' ')],
  ['reversed columns', unparse(cleanRows.map((cells) => [...cells].reverse()))],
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
  ['a doubly encoded name', 'First Name\nZoÃ«', { code: 'notUtf8' }],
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

test.each([
  ['need quotes', ['a', '"', ',', '\n', '\r\n', 'text '.repeat(9)]],
  ['need no quotes', ['a', ' ', ';', '\t']],
])('batches never change the rows of a valid file whose cells %s', (_description, units) => {
  const cellArbitrary = fc.string({ unit: fc.constantFrom(...units) });
  fc.assert(
    fc.property(fc.array(cellArbitrary, { minLength: 4 }), (cells) => {
      const expectedRows = Array.from({ length: 1500 }, (_, index) => [String(index), ...cells]);
      const text = unparse(expectedRows, { quotes: true });
      const batches = [...(createCsvTables(text)[0]?.generateBatches() ?? [])];
      const rows = batches.flatMap((batch) => batch.rows.map((row) => row.cells));
      return JSON.stringify(rows) === JSON.stringify(expectedRows);
    }),
    { numRuns: 25, seed: 1 },
  );
});

describe('a file that ends in mid-row', () => {
  test('is refused when it is an export', async () => {
    await expect(importText(readFixture('cut_off.csv'))).rejects.toMatchObject({
      code: 'truncated',
      value: '3',
    });
  });

  test.each([
    'rank_only.csv',
    'scoutbook_logs.csv',
    'scoutbook_leadership.csv',
    'scoutbook_scouts.csv',
  ])('%s is refused wherever its last row is cut', async (name) => {
    const text = readFixture(name).trimEnd();
    for (let length = text.lastIndexOf('\n') + 2; length < text.length; length += 1) {
      await expect(importText(text.slice(0, length))).rejects.toMatchObject({ code: 'truncated' });
    }
  });

  test.each(['scoutbook_leadership.csv', 'scoutbook_scouts.csv'])(
    '%s without quotes is refused when it is cut before its last cell',
    async (name) => {
      const text = unparse(parseRows(readFixture(name)));
      for (let length = text.lastIndexOf('\n') + 2; length <= text.lastIndexOf(','); length += 1) {
        await expect(importText(text.slice(0, length))).rejects.toMatchObject({
          code: 'truncated',
        });
      }
    },
  );

  test('is read when it is a typed sheet with a short row', async () => {
    const { changes } = await importText(
      'First Name,Last Name,BSA Member ID\nIda,Marchbanks,901\nRemy',
    );

    expect(changes.scouts).toHaveLength(2);
  });
});

test('two stray quotes that hide rows are reported with the first row', async () => {
  const { skippedRows } = await importText(readFixture('stray_quote.csv'));

  expect(skippedRows).toEqual([
    { rowNumber: 2, scoutName: 'Ida Marchbanks', reason: 'embeddedRows', value: 'Remy,Oakhollow,' },
  ]);
});

test('a note of two lines is no stray quote', async () => {
  const { skippedRows } = await importText(
    'First Name,Last Name,Notes\nIda,Marchbanks,"Tall\nSwims well"',
  );

  expect(skippedRows).toEqual([]);
});
