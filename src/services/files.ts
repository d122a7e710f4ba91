import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { MAX_FILE_BYTE_COUNT } from '@/domain/imports/fileChecks';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText: () => Promise<string>;
}

export interface FileService {
  /** Opens the system share sheet. It also resolves when the user cancels. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the cached copies of shared and picked files, which contain scouts' records. */
  deleteCachedFiles: () => void;
}

const getCacheDirectory = () => new Directory(Paths.cache, 'files');

/** Writes `file` to the cache directory and returns its URI. */
export function writeOutgoingFile({ name, text }: OutgoingFile): string {
  const file = new File(getCacheDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file.uri;
}

/** The `name` of an Android content URI is a document id; a copy has the name that the user sees. */
async function copyToCache(file: File): Promise<File> {
  const directory = new Directory(getCacheDirectory(), 'picked');
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  await file.copy(directory);
  return directory.list().find((entry) => entry instanceof File) ?? file;
}

export const deviceFiles: FileService = {
  async shareFile(file) {
    await shareAsync(writeOutgoingFile(file), { mimeType: file.mimeType });
  },

  async pickFile() {
    // Providers report inconsistent MIME types for CSV files, so the picker accepts every type.
    const { canceled, result } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (canceled) return null;
    // An oversized file is refused by its size, so it is not copied.
    const file = result.size > MAX_FILE_BYTE_COUNT ? result : await copyToCache(result);
    return { name: file.name, byteCount: file.size, readText: () => file.text() };
  },

  deleteCachedFiles() {
    const directory = getCacheDirectory();
    if (directory.exists) directory.delete();
  },
};
