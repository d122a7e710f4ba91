import fc from 'fast-check';
import { listAcceptedDifferences } from '@/domain/reconciliation/planReconciliation';
import type { Choice } from '@/domain/reconciliation/types';
import { getCollection } from '@/domain/records/collections';
import { getFieldValue } from '@/domain/records/fields';
import {
  createHistoryArbitrary,
  createPhones,
  listAdjacentPairs,
  runHistory,
} from './randomHistory';
import { readVisibleValues } from './readVisibleValues';

const anyHistory = createHistoryArbitrary();

test('a merge changes the values that its review accepts, and no others', () => {
  const sides = fc.infiniteStream(fc.constantFrom<Choice>('local', 'incoming'));
  const scopeType = fc.constantFrom('troop', 'backup');
  fc.assert(
    fc.property(anyHistory, sides, scopeType, (history, sideStream, type) => {
      for (const { sender, receiver } of listAdjacentPairs(runHistory(history))) {
        const snapshot = sender.exportSnapshot({ type });
        const comparison = receiver.compareSnapshot(snapshot);
        // Combining, deleting or restoring a scout or an activity is one row for all of its records.
        const hasCascade = comparison.listedDifferences.some(
          ({ pair, fieldName }) =>
            fieldName === 'deleted' && pair.local !== undefined && pair.key === pair.local.id,
        );
        if (hasCascade) continue;
        const choices = new Map(
          comparison.listedDifferences.map(({ key }) => [key, sideStream.next().value as Choice]),
        );
        const expectedValues = new Map(Object.entries(readVisibleValues(receiver)));
        for (const { pair, fieldName } of listAcceptedDifferences(comparison, choices)) {
          const { versionedFields } = getCollection(pair.collectionName);
          for (const name of fieldName === 'deleted' ? versionedFields : [fieldName]) {
            if (pair.incoming.deleted) expectedValues.delete(`${pair.key}:${name}`);
            else expectedValues.set(`${pair.key}:${name}`, getFieldValue(pair.incoming, name));
          }
        }

        receiver.mergeSnapshot(snapshot, ({ key }) => choices.get(key) ?? null);

        expect(readVisibleValues(receiver)).toEqual(Object.fromEntries(expectedValues));
      }
    }),
  );
});

test('undoing every entry, newest first, restores the values from before them', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      const phones = runHistory(history).filter((phone) => phone.history[0]?.status === 'applied');
      const expectedValues = createPhones().slice(0, phones.length).map(readVisibleValues);

      for (const phone of phones) {
        for (const { id } of phone.history.slice(1).reverse()) phone.undoEntry(id);
      }

      expect(phones.map(readVisibleValues)).toEqual(expectedValues);
    }),
  );
});
