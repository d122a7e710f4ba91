import { countRecords } from '@/domain/records/troop';
import { MINUTE_MS } from './dateScenarios';
import { buildId } from './recordBuilders';
import { createPhonesWithTwoScouts, MAYA_ID, mergeMayaAndMia, MIA_ID } from './separationScenario';
import { refuseRemovals, SimulatedPhone } from './SimulatedPhone';

const ZOE_ID = buildId(3);

function createPhonesWithThreeScouts() {
  const phones = createPhonesWithTwoScouts();
  const { phone, otherPhone, thirdPhone } = phones;
  phone.addScout(ZOE_ID, { firstName: 'Zoe', createdAt: '2026-01-01T00:00:00.000Z' });
  phone.completeBadge(ZOE_ID, 'cooking');
  for (const receiver of [otherPhone, thirdPhone]) receiver.mergeFrom(phone);
  return phones;
}

test('a second merge changes nothing after a duplicate restored the deleted middle of a chain', () => {
  const { phone, otherPhone } = createPhonesWithThreeScouts();
  phone.mergeDuplicateScouts(MIA_ID, ZOE_ID);
  mergeMayaAndMia(phone);
  otherPhone.deleteScout(MAYA_ID);
  otherPhone.deleteScout(MIA_ID);
  otherPhone.mergeFrom(phone);

  expect(countRecords(otherPhone.mergeFrom(phone))).toBe(0);
});

test('a second merge changes nothing after a duplicate was separated, merged again, and deleted elsewhere', () => {
  const { phone, otherPhone } = createPhonesWithThreeScouts();
  phone.mergeDuplicateScouts(MIA_ID, ZOE_ID);
  otherPhone.mergeFrom(phone);
  mergeMayaAndMia(phone);
  otherPhone.mergeFrom(phone, refuseRemovals);
  phone.mergeFrom(otherPhone, ({ reason }) => (reason === 'separatedDuplicate' ? 'local' : null));
  otherPhone.clockOffsetMs += MINUTE_MS;
  otherPhone.deleteScout(MAYA_ID);
  otherPhone.deleteScout(MIA_ID);
  phone.mergeFrom(otherPhone);

  expect(countRecords(phone.mergeFrom(otherPhone))).toBe(0);
});

test('a second merge changes nothing after a separation of a duplicate whom the sender has deleted', () => {
  const phone = new SimulatedPhone(MINUTE_MS);
  const otherPhone = new SimulatedPhone();
  const receiver = new SimulatedPhone();
  otherPhone.addScout(MIA_ID);
  phone.addScout(MAYA_ID);
  phone.mergeFrom(otherPhone);
  otherPhone.deleteScout(MIA_ID);
  const undoMerge = mergeMayaAndMia(phone);
  receiver.mergeFrom(phone);
  undoMerge();
  const scoutIds = new Set([MAYA_ID]);
  otherPhone.mergeSnapshot(phone.exportSnapshot({ type: 'scouts', scoutIds }));
  receiver.mergeFrom(otherPhone);

  expect(countRecords(receiver.mergeFrom(otherPhone))).toBe(0);
});

test('the middle of a chain has its own name and createdAt after a separation on another phone', () => {
  const { phone, otherPhone } = createPhonesWithThreeScouts();
  const { firstName, createdAt } = phone.getRecords(MIA_ID).scout;
  phone.mergeDuplicateScouts(MIA_ID, ZOE_ID);
  const firstMergeIndex = phone.history.length - 1;
  const undoSecondMerge = mergeMayaAndMia(phone);
  otherPhone.mergeFrom(phone);
  undoSecondMerge();
  phone.undoEntry(firstMergeIndex);

  otherPhone.mergeFrom(phone);

  expect(otherPhone.getRecords(MIA_ID).scout).toMatchObject({ firstName, createdAt });
});

/** Returns the index of the entry in which `otherPhone` receives a separation of the two scouts. */
function receiveSeparation(
  phone: SimulatedPhone,
  otherPhone: SimulatedPhone,
  canonicalId: string,
  duplicateId: string,
): number {
  phone.mergeDuplicateScouts(canonicalId, duplicateId);
  otherPhone.mergeFrom(phone);
  phone.undoEntry();
  otherPhone.mergeFrom(phone);
  return otherPhone.history.length - 1;
}

test('the undo of a separation leaves a valid backup when another undo has removed the canonical scout', () => {
  const [phone, otherPhone] = [new SimulatedPhone(), new SimulatedPhone()];
  for (const id of [MAYA_ID, MIA_ID]) phone.addScout(id);
  otherPhone.mergeFrom(phone);
  const separationIndex = receiveSeparation(phone, otherPhone, MAYA_ID, MIA_ID);
  otherPhone.undoEntry(0);

  otherPhone.undoEntry(separationIndex);

  expect(() => otherPhone.exportSnapshot({ type: 'backup' })).not.toThrow();
});

test('the undo of a separation waits while the canonical scout is merged into a third', () => {
  const { phone, otherPhone } = createPhonesWithThreeScouts();
  const separationIndex = receiveSeparation(phone, otherPhone, MIA_ID, ZOE_ID);
  mergeMayaAndMia(otherPhone);

  const { status } = otherPhone.undoEntry(separationIndex);

  expect(status).toBe('applied');
  expect(otherPhone.listBadgeIds(ZOE_ID)).toEqual(['cooking']);
});

test('the undo of a separation waits while the duplicate has a later record', () => {
  const { phone, otherPhone } = createPhonesWithTwoScouts();
  const separationIndex = receiveSeparation(phone, otherPhone, MAYA_ID, MIA_ID);
  otherPhone.completeBadge(MIA_ID, 'hiking');

  otherPhone.undoEntry(separationIndex);
  expect(otherPhone.listBadgeIds(MIA_ID)).toEqual(['hiking']);

  otherPhone.undoEntry();
  otherPhone.undoEntry(separationIndex);
  expect(otherPhone.listScoutIds()).toEqual([MAYA_ID]);
});
