import { listAssumptions } from '@/domain/imports/assumptions';
import { importLines, listScouts } from './importText';
import { summarizeImport } from './summarizeImport';

test.each([
  [['Name,Badge,Date', 'Ida,Art,7/6/2026'], []],
  [['Name,Badge,Date', 'Ida,Art,17/6/2026'], ['dayFirst']],
  [['Name,Badge,Date', 'Ida,Art,7/6/2026', ',Golf,7/6/2026', ',Chess,7/6/2026'], ['groupedRows']],
  [['Name,Badge,Date,Notes', 'Ida,Art,7/6/2026,see me about this one'], ['remarks']],
  [['Name,Badge,Date,Notes', 'Ida,Art,7/6/2026,'], []],
])('the preview of %j points out %j', async (lines, expectedAssumptions) => {
  const { preview } = await importLines(...lines);

  expect(listAssumptions(preview.file)).toEqual(expectedAssumptions);
});

test.each(['1/1/1970', '12/31/1969', '1900-01-01'])(
  'the epoch date %s earns nothing',
  async (date) => {
    expect(await summarizeImport('Name,Badge,Date', `Ida,Art,${date}`)).toEqual([
      'row 2: invalidDate',
    ]);
  },
);

test('a person with a Youth Protection Training date is not added as a scout', async () => {
  const { troop } = await importLines('Name,YPT Date', 'Dana Wexley,3/1/2026', 'Ida Pike,');

  expect(listScouts(troop)).toMatchObject([{ firstName: 'Ida' }]);
});
