import { useServices, useToday, useTroopStore } from '@/context/contexts';
import { createSnapshot, type SnapshotScope } from '@/domain/sharing/createSnapshot';
import { serializeSnapshot } from '@/domain/sharing/serializeSnapshot';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { validateSnapshot } from '@/domain/sharing/validateSnapshot';
import { waitForRender } from '@/hooks/ui/waitForRender';
import type { OutgoingFile } from '@/services/files';

const BACKUP_FILE_TYPE = {
  baseName: 'trailmark-backup',
  extension: 'json',
  mimeType: 'application/json',
};
/** Android's Bluetooth transfer accepts text/plain and refuses application/json. */
const SHARE_FILE_TYPE = { baseName: 'trailmark-share', extension: 'txt', mimeType: 'text/plain' };

export function useSnapshotExport() {
  const { files, getNow } = useServices();
  const troopStore = useTroopStore();
  const today = useToday();

  async function readSnapshot(scope: SnapshotScope): Promise<Snapshot> {
    await waitForRender();
    const troop = await troopStore.getState().readTroopForSnapshot();
    return createSnapshot(troop, troopStore.getState().settings, scope, getNow().toISOString());
  }

  async function createSnapshotFile(scope: SnapshotScope): Promise<OutgoingFile> {
    const { baseName, extension, mimeType } =
      scope.type === 'backup' ? BACKUP_FILE_TYPE : SHARE_FILE_TYPE;
    const snapshot = await readSnapshot(scope);
    // A file that no phone could open must not pass for a backup.
    validateSnapshot(snapshot);
    return {
      name: `${baseName}-${today}.${extension}`,
      mimeType,
      text: serializeSnapshot(snapshot),
    };
  }

  return {
    readSnapshot,
    shareSnapshotFile: async (scope: SnapshotScope) =>
      files.shareFile(await createSnapshotFile(scope)),
    /** Resolves to false when the user cancels. */
    saveSnapshotFile: async (scope: SnapshotScope) =>
      files.saveFile(await createSnapshotFile(scope)),
  };
}
