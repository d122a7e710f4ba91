import { randomUUID } from 'node:crypto';
import { planActivityDeletion } from '@/domain/activities/activityChanges';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { parseSnapshot } from '@/domain/sharing/validateSnapshot';
import { NOW } from '@test/builders';
import { SimulatedPhone } from '@test/sharing/SimulatedPhone';

const COMPLETION_DATE = '2026-12-01';

/** Returns Dana's share of the five-scout sample troop in `backup`, with one difference of each kind. */
export function createConflictingShare(backup: Buffer): Buffer {
  const snapshot = parseSnapshot(backup.toString());
  const phone = new SimulatedPhone(Date.now() - Date.parse(NOW));
  phone.mergeSnapshot(snapshot);
  const getScoutId = (firstName: string) =>
    snapshot.scouts.find((scout) => scout.firstName === firstName)?.id ?? '';

  phone.editScout(getScoutId('Luis'), { patrol: 'Falcon', notes: 'Leaves early on Tuesdays.' });
  phone.completeItem(getScoutId('Maya'), { type: 'requirement', id: 'scout.1a' }, COMPLETION_DATE);
  for (const { id } of getRankProgress(
    phone.getRecords(getScoutId('Ben')),
  ).incompleteRequirements.slice(0, 2)) {
    phone.completeItem(getScoutId('Ben'), { type: 'requirement', id }, COMPLETION_DATE);
  }
  phone.completeBadge(getScoutId('Ben'), 'bugling', COMPLETION_DATE);
  phone.addScout(randomUUID(), { firstName: 'Benjamin', lastName: 'Adler', patrol: 'Otter' });
  phone.commitPlan(
    planActivityDeletion(phone.troop, snapshot.attendances[0]?.activityId ?? '', phone.now),
  );
  return Buffer.from(JSON.stringify({ ...phone.exportSnapshot(), senderName: 'Dana Wexley' }));
}
