import {
  applyAmounts,
  type ActivityAmounts,
  type AttendanceAmounts,
} from '@/domain/activities/attendance';
import type { MeetingCounts } from '@/domain/activities/meetingAttendance';
import type { MeetingAudience } from '@/domain/activities/meetingAudience';
import { addDays, getLaterDate, type CalendarDate } from '@/domain/dates';
import type { Activity, BadgeStart, PositionTerm } from '@/domain/records/types';
import { t } from '@/i18n';
import { formatDate, formatDuration } from './dates';
import { joinDetails } from './text';

export function formatActivityDetail({
  isOutdoor,
  nightCount,
  serviceHours,
  isConservation,
}: Activity): string {
  return joinDetails(
    isOutdoor ? t('activities.outdoors') : t('activities.indoors'),
    nightCount > 0 && t('activities.nightCount', { count: nightCount }),
    serviceHours > 0 &&
      t(isConservation ? 'activities.conservationHours' : 'activities.serviceHours', {
        count: serviceHours,
      }),
  );
}

/** Returns short texts for the nights and hours. A zero is omitted unless it differs from the activity's. */
export function formatAmounts(activity: ActivityAmounts, amounts?: AttendanceAmounts): string[] {
  const { nightCount, serviceHours } = amounts ? applyAmounts(activity, amounts) : activity;
  return [
    nightCount + activity.nightCount > 0 && t('activities.nightCount', { count: nightCount }),
    serviceHours + activity.serviceHours > 0 && t('activities.hourCount', { count: serviceHours }),
  ].filter((text) => text !== false);
}

export function formatMeetingCounts({ attendedCount, meetingCount }: MeetingCounts): string {
  return t('activities.meetings.counts', { attendedCount, count: meetingCount });
}

const AUDIENCE_TYPES = ['troop', 'patrol', 'attendees'] as const;

function getAudienceType({ isTroopWide, patrol }: MeetingAudience) {
  if (isTroopWide) return 'troop';
  return patrol === null ? 'attendees' : 'patrol';
}

export function formatAudience(audience: MeetingAudience): string {
  return t(`activities.audience.${getAudienceType(audience)}`, { patrol: audience.patrol ?? '' });
}

/** Returns `name`, unless it is a default name, which follows `audience`. */
export function formatMeetingName(name: string, audience: MeetingAudience): string {
  const isDefault = AUDIENCE_TYPES.some((type) => name === t(`activities.meetings.names.${type}`));
  return isDefault ? t(`activities.meetings.names.${getAudienceType(audience)}`) : name;
}

export function formatTermDates({ startedOn, endedOn }: PositionTerm): string {
  const start = formatDate(startedOn);
  return endedOn
    ? t('common.dateRange', { start, end: formatDate(endedOn) })
    : t('common.since', { date: start });
}

/** A term includes its end date. An ongoing term counts the days before `today`. */
export function formatTimeServed(
  { startedOn, endedOn }: Pick<PositionTerm, 'startedOn' | 'endedOn'>,
  today: CalendarDate,
): string {
  const duration = formatDuration(
    startedOn,
    endedOn ? addDays(endedOn, 1) : getLaterDate(startedOn, today),
  );
  return t('eligibility.position.served', { duration });
}

export function formatBadgeStartDetail({ counselorName, notes }: BadgeStart): string {
  return joinDetails(
    counselorName && t('activities.badgeStart.counselorDetail', { name: counselorName }),
    notes,
  );
}
