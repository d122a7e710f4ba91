import { ImportFileError } from '@/domain/imports/errors';
import type { ImportFile, ProgressCallback } from '@/domain/imports/types';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { formatFileError } from './formatters';
import { createProgressCallback } from './progressCallback';
import { useCancelableTask } from './useCancelableTask';

/** Reads a table of a file that is already open. A refusal is shown in a dialog, and changes nothing. */
export function useTableReader() {
  const { showDialog } = useFeedback();
  const { runTask, cancelTask, progressFraction } = useCancelableTask('actionFailure');

  const startReading = (
    read: (onProgress: ProgressCallback) => Promise<ImportFile>,
    onRead: (file: ImportFile) => void,
  ) =>
    runTask(async ({ signal, onProgress }) => {
      try {
        onRead(await read(createProgressCallback(signal, onProgress)));
      } catch (error) {
        if (!(error instanceof ImportFileError)) throw error;
        void showDialog(formatFileError(error));
      }
    });

  return { startReading, cancelReading: cancelTask, readProgress: progressFraction };
}
