import fc from 'fast-check';
import { EDITS, selectItem } from './randomEdits';
import { buildId } from './recordBuilders';
import { SimulatedPhone } from './SimulatedPhone';

export const PHONE_INDEXES = [0, 1, 2] as const;

const DAY_MS = 86_400_000;
/** Each phone starts with two scouts that all phones have, and one of its own. */
const COMMON_SCOUT_IDS = [buildId(1), buildId(7)];

const phoneIndex = fc.constantFrom(...PHONE_INDEXES);
const clockOffsetMs = fc.constantFrom(0, 1, -1, DAY_MS, -DAY_MS);

export const answersArbitrary = fc.record({
  shouldKeep: fc.boolean(),
  shouldRestore: fc.boolean(),
});

const editStep = fc.record({
  applyEdit: fc.constantFrom(...Object.values(EDITS)),
  index: fc.nat(5),
  date: fc.constantFrom('2026-03-01', '2026-04-01', '2026-05-01'),
});

const shareStep = fc.record({
  receiverIndex: phoneIndex,
  isWholeTroop: fc.boolean(),
  answers: answersArbitrary,
});

export const historyArbitrary = fc.record({
  clockOffsetsMs: fc.tuple(clockOffsetMs, clockOffsetMs, clockOffsetMs),
  steps: fc.array(
    fc.record({
      phoneIndex,
      scoutIndex: fc.nat(4),
      elapsedMs: fc.constantFrom(0, 0, 1, 1000),
      action: fc.oneof({ arbitrary: editStep, weight: 3 }, { arbitrary: shareStep, weight: 1 }),
    }),
    { maxLength: 60, size: 'max' },
  ),
});

type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns three phones after they have edited and shared as `history` describes. */
export function replayHistory({ clockOffsetsMs, steps }: History) {
  function createPhone(index: (typeof PHONE_INDEXES)[number]) {
    const phone = new SimulatedPhone(clockOffsetsMs[index]);
    for (const id of [...COMMON_SCOUT_IDS, buildId(2 + index)]) phone.addScout(id);
    return phone;
  }
  const phones = [createPhone(0), createPhone(1), createPhone(2)] as const;

  for (const [stepIndex, step] of steps.entries()) {
    for (const phone of phones) phone.clockOffsetMs += step.elapsedMs;
    const { action } = step;
    const phone = phones[step.phoneIndex];
    const scoutId = selectItem(phone.listScoutIds(), step.scoutIndex);
    if ('receiverIndex' in action) {
      const snapshot = phone.exportSnapshot(
        action.isWholeTroop || !scoutId
          ? { type: 'troop' }
          : { type: 'scouts', scoutIds: new Set([scoutId]) },
      );
      phones[action.receiverIndex].mergeSnapshot(snapshot, action.answers);
    } else if (scoutId) {
      // Like random ids, these differ in bits that the XOR of two scout ids leaves unchanged.
      const unusedId = buildId((stepIndex + 1) * 0x100);
      action.applyEdit({ ...action, phone, records: phone.getRecords(scoutId), unusedId });
    }
  }
  return phones;
}
