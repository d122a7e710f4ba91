import { deleteCachedFiles } from './fileCache';
import { openFile, pickFile, subscribeToOpenedFiles, type PickedFile } from './incomingFiles';
import { saveFile, shareFile, type OutgoingFile } from './outgoingFiles';

export type { OutgoingFile, PickedFile };

export interface FileService {
  /** Opens the system share sheet. It also resolves when the user cancels. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Adds `file` to a directory that the user picks. Resolves to false when the user cancels. */
  saveFile: (file: OutgoingFile) => Promise<boolean>;
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /**
   * Reports the file that launched the app, and each one that another app opens in it later, until
   * the returned function is called.
   */
  subscribeToOpenedFiles: (onOpen: (uri: string) => void) => () => void;
  /** Opens a `uri` that `subscribeToOpenedFiles` reported. */
  openFile: (uri: string) => Promise<PickedFile>;
  /** Deletes the app's copies of shared, picked and opened files, which contain scouts' records. */
  deleteCachedFiles: () => void;
}

export const deviceFiles: FileService = {
  shareFile,
  saveFile,
  pickFile,
  subscribeToOpenedFiles,
  openFile,
  deleteCachedFiles,
};
