import { captureScreen } from '../support/captureScreen';
import {
  createShareCode,
  enterShareCode,
  openSettingsRow,
  startDownload,
  test,
  waitForPartialProgress,
} from '../support/relayFixtures';

test('an upload in progress', async ({ app, slowRelay }) => {
  await app.open({ relay: slowRelay.url, sample: '100' });
  await openSettingsRow(app, 'Share data');
  await app.pressButton('Get a code');
  await waitForPartialProgress(app);
  await captureScreen(app, 'share-sending');
});

test('a phone’s own code, and a download that is cut off', async ({
  app,
  otherApp,
  relay,
  slowRelay,
}) => {
  await app.open({ relay, sample: '100' });
  await openSettingsRow(app, 'Share data');
  const code = await createShareCode(app);
  await enterShareCode(app, code);
  await captureScreen(app, 'share-own-code');

  await startDownload(otherApp, slowRelay.url, code);
  await waitForPartialProgress(otherApp);
  await captureScreen(otherApp, 'share-receiving');
  slowRelay.dropConnections();
  await otherApp.page.getByRole('alert').waitFor();
  await captureScreen(otherApp, 'share-receiving-failed');
});
