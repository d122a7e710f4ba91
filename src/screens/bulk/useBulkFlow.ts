import { useState } from 'react';
import { useStore } from 'zustand';
import { useToday } from '@/context/contexts';
import type { CalendarDate } from '@/domain/dates';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { createSelectionStore } from '@/store/selectionStore';

interface BulkFlowOptions<Step> {
  title: string;
  steps: readonly Step[];
  initialStep: Step;
  initialScoutIds?: readonly string[];
  /** Defaults to today. */
  initialDate?: CalendarDate;
  /** True when leaving would discard items that the user chose. */
  hasEditedItems?: boolean;
}

/** Holds the state that outlives a step. The back action moves one step back until `initialStep`. */
export function useBulkFlow<Step extends string>({
  title,
  steps,
  initialStep,
  initialScoutIds,
  initialDate,
  hasEditedItems = false,
}: BulkFlowOptions<Step>) {
  const today = useToday();
  const initialStepIndex = steps.indexOf(initialStep);
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const [date, setDate] = useState(initialDate ?? today);
  const [selection] = useState(() => createSelectionStore(initialScoutIds));
  const hasEditedSelection = useStore(
    selection,
    (state) => state !== selection.getInitialState() && state.selectedIds.size > 0,
  );
  const { closeScreen } = useDiscardGuard(
    hasEditedItems || hasEditedSelection,
    stepIndex > initialStepIndex ? () => setStepIndex(stepIndex - 1) : undefined,
  );
  return {
    step: steps[stepIndex],
    header: { title, stepNumber: stepIndex + 1, stepCount: steps.length },
    goToNextStep: () => setStepIndex(stepIndex + 1),
    selection,
    date,
    setDate,
    closeScreen,
  };
}

export type BulkFlow = ReturnType<typeof useBulkFlow>;
