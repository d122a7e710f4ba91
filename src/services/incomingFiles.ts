import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Linking } from 'react-native';
import { MAX_FILE_BYTE_COUNT } from '@/domain/imports/fileChecks';
import { deleteIfPresent, getCacheDirectory, isInboxFile } from './fileCache';

/** A file that the user picked, or opened from another app. */
export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** On iOS, this also rejects when the bytes are not valid text. */
  readText: () => Promise<string>;
  /** Deletes the app's copy, if it has one, and never the user's original. Reads then reject. */
  deleteCopy: () => void;
}

/** Other URLs, such as the address that a development client opens, are not files. */
const FILE_URI_PATTERN = /^(file|content):/;

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: () => file.bytes(),
    readText: () => file.text(),
    deleteCopy() {
      if (isInboxFile(file)) deleteIfPresent(file);
    },
  };
}

export async function pickFile(): Promise<PickedFile | null> {
  // Providers report inconsistent MIME types for CSV files, so the picker accepts every type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  return asset ? { ...toPickedFile(new File(asset.uri)), name: asset.name } : null;
}

/** The `name` of an Android content URI is a document id; a copy has the name that the user sees. */
async function copyToCache(original: File): Promise<PickedFile> {
  const directory = new Directory(getCacheDirectory(), randomUUID());
  const deleteCopy = () => deleteIfPresent(directory);
  directory.create({ intermediates: true });
  try {
    await original.copy(directory);
  } catch (error) {
    deleteCopy();
    throw error;
  }
  const copy = directory.list().find((entry) => entry instanceof File);
  return { ...toPickedFile(copy ?? original), deleteCopy };
}

export async function openFile(uri: string): Promise<PickedFile> {
  const file = new File(uri);
  // An oversized file is refused by its size, so it is not copied.
  const isCopyNeeded = uri.startsWith('content:') && file.size <= MAX_FILE_BYTE_COUNT;
  return isCopyNeeded ? copyToCache(file) : toPickedFile(file);
}

export function subscribeToOpenedFiles(onOpen: (uri: string) => void): () => void {
  function handleUrl(url: string | null) {
    if (url && FILE_URI_PATTERN.test(url)) onOpen(url);
  }
  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}
