import { buildScout, buildTroop } from '../builders';
import { getOnlyScout, importFixture, importLines, importText, listScouts } from './importText';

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
])('"%s" is skipped as %s', async (line, reason) => {
  const { troop, skippedRows } = await importLines('First,Last', 'Tavi,Quillon', '', line);

  expect(skippedRows).toMatchObject([{ rowNumber: 4, reason }]);
  expect(listScouts(troop)).toHaveLength(1);
});

test.each([
  ['3/4/2014,3/4/2013', 'beforeBirthDate', 2],
  ['3/4/2026', 'recentBirthDate', 1],
  [',,9.00E+08', 'roundedMemberId', 3],
  [`,,${'½'.repeat(27)}`, 'invalidMemberId', 3],
  [',,,robin at home', 'invalidEmail', 4],
  [`,,,,${'a'.repeat(81)}`, 'tooLong', 5],
])(
  'the cell in "%s" is left blank as %s, and its row is kept',
  async (cells, reason, columnIndex) => {
    const { troop, skippedRows } = await importLines(
      'First,Born,Joined,Member ID,Email,Patrol',
      `Remy,${cells}`,
    );

    expect(skippedRows).toMatchObject([{ rowNumber: 2, reason, columnIndex }]);
    expect(listScouts(troop)).toMatchObject([
      { joinDate: null, memberId: null, familyEmails: null, patrol: null },
    ]);
  },
);

describe('blocks under title rows', () => {
  test('give patrols, and the adult and the footer are listed but left out', async () => {
    const { troop, preview } = await importFixture('patrol_blocks.csv');

    expect(listScouts(troop)).toMatchObject([
      { firstName: 'Remy', patrol: 'Falcon' },
      { firstName: 'Octavian', patrol: 'Otter' },
    ]);
    expect(preview.matches.filter(({ isIncluded }) => !isIncluded)).toMatchObject([
      { imported: { rowNumber: 7, exclusionReason: 'adult' } },
      { imported: { rowNumber: 8, exclusionReason: 'notName' } },
    ]);
  });

  test.each([
    ['Patrol: Otter', 'Otter'],
    ['--- OTTER PATROL (6) ---', 'OTTER'],
    ['Flaming Arrows', 'Flaming Arrows'],
    ['New scouts', null],
  ])('"%s" gives the patrol %s', async (title, patrol) => {
    const { troop } = await importLines('First,Last', title, 'Remy,Oakhollow');

    expect(listScouts(troop)).toMatchObject([{ patrol }]);
  });

  test.each([
    ['Otter', 'notName'],
    ['Dues are late', 'notName'],
    ['Tenderfoot', 'notName'],
    ['Ida & Remy,Pike', 'notName'],
    ['Dropped\nIda,Pike', 'inactive'],
    ['Ida,Pike,Aged out', 'inactive'],
    ['Ida (moved away),Pike', 'inactive'],
    ['Pell,Ardwick,,Y', 'adult'],
    ['Mr. Pell,Ardwick', 'notName'],
    ['Pell,Ardwick,Scoutmaster', 'adult'],
    ['Pell,Ardwick,Parent', 'adult'],
    ['Pell,Ardwick,Leader', 'adult'],
  ])('exclude "%s" as %s', async (line, exclusionReason) => {
    const { preview } = await importLines('First,Last,Role,Adult', line);

    expect(preview.matches).toMatchObject([{ isIncluded: false, imported: { exclusionReason } }]);
  });

  test('may each repeat the header', async () => {
    const { troop } = await importLines(
      'Otter Patrol',
      'First,Last',
      'Ida,Adler',
      '',
      'Heron Patrol',
      'First,Last',
      'Remy,Oakhollow',
    );

    expect(listScouts(troop)).toMatchObject([{ patrol: 'Otter' }, { patrol: 'Heron' }]);
  });

  test('leave out parents who have no birth date', async () => {
    const { troop } = await importLines('Name', 'Remy Oakhollow', 'Parents:', 'Ash Oakhollow');

    expect(listScouts(troop)).toMatchObject([{ firstName: 'Remy' }]);
  });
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
    importLines(
      'First Name,Birth Date',
      ...dates.map((date, index) => `${'Remy'.repeat(index + 1)},"${date}"`),
    );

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
        { rowNumber: 2, scoutName: 'Remy', reason: 'invalidDate', value, columnIndex: 1 },
      ]);
    },
  );

  test('a file whose dates can only be day first is read day first', async () => {
    const { troop, preview } = await importFixture('day_first.csv');

    expect(listScouts(troop).map(({ birthDate }) => birthDate)).toEqual([
      '2014-04-09',
      '2012-11-22',
      '2013-03-14',
    ]);
    expect(preview.file.dateOrder).toBe('dayFirst');
  });

  test.each([
    ['14.03.2014', '2013-04-09'],
    ['03.14.2014', '2013-09-04'],
  ])('beside %s, 09.04.2013 is %s', async (otherDate, birthDate) => {
    const { troop } = await importBirthDates('09.04.2013', otherDate);

    expect(listScouts(troop)[0]).toMatchObject({ birthDate });
  });

  test('a day-first date in a month-first file skips only its cell', async () => {
    const { skippedRows } = await importBirthDates('03/20/2013', '14/03/2014');

    expect(skippedRows).toMatchObject([{ rowNumber: 3, reason: 'invalidDate' }]);
  });
});
