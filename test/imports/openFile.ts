import type { ScoutRecords } from '@/domain/records/troop';
import type { PickedFile } from '@/services/files';
import { openTab, pressButton } from '../interactions';
import { buildPickedFile } from '../pickedFile';
import { renderApp } from '../renderApp';
import { readFixture } from './csvText';

export function createPickedFile(name: string, text = readFixture(name)): PickedFile {
  return buildPickedFile(name, text);
}

/** Picks `file` from the empty Troop tab, or from Settings when the app has `scouts`. */
export async function openFile(file: PickedFile | null, scouts?: ScoutRecords[]) {
  const app = await renderApp({ scouts });
  app.services.files.pickFile.mockResolvedValue(file);
  if (scouts) await openTab('Settings');
  await pressButton(/^Import a file/);
  await pressButton('Choose a file');
  return app;
}
