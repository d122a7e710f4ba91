import { REQUIREMENTS } from '@/catalogue';
import { getCompletionDate } from '@/domain/advancement/completions';
import { planBackfillRemoval } from '@/domain/advancement/rankBackfill';
import { getRankProgress, listRankCompletions } from '@/domain/advancement/rankProgress';
import { upsertItemRecord } from '@/domain/records/edits';
import { deriveScoutId } from '@/domain/records/ids';
import { flattenRecords } from '@/domain/records/troop';
import { buildScout, mapIdsToDate } from '../builders';
import { importText } from '../imports/importText';
import { buildId } from './recordBuilders';
import { acceptIncoming, SimulatedPhone } from './SimulatedPhone';

const MAYA = deriveScoutId('901');
const SCOUT_1A = { type: 'requirement', id: 'scout.1a' } as const;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function importRows(phone: SimulatedPhone, ...rows: string[]): Promise<void> {
  const header =
    'BSA Member ID,First Name,Last Name,Advancement Type,Advancement,Date Completed,Approved';
  const text = [header, ...rows.map((row) => `901,Maya,Okafor,${row},1`)].join('\n');
  phone.troop = (await importText(text, phone.troop)).troop;
}

/** The clock of `second` is ahead, so its edits are the newer ones. */
function createPhones() {
  const [first, second] = [new SimulatedPhone(), new SimulatedPhone(MINUTE_MS)];
  first.addScout(MAYA, { lastName: 'Okafor', memberId: '901' });
  second.mergeFrom(first);
  return { first, second };
}

const getScout1aDate = (phone: SimulatedPhone) =>
  getCompletionDate(phone.getRecords(MAYA), SCOUT_1A);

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

  test('a parent who ticks an old requirement today and combines does not move the rank', async () => {
    const [leader, parent] = [new SimulatedPhone(), new SimulatedPhone(MINUTE_MS)];
    await importRows(leader, 'Rank,Scout,7/22/2025', 'Scout Rank Requirement,1a,5/1/2025');
    parent.addScout(buildId(1));
    parent.completeItem(buildId(1), SCOUT_1A);
    parent.mergeFrom(leader);
    parent.mergeDuplicateScouts(buildId(1), MAYA);

    leader.mergeFrom(parent);

    expect(leader.getRankDates(buildId(1))).toEqual({ scout: '2025-07-22' });
  });

  test('the same holds when only the date of the rank was imported', async () => {
    const [leader, parent] = [new SimulatedPhone(), new SimulatedPhone(MINUTE_MS)];
    await importRows(leader, 'Rank,Scout,7/22/2025');
    parent.addScout(buildId(1));
    parent.completeItem(buildId(1), SCOUT_1A);
    parent.mergeFrom(leader);
    parent.mergeDuplicateScouts(buildId(1), MAYA);

    leader.mergeFrom(parent);

    expect(leader.getRankDates(buildId(1))).toEqual({ scout: '2025-07-22' });
  });
});

