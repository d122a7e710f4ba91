import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { NoScouts } from '@/components/NoScouts';
import { PanelList } from '@/components/PanelList';
import { ReportActions } from '@/components/ReportActions';
import { PatrolChips } from '@/components/RosterFilterControls';
import { Screen } from '@/components/Screen';
import { Tile } from '@/components/Tile';
import { listMeetingTopics, type OpenSkill } from '@/domain/planning/meetingPlan';
import { useRosterFilter } from '@/hooks/useRosterFilter';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useActiveRoster } from '@/hooks/useTroop';
import { formatNumber, formatRequirementName, joinDetails } from '@/i18n/formatters';
import { formatFirstNames } from '@/i18n/rosterFormatters';
import { buildMeetingReport } from '@/reports/meetingReport';

export function MeetingPlanScreen() {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const filter = useRosterFilter(useActiveRoster());
  const topics = useMemo(() => listMeetingTopics(filter.matchingScouts), [filter.matchingScouts]);

  function renderSkillRow({ requirement, scouts }: OpenSkill) {
    const summary = joinDetails(
      formatRequirementName(requirement),
      t('planning.meeting.scoutCount', { count: scouts.length }),
    );
    return (
      <ListRow
        title={requirement.label}
        detail={`${summary}\n${formatFirstNames(scouts)}`}
        leading={<Tile text={formatNumber(scouts.length)} tone="accent" />}
        onPress={() =>
          navigation.navigate('GroupAdvancement', {
            requirementId: requirement.id,
            scoutIds: scouts.map(({ scout }) => scout.id),
          })
        }
      />
    );
  }

  return (
    <Screen
      title={t('planning.meeting.title')}
      actions={
        topics.length > 0 && (
          <ReportActions buildReport={() => buildMeetingReport(topics, filter.patrol)} />
        )
      }
    >
      <PanelList
        header={filter.patrols.length > 0 && <PatrolChips filter={filter} />}
        sections={topics.map(({ topic, skills, openCompletionCount }) => ({
          key: topic,
          title: topic,
          caption: t('planning.meeting.openCompletionCount', { count: openCompletionCount }),
          data: skills,
        }))}
        getRowKey={({ requirement }) => requirement.id}
        renderRow={renderSkillRow}
        emptyState={
          filter.totalCount > 0 ? (
            <EmptyState
              icon={CircleCheck}
              title={t('planning.meeting.emptyTitle')}
              message={t('planning.meeting.emptyMessage')}
            />
          ) : (
            <NoScouts />
          )
        }
      />
    </Screen>
  );
}
