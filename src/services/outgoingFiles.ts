import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deleteIfPresent, getCacheDirectory } from './fileCache';
import { hasErrorCode } from './nativeErrors';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

/** The directory picker rejects with these codes, on iOS and Android, when the user cancels. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  // The file stays in the cache, because the receiving app may read it after the sheet closes.
  const file = new File(getCacheDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, ...CANCELLATION_CODES)) return null;
    throw error;
  }
}

/** On iOS, `createFile` throws for a name that is taken. Android numbers such a name itself. */
function getAvailableName(directory: Directory, preferredName: string): string {
  if (Platform.OS !== 'ios') return preferredName;
  const { name: baseName, ext: extension } = Paths.parse(preferredName);
  let name = preferredName;
  for (let copyNumber = 1; new File(directory, name).exists; copyNumber++) {
    name = `${baseName}-${copyNumber}${extension}`;
  }
  return name;
}

export async function saveFile({ name, mimeType, text }: OutgoingFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;
  const file = directory.createFile(getAvailableName(directory, name), mimeType);
  try {
    file.write(text);
  } catch (error) {
    // A truncated file would look like a complete one.
    deleteIfPresent(file);
    throw error;
  }
  return true;
}
