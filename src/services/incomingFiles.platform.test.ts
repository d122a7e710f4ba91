import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { deleteCachedFiles, getCacheDirectory } from './fileCache';
import { openFile, pickFile, subscribeToOpenedFiles } from './incomingFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));

const TEXT = 'First Name\nZoë';

function writeFile(...pathSegments: ConstructorParameters<typeof File>): File {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write(TEXT);
  return file;
}

function mockPickerResult({ uri }: File) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'Roster.csv', lastModified: 0 }],
  });
}

afterEach(deleteCachedFiles);

test('a picked file has its display name, size, bytes and text', async () => {
  mockPickerResult(writeFile(Paths.document, '7'));

  const file = await pickFile();

  expect(file).toMatchObject({ name: 'Roster.csv', byteCount: 15 });
  expect([...((await file?.readBytes()) ?? [])]).toEqual([...Buffer.from(TEXT)]);
  expect(await file?.readText()).toBe(TEXT);
});

test('the picker makes no copy in the cache', async () => {
  mockPickerResult(writeFile(Paths.document, '7'));

  await pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('a canceled picker returns no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile()).toBeNull();
});

test('a failed picker is not taken for a cancel', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('No activity.'));

  await expect(pickFile()).rejects.toThrow('No activity.');
});

describe('opened files', () => {
  const fileUri = Platform.OS === 'ios' ? 'file:///Documents/Inbox/a.csv' : 'content://mail/7';
  const onOpen = jest.fn();

  async function launchWithUrl(url: string | null) {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
    subscribeToOpenedFiles(onOpen);
    await jest.runAllTimersAsync();
  }

  test('the file that launched the app is reported', async () => {
    await launchWithUrl(fileUri);

    expect(onOpen.mock.calls).toEqual([[fileUri]]);
  });

  test('a file opened while the app runs is reported', async () => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    await launchWithUrl(null);

    addEventListener.mock.lastCall?.[1]({ url: fileUri });

    expect(onOpen.mock.calls).toEqual([[fileUri]]);
  });

  test('a URL that is not a file is ignored', async () => {
    await launchWithUrl('exp://localhost:8081');

    expect(onOpen).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  const writePickerCopy = () =>
    writeFile(Paths.document.parentDirectory, 'tmp', 'app.trailmark.mobile-Inbox', 'Roster.csv');
  const writeOpenedCopy = () => writeFile(Paths.document, 'Inbox', 'Troop roster.csv');

  test("deleteCopy deletes the picker's copy", async () => {
    const copy = writePickerCopy();
    mockPickerResult(copy);

    (await pickFile())?.deleteCopy();

    expect(copy.exists).toBe(false);
  });

  test('deleteCopy deletes the copy of an opened file', async () => {
    const copy = writeOpenedCopy();

    (await openFile(copy.uri)).deleteCopy();

    expect(copy.exists).toBe(false);
  });

  test('the name of an opened file is decoded', async () => {
    expect((await openFile(writeOpenedCopy().uri)).name).toBe('Troop roster.csv');
  });

  test("deleteCopy keeps a file in an inbox outside the app's container", async () => {
    const original = writeFile('file:///iCloud/Documents/Inbox/Roster.csv');

    (await openFile(original.uri)).deleteCopy();

    expect(original.exists).toBe(true);
  });

  test('deleteCachedFiles deletes copies that were never read', () => {
    const copies = [writePickerCopy(), writeOpenedCopy()];

    deleteCachedFiles();

    expect(copies.map(({ exists }) => exists)).toEqual([false, false]);
  });
} else {
  const writeOriginal = () => writeFile('content://downloads/document/7');

  test('deleteCopy keeps the original that the picker returns', async () => {
    const original = writeOriginal();
    mockPickerResult(original);

    (await pickFile())?.deleteCopy();

    expect(original.exists).toBe(true);
  });

  test('deleteCopy deletes the copy of an opened file and keeps the original', async () => {
    const original = writeOriginal();
    const file = await openFile(original.uri);
    expect(getCacheDirectory().list()).toHaveLength(1);

    file.deleteCopy();

    expect(getCacheDirectory().list()).toEqual([]);
    expect(original.exists).toBe(true);
  });

  test('a failed copy leaves nothing in the cache', async () => {
    await expect(openFile('content://mail/missing')).rejects.toThrow();

    expect(getCacheDirectory().list()).toEqual([]);
  });
}
