import { listNoteLines } from '@/domain/records/noteLines';
import { DEFAULT_SETTINGS } from '@/domain/records/types';
import { createSnapshotSource, listReceivedScoutIds } from '@/domain/sharing/snapshotSource';
import { MINUTE_MS, shareBothWays } from './dateScenarios';
import { buildId } from './recordBuilders';
import { SimulatedPhone } from './SimulatedPhone';

const MAYA_ID = buildId(1);
const MIA_ID = buildId(2);

let phone: SimulatedPhone;
let otherPhone: SimulatedPhone;

beforeEach(() => {
  phone = new SimulatedPhone();
  otherPhone = new SimulatedPhone(MINUTE_MS);
  phone.addScout(MAYA_ID, { notes: 'Bugler' });
  phone.addScout(MIA_ID, { firstName: 'Mia', notes: 'Vegetarian' });
  otherPhone.mergeFrom(phone);
});

/** `phone` merges Mia into Maya, shares that with `otherPhone`, and undoes it. */
function mergeScoutsAndUndo(beforeUndo?: () => void): void {
  phone.clockOffsetMs = 2 * MINUTE_MS;
  phone.mergeDuplicateScouts(MAYA_ID, MIA_ID);
  const entryIndex = phone.history.length - 1;
  otherPhone.clockOffsetMs = 3 * MINUTE_MS;
  otherPhone.mergeFrom(phone);
  beforeUndo?.();
  phone.clockOffsetMs = 4 * MINUTE_MS;
  phone.undoEntry(entryIndex);
}

function mergeAndSeparateScouts(beforeUndo?: () => void): SimulatedPhone[] {
  mergeScoutsAndUndo(beforeUndo);
  return shareBothWays(otherPhone, phone);
}

const listBadgesByScout = (device: SimulatedPhone) =>
  [MAYA_ID, MIA_ID].map((scoutId) => device.listBadgeIds(scoutId));

test('a badge that only the receiver held for the duplicate leaves the other scout', () => {
  otherPhone.completeBadge(MIA_ID, 'cooking');

  for (const device of mergeAndSeparateScouts())
    expect(listBadgesByScout(device)).toEqual([[], ['cooking']]);
});

test('a copy that was shared back before the undo is removed too', () => {
  otherPhone.completeBadge(MIA_ID, 'cooking');

  for (const device of mergeAndSeparateScouts(() => phone.mergeFrom(otherPhone)))
    expect(listBadgesByScout(device)).toEqual([[], ['cooking']]);
});

test('a rank that only the receiver held for the duplicate leaves the other scout', () => {
  otherPhone.backfillRank(MIA_ID, 'scout', '2026-06-01');

  for (const device of mergeAndSeparateScouts()) {
    expect(device.getRecords(MAYA_ID).requirementCompletions.filter((row) => !row.deleted)).toEqual(
      [],
    );
    expect(device.getRankDates(MIA_ID)).toEqual({ scout: '2026-06-01' });
  }
});

test('a badge that the receiver gave both scouts in one sign-off stays with both', () => {
  for (const scoutId of [MAYA_ID, MIA_ID]) otherPhone.completeBadge(scoutId, 'cooking');

  for (const device of mergeAndSeparateScouts())
    expect(listBadgesByScout(device)).toEqual([['cooking'], ['cooking']]);
});

test('a copy that was edited since stays', () => {
  otherPhone.completeBadge(MIA_ID, 'cooking');

  mergeAndSeparateScouts(() => otherPhone.completeBadge(MAYA_ID, 'cooking', '2026-06-01'));

  expect(otherPhone.listBadgeIds(MAYA_ID)).toEqual(['cooking']);
});

test('each scout keeps only their own note lines', () => {
  otherPhone.editScout(MAYA_ID, { notes: 'Bugler\nPeanut allergy' });
  otherPhone.editScout(MIA_ID, { notes: 'Vegetarian\nPeanut allergy\nInhaler' });

  for (const device of mergeAndSeparateScouts()) {
    const lines = [MAYA_ID, MIA_ID].map((id) => listNoteLines(device.getRecords(id).scout).sort());
    expect(lines).toEqual([
      ['Bugler', 'Peanut allergy'],
      ['Inhaler', 'Peanut allergy', 'Vegetarian'],
    ]);
  }
});

test('an address that only the receiver held for the duplicate leaves the other scout', () => {
  otherPhone.editScout(MIA_ID, { familyEmails: 'mia@example.org' });

  for (const device of mergeAndSeparateScouts()) {
    const emails = [MAYA_ID, MIA_ID].map((id) => device.getRecords(id).scout.familyEmails);
    expect(emails).toEqual([null, 'mia@example.org']);
  }
});

describe('a share of only the separated duplicate', () => {
  function createShareOfMia() {
    otherPhone.completeBadge(MIA_ID, 'cooking');
    mergeScoutsAndUndo();
    return phone.exportSnapshot({ type: 'scouts', scoutIds: new Set([MIA_ID]) });
  }

  test('removes the copies from the other scout', () => {
    otherPhone.mergeSnapshot(createShareOfMia());

    expect(listBadgesByScout(otherPhone)).toEqual([[], ['cooking']]);
  });

  test('does not preselect the other scout for sharing back', () => {
    const snapshot = createShareOfMia();
    const source = createSnapshotSource(
      snapshot,
      otherPhone.troop,
      DEFAULT_SETTINGS,
      otherPhone.now,
    );

    otherPhone.mergeSnapshot(snapshot);

    expect(listReceivedScoutIds(source, otherPhone.troop)).toEqual([MIA_ID]);
  });
});
