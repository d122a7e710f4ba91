import { MAX_NAME_LENGTH } from '@/domain/records/fieldSchemas';
import { planPatrolRename } from '@/domain/scouts/patrolChanges';
import { listPatrolMoves } from '@/domain/scouts/patrolMoves';
import { importText } from '../imports/importText';
import { shareUntilStable } from './randomHistory';
import { buildId, buildPositionTerm } from './recordBuilders';
import {
  createPhonesWithTwoScouts,
  listBadgesByScout,
  listLinesByScout,
  listProfiles,
  MAYA_ID,
  mergeMayaAndMia,
  MIA_ID,
} from './separationScenario';
import { SimulatedPhone } from './SimulatedPhone';

let phone: SimulatedPhone;
let otherPhone: SimulatedPhone;
let thirdPhone: SimulatedPhone;

beforeEach(() => {
  ({ phone, otherPhone, thirdPhone } = createPhonesWithTwoScouts());
});

/** `phone` merges Mia into Maya, shares that with `otherPhone`, and undoes it. Then all share. */
function mergeAndSeparate(beforeUndo?: () => void): SimulatedPhone[] {
  const undoMerge = mergeMayaAndMia(phone);
  otherPhone.mergeFrom(phone);
  beforeUndo?.();
  undoMerge();
  const phones = [phone, otherPhone, thirdPhone];
  shareUntilStable(phones);
  return phones;
}

const listEarnedDates = (device: SimulatedPhone) =>
  [MAYA_ID, MIA_ID].map((id) => device.getRecords(id).badgesEarned[0]?.earnedOn);

describe.each<[string, () => void]>([
  ['reaches the phone that merged them', () => phone.mergeFrom(thirdPhone)],
  ['reaches a phone that received the merge', () => otherPhone.mergeFrom(thirdPhone)],
  ['meets the merge there', () => thirdPhone.mergeFrom(phone)],
  [
    'is forwarded as the merged scout’s',
    () => {
      otherPhone.mergeFrom(thirdPhone);
      phone.mergeFrom(otherPhone);
    },
  ],
])('what a third phone enters, and that %s before the undo', (_title, shareEdits) => {
  test('a badge and a rank end with the scout they were entered for', () => {
    thirdPhone.completeBadge(MAYA_ID, 'hiking');
    thirdPhone.completeBadge(MIA_ID, 'cooking');
    thirdPhone.backfillRank(MIA_ID, 'scout', '2026-06-01');

    for (const device of mergeAndSeparate(shareEdits)) {
      expect(listBadgesByScout(device)).toEqual([['hiking'], ['cooking']]);
      expect(device.getRecords(MAYA_ID).requirementCompletions).toEqual([]);
      expect(device.getRankDates(MIA_ID)).toEqual({ scout: '2026-06-01' });
    }
  });

  test('a badge that both earned has each scout’s date', () => {
    thirdPhone.completeBadge(MAYA_ID, 'cooking', '2026-06-01');
    thirdPhone.completeBadge(MIA_ID, 'cooking', '2026-02-01');

    for (const device of mergeAndSeparate(shareEdits))
      expect(listEarnedDates(device)).toEqual(['2026-06-01', '2026-02-01']);
  });

  test('a badge of one group sign-off stays with both', () => {
    for (const scoutId of [MAYA_ID, MIA_ID]) thirdPhone.completeBadge(scoutId, 'cooking');

    for (const device of mergeAndSeparate(shareEdits))
      expect(listBadgesByScout(device)).toEqual([['cooking'], ['cooking']]);
  });

  test('each scout has only their own profile fields', () => {
    thirdPhone.editScout(MIA_ID, { patrol: 'Raven', familyEmails: 'mia@example.org' });

    for (const device of mergeAndSeparate(shareEdits)) {
      expect(listProfiles(device)).toMatchObject([
        { firstName: 'Maya', memberId: '901', patrol: 'Otter', familyEmails: null },
        { firstName: 'Mia', memberId: '902', patrol: 'Raven', familyEmails: 'mia@example.org' },
      ]);
    }
  });

  test('each scout has only their own note lines', () => {
    thirdPhone.editScout(MAYA_ID, { notes: 'Bugler\nPeanut allergy' });
    thirdPhone.editScout(MIA_ID, { notes: 'Vegetarian\nPeanut allergy\nInhaler' });

    for (const device of mergeAndSeparate(shareEdits)) {
      expect(listLinesByScout(device)).toEqual([
        ['Bugler', 'Peanut allergy'],
        ['Inhaler', 'Peanut allergy', 'Vegetarian'],
      ]);
    }
  });

  test('a position term returns with its id', () => {
    const term = buildPositionTerm(MIA_ID);
    thirdPhone.commitChanges({ positionTerms: [term] });

    for (const device of mergeAndSeparate(shareEdits)) {
      const terms = [MAYA_ID, MIA_ID].map((id) => device.getRecords(id).positionTerms);
      expect(terms).toEqual([[], [term]]);
    }
  });
});

