import { buildScout, buildTroop } from '../builders';
import { joinLines } from './csvText';
import { getOnlyScout, importText, listScouts } from './importText';

const importLines = (...lines: string[]) => importText(joinLines(...lines));

test('a Roster Report gives its youth section, without contact or parent data', async () => {
  const { troop, changes, skippedRows } = await importLines(
    '" ",ADULT MEMBERS',
    '" ",First Name,Last Name',
    '1,Pell,Ardwick',
    '" ",YOUTH MEMBERS',
    '" ",Home Phone,First Name,Last Name,Date of Birth,Parent/Guardian Name',
    '1,555-0142,Tavi,Quillon,03/14/2014,Robin',
    '" ",555-0143,,,,Alex',
    '" ",DEN CHIEF MEMBERS',
    '" ",First Name,Last Name,Den',
    '1,Tavi,Quillon,Bear 2',
  );

  expect(listScouts(troop)).toMatchObject([{ firstName: 'Tavi', birthDate: '2014-03-14' }]);
  expect(JSON.stringify(changes)).not.toMatch(/555-01|Robin|Alex/);
  expect(skippedRows).toEqual([]);
});

test('a column of first names is a roster, and its total is not a scout', async () => {
  const { troop } = await importLines('first_name', 'Remy', 'Tavi', 'Total: 2');

  expect(listScouts(troop)).toMatchObject([{ firstName: 'Remy' }, { firstName: 'Tavi' }]);
});

test.each(['OTTER', 'otter.', 'Otter Patrol'])(
  'patrol "%s" takes the stored spelling',
  async (patrol) => {
    const troop = buildTroop([buildScout({ patrol: 'Otter' })]);

    const { changes } = await importText(`First,Patrol\nTavi,${patrol}`, troop);

    expect(changes.scouts).toMatchObject([{ patrol: 'Otter' }]);
  },
);

test.each([
  [',Quillon', 'missingName'],
  [`Remy,${'a'.repeat(81)}`, 'tooLong'],
  ['TAVI,quillon', 'duplicateScout'],
  ['Remy,,3/4/2014,3/4/2013', 'beforeBirthDate'],
  ['Remy,,,,9.00E+08', 'roundedMemberId'],
])('"%s" is skipped as %s', async (line, reason) => {
  const { totals, skippedRows } = await importLines(
    'First,Last,Born,Joined,Member ID',
    'Tavi,Quillon',
    '',
    line,
  );

  expect(skippedRows).toMatchObject([{ rowNumber: 4, reason }]);
  expect(totals.newScoutCount).toBe(1);
});

describe('member ids', () => {
  test.each(['900000001.0', '"900,000,001"', '0900000001', '#900000001', '9.00000001E+08'])(
    '%s is 900000001',
    async (cell) => {
      const { troop } = await importLines('First Name,Member ID', `Tavi,${cell}`);

      expect(getOnlyScout(troop).scout.memberId).toBe('900000001');
    },
  );

  test('a placeholder does not make two scouts one', async () => {
    const { troop } = await importLines('First Name,Member ID', 'Remy,pending', 'Tavi,pending');

    expect(listScouts(troop)).toMatchObject([{ memberId: null }, { memberId: null }]);
  });
});

describe('dates', () => {
  const importBirthDates = (...dates: string[]) =>
    importLines('First Name,Birth Date', ...dates.map((date, index) => `Scout ${index},"${date}"`));

  test.each([
    '04/09/2013',
    '4/9/13',
    '04-09-2013',
    '4/9/2013 12:00:00 AM',
    '2013-04-09',
    '2013/4/9',
    '2013-04-09T00:00:00Z',
    '20130409',
    'Apr. 9, 2013',
    'Tuesday, April 9th, 2013',
    '9-Apr-13',
    '41373',
  ])('"%s" is 2013-04-09', async (text) => {
    expect(getOnlyScout((await importBirthDates(text)).troop).scout.birthDate).toBe('2013-04-09');
  });

  test.each(['4/31/2013', '13/13/2013', '4/9', '2013', '4/9/213', '09.04.2013', 'spring'])(
    '"%s" is invalid',
    async (value) => {
      expect((await importBirthDates(value)).skippedRows).toEqual([
        { rowNumber: 2, reason: 'invalidDate', value },
      ]);
    },
  );

  test('a file whose dates can only be day first is rejected', async () => {
    await expect(importBirthDates('09/04/2013', '14/03/2014')).rejects.toMatchObject({
      code: 'dayFirstDates',
      value: '14/03/2014',
    });
  });

  test('a day-first date in a month-first file skips only its row', async () => {
    const { skippedRows } = await importBirthDates('03/20/2013', '14/03/2014');

    expect(skippedRows).toMatchObject([{ rowNumber: 3, reason: 'invalidDate' }]);
  });
});
