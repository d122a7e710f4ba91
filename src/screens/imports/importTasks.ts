import type { WriteOptions } from '@/database/troopRepository';
import { ImportFileError, type FileErrorCode } from '@/domain/imports/errors';
import { assertReadableFile } from '@/domain/imports/fileChecks';
import { planImport } from '@/domain/imports/planImport';
import type { ImportPreview } from '@/domain/imports/previewImport';
import type { WriteContext, WritePlan } from '@/domain/records/types';
import type { PickedFile } from '@/services/files';
import type { TroopStore } from '@/store/troopStore';
import { createProgressCallback } from './progressCallback';

/** The part of the progress bar that planning fills. The transaction fills the rest. */
const PLANNING_FRACTION = 0.7;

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

/** Plans `preview` and commits it in one transaction. On rejection nothing has changed. */
export async function commitImport(
  store: TroopStore,
  preview: ImportPreview,
  context: WriteContext,
  { signal, onProgress }: Required<WriteOptions>,
): Promise<WritePlan> {
  const plan = await planImport(
    preview,
    context,
    createProgressCallback(signal, (fraction) => onProgress(fraction * PLANNING_FRACTION)),
  );
  return store.getState().commitPlan(
    (troop) => {
      if (troop !== preview.troop) throw new Error('The stored troop differs from preview.troop.');
      return plan;
    },
    {
      signal,
      onProgress: (fraction) => onProgress(PLANNING_FRACTION + fraction * (1 - PLANNING_FRACTION)),
    },
  );
}
