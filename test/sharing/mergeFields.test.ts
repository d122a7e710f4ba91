import { createAttendance, planActivityDeletion } from '@/domain/activities/activityChanges';
import { countRecords } from '@/domain/records/troop';
import { NOW } from '../builders';
import { buildCampout, buildId } from './recordBuilders';
import { acceptIncoming, refuseRemovals, SimulatedPhone } from './SimulatedPhone';

const [MAYA, LUIS, CAMP, ZOE] = [buildId(1), buildId(2), buildId(3), buildId(4)];
const MINUTE_MS = 60_000;
const MAYA_SCOPE = { type: 'scouts', scoutIds: new Set([MAYA]), includesNotes: false } as const;

/** Maya and Luis attended one camp. The clock of `second` is ahead. */
function createPhones() {
  const [first, second] = [new SimulatedPhone(), new SimulatedPhone(MINUTE_MS)];
  first.addScout(MAYA);
  first.addScout(LUIS, { firstName: 'Luis' });
  first.commitChanges({
    activities: [buildCampout({ id: CAMP })],
    attendances: [MAYA, LUIS].map((id) => createAttendance(first.getRecords(id), CAMP, NOW)),
  });
  second.mergeFrom(first);
  return { first, second };
}

function shareBothWays(first: SimulatedPhone, second: SimulatedPhone, scoutId = MAYA) {
  first.mergeFrom(second);
  second.mergeFrom(first);
  return [first, second].map((phone) => phone.getRecords(scoutId).scout);
}

describe('profiles', () => {
  test('edits of different fields all reach both phones', () => {
    const { first, second } = createPhones();
    const expectedFields = { patrol: 'Otter', notes: 'Peanut allergy', birthDate: '2013-02-03' };
    first.editScout(MAYA, { patrol: 'Otter', notes: 'Peanut allergy' });
    second.editScout(MAYA, { birthDate: '2013-02-03' });

    expect(shareBothWays(first, second)).toMatchObject([expectedFields, expectedFields]);
  });

  test('a later edit does not restore an archived scout', () => {
    const { first, second } = createPhones();
    first.editScout(MAYA, { archivedOn: '2027-01-01' });
    second.editScout(MAYA, { patrol: 'Otter' });

    expect(shareBothWays(first, second).map((scout) => scout.archivedOn)).toEqual([
      '2027-01-01',
      '2027-01-01',
    ]);
  });

  test('a value chosen against the newer one reaches the other phone', () => {
    const { first, second } = createPhones();
    first.editScout(MAYA, { patrol: 'Otter' });
    second.editScout(MAYA, { patrol: 'Raven' });

    first.mergeFrom(second, () => 'local');

    expect(shareBothWays(first, second).map((scout) => scout.patrol)).toEqual(['Otter', 'Otter']);
  });

  test('a share of chosen scouts leaves out notes', () => {
    const { first } = createPhones();
    first.editScout(MAYA, { notes: 'Asthma' });

    expect(JSON.stringify(first.exportSnapshot(MAYA_SCOPE))).not.toContain('Asthma');
  });

  test('notes that a share leaves out stay on the receiving phone', () => {
    const { first, second } = createPhones();
    first.editScout(MAYA, { notes: 'Asthma' });
    second.editScout(MAYA, { notes: 'Bugler' });

    first.mergeSnapshot(second.exportSnapshot(MAYA_SCOPE), acceptIncoming);

    expect(first.getRecords(MAYA).scout.notes).toBe('Asthma');
  });

  test('the tombstone of a deleted scout is exported with the first name alone', () => {
    const { first } = createPhones();
    first.editScout(MAYA, { lastName: 'Okafor', notes: 'Asthma', birthDate: '2013-02-03' });
    first.deleteScout(MAYA);

    expect(JSON.stringify(first.exportSnapshot())).not.toMatch(/Okafor|Asthma|2013/);
  });
});

