import { createAttendance } from '@/domain/activities/activityChanges';
import { createTombstones } from '@/domain/records/edits';
import { EMPTY_TROOP, type Troop } from '@/domain/records/troop';
import { DEFAULT_SETTINGS } from '@/domain/records/types';
import { createSnapshotSource } from '@/domain/sharing/snapshotSource';
import { buildScout, buildTroop, NOW } from '../builders';
import { buildCampout, buildId, buildSnapshot, listSharedRecords } from './recordBuilders';
import { acceptIncoming, refuseRemovals, SimulatedPhone } from './SimulatedPhone';

const [MAYA, LUIS] = [buildId(1), buildId(2)];
const HOUR_MS = 3_600_000;

/** Both phones have Maya, who has Cooking, and Luis. The clock of `fastPhone` is an hour ahead. */
function createPhones() {
  const [phone, fastPhone] = [new SimulatedPhone(), new SimulatedPhone(HOUR_MS)];
  phone.addScout(MAYA, { lastName: 'Okafor' });
  phone.addScout(LUIS, { firstName: 'Luis' });
  phone.completeBadge(MAYA, 'cooking');
  fastPhone.mergeFrom(phone);
  return { phone, fastPhone };
}

describe('conflicts', () => {
  test('a badge entered on two phones is stored once, in its newer version', () => {
    const { phone, fastPhone } = createPhones();
    phone.completeBadge(LUIS, 'hiking', '2026-05-01');
    fastPhone.completeBadge(LUIS, 'hiking', '2026-04-01');

    phone.mergeFrom(fastPhone);

    expect(phone.getRecords(LUIS).badgesEarned).toMatchObject([
      { earnedOn: '2026-04-01', updatedAt: fastPhone.now },
    ]);
  });

  test('an edit on a slow clock wins over the version that it replaced', () => {
    const { phone, fastPhone } = createPhones();
    fastPhone.editScout(MAYA, { patrol: 'Otter' });
    phone.mergeFrom(fastPhone);
    phone.editScout(MAYA, { patrol: 'Falcon' });

    fastPhone.mergeFrom(phone);

    expect(fastPhone.getRecords(MAYA).scout.patrol).toBe('Falcon');
  });

  test('a tombstone wins over an edit with an equal updatedAt', () => {
    const { phone, fastPhone } = createPhones();
    phone.clockOffsetMs = fastPhone.clockOffsetMs;
    phone.completeBadge(MAYA, 'cooking', '2026-05-01');
    fastPhone.resetBadge(MAYA, 'cooking');

    phone.mergeFrom(fastPhone);

    expect(phone.listBadgeIds(MAYA)).toEqual([]);
  });

  test('different values with equal versions converge', () => {
    const [first, second] = [new SimulatedPhone(), new SimulatedPhone(HOUR_MS)];
    const updatedAt = NOW;
    first.addScout(MAYA, { updatedAt, patrol: 'Otter' });
    second.addScout(MAYA, { updatedAt, createdAt: NOW, patrol: 'Raven' });
    const firstSnapshot = first.exportSnapshot();

    first.mergeFrom(second);
    second.mergeSnapshot(firstSnapshot);

    expect(listSharedRecords(first.troop)).toEqual(listSharedRecords(second.troop));
  });

  test('scouts added to one activity on two phones both keep their attendance', () => {
    const { phone, fastPhone } = createPhones();
    const activity = buildCampout();
    const attendances = [MAYA, LUIS].map((id) =>
      createAttendance(phone.getRecords(id), activity.id, NOW),
    );
    phone.commitChanges({ activities: [activity], attendances: attendances.slice(0, 1) });
    fastPhone.commitChanges({ activities: [activity], attendances: attendances.slice(1) });

    phone.mergeFrom(fastPhone);

    expect(phone.exportSnapshot().attendances).toEqual(attendances);
  });

  test('an incorrect id does not give a scout a second record of one item', () => {
    const { phone, fastPhone } = createPhones();
    const [storedRow] = phone.getRecords(MAYA).badgesEarned;
    fastPhone.completeBadge(MAYA, 'cooking', '2026-04-01');
    const snapshot = fastPhone.exportSnapshot();
    const badgesEarned = snapshot.badgesEarned.map((row) => ({ ...row, id: buildId(9) }));

    phone.mergeSnapshot({ ...snapshot, badgesEarned });

    expect(phone.getRecords(MAYA).badgesEarned).toMatchObject([
      { id: storedRow?.id, earnedOn: '2026-04-01' },
    ]);
  });

  test('a badge that the catalogue lacks is stored and forwarded', () => {
    const { phone, fastPhone } = createPhones();
    fastPhone.completeBadge(LUIS, 'future_badge');

    phone.mergeFrom(fastPhone);

    expect(phone.exportSnapshot().badgesEarned.map((row) => row.badgeId)).toContain('future_badge');
  });
});

