import { useEffect, useRef, useState } from 'react';
import type { WriteOptions } from '@/database/troopRepository';
import { useAsyncAction, type AsyncActionOptions } from '@/hooks/ui/useAsyncAction';

type Task = (options: Required<WriteOptions>) => Promise<void>;

/** Runs one task at a time with progress. Unmounting cancels it. */
export function useCancelableTask(failureKey: AsyncActionOptions['failureKey']) {
  const { runAction } = useAsyncAction({ failureKey });
  const [progressFraction, setProgressFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task: Task, onCanceled?: () => void): Promise<void> {
    await runAction(async () => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      try {
        await task({ signal, onProgress: setProgressFraction });
      } catch (error) {
        if (!signal.aborted) throw error;
        onCanceled?.();
      } finally {
        setProgressFraction(null);
      }
    });
  }

  return {
    runTask,
    cancelTask: () => controllerRef.current?.abort(),
    /** Null until a running task reports progress. */
    progressFraction,
  };
}
