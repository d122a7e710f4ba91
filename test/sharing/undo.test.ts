import { planBulkCompletion } from '@/domain/advancement/bulkCompletions';
import { createChart } from '@/domain/charts/chartSubjects';
import { planRedate } from '@/domain/history/redate';
import { flattenRecords } from '@/domain/records/troop';
import { getFullRoster } from '@/domain/scouts/roster';
import { addBadgeRequirements, CAMP_DATE, getAttempt } from '../badgeBuilders';
import { buildScout, TODAY } from '../builders';
import { buildId } from './recordBuilders';
import { SimulatedPhone } from './SimulatedPhone';

const [MAYA, LUIS] = [buildId(1), buildId(2)];

function createPhones() {
  const [phone, otherPhone] = [new SimulatedPhone(), new SimulatedPhone()];
  phone.addScout(MAYA);
  phone.addScout(LUIS, { firstName: 'Luis' });
  otherPhone.mergeFrom(phone);
  return { phone, otherPhone };
}

/** Returns the index of the History entry. */
function assignCookingToAll(phone: SimulatedPhone, date = TODAY): number {
  phone.commitPlan(
    planBulkCompletion(
      getFullRoster(phone.troop),
      [{ type: 'badge', id: 'cooking' }],
      date,
      phone.now,
    ),
  );
  return phone.history.length - 1;
}

function redateEntry(phone: SimulatedPhone, index: number, date: string): void {
  for (const entry of phone.history.slice(index, index + 1))
    phone.commitPlan(planRedate(phone.troop, { entry, reversal: entry.reversal }, date, phone.now));
}

const listCookingDates = (phone: SimulatedPhone) =>
  [MAYA, LUIS].map((id) => phone.getRecords(id).badgesEarned[0]?.earnedOn);

test('before a snapshot, undo restores the troop exactly', () => {
  const { phone } = createPhones();
  const expectedTroop = phone.troop;
  assignCookingToAll(phone);

  phone.undoEntry();

  expect(phone.troop).toEqual(expectedTroop);
});

describe('after a snapshot', () => {
  test('undoing a completion removes it from the other phone too', () => {
    const { phone, otherPhone } = createPhones();
    phone.completeBadge(MAYA, 'cooking');
    otherPhone.mergeFrom(phone);

    phone.undoEntry();
    otherPhone.mergeFrom(phone);

    expect(otherPhone.listBadgeIds(MAYA)).toEqual([]);
  });

  test('undoing a merge of duplicates separates their records on the other phone too', () => {
    const { phone, otherPhone } = createPhones();
    phone.completeBadge(LUIS, 'cooking');
    phone.mergeDuplicateScouts(MAYA, LUIS);
    otherPhone.mergeFrom(phone);

    phone.undoEntry();
    otherPhone.mergeFrom(phone);

    expect([MAYA, LUIS].map((id) => otherPhone.listBadgeIds(id))).toEqual([[], ['cooking']]);
  });

  test('undoing a change of an estimated date restores it on the other phone too', () => {
    const { phone, otherPhone } = createPhones();
    phone.backfillRank(MAYA, 'scout', '2025-07-22');
    phone.completeItem(MAYA, { type: 'requirement', id: 'scout.1a' });
    otherPhone.mergeFrom(phone);

    phone.undoEntry();
    otherPhone.mergeFrom(phone);

    expect(otherPhone.getRankDates(MAYA)).toEqual({ scout: '2025-07-22' });
  });

  test('undoing a received share deletes nothing from the sender', () => {
    const { phone, otherPhone } = createPhones();
    otherPhone.completeBadge(MAYA, 'cooking');
    phone.mergeFrom(otherPhone);
    phone.exportSnapshot();

    phone.undoEntry();
    otherPhone.mergeFrom(phone);

    expect([phone, otherPhone].map((each) => each.listBadgeIds(MAYA))).toEqual([[], ['cooking']]);
  });
});

