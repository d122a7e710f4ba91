import fc from 'fast-check';
import { findCompletion } from '@/domain/advancement/completions';
import { hasExactDate } from '@/domain/reconciliation/fieldOrder';
import { countRecords } from '@/domain/records/troop';
import { getFullRoster } from '@/domain/scouts/roster';
import { ITEMS } from './randomEdits';
import {
  createHistoryArbitrary,
  createPhones,
  getItem,
  INITIAL_SCOUT_IDS,
  listAdjacentPairs,
  runHistory,
  shareUntilStable,
} from './randomHistory';
import { listSharedRecords } from './recordBuilders';
import { SimulatedPhone } from './SimulatedPhone';

const anyHistory = createHistoryArbitrary();

test('four phones converge', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      const phones = runHistory(history);
      shareUntilStable(phones);
      for (const { sender, receiver } of listAdjacentPairs(phones)) {
        expect(listSharedRecords(receiver.troop)).toEqual(listSharedRecords(sender.troop));
      }
    }),
  );
});

test('a second merge of a snapshot changes nothing', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      for (const { sender, receiver } of listAdjacentPairs(runHistory(history))) {
        receiver.mergeFrom(sender);
        expect(countRecords(receiver.mergeFrom(sender))).toBe(0);
      }
    }),
  );
});

test('with default choices, a date that a fifth phone entered is neither reset nor made inexact', () => {
  const histories = createHistoryArbitrary('deleteScout', 'mergeDuplicateScouts');
  fc.assert(
    fc.property(histories, (history) => {
      const offlinePhone = getItem(createPhones(), 0);
      for (const scoutId of INITIAL_SCOUT_IDS) {
        for (const item of ITEMS) offlinePhone.completeItem(scoutId, item, '2024-06-01');
      }

      shareUntilStable([...runHistory(history), offlinePhone]);

      for (const scoutId of INITIAL_SCOUT_IDS) {
        for (const item of ITEMS) {
          const completion = findCompletion(offlinePhone.getRecords(scoutId), item);
          expect(completion?.provenance).toMatch(/entered|imported/);
        }
      }
    }),
  );
});

test('a default prefers an inexact date to an exact one only for an exact rank date, or after a retraction', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      for (const { sender, receiver } of listAdjacentPairs(runHistory(history))) {
        const weakDefaults = receiver
          .compareSnapshot(sender.exportSnapshot())
          .listedDifferences.filter(
            ({ pair: { local, incoming }, fieldName, defaultChoice }) =>
              fieldName === 'completedOn' &&
              local &&
              hasExactDate(local) !== hasExactDate(incoming) &&
              defaultChoice === (hasExactDate(local) ? 'incoming' : 'local'),
          );
        expect(
          weakDefaults.filter(
            ({ reason }) => !['rankOrder', 'retractedDate', 'declined'].includes(reason),
          ),
        ).toEqual([]);
      }
    }),
  );
});

test('with default choices, an edit survives every edit of other fields', () => {
  const edits = [
    { lastName: 'Okafor' },
    { birthDate: '2013-02-03' },
    { joinDate: '2024-03-01' },
    { memberId: '1' },
  ];
  const histories = createHistoryArbitrary('deleteScout', 'undoEntry', 'overruleDefaults');
  fc.assert(
    fc.property(histories, fc.constantFrom(...INITIAL_SCOUT_IDS), (history, scoutId) => {
      const phones = createPhones();
      phones.forEach((phone, index) => phone.editScout(scoutId, edits[index] ?? {}));
      shareUntilStable(runHistory(history, phones));
      for (const { troop } of phones) {
        const scouts = getFullRoster(troop).map(({ scout }) => scout);
        for (const edit of edits) expect(scouts).toContainEqual(expect.objectContaining(edit));
      }
    }),
  );
});

test('with default choices, notes that four phones write at once all survive', () => {
  const notes = ['Bugler', 'Allergic to peanuts', 'Asthma', 'Leaves early on Tuesdays'];
  const histories = createHistoryArbitrary(
    'deleteScout',
    'undoEntry',
    'overruleDefaults',
    'editNotes',
  );
  fc.assert(
    fc.property(histories, fc.constantFrom(...INITIAL_SCOUT_IDS), (history, scoutId) => {
      const phones = createPhones();
      phones.forEach((phone, index) => phone.editScout(scoutId, { notes: notes[index] }));
      shareUntilStable(runHistory(history, phones));
      for (const { troop } of phones) {
        const lines = getFullRoster(troop).flatMap(({ scout }) => scout.notes?.split('\n'));
        expect(lines).toEqual(expect.arrayContaining(notes));
      }
    }),
  );
});

test('a backup of any state reproduces every record on an empty phone', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      for (const phone of runHistory(history)) {
        const newPhone = new SimulatedPhone(phone.clockOffsetMs);
        newPhone.mergeSnapshot(phone.exportSnapshot({ type: 'backup' }));
        expect(listSharedRecords(newPhone.troop)).toEqual(listSharedRecords(phone.troop));
      }
    }),
  );
});
