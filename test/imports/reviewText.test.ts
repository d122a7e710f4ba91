import { formatAdditions } from '@/formatting/additions';
import { formatChoice } from '@/formatting/differences';
import { importText } from './importText';

async function summarizeSecondImport(firstText: string, secondText: string): Promise<string> {
  const { differences, preview } = await importText(
    secondText,
    (await importText(firstText)).troop,
  );
  return formatAdditions(differences, preview.comparison, new Map());
}

test('a counselor for a badge in progress is not called a new badge', async () => {
  const text = 'Name,Badge,Counselor\nIda,Chess,';

  expect(await summarizeSecondImport(text, `${text}Dana`)).toBe('Counselor for Chess');
});

test('a reported badge is named once', async () => {
  const text =
    'Name,Advancement Type,Advancement,Date,Leader Approved By\nIda,Merit Badge,Chess,7/6/2026,Pell';

  expect(await summarizeSecondImport('Name\nIda', text)).toBe('Chess');
});

test.each([
  ['rank', 'Name,Rank\nIda,Scout'],
  ['presentation', 'Name,Badge,Date,Awarded\nIda,Art,7/6/2026,Yes'],
])('an undated %s shows no date', async (_subject, text) => {
  const { differences } = await importText(text);

  expect(differences.slice(-1).map((difference) => formatChoice(difference, 'incoming'))).toEqual([
    { title: 'Date unknown' },
  ]);
});
