import { useMemo, useState } from 'react';
import { useServices, useTroopStore } from '@/context/contexts';
import {
  DEFAULT_IMPORT_OPTIONS,
  previewImport,
  type ImportPreview,
} from '@/domain/imports/previewImport';
import type { ImportFile } from '@/domain/imports/types';
import type { WritePlan } from '@/domain/records/types';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { commitImport } from './importTasks';
import { useCancelableTask } from './useCancelableTask';

/** Previews `file` against the current troop, commits the preview, and undoes the commit. */
export function useCsvImport(file: ImportFile) {
  const { getNow, createId, playConfirmHaptic } = useServices();
  const { showToast } = useFeedback();
  const store = useTroopStore();
  const troop = useTroop();
  const { runTask, cancelTask, progressFraction } = useCancelableTask('saveFailure');
  const [options, setOptions] = useState(DEFAULT_IMPORT_OPTIONS);
  const [result, setResult] = useState<{ preview: ImportPreview; plan: WritePlan } | null>(null);
  const preview = useMemo(() => previewImport(troop, file, options), [troop, file, options]);

  const startImport = () =>
    runTask(
      async (writeOptions) => {
        const context = { now: getNow().toISOString(), createId };
        setResult({ preview, plan: await commitImport(store, preview, context, writeOptions) });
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
