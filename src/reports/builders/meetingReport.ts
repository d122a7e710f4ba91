import type { MeetingTopic } from '@/domain/planning/meetingPlan';
import { getFullName } from '@/domain/scouts/names';
import { formatRequirementName } from '@/formatting/advancement';
import { formatList, formatNumber, joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { Report } from '../report';

/** A null `patrol` means the whole troop. */
export function buildMeetingReport(topics: readonly MeetingTopic[], patrol: string | null): Report {
  return {
    title: t('planning.meeting.reportTitle'),
    subtitle: patrol ? t('scoutDetail.patrol', { patrol }) : t('planning.meeting.wholeTroop'),
    sections: topics.map(({ topic, skills, missingCompletionCount }) => ({
      title: topic,
      caption: t('planning.meeting.missingCompletionCount', { count: missingCompletionCount }),
      rows: skills.map(({ requirement, scouts }) => ({
        marker: formatNumber(scouts.length),
        label: joinDetails(formatRequirementName(requirement), requirement.label),
        detail: formatList(scouts.map(({ scout }) => getFullName(scout))),
      })),
    })),
  };
}
