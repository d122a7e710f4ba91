import { useState } from 'react';
import { getFullRoster } from '@/domain/scouts/roster';
import type { SnapshotScope } from '@/domain/sharing/createSnapshot';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useTroop } from '@/hooks/useTroop';
import { createSelectionStore } from '@/store/selectionStore';
import { useSnapshotExport } from '../useSnapshotExport';
import { useOutgoingShare } from './useOutgoingShare';

export const SCOPE_TYPES = ['troop', 'scouts'] as const;

/** Holds what to send, and sends it by code or file. `receivedScoutIds` are preselected. */
export function useSendFlow(receivedScoutIds?: readonly string[]) {
  const roster = getFullRoster(useTroop());
  const [scopeType, setScopeType] = useState<(typeof SCOPE_TYPES)[number]>(
    receivedScoutIds ? 'scouts' : 'troop',
  );
  const [selection] = useState(() => createSelectionStore(receivedScoutIds));
  const [includesNotes, setIncludesNotes] = useState(false);
  const { readSnapshot, shareSnapshotFile } = useSnapshotExport();
  const { runAction, isBusy: isSendingFile } = useAsyncAction();

  const getScope = (): SnapshotScope =>
    scopeType === 'troop'
      ? { type: 'troop' }
      : { type: 'scouts', scoutIds: selection.getState().selectedIds, includesNotes };
  const outgoingShare = useOutgoingShare(() => readSnapshot(getScope()), resetScope);

  /** The next share may be for another family, so it must not inherit this one's scouts. */
  function resetScope() {
    selection.setState({ selectedIds: new Set() });
    setIncludesNotes(false);
  }

  async function sendFile() {
    await shareSnapshotFile(getScope());
    if (outgoingShare.share === null) resetScope();
  }

  function startNextShare() {
    resetScope();
    outgoingShare.clearShare();
  }

  return {
    ...outgoingShare,
    includesNotes,
    setIncludesNotes,
    startNextShare,
    roster,
    scopeType,
    setScopeType,
    selection,
    isShareBack: receivedScoutIds !== undefined,
    isChoosingScope:
      outgoingShare.share === null && outgoingShare.uploadFraction === null && roster.length > 0,
    sendFile: () => runAction(sendFile),
    isSendingFile,
  };
}

export type SendFlow = ReturnType<typeof useSendFlow>;
