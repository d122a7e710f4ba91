import { deriveScoutId } from '@/domain/records/ids';
import { applyChanges, type Troop } from '@/domain/records/troop';
import { planScoutDeletion } from '@/domain/scouts/scoutChanges';
import { buildScout, buildTroop, NOW, type ScoutOptions } from '../builders';
import { createPhoneWithTroop } from '../sharing/shareTroop';
import { buildAdvancementCsv, joinLines } from './csvText';
import { getBadgeDates, getOnlyScout, importText, listScouts } from './importText';

const NAME = { firstName: 'Zoë', lastName: 'Marchbanks' };
const BADGE_CSV = buildAdvancementCsv('Merit Badge,Art,3/4/2024,1');

function importRoster(storedScouts: ScoutOptions[], ...lines: string[]) {
  const text = joinLines('First Name,Last Name,Member ID,Birth Date,Patrol', ...lines);
  return importText(text, buildTroop(storedScouts.map(buildScout)));
}

function deleteOnlyScout(troop: Troop): Troop {
  return applyChanges(troop, planScoutDeletion(troop, getOnlyScout(troop).scout.id, NOW).changes);
}

test.each([
  ['member id, whatever the name', { firstName: 'Zo', memberId: '0901' }, 'Zoë,Marchbanks,901'],
  ['name when the stored scout has no member id', NAME, 'ZOE, marchbanks,901'],
  ['name when the row has no member id', { ...NAME, memberId: '901' }, 'Zoë,Marchbanks'],
  ['name when the scout is archived', { ...NAME, archivedOn: '2026-01-01' }, 'Zoë,Marchbanks'],
])('a scout is matched by %s', async (_description, storedScout, line) => {
  expect((await importRoster([storedScout], line)).totals).toMatchObject({
    newScoutCount: 0,
    matchedScoutCount: 1,
  });
});

test.each([
  ['member ids differ', [{ ...NAME, memberId: '902' }], 'Zoë,Marchbanks,901'],
  ['birth dates differ', [{ ...NAME, birthDate: '2012-01-01' }], 'Zoë,Marchbanks,,4/9/2013'],
  ['two scouts have the name', [NAME, NAME], 'Zoë,Marchbanks,901'],
  [
    'another scout has the derived id',
    [{ id: deriveScoutId('901'), memberId: '902' }],
    'Zoë,Marchbanks,901',
  ],
])('a scout is new when %s', async (_description, storedScouts: ScoutOptions[], line) => {
  expect(listScouts((await importRoster(storedScouts, line)).troop)).toHaveLength(
    storedScouts.length + 1,
  );
});

test('neither of two members with one name is matched by that name', async () => {
  const { totals } = await importRoster([NAME], 'Zoë,Marchbanks,901', 'Zoë,Marchbanks,902');

  expect(totals).toMatchObject({ newScoutCount: 2, matchedScoutCount: 0 });
});

test('a row without an id is skipped when two scouts have its name', async () => {
  const { skippedRows } = await importRoster([NAME, NAME], 'Zoë,Marchbanks');

  expect(skippedRows).toEqual([{ rowNumber: 2, reason: 'ambiguousName', value: 'Zoë Marchbanks' }]);
});

test('a row without a member id joins the only scout of that name in the file', async () => {
  const { troop } = await importText(`${BADGE_CSV},Tavi,Quillon,Merit Badge,Chess,5/6/2024,1`);

  expect(getBadgeDates(getOnlyScout(troop))).toEqual({ art: '2024-03-04', chess: '2024-05-06' });
});

test('an import fills only blank fields, and gives them no version', async () => {
  const { troop } = await importRoster(
    [{ ...NAME, patrol: 'Wolf' }],
    'zoe,marchbanks,901,4/9/2013,Otter',
  );

  expect(getOnlyScout(troop).scout).toMatchObject({
    ...NAME,
    patrol: 'Wolf',
    memberId: '901',
    birthDate: '2013-04-09',
    fieldVersions: { memberId: null, birthDate: null },
  });
});

test('the rows of two combined scouts go to the kept scout', async () => {
  const csv = `${BADGE_CSV}900000002,Octavian,Quillon,Merit Badge,Art,5/6/2024,1`;
  const { troop } = await importText(csv);
  const phone = createPhoneWithTroop(troop);
  phone.mergeDuplicateScouts(deriveScoutId('900000001'), deriveScoutId('900000002'));

  const result = await importText(csv.replaceAll('Art', 'Chess'), phone.troop);

  expect(result.changes.badgesEarned).toMatchObject([
    { scoutId: getOnlyScout(result.troop).scout.id, badgeId: 'chess', earnedOn: '2024-03-04' },
  ]);
});

describe.each([
  ['with a member id', BADGE_CSV],
  ['from a typed roster', 'First Name,Last Name\nTavi,Quillon'],
])('a deleted scout %s', (_description, csv) => {
  test('is offered for restoration and otherwise stays deleted', async () => {
    const { preview, totals } = await importText(
      csv,
      deleteOnlyScout((await importText(csv)).troop),
    );

    expect(preview.deletedScouts).toMatchObject([{ name: 'Tavi Quillon' }]);
    expect(totals.hasChanges).toBe(false);
  });

  test('is restored by an edit that is newer than the tombstone', async () => {
    const { troop } = await importText(csv);
    const records = getOnlyScout(troop);

    const result = await importText(csv, deleteOnlyScout(troop), {
      restoredScoutIds: [records.scout.id],
    });

    const expectedScout = { ...records.scout, updatedAt: '2027-01-10T03:30:00.001Z' };
    expect(getOnlyScout(result.troop)).toEqual({
      ...records,
      scout: {
        ...expectedScout,
        fieldVersions: expect.not.objectContaining({ deleted: null }) as object,
      },
    });
  });
});
