import { useMemo, useState } from 'react';
import { useServices, useTroopStore } from '@/context/contexts';
import type { Layout } from '@/domain/imports/columns/layout';
import { listAnswerKeys, type ScoutDecision } from '@/domain/imports/matching/matchScouts';
import {
  DEFAULT_IMPORT_OPTIONS,
  previewImport,
  type ImportOptions,
} from '@/domain/imports/previewImport';
import { readTable } from '@/domain/imports/readTable';
import type { ImportedScout, ImportFile } from '@/domain/imports/types';
import { getFullName } from '@/domain/scouts/names';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { waitForRender } from '@/hooks/ui/waitForRender';
import { useClock } from '@/hooks/useClock';
import { useReview } from '@/hooks/useReview';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { commitReview, type ReviewResult } from '@/store/commitReview';
import { useCancelableTask } from './useCancelableTask';
import { useTableReader } from './useTableReader';

const joinRowNames = ({ scouts }: ImportFile) =>
  scouts.map(({ rowNumber, profile }) => `${rowNumber}:${getFullName(profile)}`).join();

/** Holds the user's answers about a table, previews it against the current troop, and commits the review. */
export function useTableImport(initialFile: ImportFile, fileName: string) {
  const { playConfirmHaptic } = useServices();
  const { showToast } = useFeedback();
  const store = useTroopStore();
  const currentTroop = useTroop();
  const readClock = useClock();
  const { startReading, readProgress } = useTableReader();
  const writeTask = useCancelableTask('saveFailure');
  const [file, setFile] = useState(initialFile);
  const [options, setOptions] = useState(DEFAULT_IMPORT_OPTIONS);
  const [result, setResult] = useState<ReviewResult | null>(null);

  // The import's own write must not start another comparison behind the result.
  const [troop, setTroop] = useState(currentTroop);
  if (troop !== currentTroop && !result && writeTask.progressFraction === null)
    setTroop(currentTroop);

  const preview = useMemo(
    () => previewImport(troop, { file, fileName, options }, readClock()),
    [troop, file, fileName, options, readClock],
  );
  const review = useReview(preview.comparison);

  const updateOptions = (changes: Partial<ImportOptions>) =>
    setOptions((previous) => ({ ...previous, ...changes }));

  function decideScout({ rowNumber }: ImportedScout, decision: ScoutDecision) {
    const { scoutDecisions } = options;
    updateOptions({
      scoutDecisions: new Map(scoutDecisions).set(rowNumber, {
        ...scoutDecisions.get(rowNumber),
        ...decision,
      }),
    });
  }

  const updateLayout = (changes: Partial<Layout>) =>
    startReading(
      (onProgress) => readTable({ ...file.layout, ...changes }, readClock().today, onProgress),
      (nextFile) => {
        setFile(nextFile);
        // An answer about a row must not pass to whoever that row names now.
        if (joinRowNames(nextFile) !== joinRowNames(file))
          updateOptions({ scoutDecisions: new Map() });
      },
    );

  const startImport = () =>
    writeTask.runTask(
      async (writeOptions) => {
        writeOptions.onProgress(0);
        await waitForRender();
        const { comparison, choices } = review;
        const answerKeys = listAnswerKeys(preview.matches);
        setResult(await commitReview(store, comparison, choices, writeOptions, answerKeys));
        playConfirmHaptic();
      },
      () => showToast({ message: t('imports.canceled') }),
    );

  return {
    preview,
    review,
    options,
    updateOptions,
    decideScout,
    updateLayout,
    hasAnswers: file !== initialFile || options.scoutDecisions.size + review.choices.size > 0,
    isReading: readProgress !== null,
    startImport,
    writeProgress: writeTask.progressFraction,
    cancelImport: writeTask.cancelTask,
    result,
    clearResult: () => setResult(null),
  };
}

export type TableImportState = ReturnType<typeof useTableImport>;
