import { countAffectedScouts } from '@/domain/reconciliation/planReconciliation';
import { findRankEffect } from '@/domain/reconciliation/rankEffects';
import type { Choice } from '@/domain/reconciliation/types';
import { createRecordSet } from '@/domain/records/troop';
import { serializeSnapshot } from '@/domain/sharing/serializeSnapshot';
import { listReceivedScoutIds } from '@/domain/sharing/snapshotSource';
import { DAY_MS } from './dateScenarios';
import { shareUntilStable } from './randomHistory';
import { listSharedRecords } from './recordBuilders';
import {
  createPhonesWithTwoScouts,
  exportScout,
  listBadgesByScout,
  listLinesByScout,
  MAYA_ID,
  mergeMayaAndMia,
  MIA_ID,
} from './separationScenario';
import { refuseRemovals, SimulatedPhone, type Reviewer } from './SimulatedPhone';

let phone: SimulatedPhone;
let otherPhone: SimulatedPhone;
let parentPhone: SimulatedPhone;
let undoMerge: () => void;

const MIA_PATTERN = new RegExp(`${MIA_ID}|Mia|Lund|"902"|Vegetarian|cooking|2026-02-01|scout\\.1a`);

const answerSeparation =
  (choice: Choice): Reviewer =>
  ({ reason }) =>
    reason === 'separatedDuplicate' ? choice : null;

/** A second leader and Maya's parent have received the merge. */
beforeEach(() => {
  ({ phone, otherPhone } = createPhonesWithTwoScouts());
  parentPhone = new SimulatedPhone();
  phone.completeBadge(MAYA_ID, 'hiking');
  phone.completeBadge(MIA_ID, 'cooking', '2026-02-01');
  phone.backfillRank(MIA_ID, 'scout', '2026-02-01');
  otherPhone.mergeFrom(phone);
  parentPhone.mergeSnapshot(exportScout(phone, MAYA_ID));
  undoMerge = mergeMayaAndMia(phone);
  otherPhone.mergeFrom(phone);
  parentPhone.mergeSnapshot(exportScout(phone, MAYA_ID));
});

describe('a share of only the canonical scout, after the undo', () => {
  beforeEach(() => undoMerge());

  test('holds nothing of the other scout, from any phone', () => {
    otherPhone.mergeFrom(phone);
    parentPhone.mergeSnapshot(exportScout(phone, MAYA_ID));

    for (const sender of [phone, otherPhone, parentPhone])
      expect(serializeSnapshot(exportScout(sender, MAYA_ID))).not.toMatch(MIA_PATTERN);
  });

  test('leaves a parent with that scout’s own records, and without the other scout', () => {
    parentPhone.mergeSnapshot(exportScout(phone, MAYA_ID));

    expect(parentPhone.listScoutIds()).toEqual([MAYA_ID]);
    expect(parentPhone.getRecords(MAYA_ID)).toEqual(phone.getRecords(MAYA_ID));
    expect(serializeSnapshot(parentPhone.exportSnapshot())).not.toMatch(MIA_PATTERN);
  });

  test('is one row of the parent’s review, which names the rank that goes', () => {
    const comparison = parentPhone.compareSnapshot(exportScout(phone, MAYA_ID));
    const differences = comparison.listedDifferences;

    expect(differences).toMatchObject([
      { reason: 'separatedDuplicate', defaultChoice: 'incoming' },
    ]);
    expect(countAffectedScouts(differences)).toBe(1);
    expect(differences.map((row) => findRankEffect(row, comparison, new Map()))).toMatchObject([
      { scoutId: MAYA_ID, type: 'award', rank: { code: 'scout' } },
    ]);
  });

  test('gives a leader who had both scouts both again', () => {
    otherPhone.mergeSnapshot(exportScout(phone, MAYA_ID));

    expect(listBadgesByScout(otherPhone)).toEqual([['hiking'], ['cooking']]);
  });

  test('is not reversed by a share from a phone that missed the undo', () => {
    const newParentPhone = new SimulatedPhone();
    for (const receiver of [parentPhone, newParentPhone]) {
      receiver.mergeSnapshot(exportScout(phone, MAYA_ID));

      receiver.mergeSnapshot(exportScout(otherPhone, MAYA_ID));

      expect(serializeSnapshot(receiver.exportSnapshot())).not.toMatch(MIA_PATTERN);
    }
  });
});

test('a parent who missed the undo shares back only what they entered', () => {
  undoMerge();
  parentPhone.completeBadge(MAYA_ID, 'art');

  phone.mergeFrom(parentPhone);

  // The merged scout was shown as Mia, who has more records.
  expect(listBadgesByScout(phone)).toEqual([['hiking'], ['art', 'cooking']]);
  expect(listLinesByScout(phone)).toEqual([['Bugler'], ['Vegetarian']]);
});

