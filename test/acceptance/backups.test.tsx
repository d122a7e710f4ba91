import { screen } from '@testing-library/react-native';
import { reviseRecord } from '@/domain/records/edits';
import { EMPTY_TROOP } from '@/domain/records/troop';
import { buildScout, buildTroop, NOW } from '../builders';
import { getButton, openTab, pressButton, pressRadio, queryButton } from '../interactions';
import { buildPickedFile } from '../pickedFile';
import { renderApp } from '../renderApp';
import { buildCampout, buildCompleteScout, buildSnapshot } from '../sharing/recordBuilders';
import { getSharedFileText, importFile, openSettingsRow } from '../sharing/sharingInteractions';
import { readStoredTroop } from '../testStore';

const activity = buildCampout();
const activities = [activity];
const scouts = [
  buildCompleteScout(activity.id, { lastName: 'Okafor' }),
  buildScout({ firstName: 'Luis' }),
  buildScout({ firstName: 'Ben', archivedOn: '2026-05-01' }),
];
const snapshot = buildSnapshot(scouts, activities);

describe('Back up', () => {
  const NO_BACKUP_LABEL = 'Back up, Save one file that sets up a new phone';

  async function openBackupSheet() {
    const { services } = await renderApp({ scouts, activities });
    await openSettingsRow('Back up');
    return services.files;
  }

  test('saves a dated file and records the date', async () => {
    const files = await openBackupSheet();

    await pressButton('Save to a folder');

    expect(files.saveFile.mock.lastCall?.[0].name).toBe('trailmark-backup-2027-01-09.json');
    expect(getButton('Back up, Last backup Jan 9, 2027')).toBeOnTheScreen();
  });

  test('records no date when the directory picker is canceled', async () => {
    const files = await openBackupSheet();
    files.saveFile.mockResolvedValue(false);

    await pressButton('Save to a folder');

    expect(getButton(NO_BACKUP_LABEL)).toBeOnTheScreen();
  });

  test('reports a failed save and records no date', async () => {
    const files = await openBackupSheet();
    files.saveFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Save to a folder');
    await pressButton('OK');

    expect(getButton(NO_BACKUP_LABEL)).toBeOnTheScreen();
  });

  test('records no date for the share sheet, whose outcome is unknown', async () => {
    const files = await openBackupSheet();

    await pressButton('Send with another app');

    expect(files.shareFile).toHaveBeenCalledTimes(1);
    expect(getButton(NO_BACKUP_LABEL)).toBeOnTheScreen();
  });
});

test('a backup restores every record and the troop name on a new phone', async () => {
  const oldPhone = await renderApp({ scouts, activities, settings: { troopName: 'Troop 214' } });
  await openSettingsRow('Back up');
  await pressButton('Send with another app');
  screen.unmount();
  const { services, connection } = await renderApp();

  await importFile(services, getSharedFileText(oldPhone.services));
  await pressButton('Merge');
  await pressButton('Done');

  expect(await readStoredTroop(connection)).toEqual(buildTroop(scouts, activities));
  expect(getButton('Troop name, Troop 214')).toBeOnTheScreen();
});

test('Undo reverses a merge', async () => {
  const { services, connection } = await renderApp();
  await importFile(services, JSON.stringify(snapshot));
  await pressButton('Merge');

  await pressButton('Undo');

  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
});

test('an empty phone offers no backup', async () => {
  await renderApp();

  await openTab('Settings');

  expect(queryButton(/^Back up,/)).toBeNull();
});

test('a backup that could not be restored is not saved', async () => {
  const { services, connection, restartApp } = await renderApp({ scouts, activities });
  await connection.execute("UPDATE scouts SET first_name = ''", []);
  await restartApp();
  await openSettingsRow('Back up');

  await pressButton('Save to a folder');

  expect(services.files.saveFile).not.toHaveBeenCalled();
});

test('Restore a backup restores the chosen file', async () => {
  const { services, connection } = await renderApp();
  services.files.pickFile.mockResolvedValue(
    buildPickedFile('backup.json', JSON.stringify(snapshot)),
  );
  await openSettingsRow('Restore a backup');

  await pressButton('Choose a backup');
  await pressButton('Merge');

  expect(await readStoredTroop(connection)).toEqual(buildTroop(scouts, activities));
});

describe('scouts deleted since the file was made', () => {
  async function openReview() {
    const deletedScouts = scouts.map((records) => ({
      ...records,
      scout: reviseRecord('scouts', records.scout, { deleted: true }, NOW),
    }));
    const { services } = await renderApp({ scouts: deletedScouts, activities });
    await importFile(services, JSON.stringify(snapshot));
    await pressButton('Merge');
  }

  test('only the chosen ones are restored, with profile and records', async () => {
    await openReview();

    await pressRadio(/^Maya Okafor,.*Restore$/);
    await pressButton('Merge');
    await pressButton('Done');
    await openTab('Scouts');

    expect(getButton(/^Maya Okafor,.*1 badge$/)).toBeOnTheScreen();
    expect(queryButton(/^Luis,/)).toBeNull();
  });

  test('they can all stay deleted', async () => {
    await openReview();

    await pressButton('Merge');
    await pressButton('Done');
    await openTab('Scouts');

    expect(screen.getByText('No scouts yet')).toBeOnTheScreen();
  });
});

test.each([
  ['These records are damaged', JSON.stringify(snapshot).slice(0, -100)],
  ['These aren’t Trailmark records', '{"type":"FeatureCollection"}'],
  ['Update Trailmark to open these records', JSON.stringify({ ...snapshot, formatVersion: 3 })],
])('a file that is refused with "%s" changes nothing', async (expectedMessage, text) => {
  const { services, connection } = await renderApp();

  await importFile(services, text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
});
