import type { Dependencies } from './dependencies.js';
import { deleteExpiredCounters } from './rateLimits/counterRepository.js';
import { closeExpiredShares, deleteSessionsPastRetention } from './shares/shareRepository.js';
import { deleteExpiredUploads } from './uploads/uploadRepository.js';

const CLEANUP_STEPS = [
  closeExpiredShares,
  deleteSessionsPastRetention,
  deleteExpiredUploads,
  deleteExpiredCounters,
];

/** Safe to run on several instances at once. */
export async function deleteExpiredData({ clock, database }: Dependencies): Promise<void> {
  const now = clock.getNow();
  for (const runStep of CLEANUP_STEPS) {
    await database.runTransaction((transaction) => runStep(transaction, now));
  }
}

/** Runs the cleanup now and at an interval, until the returned function is called. */
export function scheduleCleanup(dependencies: Dependencies): () => Promise<void> {
  const { logger, settings } = dependencies;
  const runCleanup = () =>
    deleteExpiredData(dependencies).catch((error: unknown) => {
      logger.error({ error }, 'Cleanup failed');
    });

  let lastRun = runCleanup();
  const timer = setInterval(() => {
    lastRun = runCleanup();
  }, settings.CLEANUP_INTERVAL_SECONDS * 1000);

  return () => {
    clearInterval(timer);
    return lastRun;
  };
}