test('the undo itself returns a later merge’s badge, before any further share', () => {
  const undoMerge = mergeMayaAndMia(phone);
  thirdPhone.completeBadge(MIA_ID, 'cooking');
  phone.mergeFrom(thirdPhone);

  expect(undoMerge().status).toBe('undone');
  expect(listBadgesByScout(phone)).toEqual([[], ['cooking']]);
});

test('undoing one scout’s sign-off keeps the equal one that arrived for the other', () => {
  const undoMerge = mergeMayaAndMia(phone);
  phone.completeBadge(MAYA_ID, 'cooking');
  const signOffIndex = phone.history.length - 1;
  thirdPhone.completeBadge(MIA_ID, 'cooking');
  phone.mergeFrom(thirdPhone);

  phone.undoEntry(signOffIndex);
  undoMerge();
  phone.undoEntry(signOffIndex);

  expect(listBadgesByScout(phone)).toEqual([[], ['cooking']]);
});

test('a file that is imported while they are merged gives each scout their own rows', async () => {
  const undoMerge = mergeMayaAndMia(phone);
  const text = [
    'BSA Member ID,First Name,Last Name,Advancement Type,Advancement,Date Completed,Approved',
    '901,Maya,Okafor,Merit Badge,Cooking,6/1/2026,1',
    '902,Mia,Lund,Merit Badge,Cooking,2/1/2026,1',
    '902,Mia,Lund,Rank,Scout,1/5/2026,1',
  ].join('\n');
  const { preview } = await importText(text, phone.troop, { now: phone.now });
  phone.mergeSource(preview.comparison.source);
  otherPhone.mergeFrom(phone);

  undoMerge();
  otherPhone.mergeFrom(phone);

  for (const device of [phone, otherPhone]) {
    expect(listEarnedDates(device)).toEqual(['2026-06-01', '2026-02-01']);
    expect([MAYA_ID, MIA_ID].map((id) => device.getRankDates(id))).toEqual([
      {},
      { scout: '2026-01-05' },
    ]);
    expect(listProfiles(device)).toMatchObject([{ memberId: '901' }, { memberId: '902' }]);
  }
});

describe.each([
  ['Maya', MAYA_ID, MIA_ID],
  ['Mia', MIA_ID, MAYA_ID],
])('an edit of the merged scout, who is shown as %s', (_name, shownId, hiddenId) => {
  beforeEach(() => {
    // The scout with more records gives the name.
    for (const badgeId of ['art', 'chess']) phone.completeBadge(shownId, badgeId);
    phone.completeBadge(hiddenId, 'cooking', '2026-02-01');
    otherPhone.mergeFrom(phone);
  });

  test('a sign-off belongs to that scout', () => {
    for (const device of mergeAndSeparate(() => otherPhone.completeBadge(MAYA_ID, 'hiking'))) {
      expect(device.listBadgeIds(shownId)).toEqual(['art', 'chess', 'hiking']);
      expect(device.listBadgeIds(hiddenId)).toEqual(['cooking']);
    }
  });

  test('a patrol and an added note line belong to that scout', () => {
    function editProfile() {
      const { notes } = phone.getRecords(MAYA_ID).scout;
      phone.editScout(MAYA_ID, { patrol: 'Heron', notes: `${notes ?? ''}\nInhaler` });
    }

    for (const device of mergeAndSeparate(editProfile)) {
      const [shown, hidden] = [shownId, hiddenId].map((id) => device.getRecords(id).scout);
      expect(shown).toMatchObject({
        patrol: 'Heron',
        notes: expect.stringMatching(/^\w+\nInhaler$/) as string,
      });
      expect(hidden?.patrol).not.toBe('Heron');
      expect(hidden?.notes).toMatch(/^\w+$/);
    }
  });

  test('a reset of the other scout’s badge takes it from nobody', () => {
    for (const device of mergeAndSeparate(() => phone.resetBadge(MAYA_ID, 'cooking'))) {
      expect(device.getRecords(shownId).badgesEarned).toHaveLength(2);
      expect(device.listBadgeIds(hiddenId)).toEqual(['cooking']);
    }
  });

  test('a new date for the other scout’s badge is a sign-off of its own', () => {
    const redateBadge = () => otherPhone.completeBadge(MAYA_ID, 'cooking', '2026-06-01');

    for (const device of mergeAndSeparate(redateBadge)) {
      const rows = [shownId, hiddenId].map((id) =>
        device.getRecords(id).badgesEarned.find(({ badgeId }) => badgeId === 'cooking'),
      );
      expect(rows).toMatchObject([
        { earnedOn: '2026-06-01', dateLog: null },
        { earnedOn: '2026-02-01' },
      ]);
    }
  });

  test('a sign-off can still be undone after the separation', () => {
    const signOffIndex = phone.history.length + 1;
    const phones = mergeAndSeparate(() => phone.completeBadge(MAYA_ID, 'hiking'));

    phone.undoEntry(signOffIndex);
    shareUntilStable(phones);

    for (const device of phones) expect(device.listBadgeIds(shownId)).toEqual(['art', 'chess']);
  });
});

