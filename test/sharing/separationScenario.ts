import { listNoteLines } from '@/domain/records/noteLines';
import { MINUTE_MS } from './dateScenarios';
import { buildId } from './recordBuilders';
import { SimulatedPhone } from './SimulatedPhone';

/** Maya has the lower id, and so is the canonical scout. */
export const MAYA_ID = buildId(1);
export const MIA_ID = buildId(2);

/** Three phones that hold two different scouts. Each clock is ahead of the one before. */
export function createPhonesWithTwoScouts() {
  const phone = new SimulatedPhone();
  const otherPhone = new SimulatedPhone(MINUTE_MS);
  const thirdPhone = new SimulatedPhone(2 * MINUTE_MS);
  phone.addScout(MAYA_ID, {
    lastName: 'Okafor',
    memberId: '901',
    patrol: 'Otter',
    notes: 'Bugler',
  });
  phone.addScout(MIA_ID, {
    firstName: 'Mia',
    lastName: 'Lund',
    memberId: '902',
    notes: 'Vegetarian',
  });
  for (const receiver of [otherPhone, thirdPhone]) receiver.mergeFrom(phone);
  return { phone, otherPhone, thirdPhone };
}

/** Returns a function that undoes the merge. */
export function mergeMayaAndMia(phone: SimulatedPhone) {
  phone.mergeDuplicateScouts(MAYA_ID, MIA_ID);
  const entryIndex = phone.history.length - 1;
  return () => phone.undoEntry(entryIndex);
}

export const exportScout = (phone: SimulatedPhone, scoutId: string) =>
  phone.exportSnapshot({ type: 'scouts', scoutIds: new Set([scoutId]), includesNotes: true });

export const listBadgesByScout = (phone: SimulatedPhone) =>
  [MAYA_ID, MIA_ID].map((scoutId) => phone.listBadgeIds(scoutId));

export const listProfiles = (phone: SimulatedPhone) =>
  [MAYA_ID, MIA_ID].map((scoutId) => phone.getRecords(scoutId).scout);

export const listLinesByScout = (phone: SimulatedPhone) =>
  listProfiles(phone).map((scout) => listNoteLines(scout).sort());
