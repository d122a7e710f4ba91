import fc from 'fast-check';
import { hasExactDate } from '@/domain/reconciliation/fieldOrder';
import { excludeDeleted } from '@/domain/records/edits';
import { isExactProvenance } from '@/domain/records/fieldSchemas';
import { countRecords, findCanonicalScout } from '@/domain/records/troop';
import { getFullRoster } from '@/domain/scouts/roster';
import { EDITS, type EditName } from './randomEdits';
import {
  createHistoryArbitrary,
  createPhones,
  INITIAL_SCOUT_IDS,
  listAdjacentPairs,
  runHistory,
  shareUntilStable,
} from './randomHistory';
import { listSharedRecords } from './recordBuilders';
import { SimulatedPhone } from './SimulatedPhone';

const anyHistory = createHistoryArbitrary();
const createHistoryWithout = (...excludedNames: EditName[]) =>
  createHistoryArbitrary(
    (Object.keys(EDITS) as EditName[]).filter((name) => !excludedNames.includes(name)),
  );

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

test('with default choices, no exact date is replaced by an inexact one', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      for (const { sender, receiver } of listAdjacentPairs(runHistory(history))) {
        const exactRows = getFullRoster(receiver.troop)
          .flatMap((records) => excludeDeleted(records.requirementCompletions))
          .filter(({ provenance }) => isExactProvenance(provenance));
        receiver.mergeFrom(sender);
        const mergedRows = exactRows.flatMap(
          ({ scoutId, requirementId }) =>
            findCanonicalScout(receiver.troop, scoutId)?.requirementCompletions.filter(
              (row) => row.requirementId === requirementId,
            ) ?? [],
        );
        expect(
          excludeDeleted(mergedRows).filter(({ provenance }) => !isExactProvenance(provenance)),
        ).toEqual([]);
      }
    }),
  );
});

test('a default prefers an inexact date to an exact one only to keep an exact rank date', () => {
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
          weakDefaults.filter(({ reason }) => reason !== 'rankOrder' && reason !== 'declined'),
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
  const histories = createHistoryWithout('deleteScout', 'undoEntry', 'overruleDefaults');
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
  const histories = createHistoryWithout(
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
