import { planBulkCompletion } from '@/domain/advancement/bulkCompletions';
import { planRedate } from '@/domain/history/redate';
import { getFullRoster } from '@/domain/scouts/roster';
import { TODAY } from '../builders';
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
function assignCookingToAll(phone: SimulatedPhone): number {
  phone.commitPlan(
    planBulkCompletion(
      getFullRoster(phone.troop),
      [{ type: 'badge', id: 'cooking' }],
      TODAY,
      phone.now,
    ),
  );
  return phone.history.length - 1;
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

    for (const { reversal } of phone.history.slice(entryIndex, entryIndex + 1)) {
      phone.commitPlan(planRedate(phone.troop, reversal, '2026-12-01', phone.now));
    }

    expect(listCookingDates(phone)).toEqual(['2026-05-01', '2026-12-01']);
  });
});

test('undoing a merge keeps a received scout who has gained a record since', () => {
  const { otherPhone } = createPhones();
  otherPhone.completeBadge(MAYA, 'cooking');

  otherPhone.undoEntry(0);

  expect(otherPhone.listScoutIds()).toEqual([MAYA]);
});
