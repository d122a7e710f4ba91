import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import { planStepCompletion, planStepReversal, type StepName } from '@/domain/awards/awardSteps';
import { useCommit } from '@/hooks/useCommit';
import { t } from '@/i18n';
import type { AwardTabProps } from './AwardList';
import { useSelectedAwards } from './useAwardSelection';

const OPERATIONS = {
  complete: { icon: Check, createPlan: planStepCompletion, toastKey: 'completed' },
  reverse: { icon: Undo2, createPlan: planStepReversal, toastKey: 'reversed' },
} as const;

interface StepButtonProps extends AwardTabProps {
  stepName: StepName;
  operation: keyof typeof OPERATIONS;
}

/** Completes or reverses one step of the selected awards. */
export function StepButton({ stepName, operation, ...tabProps }: StepButtonProps) {
  const today = useToday();
  const { commitPlan, isSaving } = useCommit();
  const awards = useSelectedAwards(tabProps);
  const count = awards.length;
  const { icon, createPlan, toastKey } = OPERATIONS[operation];
  return (
    <Button
      variant="primary"
      icon={icon}
      label={t(`awards.${stepName}.${operation}`, { count })}
      isDisabled={count === 0}
      isBusy={isSaving}
      onPress={() =>
        commitPlan(
          (troop, { now }) => createPlan(troop, { awards, stepName, today }, now),
          () => t(`awards.${stepName}.${toastKey}`, { count }),
        )
      }
    />
  );
}
