import { countAffectedScouts, countOperations } from '@/domain/reconciliation/planReconciliation';
import { reviseRecord } from '@/domain/records/edits';
import { flattenRecords, mapScoutRecords } from '@/domain/records/troop';
import {
  buildCampout,
  buildCompleteScout,
  buildId,
  buildPositionTerm,
  listSharedRecords,
} from './recordBuilders';
import { acceptIncoming, SimulatedPhone } from './SimulatedPhone';

const [LOW_ID, MIDDLE_ID, HIGH_ID] = [buildId(1), buildId(2), buildId(4)];

/** Both phones have three entries for one scout. The clock of `otherPhone` is ahead. */
function createPhones() {
  const [phone, otherPhone] = [new SimulatedPhone(), new SimulatedPhone(60_000)];
  for (const id of [LOW_ID, MIDDLE_ID, HIGH_ID]) phone.addScout(id);
  otherPhone.mergeFrom(phone);
  return { phone, otherPhone };
}

test('records of every collection move to the lower id with their updatedAt unchanged', () => {
  const { phone } = createPhones();
  const activity = buildCampout();
  phone.commitChanges(
    flattenRecords([buildCompleteScout(activity.id, { id: HIGH_ID })], [activity]),
  );
  phone.clockOffsetMs += 1000;

  phone.mergeDuplicateScouts(HIGH_ID, LOW_ID);

  expect(phone.listScoutIds()).toEqual([LOW_ID, MIDDLE_ID]);
  const expectedRecords = buildCompleteScout(activity.id, { id: LOW_ID });
  expect(phone.getRecords(LOW_ID)).toMatchObject({
    ...mapScoutRecords(expectedRecords.scout, (name) =>
      expectedRecords[name].map((row) => ({ ...row, originals: [{ scoutId: HIGH_ID }] })),
    ),
    scout: { id: LOW_ID },
    positionTerms: [{ scoutId: LOW_ID, positionId: 'scribe' }],
  });
});

test('the profile takes the details of both scouts', () => {
  const { phone } = createPhones();
  phone.editScout(LOW_ID, {
    lastName: 'Okafor',
    patrol: 'Otter',
    notes: 'Bugler',
    archivedOn: '2026-05-01',
  });
  phone.clockOffsetMs += 1000;
  phone.editScout(HIGH_ID, { birthDate: '2013-02-03', patrol: 'Raven', notes: 'Vegetarian' });
  phone.completeBadge(HIGH_ID, 'cooking');

  phone.mergeDuplicateScouts(LOW_ID, HIGH_ID);

  expect(phone.getRecords(LOW_ID).scout).toMatchObject({
    lastName: 'Okafor',
    birthDate: '2013-02-03',
    patrol: 'Raven',
    notes: 'Vegetarian\nBugler',
    archivedOn: null,
  });
});

test('a badge that one scout holds survives a later reset on the other', () => {
  const { phone } = createPhones();
  phone.completeBadge(LOW_ID, 'cooking');
  phone.completeBadge(HIGH_ID, 'cooking');
  phone.resetBadge(HIGH_ID, 'cooking');

  phone.mergeDuplicateScouts(LOW_ID, HIGH_ID);

  expect(phone.listBadgeIds(LOW_ID)).toEqual(['cooking']);
});

test('a later badge for the duplicate follows a chain to the canonical scout', () => {
  const { phone, otherPhone } = createPhones();
  phone.mergeDuplicateScouts(MIDDLE_ID, HIGH_ID);
  phone.mergeDuplicateScouts(LOW_ID, MIDDLE_ID);
  otherPhone.completeBadge(HIGH_ID, 'cooking');

  phone.mergeFrom(otherPhone);

  expect(phone.listScoutIds()).toEqual([LOW_ID]);
  expect(phone.listBadgeIds(LOW_ID)).toEqual(['cooking']);
});

test('a phone that still has the duplicate moves its own records', () => {
  const { phone, otherPhone } = createPhones();
  phone.mergeDuplicateScouts(LOW_ID, HIGH_ID);
  otherPhone.completeBadge(HIGH_ID, 'cooking');

  otherPhone.mergeFrom(phone);

  expect(otherPhone.listBadgeIds(LOW_ID)).toEqual(['cooking']);
});

test('a received merge of two duplicates counts as one change of one scout', () => {
  const { phone, otherPhone } = createPhones();
  phone.mergeDuplicateScouts(LOW_ID, HIGH_ID);
  phone.completeBadge(LOW_ID, 'cooking');

  const { listedDifferences } = otherPhone.compareSnapshot(phone.exportSnapshot());

  expect(countOperations(listedDifferences)).toEqual({ add: 1, change: 1, remove: 0 });
  expect(countAffectedScouts(listedDifferences)).toBe(1);
});

test('a received merge of two scouts with different names has no default', () => {
  const { phone, otherPhone } = createPhones();
  otherPhone.editScout(HIGH_ID, { firstName: 'Luis' });
  phone.mergeDuplicateScouts(LOW_ID, HIGH_ID);

  expect(otherPhone.compareSnapshot(phone.exportSnapshot()).listedDifferences).toContainEqual(
    expect.objectContaining({ reason: 'mergedDuplicate', defaultChoice: null }),
  );
});

test('a later edit of the duplicate does not revive it', () => {
  const { phone, otherPhone } = createPhones();
  phone.mergeDuplicateScouts(LOW_ID, HIGH_ID);
  otherPhone.editScout(HIGH_ID, { patrol: 'Otter' });

  phone.mergeFrom(otherPhone, acceptIncoming);

  expect(phone.listScoutIds()).toEqual([LOW_ID, MIDDLE_ID]);
});

test('a position term that moves along two paths and is edited stays one term', () => {
  const { phone, otherPhone } = createPhones();
  const term = buildPositionTerm(HIGH_ID);
  phone.commitChanges({ positionTerms: [term] });
  phone.mergeDuplicateScouts(MIDDLE_ID, HIGH_ID);
  phone.mergeDuplicateScouts(LOW_ID, MIDDLE_ID);
  otherPhone.commitChanges({
    positionTerms: [
      reviseRecord('positionTerms', term, { startedOn: '2026-05-01' }, otherPhone.now),
    ],
  });
  otherPhone.mergeDuplicateScouts(LOW_ID, HIGH_ID);

  phone.mergeFrom(otherPhone);

  expect(phone.getRecords(LOW_ID).positionTerms).toMatchObject([{ startedOn: '2026-05-01' }]);
});

test('Keep saves a duplicate whose canonical scout was deleted on the other phone', () => {
  const { phone } = createPhones();
  const parentPhone = new SimulatedPhone();
  parentPhone.addScout(HIGH_ID, { lastName: 'Okafor' });
  parentPhone.completeBadge(HIGH_ID, 'cooking');
  phone.mergeDuplicateScouts(LOW_ID, HIGH_ID);
  phone.deleteScout(LOW_ID);

  parentPhone.mergeFrom(phone, ({ defaultChoice }) => defaultChoice ?? 'local');
  phone.mergeFrom(parentPhone);
  parentPhone.mergeFrom(phone);

  expect(phone.getRecords(LOW_ID).scout.lastName).toBe('Okafor');
  expect(phone.listBadgeIds(LOW_ID)).toEqual(['cooking']);
  expect(listSharedRecords(parentPhone.troop)).toEqual(listSharedRecords(phone.troop));
});
