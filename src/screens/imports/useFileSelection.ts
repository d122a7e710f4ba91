import { useEffect, useEffectEvent, useState } from 'react';
import { useServices, useToday } from '@/context/contexts';
import type { WriteOptions } from '@/database/troopRepository';
import type { CalendarDate } from '@/domain/dates';
import { ImportFileError } from '@/domain/imports/errors';
import { isSnapshotText } from '@/domain/imports/fileChecks';
import { readImportFile } from '@/domain/imports/readTable';
import { createCsvTables } from '@/domain/imports/tables/csvTable';
import type { Table } from '@/domain/imports/tables/table';
import { readWorkbook, type WorkbookSheet } from '@/domain/imports/tables/workbook';
import type { ImportFile } from '@/domain/imports/types';
import type { PickedFile } from '@/services/files';
import { createProgressCallback } from './progressCallback';
import { readFileContent } from './readFileContent';
import { useCancelableTask } from './useCancelableTask';

type FileSelection =
  | { type: 'table'; fileName: string; file: ImportFile }
  | { type: 'workbook'; fileName: string; sheets: readonly WorkbookSheet[] }
  | { type: 'snapshot'; text: string }
  | { type: 'rejected'; fileName?: string; error: ImportFileError };

async function loadSelection(
  pickedFile: PickedFile,
  today: CalendarDate,
  { signal, onProgress }: Required<WriteOptions>,
): Promise<FileSelection> {
  const fileName = pickedFile.name;
  const loadTable = async (tables: readonly Table[]): Promise<FileSelection> => ({
    type: 'table',
    fileName,
    file: await readImportFile(tables, today, createProgressCallback(signal, onProgress)),
  });
  try {
    onProgress(0);
    const content = await readFileContent(pickedFile, signal);
    if (typeof content === 'string') {
      return isSnapshotText(content)
        ? { type: 'snapshot', text: content }
        : await loadTable(createCsvTables(content));
    }
    const sheets = await readWorkbook(content);
    return sheets.length > 1
      ? { type: 'workbook', fileName, sheets }
      : await loadTable(sheets.map(({ table }) => table));
  } catch (error) {
    if (error instanceof ImportFileError) return { type: 'rejected', fileName, error };
    throw error;
  } finally {
    pickedFile.deleteCopy();
  }
}

/**
 * Parses the file at `openedFileUri`, if given, and each file that the user picks. Canceling the
 * picker or the read keeps the previous selection.
 */
export function useFileSelection(openedFileUri?: string) {
  const { files, logError } = useServices();
  const today = useToday();
  const { runTask, cancelTask, progressFraction } = useCancelableTask('actionFailure');
  // `key` differs for each file, so that no state of the previous file's components survives.
  const [selection, setSelection] = useState<(FileSelection & { key: number }) | null>(null);

  function replaceSelection(nextSelection: FileSelection) {
    setSelection((previous) => ({ ...nextSelection, key: (previous?.key ?? 0) + 1 }));
  }

  function chooseFile() {
    void runTask(async (options) => {
      const pickedFile = await files.pickFile();
      if (pickedFile) replaceSelection(await loadSelection(pickedFile, today, options));
    });
  }

  const loadOpenedFile = useEffectEvent((uri: string) =>
    runTask(async (options) => {
      options.onProgress(0);
      const openedFile = await files.openFile(uri).catch(logError);
      replaceSelection(
        openedFile
          ? await loadSelection(openedFile, today, options)
          : { type: 'rejected', error: new ImportFileError('unreadable') },
      );
    }),
  );
  useEffect(() => {
    if (openedFileUri) void loadOpenedFile(openedFileUri);
  }, [openedFileUri]);

  return { selection, chooseFile, progressFraction, cancelReading: cancelTask };
}
