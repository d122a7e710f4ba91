import { createPhones, importRows, MAYA, MINUTE_MS, shareBothWays } from './dateScenarios';
import { buildId } from './recordBuilders';
import { SimulatedPhone } from './SimulatedPhone';

const getProfile = (phone: SimulatedPhone) => phone.getRecords(MAYA).scout;

function undoAfterBackup(phone: SimulatedPhone): void {
  phone.exportSnapshot({ type: 'backup' });
  phone.clockOffsetMs += 10 * MINUTE_MS;
  phone.undoEntry();
}

test('undoing a first entry keeps the value that another phone entered before it', () => {
  const { first, second } = createPhones();
  const expectedFields = { birthDate: '2013-02-03' };
  first.editScout(MAYA, expectedFields);
  second.editScout(MAYA, { birthDate: '2001-01-01' });

  undoAfterBackup(second);

  expect(shareBothWays(first, second).map(getProfile)).toMatchObject([
    expectedFields,
    expectedFields,
  ]);
});

test('undoing a mistake keeps another phone’s correction of it', () => {
  const { first, second } = createPhones();
  const expectedFields = { patrol: 'Raven' };
  first.editScout(MAYA, { patrol: 'Otter' });
  second.mergeFrom(first);
  second.editScout(MAYA, expectedFields);

  undoAfterBackup(first);

  expect(shareBothWays(second, first).map(getProfile)).toMatchObject([
    expectedFields,
    expectedFields,
  ]);
});

test('undoing a backfill keeps the rank that another phone backfilled', () => {
  const { first, second } = createPhones();
  first.backfillRank(MAYA, 'tenderfoot', '2026-06-01');
  second.backfillRank(MAYA, 'star', '2026-12-01');
  const expectedDates = first.getRankDates(MAYA);

  undoAfterBackup(second);

  expect(shareBothWays(first, second).map((phone) => phone.getRankDates(MAYA))).toEqual([
    expectedDates,
    expectedDates,
  ]);
});

test('undoing a merge of duplicates removes the copy of an imported field on both phones', async () => {
  const [first, second] = [new SimulatedPhone(), new SimulatedPhone()];
  const otherId = buildId(1);
  await importRows(first, 'Rank,Scout,7/22/2025');
  first.addScout(otherId, { firstName: 'Luis' });
  first.mergeDuplicateScouts(otherId, MAYA);
  second.mergeFrom(first);

  first.undoEntry();

  const memberIds = shareBothWays(second, first).map(
    (phone) => phone.getRecords(otherId).scout.memberId,
  );
  expect(memberIds).toEqual([null, null]);
});
