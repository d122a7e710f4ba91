import { useMemo, useState } from 'react';
import { useServices, useTroopStore } from '@/context/contexts';
import { planImport } from '@/domain/imports/planImport';
import {
  DEFAULT_IMPORT_OPTIONS,
  previewImport,
  type ImportPreview,
} from '@/domain/imports/previewImport';
import type { ImportFile } from '@/domain/imports/types';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { waitForRender } from '@/hooks/ui/waitForRender';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { useCancelableTask } from './useCancelableTask';

/** Previews `file` against the current troop, commits the preview, and undoes the commit. */
export function useCsvImport(file: ImportFile, fileName: string) {
  const { playConfirmHaptic } = useServices();
  const { showToast } = useFeedback();
  const store = useTroopStore();
  const troop = useTroop();
  const { runTask, cancelTask, progressFraction } = useCancelableTask('saveFailure');
  const [options, setOptions] = useState(DEFAULT_IMPORT_OPTIONS);
  const [result, setResult] = useState<{ preview: ImportPreview; entryId: number | null } | null>(
    null,
  );
  const preview = useMemo(() => previewImport(troop, file, options), [troop, file, options]);

  const startImport = () =>
    runTask(
      async (writeOptions) => {
        writeOptions.onProgress(0);
        await waitForRender();
        const { entryId } = await store
          .getState()
          .commitPlan((_troop, context) => planImport(preview, fileName, context), writeOptions);
        setResult({ preview, entryId });
        playConfirmHaptic();
      },
      () => showToast({ message: t('imports.canceled') }),
    );

  return {
    preview,
    options,
    setOptions,
    startImport,
    progressFraction,
    cancelImport: cancelTask,
    result,
    clearResult: () => setResult(null),
  };
}
