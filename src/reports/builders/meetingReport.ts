import type { MeetingTopic } from '@/domain/planning/meetingPlan';
import type { Activity } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import { formatRequirementName } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { formatPatrol } from '@/formatting/scouts';
import { formatList, joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { Report } from '../report';

/** A null `patrol` means the whole troop. `activity` is set when `topics` covers only its attendees. */
export function buildMeetingReport(
  topics: readonly MeetingTopic[],
  patrol: string | null,
  activity: Activity | null = null,
): Report {
  return {
    title: t('planning.meeting.reportTitle'),
    subtitle:
      joinDetails(
        patrol && formatPatrol(patrol),
        activity &&
          t('activities.filter.description', {
            name: activity.name,
            date: formatDate(activity.occurredOn),
          }),
      ) || t('planning.meeting.wholeTroop'),
    sections: topics.map(({ topic, skills, missingCompletionCount }) => ({
      title: topic,
      caption: t('planning.meeting.missingCompletionCount', { count: missingCompletionCount }),
      rows: skills.map(({ requirement, scouts }) => ({
        label: joinDetails(formatRequirementName(requirement), requirement.label),
        detail: formatList(scouts.map(({ scout }) => getFullName(scout))),
        value: t('common.scoutCount', { count: scouts.length }),
      })),
    })),
  };
}
