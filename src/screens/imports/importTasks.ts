import { ImportFileError, type FileErrorCode } from '@/domain/imports/errors';
import { assertReadableFile } from '@/domain/imports/fileChecks';
import type { PickedFile } from '@/services/files';

/** Explains a failed `readText`: the encoding is at fault only if the bytes can be read. */
function getReadErrorCode(file: PickedFile): Promise<FileErrorCode> {
  return file.readBytes().then(
    () => 'notUtf8',
    () => 'unreadable',
  );
}

/** Rejects with `ImportFileError`, or as soon as `signal` is aborted. The native read continues. */
export function readFileText(file: PickedFile, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new Error('signal was aborted before the read.');
    assertReadableFile(file);
    signal.addEventListener('abort', () =>
      reject(new Error('signal was aborted during the read.')),
    );
    file
      .readText()
      .then(resolve, async () => reject(new ImportFileError(await getReadErrorCode(file))));
  });
}
