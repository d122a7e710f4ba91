import { screen } from '@testing-library/react-native';
import { EMPTY_TROOP } from '@/domain/records/troop';
import { help } from '@/i18n/en/help';
import { PALETTES } from '@/theme';
import { buildScout } from '../builders';
import { fillField, getButton, openTab, pressButton, pressRadio } from '../interactions';
import { renderApp } from '../renderApp';
import { readStoredTroop } from '../testStore';

const maya = buildScout({
  lastName: 'Okafor',
  requirements: { 'scout.5': '2026-03-01' },
  badges: { cooking: '2026-05-02' },
});

async function openSettings() {
  const app = await renderApp({ scouts: [maya] });
  await openTab('Settings');
  return app;
}

test('acceptance check 10: the CSV export has a header and one row per completion', async () => {
  const { services } = await openSettings();

  await pressButton(/^Export CSV/);

  expect(services.files.shareFile.mock.lastCall?.[0].text.split('\r\n')).toEqual([
    '\uFEFFscout_id,first_name,last_name,item_type,item_id,item_name,date',
    `${maya.scout.id},Maya,Okafor,requirement,scout.5,Know the pocketknife safety rules,2026-03-01`,
    `${maya.scout.id},Maya,Okafor,badge,cooking,Cooking,2026-05-02`,
  ]);
});

test('an export shows its local date', async () => {
  await openSettings();

  await pressButton(/^Export CSV/);

  expect(getButton('Export CSV, File last made Jan 9, 2027')).toBeOnTheScreen();
});

test('the troop name becomes the title of the Troop tab', async () => {
  await openSettings();
  await pressButton(/^Troop name/);
  await fillField('Troop name', ' Troop 9 ');
  await pressButton('Save');
  await openTab('Troop');

  expect(screen.getByRole('heading', { name: 'Troop 9' })).toBeOnTheScreen();
});

test('the theme survives a restart', async () => {
  const { restartApp } = await openSettings();
  await pressRadio('Dark');

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Troop' })).toHaveStyle({ color: PALETTES.dark.text });
});

test('the chosen theme is applied to native dialogs', async () => {
  const { services } = await openSettings();

  await pressRadio('Dark');

  expect(services.setNativeTheme.mock.calls).toEqual([['system'], ['dark']]);
});

test.each([
  ['Delete everything', 'No scouts yet'],
  ['Cancel', 'Scouts by rank'],
])(
  'after "%s" in the delete dialog, the Troop tab shows "%s"',
  async (buttonName, expectedText) => {
    await openSettings();
    await pressButton(/^Delete all data/);
    await pressButton(buttonName);
    await openTab('Troop');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  ['Delete everything', 1],
  ['Cancel', 0],
])(
  '"%s" in the delete dialog clears cached files %i time(s)',
  async (buttonName, expectedCount) => {
    const { services } = await openSettings();
    await pressButton(/^Delete all data/);

    await pressButton(buttonName);

    expect(services.files.deleteCachedFiles).toHaveBeenCalledTimes(expectedCount);
  },
);

test('records are deleted even when a cached file cannot be', async () => {
  const { services, connection } = await openSettings();
  services.files.deleteCachedFiles.mockImplementation(() => {
    throw new Error('EACCES');
  });
  await pressButton(/^Delete all data/);

  await pressButton('Delete everything');

  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
});

test('About states the catalogue date', async () => {
  await openSettings();
  await pressButton('About');

  expect(screen.getByText('Requirements as of Jan 2, 2027')).toBeOnTheScreen();
});

test('Help shows every topic', async () => {
  await openSettings();
  await pressButton(/^Help/);

  for (const { title } of Object.values(help.topics))
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});
