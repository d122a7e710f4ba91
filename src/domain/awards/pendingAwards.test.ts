import { ALL_STEPS, createPhone, importAwardedLife, SCOUT_ID } from '@test/AwardsPhone';
import { buildScout, TODAY } from '@test/builders';
import { importFixture, importText } from '@test/imports/importText';
import { createScoutbookAdvancementCsv } from '../../../dev/sample/scoutbookExport';
import { listAwards } from './awards';
import { countPendingAwards, filterByCutoff, getPendingAwards } from './pendingAwards';

test('the awards of an archived scout stay pending', () => {
  const phone = createPhone();

  phone.editScout(SCOUT_ID, { archivedOn: TODAY });

  expect(phone.listPendingSteps('chess')).toEqual(ALL_STEPS);
});

test('the cutoff date is inclusive', () => {
  const awards = listAwards(buildScout({ badges: { art: '2026-12-01', chess: '2026-12-02' } }));

  expect(filterByCutoff(awards, '2026-12-01')).toMatchObject([{ awardId: 'art' }]);
});

describe('after an import', () => {
  test('of Scoutbook’s export, awards are left to present and none to report', async () => {
    const { troop } = await importText(createScoutbookAdvancementCsv(12, TODAY));

    expect(countPendingAwards(troop).presentation).toBeGreaterThan(0);
    expect(countPendingAwards(troop).report).toBe(0);
  });

  test('of a camp file, every badge is left to report', async () => {
    const { troop, changes } = await importFixture('summer_camp.csv');

    expect(countPendingAwards(troop).report).toBeGreaterThan(0);
    expect(countPendingAwards(troop).report).toBe(changes.badgesEarned?.length);
  });
});

describe('earlier ranks', () => {
  test('an imported Life row leaves no step pending for Scout to Star', async () => {
    const phone = await importAwardedLife();

    const lowerRankCodes = ['scout', 'tenderfoot', 'second_class', 'first_class', 'star'];
    expect(Object.keys(phone.getRankDates(String(phone.listScoutIds()[0])))).toHaveLength(6);
    expect(lowerRankCodes.flatMap((code) => phone.listPendingSteps(code))).toEqual([]);
  });

  test('a rank entered as already earned has no step pending', () => {
    const phone = createPhone({});

    phone.backfillRank(SCOUT_ID, 'tenderfoot', '2025-05-01');

    expect(Object.values(getPendingAwards(phone.troop)).flat()).toEqual([]);
  });
});
