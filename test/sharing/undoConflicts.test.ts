import { createTombstones, reviseRecord } from '@/domain/records/edits';
import {
  createPhones,
  getScout1aDate,
  importRows,
  MAYA,
  MINUTE_MS,
  SCOUT_1A,
  shareBothWays,
} from './dateScenarios';
import { buildId, buildPositionTerm } from './recordBuilders';
import { acceptIncoming, SimulatedPhone } from './SimulatedPhone';

const getProfile = (phone: SimulatedPhone) => phone.getRecords(MAYA).scout;

function undoAfterBackup(phone: SimulatedPhone): void {
  phone.exportSnapshot({ type: 'backup' });
  phone.clockOffsetMs += 10 * MINUTE_MS;
  phone.undoEntry();
}

test('undoing a first entry keeps the value that another phone entered before it', () => {
  const { first, second } = createPhones();
  const expectedFields = { birthDate: '2013-02-03' };
  first.editScout(MAYA, expectedFields);
  second.editScout(MAYA, { birthDate: '2001-01-01' });

  undoAfterBackup(second);

  expect(shareBothWays(first, second).map(getProfile)).toMatchObject([
    expectedFields,
    expectedFields,
  ]);
});

test('undoing a mistake keeps another phone’s correction of it', () => {
  const { first, second } = createPhones();
  const expectedFields = { patrol: 'Raven' };
  first.editScout(MAYA, { patrol: 'Otter' });
  second.mergeFrom(first);
  second.editScout(MAYA, expectedFields);

  undoAfterBackup(first);

  expect(shareBothWays(second, first).map(getProfile)).toMatchObject([
    expectedFields,
    expectedFields,
  ]);
});

test('undoing a backfill keeps the rank that another phone backfilled', () => {
  const { first, second } = createPhones();
  first.backfillRank(MAYA, 'tenderfoot', '2026-06-01');
  second.backfillRank(MAYA, 'star', '2026-12-01');
  const expectedDates = first.getRankDates(MAYA);

  undoAfterBackup(second);

  expect(shareBothWays(first, second).map((phone) => phone.getRankDates(MAYA))).toEqual([
    expectedDates,
    expectedDates,
  ]);
});

test('undoing a merge of duplicates removes the copy of an imported field on both phones', async () => {
  const [first, second] = [new SimulatedPhone(), new SimulatedPhone()];
  const otherId = buildId(1);
  await importRows(first, 'Rank,Scout,7/22/2025');
  first.addScout(otherId, { firstName: 'Luis' });
  first.mergeDuplicateScouts(otherId, MAYA);
  second.mergeFrom(first);

  first.undoEntry();

  const memberIds = shareBothWays(second, first).map(
    (phone) => phone.getRecords(otherId).scout.memberId,
  );
  expect(memberIds).toEqual([null, null]);
});

test('undoing the choice of a backup’s older values reaches a phone that received them', () => {
  const { first, second } = createPhones();
  first.completeItem(MAYA, SCOUT_1A, '2026-11-03');
  const backup = first.exportSnapshot({ type: 'backup' });
  first.completeItem(MAYA, SCOUT_1A, '2026-11-10');
  first.editScout(MAYA, { lastName: 'Okafor-Reyes' });
  first.clockOffsetMs += 5 * MINUTE_MS;
  first.mergeSnapshot(backup, acceptIncoming);
  second.mergeFrom(first);

  first.undoEntry();

  for (const phone of shareBothWays(first, second)) {
    expect(getScout1aDate(phone)).toBe('2026-11-10');
    expect(getProfile(phone).lastName).toBe('Okafor-Reyes');
  }
});

test('undoing the merge of another phone’s backup keeps that phone’s edit', () => {
  const { first, second } = createPhones();
  second.editScout(MAYA, { lastName: 'Okafor-Reyes' });
  first.mergeSnapshot(second.exportSnapshot({ type: 'backup' }));

  undoAfterBackup(first);
  second.mergeFrom(first);

  expect(getProfile(second).lastName).toBe('Okafor-Reyes');
});

test('undoing the deletion of a position term keeps the end date that another phone gave it', () => {
  const { first, second } = createPhones();
  const term = buildPositionTerm(MAYA, { startedOn: '2026-01-05' });
  first.commitChanges({ positionTerms: [term] });
  second.mergeFrom(first);
  first.commitChanges({ positionTerms: createTombstones('positionTerms', [term], first.now) });
  const entryIndex = first.history.length - 1;
  const endedTerm = reviseRecord('positionTerms', term, { endedOn: '2026-07-05' }, second.now);
  second.commitChanges({ positionTerms: [endedTerm] });
  shareBothWays(second, first);

  first.undoEntry(entryIndex);

  for (const phone of shareBothWays(second, first)) {
    expect(phone.getRecords(MAYA).positionTerms).toMatchObject([
      { deleted: false, endedOn: '2026-07-05' },
    ]);
  }
});
