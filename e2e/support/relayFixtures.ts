import { readFile } from 'node:fs/promises';
import type { RelaySettings } from '../../dev/relay/settings';
import { startTemporaryRelay } from '../../dev/relay/temporaryRelay';
import { startThrottledProxy, type ThrottledProxy } from '../../dev/relay/throttledProxy';
import { AppPage } from './AppPage';
import { test as baseTest } from './fixtures';

const SLOW_BITS_PER_SECOND = 150_000;

/**
 * Adds the URL of a real relay for each worker, a slow connection to it, and a second phone with a
 * browser context of its own.
 */
export const test = baseTest.extend<
  { otherApp: AppPage; slowRelay: ThrottledProxy },
  { relay: string; relaySettings: RelaySettings }
>({
  relaySettings: [{}, { scope: 'worker', option: true }],
  relay: [
    async ({ relaySettings }, provideFixture) => {
      const { url, stop } = await startTemporaryRelay({ settings: relaySettings });
      await provideFixture(url);
      await stop();
    },
    { scope: 'worker' },
  ],
  slowRelay: async ({ relay }, provideFixture) => {
    const proxy = await startThrottledProxy(relay, SLOW_BITS_PER_SECOND);
    await provideFixture(proxy);
    proxy.stop();
  },
  otherApp: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(new AppPage(await context.newPage()));
    await context.close();
  },
});

export async function openSettingsRow(app: AppPage, title: string): Promise<void> {
  await app.openTab('Settings');
  await app.pressButton(new RegExp(`^${title},`));
}

export async function selectScouts(app: AppPage, names: string[]): Promise<void> {
  await app.page.getByRole('radio', { name: 'Chosen scouts' }).click();
  for (const name of names) {
    await app.searchFor(name);
    await app.getCheckbox(new RegExp(`^${name},`)).click();
  }
}

/** Taps "Get a code" and returns the code that appears. */
export async function createShareCode(app: AppPage): Promise<string> {
  await app.pressButton('Get a code');
  return (await app.page.getByRole('group', { name: /^Share code:/ }).textContent()) ?? '';
}

export async function enterShareCode(app: AppPage, code: string): Promise<void> {
  await app.selectScreenTab('Receive');
  await app.fillField('Share code', code);
  await app.pressButton('Continue');
}

/** Opens an empty phone on `relay`, enters `code` and taps Merge. */
export async function startDownload(app: AppPage, relay: string, code: string): Promise<void> {
  await app.open({ relay });
  await app.pressButton('Enter a share code');
  await enterShareCode(app, code);
  await app.pressButton('Merge');
}

/** Waits until a transfer shows from 20% to 99%. */
export async function waitForPartialProgress(app: AppPage): Promise<void> {
  await app.page
    .getByText(/^[2-9]\d%$/)
    .filter({ visible: true })
    .waitFor();
}

export async function createBackup(app: AppPage): Promise<Buffer> {
  const download = app.page.waitForEvent('download');
  await openSettingsRow(app, 'Back up');
  await app.pressButton('Save to a folder');
  return readFile(await (await download).path());
}

export async function importSnapshotFile(app: AppPage, buffer: Buffer): Promise<void> {
  await openSettingsRow(app, 'Import a file');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

export async function deleteScout(app: AppPage, name: string): Promise<void> {
  await app.openScout(name);
  await app.pressButton(/^Edit/);
  await app.pressButton('Delete scout');
  await app.pressButton('Delete');
  await app.getText(`${name} deleted`).waitFor();
}
