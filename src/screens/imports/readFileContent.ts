import { ImportFileError } from '@/domain/imports/errors';
import { assertReadableFile, isPlainText, isWorkbookName } from '@/domain/imports/fileChecks';
import type { PickedFile } from '@/services/files';

async function readTextOrBytes(file: PickedFile): Promise<string | Uint8Array> {
  assertReadableFile(file);
  const text = isWorkbookName(file.name) ? null : await file.readText().catch(() => null);
  if (text !== null && isPlainText(text)) return text;
  return file.readBytes().catch(() => Promise.reject(new ImportFileError('unreadable')));
}

/**
 * Returns the bytes of a file that is not text. Rejects with `ImportFileError`, or as soon as `signal`
 * is aborted. The native read continues.
 */
export function readFileContent(
  file: PickedFile,
  signal: AbortSignal,
): Promise<string | Uint8Array> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new Error('signal was aborted before the read.');
    signal.addEventListener('abort', () =>
      reject(new Error('signal was aborted during the read.')),
    );
    readTextOrBytes(file).then(resolve, reject);
  });
}
