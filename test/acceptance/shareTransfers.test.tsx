import { screen } from '@testing-library/react-native';
import { buildScout, NOW } from '../builders';
import { advanceTimers, fillField, getButton, pressButton, selectScreenTab } from '../interactions';
import { renderApp } from '../renderApp';
import { getResultValue } from '../sharing/getResultValue';
import { buildSnapshot } from '../sharing/recordBuilders';
import {
  enterShareCode,
  getDisplayedCode,
  openSettingsRow,
  uploadSnapshot,
} from '../sharing/sharingInteractions';

describe('an upload in progress', () => {
  async function startUpload() {
    const { shareClient } = (await renderApp({ scouts: [buildScout()] })).services;
    const createShare = jest.spyOn(shareClient, 'createShare');
    shareClient.stalledFraction = 0.42;
    await openSettingsRow('Share data');
    await pressButton('Get a code');
    return { shareClient, signal: createShare.mock.lastCall?.[1]?.signal };
  }

  test('shows its progress', async () => {
    await startUpload();

    expect(screen.getByRole('progressbar', { name: 'Sending' })).toHaveAccessibilityValue({
      now: 42,
    });
  });

  test('is aborted by leaving the screen', async () => {
    const { signal } = await startUpload();
    expect(signal?.aborted).toBe(false);

    await pressButton('Back');

    expect(signal?.aborted).toBe(true);
  });

  test('can be cancelled and started again', async () => {
    const { shareClient } = await startUpload();
    await pressButton('Cancel sending');
    shareClient.stalledFraction = null;

    await pressButton('Get a code');

    expect(getButton('Cancel share')).toBeOnTheScreen();
  });
});

describe('a download in progress', () => {
  async function startDownload() {
    const { services } = await renderApp();
    const code = await uploadSnapshot(services, buildSnapshot([buildScout()]));
    services.shareClient.stalledFraction = 0.42;
    await enterShareCode(code);
    await pressButton('Merge');
    return services.shareClient;
  }

  test('shows its progress', async () => {
    await startDownload();

    expect(screen.getByRole('progressbar', { name: 'Receiving' })).toHaveAccessibilityValue({
      now: 42,
    });
  });

  test('can be cancelled and started again', async () => {
    const shareClient = await startDownload();
    await pressButton('Cancel receiving');
    shareClient.stalledFraction = null;

    await pressButton('Merge');

    expect(screen.getByText('Merge complete')).toBeOnTheScreen();
  });
});

describe('a share that the relay reports as expired', () => {
  async function expireShare(ageMinutes: number) {
    const { shareClient, getNow } = (await renderApp({ scouts: [buildScout()] })).services;
    await openSettingsRow('Share data');
    await pressButton('Get a code');
    getNow.mockReturnValue(new Date(Date.parse(NOW) + ageMinutes * 60_000));
    const previewShare = jest.spyOn(shareClient, 'previewShare');
    previewShare.mockResolvedValue({ failure: 'expired' });
    await advanceTimers(2000);
    return previewShare;
  }

  test('becomes received when a running download is confirmed', async () => {
    const previewShare = await expireShare(10);
    expect(screen.getByText('This code expired')).toBeOnTheScreen();

    previewShare.mockResolvedValue({ failure: 'received' });
    await advanceTimers(10_000);

    expect(screen.getByText('The other phone received it')).toBeOnTheScreen();
  });

  test.each([1, 15])('is not polled again at the age of %i min', async (ageMinutes) => {
    const previewShare = await expireShare(ageMinutes);

    await advanceTimers(10_000);

    expect(previewShare).toHaveBeenCalledTimes(1);
  });
});

test('Delete all data deletes the share tokens', async () => {
  const { shareClient } = (await renderApp()).services;
  const { code } = getResultValue(await shareClient.createShare(buildSnapshot([]), {}));

  await openSettingsRow('Delete all data');
  await pressButton('Delete everything');

  expect(shareClient.isOwnCode(code)).toBe(false);
});

test('a phone refuses its own code', async () => {
  await renderApp({ scouts: [buildScout()] });
  await openSettingsRow('Share data');
  await pressButton('Get a code');
  const ownCode = getDisplayedCode();

  await selectScreenTab('Receive');
  await fillField('Share code', ownCode);
  await pressButton('Continue');

  expect(screen.getByText(/^That’s this phone’s own code/)).toBeOnTheScreen();
});
