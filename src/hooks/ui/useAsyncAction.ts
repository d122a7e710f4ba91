import { useCallback, useRef, useState } from 'react';
import { useServices } from '@/context/contexts';
import { t } from '@/i18n';
import { useFeedback } from './useFeedback';

export interface AsyncActionOptions {
  /** Stays busy after success. For a screen that then closes, and is tappable while it animates. */
  isSingleUse?: boolean;
  failureKey?: 'actionFailure' | 'saveFailure';
}

/**
 * Runs one user action at a time and shows a dialog when it rejects. `runAction` resolves to null
 * when the action rejected or another one was still running.
 */
export function useAsyncAction({
  isSingleUse = false,
  failureKey = 'actionFailure',
}: AsyncActionOptions = {}) {
  const { logError } = useServices();
  const { showDialog } = useFeedback();
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can arrive before `isBusy` renders.
  const isLockedRef = useRef(false);

  const runAction = useCallback(
    async <Result>(action: () => Promise<Result>): Promise<Result | null> => {
      const setLocked = (isLocked: boolean) => {
        isLockedRef.current = isLocked;
        setIsBusy(isLocked);
      };
      if (isLockedRef.current) return null;
      setLocked(true);
      try {
        const result = await action();
        setLocked(isSingleUse);
        return result;
      } catch (error) {
        logError(error);
        setLocked(false);
        void showDialog({
          title: t(`common.${failureKey}.title`),
          message: t(`common.${failureKey}.message`),
        });
        return null;
      }
    },
    [failureKey, isSingleUse, logError, showDialog],
  );

  return { runAction, isBusy };
}