describe('removals', () => {
  const listRemovals = (receiver: SimulatedPhone, sender: SimulatedPhone) =>
    receiver
      .compareSnapshot(sender.exportSnapshot())
      .listedDifferences.filter(({ operation }) => operation === 'remove')
      .map(({ pair }) => pair.local);

  function createPhonesAfterDeletions() {
    const { phone, fastPhone } = createPhones();
    const activity = buildCampout();
    phone.commitChanges({ activities: [activity] });
    fastPhone.commitChanges({
      activities: createTombstones('activities', [activity], fastPhone.now),
    });
    fastPhone.deleteScout(LUIS);
    fastPhone.resetBadge(MAYA, 'cooking');
    fastPhone.completeBadge(MAYA, 'hiking');
    return { phone, fastPhone };
  }

  test('each record that the phone would lose is listed', () => {
    const { phone, fastPhone } = createPhonesAfterDeletions();

    expect(listRemovals(phone, fastPhone)).toMatchObject([
      { badgeId: 'cooking', scoutId: MAYA },
      { firstName: 'Luis' },
      { name: 'Pine Lake campout' },
    ]);
  });

  test('a tombstone of a record that the phone never had is no removal', () => {
    const { fastPhone } = createPhonesAfterDeletions();

    expect(listRemovals(new SimulatedPhone(), fastPhone)).toEqual([]);
  });

  test('Remove applies the tombstones and merges the rest', () => {
    const { phone, fastPhone } = createPhonesAfterDeletions();

    phone.mergeFrom(fastPhone);

    expect(phone.listScoutIds()).toEqual([MAYA]);
    expect(phone.listBadgeIds(MAYA)).toEqual(['hiking']);
  });

  test('Keep on a slow clock survives sharing back and forth', () => {
    const { phone, fastPhone } = createPhonesAfterDeletions();

    phone.mergeFrom(fastPhone, refuseRemovals);
    fastPhone.mergeFrom(phone);
    phone.mergeFrom(fastPhone);

    expect(phone.listScoutIds()).toEqual([MAYA, LUIS]);
    expect(phone.listBadgeIds(MAYA)).toEqual(['cooking', 'hiking']);
    expect(phone.exportSnapshot().activities).toMatchObject([{ deleted: false }]);
    expect(listSharedRecords(fastPhone.troop)).toEqual(listSharedRecords(phone.troop));
  });
});

describe('deleted scouts', () => {
  test('a restored scout has the records of both phones', () => {
    const { phone, fastPhone } = createPhones();
    phone.completeBadge(MAYA, 'hiking');
    phone.deleteScout(MAYA);
    fastPhone.completeBadge(MAYA, 'chess');

    phone.mergeFrom(fastPhone, acceptIncoming);
    fastPhone.mergeFrom(phone);

    expect(fastPhone.listBadgeIds(MAYA)).toEqual(['chess', 'cooking', 'hiking']);
  });

  test('an older snapshot does not revive a scout unasked', () => {
    const { phone, fastPhone } = createPhones();
    fastPhone.deleteScout(MAYA);

    fastPhone.mergeFrom(phone);

    expect(fastPhone.listScoutIds()).toEqual([LUIS]);
  });

  test('restoring a scout brings back the profile and the records', () => {
    const { phone } = createPhones();
    const backup = phone.exportSnapshot({ type: 'backup' });
    phone.deleteScout(MAYA);

    phone.mergeSnapshot(backup, acceptIncoming);

    expect(phone.getRecords(MAYA).scout.lastName).toBe('Okafor');
    expect(phone.listBadgeIds(MAYA)).toEqual(['cooking']);
  });
});

describe('settings', () => {
  function planSettings(troop: Troop, troopName: string) {
    const backupSettings = { themePreference: 'dark' } as const;
    const snapshot = { ...buildSnapshot([]), troopName: 'Troop 214', backupSettings };
    return createSnapshotSource(snapshot, troop, { ...DEFAULT_SETTINGS, troopName }, NOW).settings;
  }

  test('an empty phone takes the settings of a backup', () => {
    expect(planSettings(EMPTY_TROOP, '')).toEqual({
      troopName: 'Troop 214',
      themePreference: 'dark',
      userName: '',
      lastBackupAt: NOW,
    });
  });

  test('a phone with scouts takes only a missing troop name', () => {
    expect(planSettings(buildTroop([buildScout()]), '')).toEqual({ troopName: 'Troop 214' });
  });

  test('a troop name is never replaced', () => {
    expect(planSettings(buildTroop([buildScout()]), 'Troop 9')).toEqual({ troopName: 'Troop 9' });
  });
});
