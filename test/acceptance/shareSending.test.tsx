import { screen } from '@testing-library/react-native';
import { parseSnapshot } from '@/domain/sharing/validateSnapshot';
import { buildScout, NOW } from '../builders';
import {
  advanceTimers,
  getButton,
  pressButton,
  pressCheckbox,
  pressRadio,
  queryButton,
  selectScreenTab,
} from '../interactions';
import { renderApp } from '../renderApp';
import {
  downloadDisplayedShare,
  getDisplayedCode,
  getSharedFileText,
  openSettingsRow,
} from '../sharing/sharingInteractions';

const POLL_INTERVAL_MS = 2100;
const [maya, luis] = [buildScout(), buildScout({ firstName: 'Luis', archivedOn: '2026-05-01' })];

async function openSendTab() {
  const { services } = await renderApp({ scouts: [maya, luis] });
  await openSettingsRow('Share data');
  return services;
}

async function openShare() {
  const services = await openSendTab();
  await pressButton('Get a code');
  return { services, shareClient: services.shareClient, code: getDisplayedCode() };
}

describe('choosing what to send', () => {
  test('the whole troop includes archived scouts', async () => {
    const { services } = await openShare();

    expect((await downloadDisplayedShare(services)).scouts).toEqual([maya.scout, luis.scout]);
  });

  test('only the chosen scouts are sent', async () => {
    const services = await openSendTab();
    await pressRadio('Chosen scouts');
    expect(getButton('Get a code')).toBeDisabled();

    await pressCheckbox(/^Maya,/);
    await pressButton('Get a code');

    expect((await downloadDisplayedShare(services)).scouts).toEqual([maya.scout]);
  });

  test('a file holds the chosen scouts and needs no network', async () => {
    const services = await openSendTab();
    services.shareClient.requestFailure = 'offline';
    await pressRadio('Chosen scouts');
    await pressCheckbox(/^Luis,/);

    await pressButton('Send a file');

    expect(parseSnapshot(getSharedFileText(services)).scouts).toEqual([luis.scout]);
  });

  test('a file is plain text, which Bluetooth accepts', async () => {
    const { files } = await openSendTab();

    await pressButton('Send a file');

    expect(files.shareFile.mock.lastCall?.[0]).toMatchObject({
      name: 'trailmark-share-2027-01-09.txt',
      mimeType: 'text/plain',
    });
  });

  test('a build without a relay offers only the file', async () => {
    await renderApp({
      scouts: [maya],
      configureServices: (services) => Object.assign(services, { shareClient: null }),
    });
    await openSettingsRow('Share data');

    expect(screen.getByText('Share codes aren’t available')).toBeOnTheScreen();
    expect(getButton('Send a file')).toBeEnabled();
    expect(queryButton('Get a code')).toBeNull();
  });

  test.each([
    ['offline', 'Connect to Wi‑Fi to share'],
    ['unreachable', 'Trailmark couldn’t get through'],
    ['timeout', 'That took too long'],
    ['tooLarge', 'That’s too much for one code'],
    ['rateLimited', 'Too many tries'],
    ['serverError', 'Sharing isn’t working right now'],
  ] as const)('the upload failure %s shows "%s"', async (failure, expectedMessage) => {
    const { shareClient } = await openSendTab();
    shareClient.requestFailure = failure;

    await pressButton('Get a code');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('an open share', () => {
  test('the countdown follows the relay when the clock of the phone jumps', async () => {
    const { services, shareClient } = await openShare();
    expect(screen.getByText('Works once · expires in 10:00')).toBeOnTheScreen();

    shareClient.nowMs += 84_000;
    services.getNow.mockReturnValue(new Date(Date.parse(NOW) + 3_600_000));
    await advanceTimers(POLL_INTERVAL_MS);

    expect(screen.getByText('Works once · expires in 8:36')).toBeOnTheScreen();
  });

  test('the sender learns of the receipt, even after a failed poll', async () => {
    const { shareClient, code } = await openShare();
    shareClient.requestFailure = 'offline';
    await advanceTimers(POLL_INTERVAL_MS);
    expect(screen.getByText('Can’t check whether it was received')).toBeOnTheScreen();

    shareClient.requestFailure = null;
    await shareClient.downloadShare(code);
    await advanceTimers(POLL_INTERVAL_MS);

    expect(screen.getByText('The other phone received it')).toBeOnTheScreen();
  });

  test('an expired code can be replaced', async () => {
    const { shareClient, code } = await openShare();
    shareClient.nowMs += 600_000;
    await advanceTimers(POLL_INTERVAL_MS);
    expect(screen.getByText('This code expired')).toBeOnTheScreen();

    await pressButton('Get a new code');

    expect(getDisplayedCode()).not.toBe(code);
  });

  test('the code survives a visit to the Receive tab', async () => {
    const { code } = await openShare();

    await selectScreenTab('Receive');
    await selectScreenTab('Send');

    expect(getDisplayedCode()).toBe(code);
  });

  test('Cancel share closes the share on the relay', async () => {
    const { shareClient, code } = await openShare();

    await pressButton('Cancel share');

    expect(await shareClient.previewShare(code)).toEqual({ failure: 'cancelled' });
    expect(screen.getByText('Share canceled. The code no longer works.')).toBeOnTheScreen();
  });

  test('a cancellation after the download reports the receipt', async () => {
    const { shareClient, code } = await openShare();
    await shareClient.downloadShare(code);

    await pressButton('Cancel share');

    expect(screen.getByText('The other phone received it')).toBeOnTheScreen();
  });

  test('a failed cancellation says that the code still works', async () => {
    const { shareClient, code } = await openShare();
    shareClient.requestFailure = 'offline';

    await pressButton('Cancel share');

    expect(screen.getByText('The share wasn’t canceled')).toBeOnTheScreen();
    await pressButton('OK');
    expect(getDisplayedCode()).toBe(code);
  });

  test('leaving the screen asks first and then cancels the share', async () => {
    const { shareClient, code } = await openShare();
    await pressButton('Back');
    expect((await shareClient.previewShare(code)).failure).toBeNull();

    await pressButton('Cancel share');

    expect(await shareClient.previewShare(code)).toEqual({ failure: 'cancelled' });
    expect(getButton(/^Share data,/)).toBeOnTheScreen();
  });
});
