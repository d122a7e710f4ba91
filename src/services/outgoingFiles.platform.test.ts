import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deleteCachedFiles } from './fileCache';
import { saveFile, shareFile } from './outgoingFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const backup = { name: 'backup.json', mimeType: 'application/json', text: '{}' };
const outputDirectory = new Directory(Paths.document, 'Backups');
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

beforeEach(() => {
  outputDirectory.create();
  pickDirectory.mockResolvedValue(outputDirectory);
});

afterEach(() => outputDirectory.delete());

test('saveFile writes to the picked directory', async () => {
  expect(await saveFile(backup)).toBe(true);
  expect(new File(outputDirectory, 'backup.json').textSync()).toBe('{}');
});

test('saveFile reports a cancel', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  pickDirectory.mockRejectedValue(Object.assign(new Error('Cancelled.'), { code }));

  expect(await saveFile(backup)).toBe(false);
});

test('a failed directory picker is not taken for a cancel', async () => {
  pickDirectory.mockRejectedValue(new Error('Unregistered launcher.'));

  await expect(saveFile(backup)).rejects.toThrow('Unregistered launcher.');
});

test('a failed write leaves no file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(saveFile(backup)).rejects.toThrow('ENOSPC');

  expect(outputDirectory.list()).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('a second save under the same name keeps both files', async () => {
    await saveFile(backup);

    await saveFile(backup);

    expect(outputDirectory.list().map(({ name }) => name)).toEqual([
      'backup.json',
      'backup-1.json',
    ]);
  });
}

test('deleteCachedFiles deletes a shared file', async () => {
  await shareFile(backup);
  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
  expect(sharedFile.exists).toBe(true);

  deleteCachedFiles();

  expect(sharedFile.exists).toBe(false);
});

test('deleteCachedFiles keeps a saved file', async () => {
  await saveFile(backup);

  deleteCachedFiles();

  expect(outputDirectory.list()).toHaveLength(1);
});
