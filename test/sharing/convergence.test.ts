import fc from 'fast-check';
import { groupBy } from '@/domain/arrays';
import { countRecords, type Troop } from '@/domain/records/troop';
import { SCOUT_COLLECTION_NAMES } from '@/domain/records/types';
import { getFullRoster } from '@/domain/scouts/roster';
import { compareSnapshot } from '@/domain/sharing/mergeSnapshot';
import { getRecordKey, resolveScout, type ScoutOwnedRecord } from '@/domain/sharing/recordIdentity';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { answersArbitrary, historyArbitrary, PHONE_INDEXES, replayHistory } from './randomHistory';
import { listSharedRecords } from './recordBuilders';
import { SimulatedPhone, type MergeAnswers } from './SimulatedPhone';

fc.configureGlobal({ seed: 214, numRuns: 300 });

type Phones = ReturnType<typeof replayHistory>;

const MAX_ROUND_COUNT = 5;
const DIRECTIONS = PHONE_INDEXES.flatMap((senderIndex) =>
  PHONE_INDEXES.filter((index) => index !== senderIndex).map((receiverIndex) => ({
    senderIndex,
    receiverIndex,
  })),
);

const createPermutationArbitrary = <Item>(items: readonly Item[]) =>
  fc.shuffledSubarray([...items], { minLength: items.length });

/** Shares in each of `directions`, and repeats that until a round changes nothing. */
function shareUntilStable(phones: Phones, directions = DIRECTIONS, answers: MergeAnswers[] = []) {
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    const changeCounts = directions.map(({ senderIndex, receiverIndex }) =>
      countRecords(phones[receiverIndex].mergeFrom(phones[senderIndex], answers[receiverIndex])),
    );
    if (changeCounts.every((count) => count === 0)) return;
  }
  throw new Error(`Merges still change records after ${MAX_ROUND_COUNT} rounds.`);
}

/** Names each visible record of `troop` by its item and by its scout's id in `mergedTroop`. */
function listItemNames(troop: Troop, mergedTroop = troop): string[] {
  const isVisible = (row: ScoutOwnedRecord) =>
    !row.deleted && !('activityId' in row && troop.activityById.get(row.activityId)?.deleted);
  return SCOUT_COLLECTION_NAMES.flatMap((name) =>
    getFullRoster(troop)
      .flatMap<ScoutOwnedRecord>((records) => records[name])
      .filter(isVisible)
      .map((row) => {
        const itemName = 'positionId' in row ? row.positionId : getRecordKey(row);
        return `${resolveScout(mergedTroop, row.scoutId).scout.id} ${name} ${itemName}`;
      }),
  );
}

/** True when two phones merged one duplicate into different scouts. */
function hasConflictingMergedIntoIds(snapshots: Snapshot[]): boolean {
  const duplicates = snapshots.flatMap(({ scouts }) => scouts).filter((row) => row.mergedIntoId);
  return [...groupBy(duplicates, ({ id }) => id).values()].some(
    (versions) => new Set(versions.map((row) => row.mergedIntoId)).size > 1,
  );
}

test('three phones converge in any merge order, whatever each user answers', () => {
  fc.assert(
    fc.property(
      historyArbitrary,
      createPermutationArbitrary(DIRECTIONS),
      fc.tuple(answersArbitrary, answersArbitrary, answersArbitrary),
      (history, directions, answers) => {
        const phones = replayHistory(history);

        shareUntilStable(phones, directions, answers);

        const [first, second, third] = phones.map(({ troop }) => listSharedRecords(troop));
        expect(second).toEqual(first);
        expect(third).toEqual(first);
      },
    ),
  );
});

test('the order in which a phone merges three snapshots does not affect the result', () => {
  fc.assert(
    fc.property(historyArbitrary, createPermutationArbitrary(PHONE_INDEXES), (history, order) => {
      const phones = replayHistory(history);
      fc.pre(!hasConflictingMergedIntoIds(phones.map((phone) => phone.exportSnapshot())));
      const [first, second] = [new SimulatedPhone(), new SimulatedPhone()];

      for (const phone of phones) first.mergeFrom(phone);
      for (const index of order) second.mergeFrom(phones[index]);

      expect(listSharedRecords(second.troop)).toEqual(listSharedRecords(first.troop));
    }),
  );
});

test('merging a snapshot twice changes nothing and proposes no removal', () => {
  fc.assert(
    fc.property(historyArbitrary, answersArbitrary, (history, answers) => {
      const [sender, receiver] = replayHistory(history);
      const snapshot = sender.exportSnapshot();
      receiver.mergeSnapshot(snapshot, answers);

      expect(compareSnapshot(receiver.troop, snapshot).removals).toEqual([]);
      expect(countRecords(receiver.mergeSnapshot(snapshot, answers))).toBe(0);
    }),
  );
});

test('sharing doubles no record of a scout', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const phones = replayHistory(history);

      shareUntilStable(phones);

      const itemNames = listItemNames(phones[0].troop);
      expect(itemNames).toEqual([...new Set(itemNames)]);
    }),
  );
});

test('a user who answers Keep loses no record', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const [sender, receiver] = replayHistory(history);
      const { troop } = receiver;

      receiver.mergeFrom(sender, { shouldKeep: true });

      expect(listItemNames(receiver.troop)).toEqual(
        expect.arrayContaining(listItemNames(troop, receiver.troop)),
      );
    }),
  );
});

test('a backup reproduces every record on an empty phone', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const [phone] = replayHistory(history);
      const emptyPhone = new SimulatedPhone();

      emptyPhone.mergeSnapshot(phone.exportSnapshot({ type: 'backup' }));

      expect(listSharedRecords(emptyPhone.troop)).toEqual(listSharedRecords(phone.troop));
    }),
  );
});
