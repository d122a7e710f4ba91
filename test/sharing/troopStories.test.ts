import { createPhones, importRows, MAYA, MINUTE_MS } from './dateScenarios';
import { shareUntilStable } from './randomHistory';
import { buildId } from './recordBuilders';
import { exportScout } from './separationScenario';
import { refuseRemovals, SimulatedPhone } from './SimulatedPhone';

test('a sign-off that is shared, undone and entered again ends on all three phones', () => {
  const { first, second, third } = createPhones();
  first.completeBadge(MAYA, 'cooking');
  third.mergeFrom(first);
  first.undoEntry();
  second.mergeFrom(first);

  first.completeBadge(MAYA, 'cooking');
  shareUntilStable([third, second, first]);

  for (const phone of [first, second, third]) expect(phone.listBadgeIds(MAYA)).toEqual(['cooking']);
});

test('undoing a shared deletion brings back what another phone had entered for the scout', () => {
  const { first, second } = createPhones();
  second.completeBadge(MAYA, 'cooking');
  first.deleteScout(MAYA);
  second.mergeFrom(first);

  first.undoEntry();
  shareUntilStable([first, second]);

  for (const phone of [first, second]) expect(phone.listBadgeIds(MAYA)).toEqual(['cooking']);
});

test('a phone that is restored from an old backup brings back no badge that was reset since', () => {
  const { first, third: newPhone } = createPhones();
  first.completeBadge(MAYA, 'cooking');
  newPhone.mergeSnapshot(first.exportSnapshot({ type: 'backup' }));
  first.resetBadge(MAYA, 'cooking');

  shareUntilStable([newPhone, first]);

  for (const phone of [first, newPhone]) expect(phone.listBadgeIds(MAYA)).toEqual([]);
});

test('a corrected file replaces an import that was shared and undone', async () => {
  const { first, second } = createPhones();
  await importRows(first, 'Rank,Scout,7/22/2025');
  second.mergeFrom(first);
  first.undoEntry();
  first.clockOffsetMs += MINUTE_MS;

  await importRows(first, 'Rank,Scout,9/22/2025');
  shareUntilStable([second, first]);

  for (const phone of [first, second])
    expect(phone.getRankDates(MAYA)).toEqual({ scout: '2025-09-22' });
});

test('a parent who erases their own note leaves the note that they were never sent', () => {
  const { first: leader } = createPhones();
  const parent = new SimulatedPhone(MINUTE_MS);
  leader.editScout(MAYA, { notes: 'Asthma' });
  parent.mergeSnapshot(leader.exportSnapshot({ type: 'scouts', scoutIds: new Set([MAYA]) }));
  parent.editScout(MAYA, { notes: 'Needs a ride' });
  leader.mergeFrom(parent);
  parent.clockOffsetMs += MINUTE_MS;

  parent.editScout(MAYA, { notes: null });
  leader.mergeFrom(parent);

  expect(leader.getRecords(MAYA).scout.notes).toBe('Asthma');
});

describe('a parent combines Maya with her brother, whom the leader does not have', () => {
  const BROTHER_ID = buildId(1);

  function createFamilyPhones() {
    const { first: leader } = createPhones();
    const parent = new SimulatedPhone(MINUTE_MS);
    parent.addScout(BROTHER_ID, { firstName: 'Luis', lastName: 'Okafor' });
    parent.completeBadge(BROTHER_ID, 'art');
    parent.mergeSnapshot(exportScout(leader, MAYA));
    parent.completeBadge(MAYA, 'chess');
    parent.mergeDuplicateScouts(BROTHER_ID, MAYA);
    return { leader, parent };
  }

  test('the leader must answer', () => {
    const { leader, parent } = createFamilyPhones();

    expect(leader.compareSnapshot(parent.exportSnapshot()).listedDifferences).toContainEqual(
      expect.objectContaining({ reason: 'mergedDuplicate', defaultChoice: null }),
    );
  });

  test('the leader’s refusal gives each child their own badge on both phones', () => {
    const { leader, parent } = createFamilyPhones();

    leader.mergeFrom(parent, refuseRemovals);
    parent.mergeSnapshot(exportScout(leader, MAYA));

    for (const phone of [leader, parent])
      expect([BROTHER_ID, MAYA].map((id) => phone.listBadgeIds(id))).toEqual([['art'], ['chess']]);
  });
});
