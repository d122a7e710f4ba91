import { fireEvent, screen } from '@testing-library/react-native';
import { EMPTY_TROOP } from '@/domain/records/troop';
import { readFixture } from '../imports/csvText';
import { createPickedFile, openFile } from '../imports/openFile';
import { advanceTimers, getButton, pressButton, queryButton } from '../interactions';
import { readStoredTroop } from '../testStore';

test('canceling while the file is read returns to the start', async () => {
  const readText = () =>
    new Promise<string>((resolve) => setTimeout(resolve, 1000, readFixture('summer_camp.csv')));
  await openFile({ ...createPickedFile('summer_camp.csv'), readText });
  expect(screen.getByRole('progressbar', { name: 'Reading the file' })).toBeOnTheScreen();

  await pressButton('Cancel');
  expect(getButton('Choose a file')).toBeOnTheScreen();
  await advanceTimers(1000);

  expect(queryButton('Import')).toBeNull();
});

test('canceling during the transaction writes nothing', async () => {
  const { connection } = await openFile(createPickedFile('summer_camp.csv'));
  const { execute } = connection;
  const executeSpy = jest
    .spyOn(connection, 'execute')
    .mockImplementation(async (sql, parameters) => {
      if (sql.startsWith('insert')) await new Promise((resolve) => setTimeout(resolve, 200));
      return execute(sql, parameters);
    });
  await pressButton('Import');
  expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();

  await pressButton('Cancel');
  executeSpy.mockRestore();

  expect(screen.getByText('Import canceled. Nothing was changed.')).toBeOnTheScreen();
  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
});

test('leaving the screen cancels the import', async () => {
  const { connection } = await openFile(createPickedFile('summer_camp.csv'));

  fireEvent.press(getButton('Import'));
  await pressButton('Back');

  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
});

test('a write that fails partway changes nothing', async () => {
  const { connection } = await openFile(createPickedFile('summer_camp.csv'));
  connection.failStatements(/^insert into "badges_earned"/);

  await pressButton('Import');

  expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
});

test.each([
  [{ name: 'IMG_0142.JPG' }, 'This is a photo'],
  [{ byteCount: 150_000_000 }, 'This file is too large'],
])('a file with %j is refused before it is read', async (fields, expectedTitle) => {
  const file = { ...createPickedFile('summer_camp.csv'), ...fields };

  await openFile(file);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(file.readText).not.toHaveBeenCalled();
});

test.each([
  ['has a garbled name', {}],
  ['cannot be decoded', { readText: () => Promise.reject(new Error('Invalid encoding.')) }],
])('a file that %s gets the "CSV UTF-8" message', async (_description, fields) => {
  await openFile({ ...createPickedFile('not_utf8.csv'), ...fields });

  expect(screen.getByText(/^Names would come out garbled.*“CSV UTF-8”/)).toBeOnTheScreen();
});
