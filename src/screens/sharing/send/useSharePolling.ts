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
/** A download that is running at the expiry is confirmed later. This covers 5 MB at 150 kbit/s. */
const EXPIRED_POLL_DURATION_MS = 300_000;
const EXPIRED_POLL_INTERVAL_MS = 10_000;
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

/** Polls until the state is final. `onChange` must be stable; its update schedules the next poll. */
export function useSharePolling(
  share: OutgoingShare | null,
  onChange: (share: OutgoingShare) => void,
): void {
  const { shareClient, getNow, logError } = useServices();
  useEffect(() => {
    if (!share || !shareClient) return;
    const intervalMs = getPollIntervalMs(share, getNow().getTime());
    if (intervalMs === null) return;
    let isStale = false;
    const timeout = setTimeout(() => {
      shareClient.previewShare(share.code).then((result) => {
        if (!isStale) onChange(applyPollResult(share, result, getNow().getTime()));
      }, logError);
    }, intervalMs);
    return () => {
      isStale = true;
      clearTimeout(timeout);
    };
  }, [share, onChange, shareClient, getNow, logError]);
}

/** Returns null when the state is final. */
function getPollIntervalMs({ state, expiresAtMs }: OutgoingShare, nowMs: number): number | null {
  if (state === 'open') return POLL_INTERVAL_MS;
  // Before `expiresAtMs`, `expired` means an unknown code, whose polls count as failed lookups.
  if (state !== 'expired' || nowMs < expiresAtMs - MAX_CLOCK_DRIFT_MS) return null;
  return nowMs < expiresAtMs + EXPIRED_POLL_DURATION_MS ? EXPIRED_POLL_INTERVAL_MS : null;
}

function applyPollResult(
  share: OutgoingShare,
  result: ShareResult<SharePreview>,
  nowMs: number,
): OutgoingShare {
  if (result.failure === null) {
    const expiresAtMs = nowMs + result.value.expiresInMs;
    const hasDrifted = Math.abs(expiresAtMs - share.expiresAtMs) > MAX_CLOCK_DRIFT_MS;
    return { ...share, state: 'open', hasPollFailed: false, ...(hasDrifted && { expiresAtMs }) };
  }
  if (isClosedShareState(result.failure)) return { ...share, state: result.failure };
  return {
    ...share,
    hasPollFailed: true,
    state: nowMs < share.expiresAtMs ? share.state : 'expired',
  };
}
