import { getRankRequirements, REQUIREMENTS } from '@/catalogue';
import { flattenRecords } from '@/domain/records/troop';
import { buildScout, mapIdsToDate } from '../builders';
import {
  createPhones,
  getScout1aDate,
  importRows,
  MAYA,
  MINUTE_MS,
  SCOUT_1A,
} from './dateScenarios';
import { buildId } from './recordBuilders';
import { acceptIncoming, SimulatedPhone } from './SimulatedPhone';

describe('evidence', () => {
  test('one imported rank adds itself to a full history and replaces none of its dates', async () => {
    const { first, second } = createPhones();
    await importRows(
      first,
      'Rank,Scout,3/1/2024',
      'Rank,Tenderfoot,9/1/2024',
      'Rank,Second Class,3/1/2025',
      'Rank,First Class,9/1/2025',
    );
    const expectedRows = first.getRecords(MAYA).requirementCompletions;
    await importRows(second, 'Rank,Star Scout,10/7/2026');

    first.mergeFrom(second);

    expect(first.getRecords(MAYA).requirementCompletions).toEqual(
      expect.arrayContaining([...expectedRows]),
    );
    expect(first.getRankDates(MAYA)).toMatchObject({
      first_class: '2025-09-01',
      star: '2026-10-07',
    });
  });

  test('a backfill over a reset does not replace an exact date on another phone', () => {
    const { first, second } = createPhones();
    first.completeItem(MAYA, SCOUT_1A, '2025-03-01');
    second.completeItem(MAYA, SCOUT_1A);
    second.resetItem(MAYA, SCOUT_1A);
    second.backfillRank(MAYA, 'scout', '2026-06-01');

    first.mergeFrom(second);

    expect(getScout1aDate(first)).toBe('2025-03-01');
  });

  test('an imported rank date replaces an estimate', async () => {
    const { first } = createPhones();
    first.backfillRank(MAYA, 'star', '2027-01-05');

    await importRows(first, 'Rank,Star Scout,1/3/2026');

    expect(first.getRankDates(MAYA).star).toBe('2026-01-03');
  });

  test('an imported rank date caps a newer estimate and the ranks below it', async () => {
    const { first, second } = createPhones();
    await importRows(first, 'Rank,Star Scout,1/3/2026');
    second.backfillRank(MAYA, 'star', '2027-01-05');

    first.mergeFrom(second);

    expect(first.getRankDates(MAYA)).toMatchObject({
      first_class: '2026-01-03',
      star: '2026-01-03',
    });
  });

  test('a newer date that would put a rank after the rank above it loses on both phones', () => {
    const { first, second } = createPhones();
    const requirementIds = REQUIREMENTS.filter(({ rankCode }) =>
      ['scout', 'tenderfoot'].includes(rankCode),
    ).map(({ id }) => id);
    first.commitChanges(
      flattenRecords([
        buildScout({ id: MAYA, requirements: mapIdsToDate(requirementIds, '2025-07-22') }),
      ]),
    );
    second.completeItem(MAYA, SCOUT_1A);

    first.mergeFrom(second);
    second.mergeFrom(first);

    expect([first, second].map(getScout1aDate)).toEqual(['2025-07-22', '2025-07-22']);
  });

  test.each([
    ['its date', ['Scout Rank Requirement,1a,5/1/2025']],
    ['only the date of its rank', []],
  ])(
    'a parent who ticks a requirement today and combines does not move the rank, when the leader has %s',
    async (_title, rows) => {
      const [leader, parent] = [new SimulatedPhone(), new SimulatedPhone(MINUTE_MS)];
      await importRows(leader, 'Rank,Scout,7/22/2025', ...rows);
      parent.addScout(buildId(1));
      parent.completeItem(buildId(1), SCOUT_1A);
      parent.mergeFrom(leader);
      parent.mergeDuplicateScouts(buildId(1), MAYA);

      leader.mergeFrom(parent);

      expect(leader.getRankDates(buildId(1))).toEqual({ scout: '2025-07-22' });
    },
  );

  test('the same holds when the parent also resets a mistaken tick', async () => {
    const { first: leader, second: parent } = createPhones();
    const mistakenItem = { type: 'requirement', id: 'scout.1b' } as const;
    await importRows(leader, 'Rank,Scout,7/22/2025');
    parent.completeItem(MAYA, SCOUT_1A);
    parent.completeItem(MAYA, mistakenItem);
    parent.resetItem(MAYA, mistakenItem);

    leader.mergeFrom(parent);

    expect(leader.getRankDates(MAYA)).toEqual({ scout: '2025-07-22' });
  });

  test('the same holds when the parent ticks the whole rank and the leader combines', async () => {
    const [leader, parent] = [new SimulatedPhone(), new SimulatedPhone(MINUTE_MS)];
    await importRows(leader, 'Rank,Scout,7/22/2025');
    parent.addScout(buildId(1));
    for (const { id } of getRankRequirements('scout'))
      parent.completeItem(buildId(1), { type: 'requirement', id });
    leader.mergeFrom(parent);

    leader.mergeDuplicateScouts(buildId(1), MAYA);

    expect(leader.getRankDates(buildId(1))).toEqual({ scout: '2025-07-22' });
  });
});

describe('a completion dated in the future', () => {
  function createPhonesWithFutureBadge() {
    const { first, second } = createPhones();
    second.completeBadge(MAYA, 'cooking', '2035-01-01');
    return { first, second };
  }

  test('is listed with that reason', () => {
    const { first, second } = createPhonesWithFutureBadge();

    expect(first.compareSnapshot(second.exportSnapshot()).listedDifferences).toMatchObject([
      { reason: 'futureDate' },
    ]);
  });

  test.each([
    ['is left out by default', undefined, []],
    ['is added when the user chooses it', acceptIncoming, ['cooking']],
  ])('%s', (_title, reviewer, expectedBadgeIds) => {
    const { first, second } = createPhonesWithFutureBadge();

    first.mergeFrom(second, reviewer);

    expect(first.listBadgeIds(MAYA)).toEqual(expectedBadgeIds);
  });
});
