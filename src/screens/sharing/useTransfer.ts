import { useEffect, useRef, useState } from 'react';
import type { TransferOptions } from '@/services/sharing/shareClient';

/** Tracks one upload or download at a time, and aborts it on unmount. */
export function useTransfer() {
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTransfer<Result>(
    transfer: (options: TransferOptions) => Promise<Result>,
  ): Promise<Result> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFraction(0);
    try {
      return await transfer({
        signal,
        onProgress: (newFraction) => setFraction(signal.aborted ? null : newFraction),
      });
    } finally {
      setFraction(null);
    }
  }

  function abortTransfer() {
    controllerRef.current?.abort();
    setFraction(null);
  }

  return {
    /** From 0 to 1, or null when no transfer is running. */
    fraction,
    runTransfer,
    abortTransfer,
  };
}
