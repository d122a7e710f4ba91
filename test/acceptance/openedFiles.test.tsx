import { act, screen } from '@testing-library/react-native';
import { EMPTY_TROOP } from '@/domain/records/troop';
import { getFullRoster } from '@/domain/scouts/roster';
import type { PickedFile } from '@/services/files';
import { buildScout } from '../builders';
import { advanceTimers, fillField, getButton, pressButton, queryButton } from '../interactions';
import { buildPickedFile } from '../pickedFile';
import { renderApp } from '../renderApp';
import { buildSnapshot } from '../sharing/recordBuilders';
import { mergeByCode, openSettingsRow } from '../sharing/sharingInteractions';
import type { TestServices } from '../testServices';
import { readStoredTroop } from '../testStore';

const FILE_URI = 'content://mail/attachments/7';

const buildRosterFile = () => buildPickedFile('roster.csv', 'First Name,Last Name\nMaya,Okafor');

async function emitOpenedFile({ files }: TestServices) {
  act(() => files.subscribeToOpenedFiles.mock.lastCall?.[0](FILE_URI));
  await advanceTimers();
}

async function openFromAnotherApp(services: TestServices, file: PickedFile = buildRosterFile()) {
  services.files.openFile.mockResolvedValue(file);
  await emitOpenedFile(services);
}

test('a file that launches the app opens its preview and stores nothing', async () => {
  const { services, connection } = await renderApp({
    configureServices({ files }) {
      files.openFile.mockResolvedValue(buildRosterFile());
      files.subscribeToOpenedFiles.mockImplementation((onOpen) => {
        onOpen(FILE_URI);
        return jest.fn();
      });
    },
  });
  await advanceTimers();

  expect(services.files.openFile.mock.calls).toEqual([[FILE_URI]]);
  expect(getButton('Import')).toBeOnTheScreen();
  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
});

test('a backup opened while the app runs opens the merge preview', async () => {
  const { services } = await renderApp();
  const text = JSON.stringify(buildSnapshot([buildScout()]));

  await openFromAnotherApp(services, buildPickedFile('backup.json', text));
  await advanceTimers();

  expect(getButton(/^Merge/)).toBeOnTheScreen();
});

test('a file imported while a review is open survives the merge', async () => {
  const ben = buildScout({ firstName: 'Ben' });
  const { services, connection } = await renderApp({ scouts: [ben] });
  await mergeByCode(services, buildSnapshot([ben, buildScout({ firstName: 'Ada' })]));
  await openFromAnotherApp(services);
  for (const label of ['Import', 'Done']) await pressButton(label);

  await pressButton('Merge');

  const roster = getFullRoster(await readStoredTroop(connection));
  expect(roster.map(({ scout }) => scout.firstName).sort()).toEqual(['Ada', 'Ben', 'Maya']);
});

test('the same file can be opened a second time', async () => {
  const { services } = await renderApp();
  await openFromAnotherApp(services);
  await pressButton('Back');

  await openFromAnotherApp(services);

  expect(getButton('Import')).toBeOnTheScreen();
});

test('a form that an opened file interrupts keeps its text', async () => {
  const { services } = await renderApp();
  await pressButton('Add scout');
  await fillField(/^First name/, 'Luis');

  await openFromAnotherApp(services);
  await pressButton('Back');

  expect(screen.getByDisplayValue('Luis')).toBeOnTheScreen();
});

test('an opened file cancels an open dialog', async () => {
  const { services } = await renderApp();
  await openSettingsRow('Delete all data');

  await openFromAnotherApp(services);

  expect(queryButton('Delete everything')).toBeNull();
  expect(services.files.deleteCachedFiles).not.toHaveBeenCalled();
});

test('an opened file closes an open sheet', async () => {
  const { services } = await renderApp({ scouts: [buildScout({ firstName: 'Luis' })] });
  await openSettingsRow('Back up');
  expect(getButton('Save to a folder')).toBeOnTheScreen();

  await openFromAnotherApp(services);

  expect(queryButton('Save to a folder')).toBeNull();
  expect(getButton('Import')).toBeOnTheScreen();
});

test.each([
  ['accepted', {}],
  ['refused unread', { byteCount: 150_000_000 }],
  ['undecodable', { readText: () => Promise.reject(new Error('Invalid encoding.')) }],
])('the copy of a file that is %s is deleted', async (_description, fields) => {
  const { services } = await renderApp();
  const file = { ...buildRosterFile(), ...fields };

  await openFromAnotherApp(services, file);

  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

test('a file whose bytes cannot be read is not reported as an encoding error', async () => {
  const { services } = await renderApp();
  const rejectRead = () => Promise.reject(new Error('ENOENT'));

  await openFromAnotherApp(services, {
    ...buildRosterFile(),
    readText: rejectRead,
    readBytes: rejectRead,
  });

  expect(screen.getByText('This file didn’t open')).toBeOnTheScreen();
});

test('a URI that the other app no longer serves is explained', async () => {
  const { services } = await renderApp();
  services.files.openFile.mockRejectedValue(new Error('SecurityException'));

  await emitOpenedFile(services);

  expect(screen.getByText('This file didn’t open')).toBeOnTheScreen();
});
