import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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
  /** Deletes the cached copies of shared files, which contain scouts' records. */
  deleteOutgoingFiles: () => void;
}

const getOutgoingDirectory = () => new Directory(Paths.cache, 'outgoing');

/** Writes `file` to the cache directory and returns its URI. */
export function writeOutgoingFile({ name, text }: OutgoingFile): string {
  const file = new File(getOutgoingDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file.uri;
}

export const deviceFiles: FileService = {
  async shareFile(file) {
    await shareAsync(writeOutgoingFile(file), { mimeType: file.mimeType });
  },

  async pickFile() {
    // Providers report inconsistent MIME types for CSV files, so the picker accepts every type.
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return canceled ? null : { name: file.name, byteCount: file.size, readText: () => file.text() };
  },

  deleteOutgoingFiles() {
    const directory = getOutgoingDirectory();
    if (directory.exists) directory.delete();
  },
};
