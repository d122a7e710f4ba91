import { getRankRequirements, MERIT_BADGES } from '@/catalogue';
import { buildScout, buildTroop, mapIdsToDate, TODAY, type ScoutOptions } from '@test/builders';
import { importFixture, importText } from '@test/imports/importText';
import { buildId } from '@test/sharing/recordBuilders';
import { SimulatedPhone } from '@test/sharing/SimulatedPhone';
import { createScoutbookAdvancementCsv } from '../../../dev/sample/scoutbookExport';
import { listAwards } from './awards';
import { planStepCompletion, planStepReversal, STEP_NAMES, type StepName } from './awardSteps';
import { countPendingAwards, filterByCutoff, getPendingAwards } from './pendingAwards';

const SCOUT_ID = buildId(1);
const ALL_STEPS = [...STEP_NAMES];
const MINUTE_MS = 60_000;

class AwardsPhone extends SimulatedPhone {
  listPendingSteps(awardId: string): StepName[] {
    return STEP_NAMES.filter((stepName) =>
      getPendingAwards(this.troop)[stepName].some((award) => award.awardId === awardId),
    );
  }

  completeSteps(awardId: string, stepNames: StepName[], today = TODAY): void {
    for (const stepName of stepNames) {
      const request = { awards: this.findAwards(awardId), stepName, today };
      this.commitPlan(planStepCompletion(this.troop, request, this.now));
    }
  }

  reverseStep(awardId: string, stepName: StepName): void {
    const request = { awards: this.findAwards(awardId), stepName, today: TODAY };
    this.commitPlan(planStepReversal(this.troop, request, this.now));
  }

  private findAwards(awardId: string) {
    return [...this.troop.recordsByScoutId.values()]
      .flatMap(listAwards)
      .filter((award) => award.awardId === awardId);
  }
}

function createPhone(options: ScoutOptions = { badges: { chess: '2026-12-01' } }): AwardsPhone {
  const phone = new AwardsPhone(MINUTE_MS);
  phone.troop = buildTroop([buildScout({ id: SCOUT_ID, ...options })]);
  return phone;
}

function copyPhone(sender: AwardsPhone): AwardsPhone {
  const phone = new AwardsPhone(2 * MINUTE_MS);
  phone.mergeFrom(sender);
  return phone;
}

/** Merges in both directions, and returns the pending steps of `awardId` on each phone. */
function exchangeRecords(first: AwardsPhone, second: AwardsPhone, awardId: string) {
  first.mergeFrom(second);
  second.mergeFrom(first);
  return [first.listPendingSteps(awardId), second.listPendingSteps(awardId)];
}

async function importAwardedLife(): Promise<AwardsPhone> {
  const phone = new AwardsPhone(MINUTE_MS);
  const result = await importText(
    'BSA Member ID,First Name,Last Name,Advancement Type,Advancement,Version,Date Completed,Approved,Awarded\n' +
      '900000001,Tavi,Quillon,Rank,Life Scout Rank,2016,10/07/2025,1,1\n',
  );
  phone.troop = result.troop;
  return phone;
}

test.each<[StepName[], StepName[]]>([
  [[], ALL_STEPS],
  [['report'], ['purchase', 'presentation']],
  [['purchase'], ['report', 'presentation']],
  [['presentation'], ['report']],
  [['report', 'presentation'], []],
])('after the steps %j, an award needs %j', (completedSteps, expectedSteps) => {
  const phone = createPhone();

  phone.completeSteps('chess', completedSteps);

  expect(phone.listPendingSteps('chess')).toEqual(expectedSteps);
});

test.each(STEP_NAMES)('the %s step can be reversed', (stepName) => {
  const phone = createPhone();
  phone.completeSteps('chess', [stepName]);

  phone.reverseStep('chess', stepName);

  expect(phone.listPendingSteps('chess')).toEqual(ALL_STEPS);
});

test('the awards of an archived scout stay pending', () => {
  const phone = createPhone();

  phone.editScout(SCOUT_ID, { archivedOn: TODAY });

  expect(phone.listPendingSteps('chess')).toEqual(ALL_STEPS);
});

test('the cutoff date is inclusive', () => {
  const awards = listAwards(buildScout({ badges: { art: '2026-12-01', chess: '2026-12-02' } }));

  expect(filterByCutoff(awards, '2026-12-01')).toMatchObject([{ awardId: 'art' }]);
});