test('each scout keeps only their own patrol moves, also under a renamed patrol', () => {
  for (const patrol of ['Wolf', 'Raven']) phone.editScout(MIA_ID, { patrol });
  function moveAndRename() {
    phone.editScout(MAYA_ID, { patrol: 'Heron' });
    phone.commitPlan(planPatrolRename(phone.troop, 'Raven', 'Crow', phone.now));
  }

  for (const device of mergeAndSeparate(moveAndRename)) {
    const patrols = listProfiles(device).map((scout) => [
      ...listPatrolMoves(scout).map(({ formerPatrol }) => formerPatrol),
      scout.patrol,
    ]);
    expect(patrols).toEqual([
      ['Otter', 'Heron'],
      [null, 'Wolf', 'Crow'],
    ]);
  }
});

test('a merged scout with many moves between long patrol names can be restored from a backup', () => {
  const newPhone = new SimulatedPhone();
  mergeMayaAndMia(phone);
  for (let index = 0; index < 100; index += 1)
    phone.editScout(MAYA_ID, { patrol: `${index}:`.padEnd(MAX_NAME_LENGTH, '½') });

  newPhone.mergeSnapshot(phone.exportSnapshot({ type: 'backup' }));

  expect(newPhone.getRecords(MAYA_ID)).toEqual(phone.getRecords(MAYA_ID));
});

test('a scout who is then merged with the right duplicate takes the records along', () => {
  const rightId = buildId(0);
  thirdPhone.completeBadge(MIA_ID, 'cooking');
  const undoMerge = mergeMayaAndMia(phone);
  otherPhone.mergeFrom(phone);
  otherPhone.mergeFrom(thirdPhone);
  undoMerge();
  phone.addScout(rightId, { firstName: 'Mia' });
  phone.mergeDuplicateScouts(rightId, MIA_ID);

  otherPhone.mergeFrom(phone);

  expect([rightId, MAYA_ID].map((id) => otherPhone.listBadgeIds(id))).toEqual([['cooking'], []]);
});

test('an earlier, correct merge of the same scout stays', () => {
  const duplicateId = buildId(3);
  phone.addScout(duplicateId, { lastName: 'Okafor', birthDate: '2013-02-03' });
  phone.completeBadge(duplicateId, 'hiking');
  phone.mergeDuplicateScouts(MAYA_ID, duplicateId);
  phone.completeBadge(MIA_ID, 'cooking');

  for (const device of mergeAndSeparate()) {
    expect(listBadgesByScout(device)).toEqual([['hiking'], ['cooking']]);
    expect(listProfiles(device)[0]).toMatchObject({ birthDate: '2013-02-03', notes: 'Bugler' });
  }
});

test('a badge that was reset after an earlier, correct merge stays reset', () => {
  const duplicateId = buildId(3);
  phone.completeBadge(MAYA_ID, 'art');
  phone.addScout(duplicateId, { lastName: 'Okafor' });
  phone.completeBadge(duplicateId, 'cooking');
  phone.mergeDuplicateScouts(MAYA_ID, duplicateId);
  phone.resetBadge(MAYA_ID, 'cooking');
  phone.completeBadge(MIA_ID, 'cooking');

  for (const device of mergeAndSeparate())
    expect(listBadgesByScout(device)).toEqual([['art'], ['cooking']]);
});

test('a phone that was restored from a backup of the merged scout separates them too', () => {
  const newPhone = new SimulatedPhone();
  mergeAndSeparate(() => {
    thirdPhone.completeBadge(MIA_ID, 'cooking');
    otherPhone.mergeFrom(thirdPhone);
    newPhone.mergeSnapshot(otherPhone.exportSnapshot({ type: 'backup' }));
  });

  newPhone.mergeFrom(phone);

  expect(listBadgesByScout(newPhone)).toEqual([[], ['cooking']]);
  expect(listLinesByScout(newPhone)).toEqual([['Bugler'], ['Vegetarian']]);
});

test('a duplicate that one phone merges and another deletes loses no record', () => {
  phone.completeBadge(MIA_ID, 'cooking');
  mergeMayaAndMia(phone);
  thirdPhone.deleteScout(MIA_ID);

  shareUntilStable([phone, thirdPhone]);

  for (const device of [phone, thirdPhone])
    expect(device.listBadgeIds(MAYA_ID)).toEqual(['cooking']);
});
