import { getRankRequirements, type RankCode } from '@/catalogue';
import { findRankEffect } from '@/domain/reconciliation/rankEffects';
import { buildId } from './recordBuilders';
import { acceptIncoming, SimulatedPhone } from './SimulatedPhone';

const [DUPLICATE, MAYA] = [buildId(1), buildId(2)];
const SCOUT_1A = { type: 'requirement', id: 'scout.1a' } as const;
const SCOUT_1B = { type: 'requirement', id: 'scout.1b' } as const;
const RANK_DATE = '2025-07-22';

/** The clock of `parent` is ahead, so its edits are the newer ones. */
function createPhones() {
  const [leader, parent] = [new SimulatedPhone(), new SimulatedPhone(60_000)];
  leader.addScout(MAYA);
  parent.mergeFrom(leader);
  return { leader, parent };
}

function completeRank(phone: SimulatedPhone, rankCode: RankCode, date: string): void {
  for (const { id } of getRankRequirements(rankCode))
    phone.completeItem(MAYA, { type: 'requirement', id }, date);
}

describe('a requirement that a parent ticks today', () => {
  test('does not move a rank that the leader signed off', () => {
    const { leader, parent } = createPhones();
    completeRank(leader, 'scout', RANK_DATE);
    parent.completeItem(MAYA, SCOUT_1A);

    leader.mergeFrom(parent);

    expect(leader.getRankDates(MAYA)).toEqual({ scout: RANK_DATE });
  });

  test('does not put an estimated rank after a rank that the leader signed off', () => {
    const { leader, parent } = createPhones();
    leader.backfillRank(MAYA, 'scout', RANK_DATE);
    completeRank(leader, 'tenderfoot', '2026-02-01');
    parent.completeItem(MAYA, SCOUT_1A);

    leader.mergeFrom(parent);

    expect(leader.getRankDates(MAYA).scout).toBe(RANK_DATE);
  });
});

describe('a reset', () => {
  test('does not remove a rank that the resetting phone never had', () => {
    const { leader, parent } = createPhones();
    completeRank(leader, 'scout', RANK_DATE);
    parent.completeItem(MAYA, SCOUT_1A);
    parent.resetItem(MAYA, SCOUT_1A);

    leader.mergeFrom(parent);

    expect(leader.getRankDates(MAYA)).toEqual({ scout: RANK_DATE });
  });

  test('of a date in the future reaches a phone that has that date', () => {
    const { leader, parent } = createPhones();
    leader.completeBadge(MAYA, 'cooking', '2035-01-01');
    parent.mergeFrom(leader, acceptIncoming);
    parent.resetBadge(MAYA, 'cooking');

    leader.mergeFrom(parent);

    expect(leader.listBadgeIds(MAYA)).toEqual([]);
  });

  test('that the user confirms against the default holds on both phones', () => {
    const { leader, parent } = createPhones();
    leader.backfillRank(MAYA, 'scout', RANK_DATE);
    leader.resetItem(MAYA, SCOUT_1A);
    parent.completeItem(MAYA, SCOUT_1A, '2025-03-01');
    parent.clockOffsetMs = leader.clockOffsetMs = 120_000;
    leader.backfillRank(MAYA, 'scout', RANK_DATE);
    leader.resetItem(MAYA, SCOUT_1A);

    leader.mergeFrom(parent, () => 'local');
    parent.mergeFrom(leader);
    leader.mergeFrom(parent);

    expect([leader, parent].map((phone) => phone.getRankDates(MAYA))).toEqual([{}, {}]);
  });
});

describe('the review names the rank', () => {
  function listRankEffects(receiver: SimulatedPhone, sender: SimulatedPhone) {
    const comparison = receiver.compareSnapshot(sender.exportSnapshot());
    return comparison.listedDifferences.map((difference) => {
      const effect = findRankEffect(difference, comparison, new Map());
      return `${effect?.rank.code} ${effect?.type}`;
    });
  }

  function createPhonesWithRank() {
    const { leader, parent } = createPhones();
    leader.backfillRank(MAYA, 'scout', RANK_DATE);
    parent.mergeFrom(leader);
    return { leader, parent };
  }

  test('beside each of two dates that move it', () => {
    const { leader, parent } = createPhonesWithRank();
    for (const item of [SCOUT_1A, SCOUT_1B]) parent.completeItem(MAYA, item);

    expect(listRankEffects(leader, parent)).toEqual(['scout date', 'scout date']);
  });

  test('beside each of two resets that remove it', () => {
    const { leader, parent } = createPhonesWithRank();
    for (const item of [SCOUT_1A, SCOUT_1B]) parent.resetItem(MAYA, item);

    expect(listRankEffects(leader, parent)).toEqual(['scout award', 'scout award']);
  });

  test('beside a merge of duplicates that moves it', () => {
    const { leader, parent } = createPhonesWithRank();
    parent.addScout(DUPLICATE);
    parent.completeItem(DUPLICATE, SCOUT_1A);
    leader.mergeFrom(parent);
    parent.mergeDuplicateScouts(DUPLICATE, MAYA, ({ fieldName }) =>
      fieldName === 'completedOn' ? 'local' : null,
    );

    expect(listRankEffects(leader, parent)).toEqual(['scout date']);
  });
});