describe('a rank that a file gave only by its date', () => {
  const removeTenderfoot = (phone: SimulatedPhone) =>
    phone.commitPlan(planBackfillRemoval(phone.getRecords(MAYA), 'tenderfoot', phone.now));

  test.each(['2025-10-07', '2026-12-01'])(
    'keeps the corrected date %s when the file is imported again',
    async (date) => {
      const { first } = createPhones();
      await importRows(first, 'Rank,Tenderfoot,10/7/2026');
      first.backfillRank(MAYA, 'tenderfoot', date);

      await importRows(first, 'Rank,Tenderfoot,10/7/2026');

      const rows = listRankCompletions(getRankProgress(first.getRecords(MAYA)), 'tenderfoot');
      expect(new Set(rows.map((row) => row.completedOn))).toEqual(new Set([date]));
    },
  );

  test('does not replace the older estimates of a rank date that a person entered', async () => {
    const { first } = createPhones();
    first.clockOffsetMs = -DAY_MS;
    first.completeItem(MAYA, { type: 'requirement', id: 'scout.7' }, '2026-12-01');
    first.backfillRank(MAYA, 'scout', '2026-12-01');

    await importRows(first, 'Rank,Scout,10/7/2026');

    expect(getScout1aDate(first)).toBe('2026-12-01');
  });

  test('is removed with its board of review, also on a phone that received it', async () => {
    const { first, second } = createPhones();
    await importRows(second, 'Rank,Tenderfoot,10/7/2026');
    first.mergeFrom(second);
    removeTenderfoot(second);

    first.mergeFrom(second);

    expect(
      getCompletionDate(first.getRecords(MAYA), { type: 'requirement', id: 'tenderfoot.11' }),
    ).toBeNull();
  });

  test('is removed without removing another phone’s exact records', async () => {
    const { first, second } = createPhones();
    first.commitChanges(
      flattenRecords([buildScout({ id: MAYA, ranks: { tenderfoot: '2025-07-22' } })]),
    );
    await importRows(second, 'Rank,Tenderfoot,10/7/2026');
    removeTenderfoot(second);

    first.mergeFrom(second);

    expect(first.getRankDates(MAYA).tenderfoot).toBe('2025-07-22');
  });
});

describe('an item that was reset here', () => {
  test('a corrected file restores a removed rank', async () => {
    const { first } = createPhones();
    await importRows(first, 'Rank,Tenderfoot,10/7/2026');
    first.commitPlan(planBackfillRemoval(first.getRecords(MAYA), 'scout', first.now));

    await importRows(first, 'Rank,Tenderfoot,10/7/2025');

    expect(first.getRankDates(MAYA).tenderfoot).toBe('2025-10-07');
  });

  test('does not block a rank that a file reports', async () => {
    const { first } = createPhones();
    first.completeItem(MAYA, SCOUT_1A);
    first.resetItem(MAYA, SCOUT_1A);

    await importRows(first, 'Rank,Scout,12/1/2026');

    expect(first.getRankDates(MAYA)).toEqual({ scout: '2026-12-01' });
  });

  test('stays reset when a file has only the older date', async () => {
    const { first } = createPhones();
    first.completeItem(MAYA, SCOUT_1A);
    first.resetItem(MAYA, SCOUT_1A);

    await importRows(first, 'Scout Rank Requirement,1a,12/1/2026');

    expect(getScout1aDate(first)).toBeNull();
  });

  test('does not remove a later completion that another phone imported', async () => {
    const { first, second } = createPhones();
    second.clockOffsetMs = -60 * DAY_MS;
    second.completeItem(MAYA, SCOUT_1A, '2026-11-01');
    second.resetItem(MAYA, SCOUT_1A);
    await importRows(first, 'Scout Rank Requirement,1a,12/1/2026');

    first.mergeFrom(second);

    expect(getScout1aDate(first)).toBe('2026-12-01');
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

describe('the start date of a badge', () => {
  function startChess(phone: SimulatedPhone, startedOn: string): void {
    const fields = {
      badgeId: 'chess',
      startedOn,
      editionYear: null,
      counselorName: null,
      notes: null,
    };
    phone.commitChanges({
      badgeStarts: [upsertItemRecord('badgeStarts', phone.getRecords(MAYA), fields, phone.now)],
    });
  }

  test('stays when another phone starts the badge later', () => {
    const { first, second } = createPhones();
    startChess(first, '2026-07-01');
    startChess(second, '2027-01-05');

    first.mergeFrom(second);

    expect(first.getRecords(MAYA).badgeStarts).toMatchObject([{ startedOn: '2026-07-01' }]);
  });

  test('follows a correction to a later date', () => {
    const { first, second } = createPhones();
    startChess(first, '2026-07-01');
    second.mergeFrom(first);
    startChess(second, '2027-01-05');

    first.mergeFrom(second);

    expect(first.getRecords(MAYA).badgeStarts).toMatchObject([{ startedOn: '2027-01-05' }]);
  });
});
