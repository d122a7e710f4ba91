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
const CLOCK_OFFSETS_MS = [0, -2 * HOUR_MS, 3 * HOUR_MS, 500];
const STEP_DURATION_MS = 60_000;
const MAX_ROUND_COUNT = 8;

export const INITIAL_SCOUT_IDS = ['first', 'second', 'third'].map(deriveScoutId);

const phoneIndex = fc.nat(CLOCK_OFFSETS_MS.length - 1);

/** Histories of the edits in `editNames`, with shares between them. */
export function createHistoryArbitrary(editNames = Object.keys(EDITS) as EditName[]) {
  return fc.array(
    fc.record({
      editName: fc.oneof(
        { weight: 4, arbitrary: fc.constantFrom(...editNames) },
        { weight: 1, arbitrary: fc.constant('shareTroop' as const) },
      ),
      phoneIndex,
      otherPhoneIndex: phoneIndex,
      randomNumbers: fc.array(fc.nat(59), { minLength: 6, maxLength: 6 }),
    }),
    { maxLength: 40, size: 'max' },
  );
}

type History =
  ReturnType<typeof createHistoryArbitrary> extends fc.Arbitrary<infer Value> ? Value : never;

function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty.');
  return item;
}

/** Four phones with skewed clocks that hold the same three scouts. */
export function createPhones(): SimulatedPhone[] {
  const origin = new SimulatedPhone(-24 * HOUR_MS);
  for (const id of INITIAL_SCOUT_IDS) origin.addScout(id);
  const phones = CLOCK_OFFSETS_MS.map((offsetMs) => new SimulatedPhone(offsetMs));
  for (const phone of phones) phone.mergeFrom(origin);
  return phones;
}

function advanceClocks(phones: readonly SimulatedPhone[]): void {
  for (const phone of phones) phone.clockOffsetMs += STEP_DURATION_MS;
}

export function runHistory(history: History, phones = createPhones()): SimulatedPhone[] {
  history.forEach(({ editName, phoneIndex, otherPhoneIndex, randomNumbers }, stepIndex) => {
    advanceClocks(phones);
    let drawCount = 0;
    const pickItem = <Item>(items: readonly Item[]) =>
      getItem(items, getItem(randomNumbers, drawCount++));
    const phone = getItem(phones, phoneIndex);
    if (phone.listScoutIds().length === 0) return;
    EDITS[editName]({
      phone,
      otherPhone: getItem(phones, otherPhoneIndex),
      scoutId: pickItem(phone.listScoutIds()),
      newId: deriveScoutId(String(stepIndex)),
      pickItem,
    });
  });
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