describe('an award that completed every step', () => {
  const scoutRequirements = getRankRequirements('scout');

  test('needs them again when the badge is reset and earned again, even with the same date', () => {
    const phone = createPhone();
    phone.completeSteps('chess', ALL_STEPS);

    phone.resetBadge(SCOUT_ID, 'chess');
    phone.completeBadge(SCOUT_ID, 'chess', '2026-12-01');

    expect(phone.listPendingSteps('chess')).toEqual(ALL_STEPS);
  });

  test('keeps them when the reset is undone', () => {
    const phone = createPhone();
    phone.completeSteps('chess', ALL_STEPS);
    phone.resetBadge(SCOUT_ID, 'chess');

    phone.undoEntry();

    expect(phone.listPendingSteps('chess')).toEqual([]);
  });

  test.each([
    ['last', -1, ALL_STEPS],
    ['first', 0, ['report']],
  ])(
    'after the %s requirement of a rank (index %i) is signed again, needs %j',
    (_name, index, expectedSteps) => {
      const phone = createPhone({ ranks: { scout: '2026-03-01' } });
      phone.completeSteps('scout', ALL_STEPS, '2026-04-01');
      const item = { type: 'requirement', id: String(scoutRequirements.at(index)?.id) } as const;

      phone.resetItem(SCOUT_ID, item);
      phone.completeItem(SCOUT_ID, item);

      expect(phone.listPendingSteps('scout')).toEqual(expectedSteps);
    },
  );

  test('needs another report after its date is corrected', () => {
    const phone = createPhone();
    phone.completeSteps('chess', ALL_STEPS);

    phone.completeBadge(SCOUT_ID, 'chess', '2026-12-02');
    expect(phone.listPendingSteps('chess')).toEqual(['report']);

    phone.completeSteps('chess', ['report']);
    expect(phone.listPendingSteps('chess')).toEqual([]);
  });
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

describe('Palms', () => {
  const badgeIds = MERIT_BADGES.map(({ id }) => id);
  const badges = {
    ...mapIdsToDate(badgeIds.slice(0, 30), '2025-06-01'),
    ...mapIdsToDate(badgeIds.slice(30, 31), '2026-08-01'),
    ...mapIdsToDate(badgeIds.slice(31, 35), '2026-09-01'),
  };
  const listPalms = (options: ScoutOptions) =>
    listAwards(buildScout(options)).filter(({ awardType }) => awardType === 'palm');

  test('are dated by the Eagle board, or by a later fifth badge', () => {
    expect(listPalms({ ranks: { eagle: '2026-02-01' }, badges })).toMatchObject([
      { awardId: '1', palmColor: 'bronze', earnedOn: '2026-02-01' },
      { awardId: '2', palmColor: 'gold', earnedOn: '2026-08-01' },
    ]);
  });

  test('are not earned before Eagle', () => {
    expect(listPalms({ ranks: { life: '2026-02-01' }, badges })).toEqual([]);
  });

  test('keep their steps on another phone', () => {
    const phone = createPhone({ ranks: { eagle: '2026-02-01' }, badges });
    phone.completeSteps('1', ALL_STEPS);

    const otherPhone = copyPhone(phone);

    expect(['1', '2'].map((id) => otherPhone.listPendingSteps(id))).toEqual([[], ALL_STEPS]);
  });
});

describe('on two phones', () => {
  test('a step reversed on one is pending on both', () => {
    const first = createPhone();
    first.completeSteps('chess', ALL_STEPS);
    const second = copyPhone(first);

    second.reverseStep('chess', 'presentation');

    expect(exchangeRecords(second, first, 'chess')).toEqual([['presentation'], ['presentation']]);
  });

  test('a reversed step of an implied rank is pending on both', async () => {
    const first = await importAwardedLife();
    const second = copyPhone(first);

    second.reverseStep('star', 'report');

    expect(exchangeRecords(second, first, 'star')).toEqual([['report'], ['report']]);
  });

  test('a badge earned again on one is pending on both, though only the other presented it', () => {
    const first = createPhone();
    const second = copyPhone(first);
    first.completeSteps('chess', ALL_STEPS, '2026-12-08');

    second.resetBadge(SCOUT_ID, 'chess');
    second.completeBadge(SCOUT_ID, 'chess');

    expect(exchangeRecords(first, second, 'chess')).toEqual([ALL_STEPS, ALL_STEPS]);
  });

  test('a date corrected on one needs a new report on both', () => {
    const first = createPhone();
    const second = copyPhone(first);
    first.completeSteps('chess', ALL_STEPS);

    second.completeBadge(SCOUT_ID, 'chess', '2026-11-01');

    expect(exchangeRecords(first, second, 'chess')).toEqual([['report'], ['report']]);
  });

  test('reporting one award on different days is no conflict', () => {
    const first = createPhone();
    const second = copyPhone(first);

    first.completeSteps('chess', ['report'], '2027-01-02');
    second.completeSteps('chess', ['report']);

    expect(first.compareSnapshot(second.exportSnapshot()).listedDifferences).toEqual([]);
  });
});