describe('a record that was changed again', () => {
  function createPhoneWithCorrection() {
    const { phone } = createPhones();
    const entryIndex = assignCookingToAll(phone);
    phone.completeBadge(MAYA, 'cooking', '2026-05-01');
    return { phone, entryIndex };
  }

  test('is skipped while the others are undone', () => {
    const { phone, entryIndex } = createPhoneWithCorrection();

    phone.undoEntry(entryIndex);

    expect(listCookingDates(phone)).toEqual(['2026-05-01', undefined]);
  });

  test('can be undone once the later change is undone', () => {
    const { phone, entryIndex } = createPhoneWithCorrection();
    phone.undoEntry(entryIndex);
    phone.undoEntry();

    phone.undoEntry(entryIndex);

    expect(listCookingDates(phone)).toEqual([undefined, undefined]);
  });

  test('keeps its own date when the group is redated', () => {
    const { phone, entryIndex } = createPhoneWithCorrection();

    redateEntry(phone, entryIndex, '2026-12-01');

    expect(listCookingDates(phone)).toEqual(['2026-05-01', '2026-12-01']);
  });
});

test('redating a group sign-off leaves a scout who was signed off anew with another group', () => {
  const { phone } = createPhones();
  const entryIndex = assignCookingToAll(phone, '2026-11-01');
  phone.resetBadge(MAYA, 'cooking');
  assignCookingToAll(phone);

  redateEntry(phone, entryIndex, '2026-11-02');
  redateEntry(phone, entryIndex, '2026-11-03');

  expect(listCookingDates(phone)).toEqual([TODAY, '2026-11-03']);
});

test('undoing a merge keeps a received scout who has gained a record since', () => {
  const { otherPhone } = createPhones();
  otherPhone.completeBadge(MAYA, 'cooking');

  otherPhone.undoEntry(0);

  expect(otherPhone.listScoutIds()).toEqual([MAYA]);
});

describe.each([false, true])('two edits of one profile, with isExported %p', (isExported) => {
  function createEditedPhone() {
    const { phone } = createPhones();
    phone.editScout(MAYA, { notes: 'Asthma' });
    phone.editScout(MAYA, { notes: null });
    phone.editScout(MAYA, { patrol: 'Otter' });
    if (isExported) phone.exportSnapshot();
    return phone;
  }

  test('undoing the earlier one keeps the later one', () => {
    const phone = createEditedPhone();

    phone.undoEntry(phone.history.length - 2);

    expect(phone.getRecords(MAYA).scout).toMatchObject({ notes: 'Asthma', patrol: 'Otter' });
  });

  test('both can be undone, oldest first', () => {
    const phone = createEditedPhone();

    phone.undoEntry(phone.history.length - 2);
    phone.undoEntry();

    expect(phone.getRecords(MAYA).scout).toMatchObject({ notes: 'Asthma', patrol: null });
  });
});

test('undoing a completion skips it when it was reset and entered again with the same date', () => {
  const { phone } = createPhones();
  const entryIndex = assignCookingToAll(phone);
  phone.resetBadge(MAYA, 'cooking');
  phone.completeBadge(MAYA, 'cooking');

  phone.undoEntry(entryIndex);

  expect(listCookingDates(phone)).toEqual([TODAY, undefined]);
});

test('undoing a merge does not bring back an edit that was undone before it', () => {
  const { phone, otherPhone } = createPhones();
  phone.editScout(MAYA, { patrol: 'Otter' });
  otherPhone.editScout(MAYA, { birthDate: '2013-02-03' });
  phone.mergeFrom(otherPhone);

  phone.undoEntry(phone.history.length - 2);
  phone.undoEntry();

  expect(phone.getRecords(MAYA).scout).toMatchObject({ patrol: null, birthDate: null });
});

test('undoing a merge offers again the value that the user refused in it', () => {
  const { phone, otherPhone } = createPhones();
  otherPhone.editScout(MAYA, { firstName: 'Maia' });
  phone.mergeFrom(otherPhone, () => 'local');

  phone.undoEntry();
  phone.mergeFrom(otherPhone);

  expect(phone.getRecords(MAYA).scout.firstName).toBe('Maia');
});

test('redating a chart save into the previous year keeps the edition', () => {
  const phone = new SimulatedPhone();
  const records = addBadgeRequirements(buildScout(), 'camping', '9a');
  const chart = createChart({ type: 'badge', badgeId: 'camping', editionYear: 2027 });
  phone.commitChanges(flattenRecords([records]));
  phone.commitPlan(
    chart.planCompletions([{ records, columns: chart.columns.slice(0, 1) }], TODAY, phone.now),
  );

  redateEntry(phone, phone.history.length - 1, CAMP_DATE);

  expect(getAttempt(phone.getRecords(records.scout.id), 'camping')).toMatchObject({
    startedOn: CAMP_DATE,
    editionYear: 2027,
  });
});