describe('merged duplicates', () => {
  test.each([MAYA, LUIS])('fields entered for %s on another phone survive', (scoutId) => {
    const { first, second } = createPhones();
    const expectedFields = {
      birthDate: '2013-02-03',
      memberId: '901',
      patrol: 'Otter',
      notes: 'Asthma',
    };
    first.editScout(scoutId, expectedFields);
    second.mergeDuplicateScouts(MAYA, LUIS);

    expect(shareBothWays(first, second)).toMatchObject([expectedFields, expectedFields]);
  });

  test('the receiver can refuse the merge, which separates the two on both phones', () => {
    const { first, second } = createPhones();
    second.mergeDuplicateScouts(MAYA, LUIS);

    first.mergeFrom(second, refuseRemovals);
    second.mergeFrom(first);

    expect(second.listScoutIds()).toEqual([MAYA, LUIS]);
  });

  test('refusing the merge gives neither scout the records of the other, in any later merge', () => {
    const { first, second } = createPhones();
    first.editScout(LUIS, { birthDate: '2013-02-03' });
    first.completeBadge(LUIS, 'cooking');
    second.mergeFrom(first);
    second.mergeDuplicateScouts(MAYA, LUIS);

    first.mergeFrom(second, refuseRemovals);
    shareBothWays(second, first);

    expect(first.getRecords(MAYA)).toMatchObject({
      scout: { firstName: 'Maya', birthDate: null },
      badgesEarned: [],
    });
  });
});

describe('a backup made before a reset, an erased note and a deleted campout', () => {
  function createPhoneWithBackup() {
    const { first: phone } = createPhones();
    phone.completeBadge(MAYA, 'cooking');
    phone.editScout(MAYA, { notes: 'Asthma' });
    const backup = phone.exportSnapshot({ type: 'backup' });
    phone.resetBadge(MAYA, 'cooking');
    phone.editScout(MAYA, { notes: null });
    phone.commitPlan(planActivityDeletion(phone.troop, CAMP, phone.now));
    return { phone, backup };
  }

  test('offers each of them', () => {
    const { phone, backup } = createPhoneWithBackup();

    expect(
      phone.compareSnapshot(backup).listedDifferences.map(({ pair }) => pair.collectionName),
    ).toEqual(['scouts', 'badgesEarned', 'activities']);
  });

  test('restores them when the user chooses the backup', () => {
    const { phone, backup } = createPhoneWithBackup();

    phone.mergeSnapshot(backup, acceptIncoming);

    expect(phone.compareSnapshot(backup).listedDifferences).toEqual([]);
  });
});

describe('a declined addition', () => {
  function createPhonesAfterDecline() {
    const { first, second } = createPhones();
    second.completeBadge(MAYA, 'cooking');
    first.mergeFrom(second, () => 'local');
    return { first, second };
  }

  test('stays out of the next merge', () => {
    const { first, second } = createPhonesAfterDecline();

    expect(countRecords(first.mergeFrom(second))).toBe(0);
  });

  test('stays on the phone that entered it', () => {
    const { first, second } = createPhonesAfterDecline();

    second.mergeFrom(first);

    expect(second.listBadgeIds(MAYA)).toEqual(['cooking']);
  });

  test('can still be accepted', () => {
    const { first, second } = createPhonesAfterDecline();

    first.mergeFrom(second, acceptIncoming);

    expect(first.listBadgeIds(MAYA)).toEqual(['cooking']);
  });
});

test('a scout who was declined with every record is accepted later by one choice', () => {
  const { first, second } = createPhones();
  second.addScout(ZOE, { firstName: 'Zoë' });
  second.completeBadge(ZOE, 'cooking');
  first.mergeFrom(second, () => 'local');

  first.mergeFrom(second, ({ pair }) => (pair.key === ZOE ? 'incoming' : null));

  expect(first.listBadgeIds(ZOE)).toEqual(['cooking']);
});

test('equal values with equal versions converge on the annotations of both', () => {
  const [phone, slowPhone] = [new SimulatedPhone(), new SimulatedPhone(-MINUTE_MS)];
  phone.addScout(MAYA);
  phone.editScout(MAYA, { patrol: 'Raven' });
  slowPhone.mergeFrom(phone);
  slowPhone.editScout(MAYA, { patrol: null });
  phone.undoEntry();

  phone.mergeFrom(slowPhone);
  slowPhone.mergeFrom(phone);

  expect(phone.getRecords(MAYA).scout).toEqual(slowPhone.getRecords(MAYA).scout);
});
