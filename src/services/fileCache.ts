import { Directory, Paths, type File } from 'expo-file-system';
import { Platform } from 'react-native';

export const getCacheDirectory = () => new Directory(Paths.cache, 'files');

/** iOS copies an opened file to Documents/Inbox, and a picked file to tmp/<bundle id>-Inbox. */
function listInboxDirectories(): Directory[] {
  if (Platform.OS !== 'ios') return [];
  return [Paths.document, new Directory(Paths.document.parentDirectory, 'tmp')]
    .flatMap((parent) => (parent.exists ? parent.list() : []))
    .filter((entry) => entry instanceof Directory)
    .filter(({ name }) => name.endsWith('Inbox'));
}

/** On iOS, /var is a symbolic link to /private/var, and URLs use either path. */
const normalizeUri = (uri: string) => uri.replace('file:///private/', 'file:///');

/** True for a copy that iOS made inside the app's container, which is never the user's original. */
export function isInboxFile({ parentDirectory }: File): boolean {
  const parentUri = normalizeUri(parentDirectory.uri);
  return listInboxDirectories().some(({ uri }) => normalizeUri(uri) === parentUri);
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function deleteCachedFiles(): void {
  // iOS owns the inbox directories; an app may delete only their contents.
  const inboxEntries = listInboxDirectories().flatMap((directory) => directory.list());
  [getCacheDirectory(), ...inboxEntries].forEach(deleteIfPresent);
}
