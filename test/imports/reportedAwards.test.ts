import { getScoutPendingAwards } from '@/domain/awards/pendingAwards';
import { createTombstones, upsertItemRecord } from '@/domain/records/edits';
import { buildScout, buildTroop, NOW } from '../builders';
import { joinLines } from './csvText';
import { getOnlyScout, importFixture, importText } from './importText';

const HEADER = 'First Name,Advancement Type,Advancement,Date Completed,Approved,Awarded';

const buildExport = (...rows: string[]) =>
  joinLines(`${HEADER},Leader Approved By`, ...rows.map((row) => `Maya,${row}`));

function buildScoutWithReportedChess() {
  const records = buildScout({ badges: { chess: '2026-03-04' } });
  const fields = {
    awardType: 'badge',
    awardId: 'chess',
    step: 'report',
    completedOn: '2026-03-04',
    provenance: 'entered',
  } as const;
  return { ...records, awardSteps: [upsertItemRecord('awardSteps', records, fields, NOW)] };
}

describe('Scoutbook’s export', () => {
  test('reports its ranks, badges and Palms on their own dates, and presents the awarded ones', async () => {
    const { changes } = await importText(
      buildExport(
        'Rank,Life Scout Rank,3/4/2026,True,True',
        'Merit Badges,Art MB,5/6/2026,True,False',
        'Awards,Eagle Palm Pin #2 (Gold),7/8/2026,True,False',
      ),
    );

    expect(changes.awardSteps).toMatchObject([
      { step: 'report', awardId: 'life', completedOn: '2026-03-04' },
      { step: 'report', awardId: 'art', completedOn: '2026-05-06' },
      { step: 'report', awardType: 'palm', awardId: '2' },
      { step: 'presentation', awardId: 'life' },
    ]);
  });

  test('does not report a row that awaits approval', async () => {
    const { changes } = await importText(
      buildExport('Merit Badges,Art MB,5/6/2026,False'),
      undefined,
      { includesUnapprovedRows: true },
    );

    expect(changes).toMatchObject({ badgesEarned: [{ badgeId: 'art' }], awardSteps: [] });
  });

  test.each([
    ['Art', [{ steps: [{ awardId: 'chess' }] }]],
    ['Chess', []],
  ])('with only %s points out the reported awards %j', async (name, expectedAwards) => {
    const { preview } = await importText(
      buildExport(`Merit Badges,${name},3/4/2026,True`),
      buildTroop([buildScoutWithReportedChess()]),
    );

    expect(preview.missingAwards).toMatchObject(expectedAwards);
  });

  test('reports again an award that was put back', async () => {
    const records = buildScoutWithReportedChess();
    const awardSteps = createTombstones('awardSteps', records.awardSteps, NOW);

    const { changes } = await importText(
      buildExport('Merit Badges,Chess,3/4/2026,True'),
      buildTroop([{ ...records, awardSteps }]),
    );

    expect(changes.awardSteps).toMatchObject([{ step: 'report', deleted: false }]);
  });
});

test('a camp’s file marks nothing, and raises no question', async () => {
  const { changes, preview } = await importText(
    joinLines(`Unit,${HEADER}`, 'Troop 214,Maya,Merit Badge,Art,7/10/2026,1,1'),
  );

  expect(changes.awardSteps).toEqual([]);
  expect(preview.hasOriginQuestion).toBe(false);
});

test.each([
  [null, 0],
  ['camp', 0],
  ['scoutbook', 1],
] as const)(
  'a file of unclear origin, answered %s, reports %i awards',
  async (origin, expectedCount) => {
    const { changes, preview } = await importFixture('legacy_export.csv', undefined, { origin });

    expect(preview.hasOriginQuestion).toBe(true);
    expect(changes.awardSteps?.filter(({ step }) => step === 'report')).toHaveLength(expectedCount);
  },
);

test('a badge that a spreadsheet marks presented, without a date, is still to be reported', async () => {
  const { troop } = await importText('Name,Badge,Date,Awarded\nIda,Art,7/6/2026,Yes');

  expect(getScoutPendingAwards(getOnlyScout(troop))).toMatchObject({
    report: [{ awardId: 'art' }],
    presentation: [],
  });
});
