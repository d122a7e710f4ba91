import { findRankDate, getRankProgress } from '@/domain/advancement/rankProgress';
import { planStartingRank } from '@/domain/advancement/startingRank';
import { TODAY } from '../builders';
import {
  createPhones,
  getScout1aDate,
  getScout1aProvenance,
  importRows,
  MAYA,
  MINUTE_MS,
  SCOUT_1A,
  shareBothWays,
} from './dateScenarios';
import { shareUntilStable } from './randomHistory';
import { acceptIncoming, type SimulatedPhone } from './SimulatedPhone';

const RANK_DATE = '2026-06-01';
const WRONG_DATE = '2024-02-02';

function createPhonesWithMistake() {
  const { first, second, third } = createPhones();
  second.backfillRank(MAYA, 'tenderfoot', RANK_DATE);
  second.completeItem(MAYA, SCOUT_1A, WRONG_DATE);
  third.mergeFrom(second);
  return { author: second, receiver: third, independentPhone: first };
}

describe.each([
  ['an undo', (phone: SimulatedPhone) => phone.undoEntry()],
  [
    'a reset and a backfill',
    (phone: SimulatedPhone) => {
      phone.resetItem(MAYA, SCOUT_1A);
      phone.backfillRank(MAYA, 'tenderfoot', RANK_DATE);
    },
  ],
])('a shared date that is retracted by %s', (_title, retractDate) => {
  test('is replaced on the other phone', () => {
    const { author, receiver } = createPhonesWithMistake();
    retractDate(author);

    expect(shareBothWays(receiver, author).map(getScout1aProvenance)).toEqual([
      'implied',
      'implied',
    ]);
  });

  test('does not return from the other phone', () => {
    const { author, receiver } = createPhonesWithMistake();
    retractDate(author);

    expect(shareBothWays(author, receiver).map(getScout1aProvenance)).toEqual([
      'implied',
      'implied',
    ]);
  });

  test.each([
    { date: '2025-03-01', hasMergedMistake: false },
    { date: '2025-03-01', hasMergedMistake: true },
    { date: WRONG_DATE, hasMergedMistake: false },
    { date: WRONG_DATE, hasMergedMistake: true },
  ])('is replaced by a date that a third phone entered: %j', ({ date, hasMergedMistake }) => {
    const { author, receiver, independentPhone } = createPhonesWithMistake();
    const phones = [author, receiver, independentPhone];
    independentPhone.completeItem(MAYA, SCOUT_1A, date);
    if (hasMergedMistake) independentPhone.mergeFrom(receiver);
    retractDate(author);

    shareUntilStable(phones);

    expect(phones.map(getScout1aDate)).toEqual([date, date, date]);
  });
});

test('undoing two changes of a date reaches a phone that received only the first', () => {
  const { author, receiver } = createPhonesWithMistake();
  author.completeItem(MAYA, SCOUT_1A, '2024-03-03');
  author.exportSnapshot();

  author.undoEntry();
  author.undoEntry(author.history.length - 2);
  receiver.mergeFrom(author);

  expect(getScout1aProvenance(receiver)).toBe('implied');
});

test('an undo restores an imported date as imported on both phones', async () => {
  const { first, second } = createPhones();
  await importRows(first, 'Scout Rank Requirement,1a,5/1/2025');
  first.completeItem(MAYA, SCOUT_1A, WRONG_DATE);
  second.mergeFrom(first);

  first.undoEntry();

  expect(shareBothWays(first, second).map(getScout1aProvenance)).toEqual(['imported', 'imported']);
});

describe('undoing a shared import that replaced an estimate', () => {
  const ROW = 'Scout Rank Requirement,1a,2/2/2024';

  async function createPhonesAfterUndo() {
    const phones = createPhones();
    phones.first.backfillRank(MAYA, 'scout', RANK_DATE);
    await importRows(phones.first, ROW);
    phones.second.mergeFrom(phones.first);
    phones.first.undoEntry();
    return phones;
  }

  test('restores the estimate on both phones', async () => {
    const { first, second } = await createPhonesAfterUndo();

    expect(shareBothWays(first, second).map(getScout1aDate)).toEqual([RANK_DATE, RANK_DATE]);
  });

  test('does not block a later import of the same file', async () => {
    const { first } = await createPhonesAfterUndo();
    first.clockOffsetMs += MINUTE_MS;

    await importRows(first, ROW);

    expect(getScout1aDate(first)).toBe(WRONG_DATE);
  });
});

test('a starting rank that is corrected upward loses its date on both phones', () => {
  const { first, second } = createPhones();
  first.backfillRank(MAYA, 'scout', RANK_DATE);
  second.mergeFrom(first);

  first.commitPlan(planStartingRank(first.getRecords(MAYA), 'tenderfoot', RANK_DATE, first.now));

  const rankDates = shareBothWays(first, second).map((phone) =>
    findRankDate(getRankProgress(phone.getRecords(MAYA)), 'scout'),
  );
  expect(rankDates).toEqual([null, null]);
});

describe('a sign-off dated after its rank’s imported date', () => {
  async function createPhonesWithLateDate() {
    const { first: leader, second: parent } = createPhones();
    await importRows(leader, 'Rank,Scout,7/22/2025');
    parent.completeItem(MAYA, SCOUT_1A);
    return { leader, parent };
  }

  test('is refused without turning the estimate into an exact date', async () => {
    const { leader, parent } = await createPhonesWithLateDate();

    expect(shareBothWays(leader, parent).map(getScout1aProvenance)).toEqual([
      'estimated',
      'estimated',
    ]);
  });

  test('stays on both phones once a user chooses it', async () => {
    const { leader, parent } = await createPhonesWithLateDate();

    leader.mergeFrom(parent, acceptIncoming);

    expect(shareBothWays(parent, leader).map(getScout1aDate)).toEqual([TODAY, TODAY]);
  });

  test('stays on both phones when a user chooses it after the other phone’s default refused it', async () => {
    const { leader, parent } = await createPhonesWithLateDate();
    leader.mergeFrom(parent);

    parent.mergeFrom(leader, ({ operation }) => (operation === 'change' ? 'local' : null));

    expect(shareBothWays(leader, parent).map(getScout1aDate)).toEqual([TODAY, TODAY]);
  });
});

test('a correction of an estimate stays, although it moves the rank’s imported date', async () => {
  const { first, second } = createPhones();
  await importRows(first, 'Rank,Scout,7/22/2025');
  second.mergeFrom(first);

  first.completeItem(MAYA, SCOUT_1A, '2025-07-29');

  expect(shareBothWays(first, second).map(getScout1aDate)).toEqual(['2025-07-29', '2025-07-29']);
});