test('a share of only the duplicate separates both, and preselects only her for sharing back', () => {
  undoMerge();
  const snapshot = exportScout(phone, MIA_ID);
  const { source } = otherPhone.compareSnapshot(snapshot);

  otherPhone.mergeSnapshot(snapshot);

  expect(listBadgesByScout(otherPhone)).toEqual([['hiking'], ['cooking']]);
  expect(listReceivedScoutIds(source, otherPhone.troop)).toEqual([MIA_ID]);
});

test('a share without notes has none in the originals of a merged scout', () => {
  const snapshot = phone.exportSnapshot({ type: 'scouts', scoutIds: new Set([MAYA_ID]) });

  expect(serializeSnapshot(snapshot)).not.toMatch(/Bugler|Vegetarian/);
});

test('a note line that was erased on the merged scout is in no share of that scout', () => {
  phone.editScout(MAYA_ID, { notes: 'Vegetarian' });

  expect(serializeSnapshot(exportScout(phone, MAYA_ID))).not.toMatch(/Bugler/);
});

test('refusing a merge without originals, as 1.0.0 made, leaves out what it may have copied', () => {
  const receiver = createPhonesWithTwoScouts().thirdPhone;
  receiver.completeBadge(MIA_ID, 'cooking', '2026-02-01');
  const snapshot = phone.exportSnapshot();
  const records = createRecordSet((name) =>
    snapshot[name].map((row) => ({ ...row, originals: null })),
  );

  receiver.mergeSnapshot({ ...snapshot, ...records }, refuseRemovals);

  expect(listBadgesByScout(receiver)).toEqual([['hiking'], ['cooking']]);
});

test('refusing the merge gives each scout the sender’s new records for that scout', () => {
  const receiver = createPhonesWithTwoScouts().thirdPhone;

  receiver.mergeFrom(phone, refuseRemovals);

  expect(listBadgesByScout(receiver)).toEqual([['hiking'], ['cooking']]);
});

test('refusing the separation merges the two on the other phone again', () => {
  undoMerge();

  otherPhone.mergeFrom(phone, answerSeparation('local'));
  shareUntilStable([otherPhone, phone]);

  for (const device of [phone, otherPhone]) {
    expect(device.listScoutIds()).toEqual([MAYA_ID]);
    expect(device.listBadgeIds(MAYA_ID)).toEqual(['cooking', 'hiking']);
  }
});

test('undoing the share that separated them restores the merged scout', () => {
  const expectedRecords = listSharedRecords(otherPhone.troop);
  undoMerge();
  otherPhone.mergeFrom(phone);

  otherPhone.undoEntry();

  expect(listSharedRecords(otherPhone.troop)).toEqual(expectedRecords);
});

test('merging them again after the undo reaches every phone', () => {
  undoMerge();
  parentPhone.mergeSnapshot(exportScout(phone, MAYA_ID));
  mergeMayaAndMia(phone);

  parentPhone.mergeSnapshot(exportScout(phone, MAYA_ID));
  otherPhone.mergeFrom(phone);

  for (const device of [otherPhone, parentPhone])
    expect(device.listBadgeIds(MAYA_ID)).toEqual(['cooking', 'hiking']);
});

test('a phone with a slow clock can merge two scouts whom it only knew separate', () => {
  const slowPhone = createPhonesWithTwoScouts().thirdPhone;
  slowPhone.clockOffsetMs = -DAY_MS;
  undoMerge();
  phone.clockOffsetMs = DAY_MS;
  const undoLaterMerge = mergeMayaAndMia(phone);
  phone.exportSnapshot();
  undoLaterMerge();
  slowPhone.mergeSnapshot(exportScout(phone, MAYA_ID));

  mergeMayaAndMia(slowPhone);
  slowPhone.mergeSnapshot(exportScout(phone, MAYA_ID));

  expect(slowPhone.listScoutIds()).toEqual([MAYA_ID]);
});

describe('a backup from before the merge', () => {
  function createBackup() {
    const backup = createPhonesWithTwoScouts().phone.exportSnapshot({ type: 'backup' });
    otherPhone.history = [];
    return backup;
  }

  test('keeps them merged by default', () => {
    otherPhone.mergeSnapshot(createBackup());

    expect(otherPhone.listScoutIds()).toEqual([MAYA_ID]);
  });

  test('can separate them on every phone, without History', () => {
    otherPhone.mergeSnapshot(createBackup(), answerSeparation('incoming'));
    phone.mergeFrom(otherPhone);

    for (const device of [phone, otherPhone])
      expect(listBadgesByScout(device)).toEqual([['hiking'], ['cooking']]);
  });
});
