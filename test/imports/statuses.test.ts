import { getOnlyScout, importLines } from './importText';
import { summarizeImport } from './summarizeImport';

describe('a note beside a dated badge', () => {
  const summarizeNote = (note: string, heading = 'Notes') =>
    summarizeImport(
      `Name,Badge,Date,${heading}`,
      'Ida,Art,7/6/2026,',
      `Remy,Art,7/6/2026,"${note}"`,
    );

  test.each([
    'did not finish',
    'Didn’t complete the drawing',
    'partial - missed Thursday',
    'INCOMPLETE',
    'needs 4b',
    'all but #6',
    '2 reqs left',
    'still needs to finish at home',
    'missing prereqs',
    '4b not met',
  ])('"%s" leaves only that badge in progress', async (note) => {
    expect(await summarizeNote(note)).toEqual(['Ida: art', 'Remy: art started']);
  });

  test.each(['great job', 'needs 2 patches', 'left 1 day early', 'dropped off the card'])(
    '"%s" leaves it earned',
    async (note) => {
      expect(await summarizeNote(note)).toEqual(['Ida: art', 'Remy: art']);
    },
  );

  test.each(['No show', 'dropped class', 'not started'])('"%s" skips its row', async (note) => {
    expect(await summarizeNote(note)).toEqual(['Ida: art', 'row 3: absent']);
  });

  test.each(['only did 1-3', 'needs museum visit', '50%', 'finished her partial from 2025'])(
    '"%s" is reported as unclear',
    async (note) => {
      expect(await summarizeNote(note)).toEqual(['Ida: art', 'row 3: unclearRemark']);
    },
  );

  test('about a payment is ignored', async () => {
    expect(await summarizeNote('Partial', 'Payment')).toEqual(['Ida: art', 'Remy: art']);
  });

  test('is read under any heading', async () => {
    expect(await summarizeNote('needs 4b', 'Misc')).toEqual(['Ida: art', 'Remy: art started']);
  });

  test('is stored only as far as it names requirements', async () => {
    const { troop } = await importLines(
      'Name,Badge,Date,Notes',
      'Remy,Art,7/6/2026,"Asthma on Tuesday, so needs 4b, 6 and 7 at home"',
    );

    expect(getOnlyScout(troop).badgeStarts).toMatchObject([{ notes: 'needs 4b, 6 and 7' }]);
  });

  test('is reported when it contradicts the status', async () => {
    expect(
      await summarizeImport('Name,Badge,Status,Date,Notes', 'Remy,Art,Complete,7/6/2026,needs 4b'),
    ).toEqual(['row 2: unclearRemark']);
  });
});

test('a note about another requirement leaves a requirement complete', async () => {
  expect(
    await summarizeImport('Name,Item,Date,Notes', 'Remy,Tenderfoot 4a,7/6/2026,still needs 4b'),
  ).toEqual(['Remy: tenderfoot.4a']);
});

test.each([
  ['C/P', 'C', 'P'],
  ['Grade', 'Pass', 'Fail'],
  ['Badge Completed?', 'Yes', 'No'],
  ['Blue card signed', 'Y', 'N'],
  ['% Complete', '1', '0.6'],
  ['Percent Complete', '100', '60'],
  ['Requirements Not Completed', '', '"4, 6"'],
  ['Prereqs outstanding', 'none', '6'],
  ['Remaining', 'Complete', '6'],
])('under "%s", "%s" is earned and %s is not', async (heading, completeCell, partialCell) => {
  expect(
    await summarizeImport(
      `Name,Badge,Date,${heading}`,
      `Ida,Art,7/6/2026,${completeCell}`,
      `Remy,Art,7/6/2026,${partialCell}`,
    ),
  ).toEqual(['Ida: art', 'Remy: art started']);
});

test('a class schedule earns nothing', async () => {
  expect(await summarizeImport('Name,Class,Period,Date', 'Ida,Chess,1,11/7/2026')).toEqual([
    'row 2: unknownStatus',
  ]);
});

test('a title says whether the badges below it are partial', async () => {
  expect(
    await summarizeImport(
      'Partial merit badges - summer 2026',
      'Name,Badge,Date',
      'Ida,Art,7/6/2026',
      'Completed',
      'Remy,Art,7/6/2026',
    ),
  ).toEqual(['Ida: art started', 'Remy: art']);
});

describe('among rows that name requirements', () => {
  const summarizeRow = (cells: string) =>
    summarizeImport(
      'Name,Item,Requirement,Date',
      'Ida,Scout,1a,7/6/2026',
      `Remy,${cells},7/6/2026`,
    );

  test.each(['Tenderfoot,', 'Camping,', 'Tenderfoot,?'])('"%s" is reported', async (cells) => {
    expect(await summarizeRow(cells)).toEqual(['Ida: scout.1a', 'row 3: missingRequirement']);
  });

  test('"All" earns the rank', async () => {
    expect(await summarizeRow('Tenderfoot,All')).toEqual([
      'Ida: scout.1a',
      'Remy: tenderfoot rank',
    ]);
  });
});

describe('a Rank column', () => {
  test.each([
    [
      'Requirement,Date',
      ['1a,7/6/2026', ',7/7/2026'],
      ['Ida: tenderfoot.1a', 'row 3: missingRequirement'],
    ],
    ['Requirements Completed,Date', ['1a,7/6/2026'], ['Ida: tenderfoot.1a']],
    ['BOR Date,Result', ['7/6/2026,Deferred'], ['row 2: unfinished']],
    ['BOR Date,Result', ['7/6/2026,Passed'], ['Ida: tenderfoot rank']],
    ['Date,Notes', ['7/6/2026,did not pass'], ['row 2: unfinished']],
    ['% Complete', ['40%'], ['row 2: unfinished']],
    ['Health form', ['Incomplete'], ['Ida: tenderfoot rank']],
    ['Needs', ['2 badges'], ['Ida: tenderfoot rank']],
    [
      'Badge,Date',
      ['Art,7/6/2026', 'Golf,7/6/2026'],
      ['Ida: tenderfoot rank', 'Ida: art', 'Ida: golf'],
    ],
    ['Status', ['Active'], ['Ida: tenderfoot rank']],
    ['Notes', ['needs 4b for the next rank'], ['Ida: tenderfoot rank']],
  ])('beside %s with %j gives %j', async (headings, rows, expectedEntries) => {
    expect(
      await summarizeImport(`Name,Rank,${headings}`, ...rows.map((row) => `Ida,Tenderfoot,${row}`)),
    ).toEqual(expectedEntries);
  });

  test.each(['Star?', 'Life 80%'])('with "%s" earns nothing', async (rank) => {
    expect(await summarizeImport('Name,Rank', `Ida,${rank}`)).toEqual(['row 2: unknownRank']);
  });
});
