import { useState } from 'react';
import { useServices, useToday } from '@/context/contexts';
import type { WriteOptions } from '@/database/troopRepository';
import type { CalendarDate } from '@/domain/dates';
import { ImportFileError } from '@/domain/imports/errors';
import { isSnapshotText } from '@/domain/imports/fileChecks';
import { parseImportFile } from '@/domain/imports/parseImportFile';
import type { ImportFile } from '@/domain/imports/types';
import type { PickedFile } from '@/services/files';
import { readFileText } from './importTasks';
import { createProgressCallback } from './progressCallback';
import { useCancelableTask } from './useCancelableTask';

type FileSelection =
  | { type: 'csv'; fileName: string; file: ImportFile }
  | { type: 'snapshot'; text: string }
  | { type: 'rejected'; fileName: string; error: ImportFileError };

async function loadSelection(
  pickedFile: PickedFile,
  today: CalendarDate,
  { signal, onProgress }: Required<WriteOptions>,
): Promise<FileSelection> {
  const fileName = pickedFile.name;
  const reportProgress = createProgressCallback(signal, onProgress);
  try {
    onProgress(0);
    const text = await readFileText(pickedFile, signal);
    if (isSnapshotText(text)) return { type: 'snapshot', text };
    return { type: 'csv', fileName, file: await parseImportFile(text, today, reportProgress) };
  } catch (error) {
    if (error instanceof ImportFileError) return { type: 'rejected', fileName, error };
    throw error;
  }
}

/** Picks and parses a file. Canceling either step keeps the previous selection. */
export function useFileSelection() {
  const { files } = useServices();
  const today = useToday();
  const { runTask, cancelTask, progressFraction } = useCancelableTask('actionFailure');
  // `key` differs for each file, so that no state of the previous file's components survives.
  const [selection, setSelection] = useState<(FileSelection & { key: number }) | null>(null);

  function chooseFile() {
    void runTask(async (options) => {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return;
      const nextSelection = await loadSelection(pickedFile, today, options);
      setSelection((previous) => ({ ...nextSelection, key: (previous?.key ?? 0) + 1 }));
    });
  }

  return { selection, chooseFile, progressFraction, cancelReading: cancelTask };
}
