import fc from 'fast-check';
import type { EditName } from './randomEdits';
import {
  createHistoryArbitrary,
  getItem,
  INITIAL_SCOUT_IDS,
  runHistory,
  shareUntilStable,
} from './randomHistory';
import { readVisibleValues } from './readVisibleValues';

const [CANONICAL_ID = '', DUPLICATE_ID = ''] = [...INITIAL_SCOUT_IDS].sort();

const histories = createHistoryArbitrary(
  'addScout',
  'deleteScout',
  'mergeDuplicateScouts',
  'mergeDuplicateActivities',
  'undoEntry',
  'overruleDefaults',
  'shareScout',
);

const SHARE_NAMES: readonly EditName[] = ['shareTroop', 'mergeOldSnapshot'];

test('after a merge of two scouts is undone, every phone has what it would have had without it', () => {
  fc.assert(
    fc.property(histories, histories, (earlierHistory, laterHistory) => {
      const phones = runHistory(earlierHistory);
      const controlPhones = runHistory(earlierHistory);
      const phone = getItem(phones, 0);
      const entryIndex = phone.history.length;
      phone.mergeDuplicateScouts(CANONICAL_ID, DUPLICATE_ID);
      laterHistory.forEach((step, index) => {
        // An edit of the merged scout has no counterpart in the control.
        const isMerged = !getItem(phones, step.phoneIndex).listScoutIds().includes(DUPLICATE_ID);
        if (isMerged && !SHARE_NAMES.includes(step.editName)) return;
        for (const group of [phones, controlPhones])
          runHistory([step], group, earlierHistory.length + index);
      });

      phone.undoEntry(entryIndex);

      for (const group of [phones, controlPhones]) shareUntilStable(group);
      expect(phones.map(readVisibleValues)).toEqual(controlPhones.map(readVisibleValues));
    }),
  );
});
