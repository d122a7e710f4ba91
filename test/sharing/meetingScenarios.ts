import { planActivitySave, type ActivityEntry } from '@/domain/activities/activityChanges';
import { getMeetingAttendance } from '@/domain/activities/meetingAttendance';
import { createPatrolAudience, findDefaultAudience } from '@/domain/activities/meetingAudience';
import { getFullRoster } from '@/domain/scouts/roster';
import { TODAY } from '../builders';
import { buildId } from './recordBuilders';
import { SimulatedPhone } from './SimulatedPhone';

export const ADA_ID = buildId(1);
export const BEN_ID = buildId(2);
export const ELI_ID = buildId(3);
export const MEETING_ID = buildId(10);
export const OTHER_MEETING_ID = buildId(11);
export const MEETING_VALUES = {
  name: 'Patrol meeting',
  occurredOn: '2026-12-03',
  isMeeting: true,
  isOutdoor: false,
  nightCount: 0,
  serviceHours: 0,
  isConservation: false,
};

/** Ada and Ben are Otters, and Eli is a Wolf. */
export function createLeaderPhone(clockOffsetMs = 0): SimulatedPhone {
  const phone = new SimulatedPhone(clockOffsetMs);
  const joinDate = '2025-01-07';
  phone.addScout(ADA_ID, { firstName: 'Ada', patrol: 'Otter', joinDate });
  phone.addScout(BEN_ID, { firstName: 'Ben', patrol: 'Otter', joinDate });
  phone.addScout(ELI_ID, { firstName: 'Eli', patrol: 'Wolf', joinDate });
  return phone;
}

function getOnlyPatrolAudience(phone: SimulatedPhone, scoutIds: string[]) {
  const [patrol, ...otherPatrols] = new Set(
    scoutIds.map((id) => phone.getRecords(id).scout.patrol),
  );
  if (!patrol || otherPatrols.length > 0)
    throw new Error(
      'scoutIds have no default audience and no common patrol, and entry has no audience.',
    );
  return createPatrolAudience(patrol);
}

/** Without an audience in `entry`, uses the default, or answers the question with the attendees' patrol. */
export function saveMeeting(
  phone: SimulatedPhone,
  scoutIds: string[],
  entry?: Partial<ActivityEntry>,
) {
  const { troop, now } = phone;
  const activityId = entry?.activityId ?? MEETING_ID;
  const attendeeIds = new Set(scoutIds);
  const { occurredOn } = entry?.values ?? MEETING_VALUES;
  const audience =
    entry?.audience ??
    findDefaultAudience(troop, { activityId, occurredOn, attendeeIds }, TODAY) ??
    getOnlyPatrolAudience(phone, scoutIds);
  const fullEntry = { activityId, values: MEETING_VALUES, attendeeIds, audience, ...entry };
  phone.commitPlan(planActivitySave(troop, fullEntry, { now, createId: () => activityId }));
}

/** Returns "attended/expected" for each scout, in name order. */
export function listAttendanceRatios({ troop }: SimulatedPhone): string[] {
  return getFullRoster(troop).map((records) => {
    const { recent } = getMeetingAttendance(records, { ...troop, today: TODAY });
    return `${recent.attendedCount}/${recent.meetingCount}`;
  });
}

export function shareScout(
  phone: SimulatedPhone,
  scoutId: string,
  receiver = new SimulatedPhone(),
) {
  receiver.mergeSnapshot(phone.exportSnapshot({ type: 'scouts', scoutIds: new Set([scoutId]) }));
  return receiver;
}
