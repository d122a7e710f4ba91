import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { expect } from '../support/fixtures';
import { createShareCode, enterShareCode, openSettingsRow, test } from '../support/relayFixtures';

/** Ends on the receiver's review. */
async function sendTroop(sender: AppPage, receiver: AppPage, relay: string): Promise<void> {
  for (const app of [sender, receiver]) {
    await app.open({ relay });
    await openSettingsRow(app, 'Share data');
  }
  await enterShareCode(receiver, await createShareCode(sender));
  await receiver.pressButton('Merge');
}

async function confirmReview(app: AppPage): Promise<void> {
  await app.getHeading('Review changes').waitFor();
  await app.pressButton('Merge');
  await app.getButton('Done').waitFor();
}

async function writeNote(app: AppPage, name: string, note: string): Promise<void> {
  await app.openScout(name);
  await app.pressButton(/^Edit/);
  await app.fillField('Notes', note);
  await app.pressButton('Save');
  await app.getButton('Add badge').waitFor();
}

test('undoing a shared combination of two scouts', async ({ app, otherApp, relay }) => {
  test.slow();
  await app.open({ relay });
  await app.addScout('Maya');
  await app.open({ relay });
  await app.openTab('Scouts');
  await app.addScout('Luis');
  await sendTroop(app, otherApp, relay);
  await otherApp.pressButton('Done');
  await writeNote(otherApp, 'Maya', 'Peanut allergy');
  await otherApp.open({ relay });
  await writeNote(otherApp, 'Luis', 'Inhaler');
  await app.open({ relay });
  await openSettingsRow(app, 'Combine duplicates');
  await app.pressButton(/^Choose two scouts/);
  for (const name of [/^Maya/, /^Luis/]) await app.getCheckbox(name).click();
  await app.pressButton('Next: review');
  await app.pressButton('Combine');
  await app.getText(/combined$/).waitFor();

  await sendTroop(otherApp, app, relay);
  await confirmReview(app);
  await sendTroop(app, otherApp, relay);
  await otherApp.page.getByRole('radio', { name: /Combine$/ }).click();
  await captureScreen(otherApp, 'review-combined');
  await confirmReview(otherApp);

  await app.open({ relay });
  await openSettingsRow(app, 'History');
  await app.pressButton(/^Undo: Combined/);
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Undo' }).click();
  await app.getText('Undone').first().waitFor();
  await sendTroop(app, otherApp, relay);
  await otherApp.getHeading('Review changes').waitFor();
  await captureScreen(otherApp, 'review-separated');
  await confirmReview(otherApp);
  await captureScreen(otherApp, 'review-separated-result');

  for (const phone of [app, otherApp]) {
    for (const [name, note] of Object.entries({ Maya: 'Peanut allergy', Luis: 'Inhaler' })) {
      await phone.open({ relay });
      await phone.openScout(name);
      await phone.pressButton(/^Edit/);
      await expect(phone.page.getByRole('textbox', { name: 'Notes' })).toHaveValue(note);
    }
  }
});
