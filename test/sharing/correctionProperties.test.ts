import fc from 'fast-check';
import type { EditName } from './randomEdits';
import {
  createHistoryArbitrary,
  createStepArbitrary,
  getItem,
  runHistory,
  shareUntilStable,
} from './randomHistory';
import { readVisibleValues } from './readVisibleValues';
import type { SimulatedPhone } from './SimulatedPhone';

const anyHistory = createHistoryArbitrary();

/** No default refuses these on a phone that had the same records before. */
const ACCEPTED_EDIT_NAMES: readonly EditName[] = [
  'editPatrol',
  'editNotes',
  'archiveScout',
  'resetItem',
  'saveActivity',
  'deleteActivity',
  'removeBackfill',
];

function expectValuesToSpread(origin: SimulatedPhone, phones: readonly SimulatedPhone[]): void {
  const expectedValues = readVisibleValues(origin);
  shareUntilStable(phones);
  for (const phone of phones) expect(readVisibleValues(phone)).toEqual(expectedValues);
}

test('a correction reaches the other phones, whatever their clocks', () => {
  const steps = createStepArbitrary(fc.constantFrom(...ACCEPTED_EDIT_NAMES));
  fc.assert(
    fc.property(anyHistory, steps, (history, step) => {
      const phones = runHistory(history);
      shareUntilStable(phones);

      runHistory([step], phones, history.length);

      expectValuesToSpread(getItem(phones, step.phoneIndex), phones);
    }),
  );
});

test('an undo of a phone’s own change reaches the other phones', () => {
  const steps = createStepArbitrary(
    fc.oneof(
      fc.constant<EditName>('completeItem'),
      fc.constantFrom<EditName>(
        ...ACCEPTED_EDIT_NAMES,
        'backfillRank',
        'deleteScout',
        'mergeDuplicateScouts',
        'mergeDuplicateActivities',
      ),
    ),
  );
  fc.assert(
    fc.property(anyHistory, steps, (history, step) => {
      const phones = runHistory(history);
      const phone = getItem(phones, step.phoneIndex);
      shareUntilStable(phones);
      const entryIndex = phone.history.length;
      runHistory([step], phones, history.length);
      fc.pre(phone.history.length > entryIndex);
      shareUntilStable(phones);

      phone.undoEntry(entryIndex);

      expectValuesToSpread(phone, phones);
    }),
  );
});
