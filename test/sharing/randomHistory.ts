import fc from 'fast-check';
import { deriveScoutId } from '@/domain/records/ids';
import { countRecords } from '@/domain/records/troop';
import { EDITS, type EditName } from './randomEdits';
import { SimulatedPhone } from './SimulatedPhone';

fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 214),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 40),
});

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const CLOCK_OFFSETS_MS = [0, -3 * DAY_MS, 4 * DAY_MS, -2 * HOUR_MS];
const STEP_DURATION_MS = 60_000;
const MAX_ROUND_COUNT = 8;

export const INITIAL_SCOUT_IDS = ['first', 'second', 'third'].map(deriveScoutId);

const phoneIndex = fc.nat(CLOCK_OFFSETS_MS.length - 1);

const EDIT_NAMES = Object.keys(EDITS) as EditName[];

/** These edits meet on few records, so their histories have many conflicts. */
const DATE_EDIT_NAMES: readonly EditName[] = [
  'completeItem',
  'resetItem',
  'backfillRank',
  'importFile',
  'undoEntry',
  'overruleDefaults',
];

/** These edits merge and separate duplicates often. */
const DUPLICATE_EDIT_NAMES: readonly EditName[] = [
  'mergeDuplicateScouts',
  'undoEntry',
  'completeItem',
  'editPatrol',
  'shareScout',
  'overruleDefaults',
];

export function createStepArbitrary(editName: fc.Arbitrary<EditName>) {
  return fc.record({
    editName,
    phoneIndex,
    otherPhoneIndex: phoneIndex,
    scoutIndex: fc.oneof(fc.constant(0), fc.nat(5)),
    randomNumbers: fc.array(fc.nat(59), { minLength: 6, maxLength: 6 }),
  });
}

/** Histories of every edit but `excludedNames`, with shares between them. */
export function createHistoryArbitrary(...excludedNames: EditName[]) {
  const histories = [EDIT_NAMES, DATE_EDIT_NAMES, DUPLICATE_EDIT_NAMES].map((names) => {
    const includedNames = names.filter((name) => !excludedNames.includes(name));
    const editName = fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...includedNames) },
      { weight: 1, arbitrary: fc.constant('shareTroop' as const) },
    );
    return fc.array(createStepArbitrary(editName), { maxLength: 40, size: 'max' });
  });
  return fc.oneof(...histories);
}

type History =
  ReturnType<typeof createHistoryArbitrary> extends fc.Arbitrary<infer Value> ? Value : never;

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty.');
  return item;
}

/** Four phones with skewed clocks that hold the same three scouts. */
export function createPhones(): SimulatedPhone[] {
  const origin = new SimulatedPhone(-DAY_MS);
  for (const id of INITIAL_SCOUT_IDS) origin.addScout(id);
  const phones = CLOCK_OFFSETS_MS.map((offsetMs) => new SimulatedPhone(offsetMs));
  for (const phone of phones) phone.mergeFrom(origin);
  return phones;
}

function advanceClocks(phones: readonly SimulatedPhone[]): void {
  for (const phone of phones) phone.clockOffsetMs += STEP_DURATION_MS;
}

/** A history that continues another needs `firstStepIndex`, so that its new ids are unused. */
export function runHistory(
  history: History,
  phones = createPhones(),
  firstStepIndex = 0,
): SimulatedPhone[] {
  history.forEach(
    ({ editName, phoneIndex, otherPhoneIndex, scoutIndex, randomNumbers }, stepIndex) => {
      advanceClocks(phones);
      let drawCount = 0;
      const pickItem = <Item>(items: readonly Item[]) =>
        getItem(items, getItem(randomNumbers, drawCount++));
      const phone = getItem(phones, phoneIndex);
      if (phone.listScoutIds().length === 0) return;
      EDITS[editName]({
        phone,
        otherPhone: getItem(phones, otherPhoneIndex),
        scoutId: getItem(phone.listScoutIds(), scoutIndex),
        newId: deriveScoutId(String(firstStepIndex + stepIndex)),
        pickItem,
      });
    },
  );
  return phones;
}

export function listAdjacentPairs(phones: readonly SimulatedPhone[]) {
  return phones.map((receiver, index) => ({ receiver, sender: phones.at(index - 1) ?? receiver }));
}

/** Shares around the ring of `phones` until a whole round writes nothing. */
export function shareUntilStable(phones: readonly SimulatedPhone[]): void {
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    advanceClocks(phones);
    const writtenCounts = phones.map((phone, index) =>
      countRecords(getItem(phones, index + 1).mergeFrom(phone)),
    );
    if (writtenCounts.every((count) => count === 0)) return;
  }
  throw new Error(`Merges still write rows after ${MAX_ROUND_COUNT} rounds.`);
}
