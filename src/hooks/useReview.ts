import { useMemo, useState } from 'react';
import { compareRecords } from '@/domain/reconciliation/compareRecords';
import { listUnansweredDifferences } from '@/domain/reconciliation/planReconciliation';
import {
  isPairingDifference,
  type Choice,
  type Choices,
  type Comparison,
  type Difference,
} from '@/domain/reconciliation/types';

function updateChoices(
  choices: Choices,
  differences: readonly Difference[],
  choice: Choice | null,
): Choices {
  if (differences.length === 0) return choices;
  const result = new Map(choices);
  for (const { key } of differences) {
    if (choice) result.set(key, choice);
    else result.delete(key);
  }
  return result;
}

/** Holds the user's choices for `initialComparison`. They survive its replacement by a newer one. */
export function useReview(initialComparison: Comparison) {
  const [choices, setChoices] = useState<Choices>(new Map());
  // Merging or separating two duplicates changes which records are paired.
  const [pairingChoices, setPairingChoices] = useState<Choices>(new Map());
  const comparison = useMemo(() => {
    const { troop, source, clock } = initialComparison;
    return pairingChoices.size === 0
      ? initialComparison
      : compareRecords(troop, source, clock, pairingChoices);
  }, [initialComparison, pairingChoices]);

  /** A null `choice` restores the defaults. */
  function setChoice(differences: readonly Difference[], choice: Choice | null) {
    setChoices((previous) => updateChoices(previous, differences, choice));
    setPairingChoices((previous) =>
      updateChoices(previous, differences.filter(isPairingDifference), choice),
    );
  }

  return {
    comparison,
    choices,
    setChoice,
    unansweredCount: listUnansweredDifferences(comparison, choices).length,
  };
}

export type Review = ReturnType<typeof useReview>;
