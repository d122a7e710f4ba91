import { expect } from '@playwright/test';
import {
  createShareCode,
  openSettingsRow,
  startDownload,
  test,
  waitForPartialProgress,
} from '../support/relayFixtures';

test('a download that is cut off succeeds after a restart, and only then is the sender told', async ({
  app,
  otherApp,
  relay,
  slowRelay,
}) => {
  await app.open({ relay, sample: '40' });
  await openSettingsRow(app, 'Share data');
  const code = await createShareCode(app);

  await startDownload(otherApp, slowRelay.url, code);
  await waitForPartialProgress(otherApp);
  slowRelay.dropConnections();
  await expect(otherApp.getText('Trailmark couldn’t get through')).toBeVisible();
  expect((await app.page.waitForResponse(/\/preview$/)).ok()).toBe(true);

  await startDownload(otherApp, relay, code);

  await expect(otherApp.getText('43 scouts changed on this phone.')).toBeVisible();
  await expect(app.getText('The other phone received it')).toBeVisible();
});
