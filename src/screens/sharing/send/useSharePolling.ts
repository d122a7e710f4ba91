import { useEffect } from 'react';
import { useServices } from '@/context/contexts';
import type { SnapshotCounts } from '@/domain/sharing/snapshot';
import {
  isClosedShareState,
  type ClosedShareState,
  type SharePreview,
  type ShareResult,
} from '@/services/sharing/shareClient';

const POLL_INTERVAL_MS = 2000;
/** The relay reports its time in whole seconds; a smaller correction would make the countdown jump. */
const MAX_CLOCK_DRIFT_MS = 3000;

export interface OutgoingShare {
  code: string;
  counts: SnapshotCounts;
  state: 'open' | ClosedShareState;
  lifetimeMs: number;
  /** On this phone's clock. */
  expiresAtMs: number;
  hasPollFailed: boolean;
}

/** Polls the relay while `share` is open. `onChange` must be stable; its update schedules the next poll. */
export function useSharePolling(
  share: OutgoingShare | null,
  onChange: (share: OutgoingShare) => void,
): void {
  const { shareClient, getNow, logError } = useServices();
  useEffect(() => {
    if (share?.state !== 'open' || !shareClient) return;
    let isStale = false;
    const timeout = setTimeout(() => {
      shareClient.previewShare(share.code).then((result) => {
        if (!isStale) onChange(applyPollResult(share, result, getNow().getTime()));
      }, logError);
    }, POLL_INTERVAL_MS);
    return () => {
      isStale = true;
      clearTimeout(timeout);
    };
  }, [share, onChange, shareClient, getNow, logError]);
}

function applyPollResult(
  share: OutgoingShare,
  result: ShareResult<SharePreview>,
  nowMs: number,
): OutgoingShare {
  if (result.failure === null) {
    const expiresAtMs = nowMs + result.value.expiresInMs;
    const hasDrifted = Math.abs(expiresAtMs - share.expiresAtMs) > MAX_CLOCK_DRIFT_MS;
    return { ...share, hasPollFailed: false, ...(hasDrifted && { expiresAtMs }) };
  }
  if (isClosedShareState(result.failure)) return { ...share, state: result.failure };
  return { ...share, hasPollFailed: true, state: nowMs < share.expiresAtMs ? 'open' : 'expired' };
}
