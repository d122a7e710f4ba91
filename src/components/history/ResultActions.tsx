import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useTroopStore } from '@/context/contexts';
import type { WritePlan } from '@/domain/records/types';
import { useUndo } from '@/hooks/useUndo';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface ResultActionsProps {
  plan: WritePlan;
  onUndone: () => void;
  onDone: () => void;
}

/** The footer of a screen that reports a committed `plan`. */
export function ResultActions({ plan, onUndone, onDone }: ResultActionsProps) {
  const { t } = useTranslation();
  const { isUndoing, undoPlan } = useUndo(onUndone);
  const canUndo = useStore(useTroopStore(), (state) => state.undoEntry?.plan === plan);
  return (
    <ButtonRow>
      {canUndo && (
        <Button
          icon={Undo2}
          label={t('common.undo')}
          isBusy={isUndoing}
          onPress={() => undoPlan(plan)}
        />
      )}
      <Button variant="primary" label={t('common.done')} onPress={onDone} />
    </ButtonRow>
  );
}
