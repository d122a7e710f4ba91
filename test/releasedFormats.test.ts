// Each directory of fixtures/ has a database and a backup of the same records, as written by that
// release. The files never change: every later version must open them.
import { readFileSync } from 'node:fs';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { isStepPending, STEP_NAMES } from '@/domain/awards/awardSteps';
import { listReversibleAwards } from '@/domain/awards/pendingAwards';
import { countRecords } from '@/domain/records/troop';
import { getArchivedRoster, getFullRoster } from '@/domain/scouts/roster';
import { selectSnapshotRecords } from '@/domain/sharing/createSnapshot';
import { parseSnapshot, validateSnapshot } from '@/domain/sharing/validateSnapshot';
import type { TroopState } from '@/store/troopStore';
import { buildId } from './sharing/recordBuilders';
import { createPhoneWithTroop } from './sharing/shareTroop';
import { openTestConnection } from './testDatabase';
import { commitSnapshot, loadTestStore } from './testStore';

const readBackupFixture = (version: string) =>
  readFileSync(`test/fixtures/${version}/backup.json`, 'utf8');

async function loadFixtureStore(version: string) {
  const file = readFileSync(`test/fixtures/${version}/trailmark.db`);
  return await loadTestStore(await openTestConnection(file));
}

async function openDatabaseFixture(version: string): Promise<TroopState> {
  return (await loadFixtureStore(version)).getState();
}

async function restoreBackupFixture(version: string): Promise<TroopState> {
  const store = await loadTestStore(await openTestConnection());
  await commitSnapshot(store, parseSnapshot(readBackupFixture(version)));
  return store.getState();
}

const FIXTURE_LOADERS = [
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
] as const;

describe.each(FIXTURE_LOADERS)('the 1.0.0 %s', (_format, loadFixture) => {
  test('has every record with every field', async () => {
    const records = selectSnapshotRecords((await loadFixture('1.0.0')).troop, { type: 'troop' });
    const expectedRecords = JSON.parse(
      readBackupFixture('1.0.0')
        .replaceAll('"presentedOn"', '"completedOn"')
        .replaceAll('"isBackfilled":false', '"provenance":"entered"'),
    ) as object;

    const addedReports = records.awardSteps.filter(({ step }) => step === 'report');
    expect(countRecords(records) - addedReports.length).toBe(415);
    expect(indexRecordsById(records)).toMatchObject(indexRecordsById(expectedRecords));
  });

  test('gives each scout the same rank', async () => {
    const roster = getFullRoster((await loadFixture('1.0.0')).troop);

    expect(roster.map((records) => getRankProgress(records).currentRank?.code)).toEqual([
      'life',
      'second_class',
      'tenderfoot',
    ]);
  });

  test('has no step pending for an award that was presented', async () => {
    const awards = listReversibleAwards((await loadFixture('1.0.0')).troop, 'presentation');

    expect(awards.map(({ awardType }) => awardType)).toContain('badge');
    expect(awards.filter((award) => STEP_NAMES.some((name) => isStepPending(award, name)))).toEqual(
      [],
    );
  });

  test('has the settings', async () => {
    expect((await loadFixture('1.0.0')).settings).toMatchObject({
      troopName: 'Troop 214',
      themePreference: 'dark',
    });
  });
});

test('a 1.0.0 share merges its one newer badge into the upgraded database of the same records', async () => {
  const share = JSON.parse(readBackupFixture('1.0.0')) as {
    badgesEarned: object[];
  };
  share.badgesEarned.push({
    ...share.badgesEarned[0],
    id: buildId(1),
    badgeId: 'bugling',
    deleted: false,
  });
  const phone = createPhoneWithTroop((await openDatabaseFixture('1.0.0')).troop);

  const changes = phone.mergeSnapshot(validateSnapshot({ ...share, backupSettings: null }));

  expect(Object.values(changes).flat()).toMatchObject([
    { badgeId: 'bugling', provenance: 'entered' },
  ]);
});

describe.each(FIXTURE_LOADERS)('the 2.0.0 %s', (_format, loadFixture) => {
  test('has every record with every field', async () => {
    const records = selectSnapshotRecords((await loadFixture('2.0.0')).troop, { type: 'troop' });
    const expectedRecords = JSON.parse(readBackupFixture('2.0.0')) as object;

    expect(countRecords(records)).toBe(394);
    expect(indexRecordsById(records)).toMatchObject(indexRecordsById(expectedRecords));
  });

  test('gives each scout the same rank and date', async () => {
    const roster = getFullRoster((await loadFixture('2.0.0')).troop);

    expect(roster.map((records) => getRankProgress(records).awards.at(-1))).toMatchObject([
      { rank: { code: 'second_class' }, awardedOn: '2026-06-02' },
      { rank: { code: 'tenderfoot' }, awardedOn: '2026-08-11' },
      { rank: { code: 'tenderfoot' }, awardedOn: '2026-08-11' },
    ]);
  });

  test('has the settings', async () => {
    expect((await loadFixture('2.0.0')).settings).toMatchObject({
      troopName: 'Troop 214',
      userName: 'Dana Wexley',
      themePreference: 'dark',
    });
  });
});

test('the last History entry of the 2.0.0 database can be undone', async () => {
  const store = await loadFixtureStore('2.0.0');
  expect(getArchivedRoster(store.getState().troop)).toHaveLength(1);

  await store.getState().undoEntry(store.getState().history.at(-1)?.id ?? 0);

  expect(getArchivedRoster(store.getState().troop)).toEqual([]);
});

test('the combined scout of the 2.0.0 database can be separated', async () => {
  const store = await loadFixtureStore('2.0.0');

  await store.getState().undoEntry(store.getState().history.at(-2)?.id ?? 0);

  const scouts = getFullRoster(store.getState().troop).map(({ scout }) => scout);
  expect(scouts.filter(({ lastName }) => lastName === 'Fern')).toMatchObject([
    { firstName: 'Nicholas', originals: null },
    { firstName: 'Nick', originals: null },
  ]);
});

function indexRecordsById(collections: object) {
  const rows = Object.values(collections).filter(Array.isArray).flat() as { id: string }[];
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}
