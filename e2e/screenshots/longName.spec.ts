import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const FIRST_NAME = 'Maximiliana Josephine';
const LAST_NAME = 'Abernathy-Castillo';
const ROW_NAME = new RegExp(`^${FIRST_NAME} ${LAST_NAME},`);

test('a name of 40 characters', async ({ app }) => {
  await app.open({ sample: '2' });
  await app.openScout('Maya Okafor');
  await app.pressButton('Edit');
  await app.fillField('First name', FIRST_NAME);
  await app.fillField('Last name', LAST_NAME);
  await app.pressButton('Save');
  await captureScreen(app, 'long-name-detail');
  await app.page.getByRole('checkbox').first().click();
  await captureScreen(app, 'long-name-sheet');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.searchFor('');
  await captureScreen(app, 'long-name-list');

  await app.openTab('Troop');
  await captureScreen(app, 'long-name-family');

  await app.openTab('Reports');
  await app.pressButton(/^Individual report/);
  await app.pressButton(ROW_NAME);
  await captureScreen(app, 'long-name-report');

  await app.openTab('Badges');
  await app.searchFor('Welding');
  await app.pressButton(/^Welding,/);
  await app.pressButton('Run a class');
  await app.pressButton('Select all');
  await captureScreen(app, 'long-name-picker');
  await app.pressButton(/^Start a class/);
  await captureScreen(app, 'long-name-chart');
});
