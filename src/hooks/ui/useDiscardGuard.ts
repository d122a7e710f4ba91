import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '@/i18n';
import { useExitGuard } from './useExitGuard';
import { useFeedback } from './useFeedback';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { showDialog } = useFeedback();
  return () =>
    showDialog({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks for confirmation before a screen with `hasUnsavedChanges` is removed. A multi-step flow passes
 * `goToPreviousStep` after its first step, and the back action then calls it instead.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, goToPreviousStep?: () => void) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  useExitGuard(hasUnsavedChanges || goToPreviousStep !== undefined, async () => {
    if (isDisabledRef.current) return true;
    if (goToPreviousStep) {
      goToPreviousStep();
      return false;
    }
    return confirmDiscard();
  });

  /** Call after a save, before navigating away. */
  function disableGuard() {
    isDisabledRef.current = true;
  }

  /** Leaves the screen without confirmation. */
  function closeScreen() {
    disableGuard();
    navigation.goBack();
  }

  return { disableGuard, closeScreen };
}
