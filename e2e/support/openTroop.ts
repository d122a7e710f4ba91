import type { ScoutRecords } from '@/domain/records/troop';
import { DEFAULT_SETTINGS } from '@/domain/records/types';
import { createSnapshot } from '@/domain/sharing/createSnapshot';
import { buildTroop, NOW } from '@test/builders';
import { chooseBrowserFile } from '@test/imports/browserFileChooser';
import type { AppPage } from './AppPage';

/** Opens the empty app and restores a backup of `scouts`. */
export async function openTroop(app: AppPage, scouts: readonly ScoutRecords[]): Promise<void> {
  const settings = { ...DEFAULT_SETTINGS, troopName: 'Troop 214' };
  const backup = createSnapshot(buildTroop(scouts), settings, { type: 'backup' }, NOW);
  await app.open();
  await app.pressButton('Import a file');
  await chooseBrowserFile(app, 'backup.json', JSON.stringify(backup));
  await app.pressButton('Merge');
  await app.pressButton('Done');
}
