import { useServices, useToday, useTroopStore } from '@/context/contexts';
import { createSnapshot, type SnapshotScope } from '@/domain/sharing/createSnapshot';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { waitForRender } from './waitForRender';

export function useSnapshotExport() {
  const { files, getNow } = useServices();
  const troopStore = useTroopStore();
  const today = useToday();

  async function readSnapshot(scope: SnapshotScope): Promise<Snapshot> {
    await waitForRender();
    const troop = await troopStore.getState().readTroopForSnapshot();
    return createSnapshot(troop, troopStore.getState().settings, scope, getNow().toISOString());
  }

  async function shareSnapshotFile(scope: SnapshotScope): Promise<void> {
    await files.shareFile({
      name: `trailmark-${scope.type === 'backup' ? 'backup' : 'share'}-${today}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(await readSnapshot(scope)),
    });
  }

  return { readSnapshot, shareSnapshotFile };
}
