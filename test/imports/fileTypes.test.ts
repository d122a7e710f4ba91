import { assertReadableFile } from '@/domain/imports/fileChecks';
import { readImportFile } from '@/domain/imports/readTable';
import { readWorkbook } from '@/domain/imports/tables/workbook';
import { TODAY } from '../builders';
import { buildArchive, buildWorkbook } from './buildWorkbook';
import { readFixtureBytes } from './csvText';
import { importFile, listScouts } from './importText';

// Hermes has no Worker.
jest.mock('worker_threads', () => ({}));

test('a workbook’s dates and numbers are read as the sheet shows them', async () => {
  const sheets = await readWorkbook(readFixtureBytes('roster.xlsx'));

  const { troop } = importFile(
    await readImportFile(
      sheets.map(({ table }) => table),
      TODAY,
    ),
  );

  expect(listScouts(troop)).toMatchObject([
    { firstName: 'Zoë', birthDate: '2014-03-01', memberId: '900000003' },
    { firstName: 'José', birthDate: '2015-06-06' },
  ]);
});

test('a workbook lists its sheets that have rows, however long', async () => {
  const longRows = Array.from({ length: 3000 }, (_, index) => [String(index).repeat(60)]);

  expect(
    await readWorkbook(buildWorkbook({ Long: longRows, Blank: [], Short: [['Name']] })),
  ).toMatchObject([
    { name: 'Long', rowCount: 3000 },
    { name: 'Short', rowCount: 1 },
  ]);
});

test.each([
  ['photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0])],
  ['pdf', Buffer.from('%PDF-1.7')],
  ['document', buildArchive({ 'word/document.xml': '' })],
  ['archive', buildArchive({ 'roster.csv': '' })],
  ['otherWorkbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0])],
  ['notUtf8', Buffer.from('First Name', 'utf16le')],
  ['damagedWorkbook', readFixtureBytes('roster.xlsx').subarray(0, 2000)],
])('bytes are refused as %s, whatever the file’s name', async (code, bytes) => {
  await expect(readWorkbook(bytes)).rejects.toMatchObject({ code });
});

test.each([
  ['IMG_0142.HEIC', 1, 'photo'],
  ['Roster.pdf', 1, 'pdf'],
  ['Roster.docx', 1, 'document'],
  ['Roster.numbers', 1, 'otherWorkbook'],
  ['Roster.xlsx', 2_000_001, 'workbookTooLarge'],
  ['troop.csv', 100_000_001, 'tooLarge'],
])('%s of %i bytes is refused unread as %s', (name, byteCount, code) => {
  expect(() => assertReadableFile({ name, byteCount })).toThrow(code);
});
