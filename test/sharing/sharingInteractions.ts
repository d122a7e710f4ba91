import { screen } from '@testing-library/react-native';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { validateSnapshot } from '@/domain/sharing/validateSnapshot';
import { fillField, openTab, pressButton, selectScreenTab } from '../interactions';
import { buildPickedFile } from '../pickedFile';
import type { TestServices } from '../testServices';
import { getResultValue } from './getResultValue';

export async function openSettingsRow(title: string): Promise<void> {
  await openTab('Settings');
  await pressButton(new RegExp(`^${title},`));
}

/** Uploads `snapshot` as another phone would, and returns its code. */
export async function uploadSnapshot(services: TestServices, snapshot: Snapshot): Promise<string> {
  return getResultValue(await services.shareClient.createShare(snapshot)).code;
}

export async function enterShareCode(code: string): Promise<void> {
  await openSettingsRow('Share data');
  await selectScreenTab('Receive');
  await fillField('Share code', code);
  await pressButton('Continue');
}

/** Enters the code of a new share of `snapshot` and taps Merge. */
export async function mergeByCode(services: TestServices, snapshot: Snapshot): Promise<void> {
  await enterShareCode(await uploadSnapshot(services, snapshot));
  await pressButton('Merge');
}

export function getDisplayedCode(): string {
  const label = String(screen.getByLabelText(/^Share code:/).props['aria-label']);
  return label.replace(/^Share code:| /g, '');
}

/** Downloads the share whose code is on the screen, as another phone would. */
export async function downloadDisplayedShare({ shareClient }: TestServices): Promise<Snapshot> {
  return validateSnapshot(getResultValue(await shareClient.downloadShare(getDisplayedCode())));
}

export async function importFile({ files }: TestServices, text: string): Promise<void> {
  files.pickFile.mockResolvedValue(buildPickedFile('backup.json', text));
  await openSettingsRow('Import a file');
  await pressButton('Choose a file');
}

export function getSharedFileText({ files }: TestServices): string {
  return files.shareFile.mock.lastCall?.[0].text ?? '';
}
