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

test.each<[string, EditName[], EditName[]]>([
  [
    'change',
    ['shareTroop'],
    [
      ...ACCEPTED_EDIT_NAMES,
      'completeItem',
      'backfillRank',
      'deleteScout',
      'mergeDuplicateScouts',
      'mergeDuplicateActivities',
    ],
  ],
  ['sign-off over a weaker date', ['backfillRank', 'importFile'], ['completeItem']],
])('an undo of a phone’s own %s reaches the other phones', (_title, setupNames, editNames) => {
  const steps = createStepArbitrary(fc.constantFrom(...editNames));
  fc.assert(
    fc.property(anyHistory, fc.constantFrom(...setupNames), steps, (history, setupName, step) => {
      const phones = runHistory([...history, { ...step, editName: setupName }]);
      const phone = getItem(phones, step.phoneIndex);
      shareUntilStable(phones);
      const entryIndex = phone.history.length;
      runHistory([step], phones, history.length + 1);
      fc.pre(phone.history.length > entryIndex);
      shareUntilStable(phones);

      phone.undoEntry(entryIndex);

      expectValuesToSpread(phone, phones);
    }),
  );
});
