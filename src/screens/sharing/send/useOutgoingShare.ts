import { useState } from 'react';
import { useServices } from '@/context/contexts';
import { countSnapshotRecords, type Snapshot } from '@/domain/sharing/snapshot';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useExitGuard } from '@/hooks/ui/useExitGuard';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { t } from '@/i18n';
import {
  isClosedShareState,
  type ShareFailure,
  type TransferOptions,
} from '@/services/sharing/shareClient';
import { useTransfer } from '../useTransfer';
import { useSharePolling, type OutgoingShare } from './useSharePolling';

/** Tracks one share from upload until it closes. Closing the screen cancels an upload or a share. */
export function useOutgoingShare(readSnapshot: () => Promise<Snapshot>, onCancelled: () => void) {
  const { shareClient, getNow, playConfirmHaptic } = useServices();
  const { showDialog, showToast } = useFeedback();
  const { runAction, isBusy } = useAsyncAction();
  const [share, setShare] = useState<OutgoingShare | null>(null);
  const [uploadFailure, setUploadFailure] = useState<ShareFailure | null>(null);
  const { fraction, runTransfer, abortTransfer } = useTransfer();
  useSharePolling(share, setShare);

  async function createShare(options: TransferOptions) {
    if (!shareClient) return;
    setShare(null);
    setUploadFailure(null);
    const snapshot = await readSnapshot();
    const result = await shareClient.createShare(snapshot, options);
    if (result.failure === 'aborted') return;
    if (result.failure) {
      setUploadFailure(result.failure);
      return;
    }
    const { code, expiresInMs } = result.value;
    playConfirmHaptic();
    setShare({
      code,
      counts: countSnapshotRecords(snapshot),
      state: 'open',
      lifetimeMs: expiresInMs,
      expiresAtMs: getNow().getTime() + expiresInMs,
      hasPollFailed: false,
    });
  }

  async function cancelShare() {
    if (!shareClient || !share) return;
    const { failure } = await shareClient.cancelShare(share.code);
    if (failure === 'received') {
      setShare({ ...share, state: 'received' });
      showToast({ message: t('sharing.openShare.alreadyReceived') });
    } else if (failure === null || isClosedShareState(failure)) {
      setShare(null);
      onCancelled();
      showToast({ message: t('sharing.openShare.cancelled') });
    } else {
      await showDialog({
        title: t('sharing.openShare.cancelFailure.title'),
        message: t('sharing.openShare.cancelFailure.message'),
      });
    }
  }

  useExitGuard(share?.state === 'open', async () => {
    const isConfirmed = await showDialog({
      title: t('sharing.openShare.leave.title'),
      message: t('sharing.openShare.leave.message'),
      confirmLabel: t('sharing.openShare.cancel'),
      cancelLabel: t('sharing.openShare.leave.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(cancelShare);
    return isConfirmed;
  });

  return {
    share,
    uploadFailure,
    uploadFraction: fraction,
    hasRelay: shareClient !== null,
    isRequestPending: isBusy,
    createShare: () => runAction(() => runTransfer(createShare)),
    abortUpload: abortTransfer,
    cancelShare: () => runAction(cancelShare),
    clearShare: () => setShare(null),
  };
}
