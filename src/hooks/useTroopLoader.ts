import { useEffect, useState } from 'react';
import { NewerDatabaseError } from '@/database/initializeDatabase';
import type { Services } from '@/services/services';
import { loadTroopStore, type TroopStore } from '@/store/troopStore';

type LoadState =
  | { status: 'loading' }
  | { status: 'loaded'; troopStore: TroopStore }
  | { status: 'failed'; reason: 'databaseFailure' | 'newerDatabase' };

async function openTroopStore(services: Services): Promise<TroopStore> {
  const connection = await services.openDatabase();
  try {
    return await loadTroopStore(connection, services);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

const troopStoreByServices = new WeakMap<Services, Promise<TroopStore>>();

/**
 * Android remounts the app for each new activity while the JavaScript runtime stays alive. A second
 * open would share its native database with the first, and garbage collection would close both.
 */
function getTroopStore(services: Services): Promise<TroopStore> {
  let troopStore = troopStoreByServices.get(services);
  if (!troopStore) {
    troopStore = openTroopStore(services);
    troopStoreByServices.set(services, troopStore);
    troopStore.catch(() => troopStoreByServices.delete(services));
  }
  return troopStore;
}

export function useTroopLoader(services: Services) {
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });
  const isLoading = loadState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    getTroopStore(services).then(
      (troopStore) => setLoadState({ status: 'loaded', troopStore }),
      (error: unknown) => {
        services.logError(error);
        const reason = error instanceof NewerDatabaseError ? 'newerDatabase' : 'databaseFailure';
        setLoadState({ status: 'failed', reason });
      },
    );
  }, [isLoading, services]);

  return { loadState, retryLoad: () => setLoadState({ status: 'loading' }) };
}
