// Each directory of fixtures/ has a database and a backup of the same records, as written by that
// release. The files never change: every later version must open them.
import { readFileSync } from 'node:fs';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { isStepPending, STEP_NAMES } from '@/domain/awards/awardSteps';
import { listReversibleAwards } from '@/domain/awards/pendingAwards';
import { countRecords } from '@/domain/records/troop';
import { getFullRoster } from '@/domain/scouts/roster';
import { selectSnapshotRecords } from '@/domain/sharing/createSnapshot';
import { parseSnapshot, validateSnapshot } from '@/domain/sharing/validateSnapshot';
import type { TroopState } from '@/store/troopStore';
import { buildId } from './sharing/recordBuilders';
import { createPhoneWithTroop } from './sharing/shareTroop';
import { openTestConnection } from './testDatabase';
import { commitSnapshot, loadTestStore } from './testStore';

async function openDatabaseFixture(version: string): Promise<TroopState> {
  const connection = await openTestConnection(
    readFileSync(`test/fixtures/${version}/trailmark.db`),
  );
  return (await loadTestStore(connection)).getState();
}

async function restoreBackupFixture(version: string): Promise<TroopState> {
  const snapshot = parseSnapshot(readFileSync(`test/fixtures/${version}/backup.json`, 'utf8'));
  const store = await loadTestStore(await openTestConnection());
  await commitSnapshot(store, snapshot);
  return store.getState();
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the 1.0.0 %s', (_format, loadFixture) => {
  test('has every record with every field', async () => {
    const records = selectSnapshotRecords((await loadFixture('1.0.0')).troop, { type: 'troop' });
    const expectedRecords = JSON.parse(
      readFileSync('test/fixtures/1.0.0/backup.json', 'utf8')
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
  const share = JSON.parse(readFileSync('test/fixtures/1.0.0/backup.json', 'utf8')) as {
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

function indexRecordsById(collections: object) {
  const rows = Object.values(collections).filter(Array.isArray).flat() as { id: string }[];
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}
