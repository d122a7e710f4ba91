import type { ProgressCallback } from '@/domain/imports/types';
import { waitForRender } from '@/hooks/ui/waitForRender';

const MAX_BLOCKING_DURATION_MS = 50;

/** Periodically reports progress and yields to the event loop. Rejects once `signal` is aborted. */
export function createProgressCallback(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ProgressCallback {
  let lastYieldTimeMs = -Infinity;
  return async (fraction) => {
    if (performance.now() - lastYieldTimeMs >= MAX_BLOCKING_DURATION_MS) {
      onProgress(fraction);
      await waitForRender();
      lastYieldTimeMs = performance.now();
    }
    if (signal.aborted) throw new Error('The import stopped because signal was aborted.');
  };
}
