import type { MeetingTopic } from '@/domain/planning/meetingPlan';
import type { Report } from '@/domain/reports/report';
import { getFullName } from '@/domain/scouts/names';
import { t } from '@/i18n';
import { formatList, formatNumber, formatRequirementName, joinDetails } from '@/i18n/formatters';

/** A null `patrol` means the whole troop. */
export function buildMeetingReport(topics: readonly MeetingTopic[], patrol: string | null): Report {
  return {
    title: t('planning.meeting.reportTitle'),
    subtitle: patrol ? t('scoutDetail.patrol', { patrol }) : t('planning.meeting.wholeTroop'),
    sections: topics.map(({ topic, skills, openCompletionCount }) => ({
      title: topic,
      caption: t('planning.meeting.openCompletionCount', { count: openCompletionCount }),
      rows: skills.map(({ requirement, scouts }) => ({
        marker: formatNumber(scouts.length),
        label: joinDetails(formatRequirementName(requirement), requirement.label),
        detail: formatList(scouts.map(({ scout }) => getFullName(scout))),
      })),
    })),
  };
}
