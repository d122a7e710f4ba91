import { openExpoConnection } from '@/database/expoConnection';
import { initializeDatabase } from '@/database/initializeDatabase';
import { scouts } from '@/database/schema';
import { writeTransaction } from '@/database/troopRepository';
import { toCalendarDate } from '@/domain/dates';
import { DEFAULT_SETTINGS } from '@/domain/records/types';
import type { Services } from '@/services/services';
import { commitSampleEdits } from './sampleEdits';
import { addSampleHistory } from './sampleHistory';
import { createSampleTroop, FULL_SAMPLE_SCOUT_COUNT } from './sampleTroop';

/** For a positive `scoutCount`, switches to a separate database and seeds it while it is empty. */
export function addSampleDatabase(
  services: Services,
  scoutCount: number,
  hasHistory = false,
): Services {
  if (scoutCount === 0) return services;
  return {
    ...services,
    async openDatabase() {
      const connection = await openExpoConnection(
        `trailmark-sample-${scoutCount}${hasHistory ? '-history' : ''}.db`,
      );
      const database = await initializeDatabase(connection, services.getNow().toISOString());
      const storedScouts = await database.select().from(scouts).limit(1);
      if (storedScouts.length === 0) {
        const today = toCalendarDate(services.getNow());
        const troop = createSampleTroop(scoutCount, today);
        await writeTransaction(database, {
          changes: hasHistory ? addSampleHistory(troop, today) : troop,
          settings: { ...DEFAULT_SETTINGS, troopName: 'Troop 214' },
        });
        if (scoutCount === FULL_SAMPLE_SCOUT_COUNT) await commitSampleEdits(connection, today);
      }
      return connection;
    },
  };
}
