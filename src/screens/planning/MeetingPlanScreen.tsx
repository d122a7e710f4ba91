import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { ReportActions } from '@/components/reports/ReportActions';
import { NoScouts } from '@/components/scouts/NoScouts';
import { NoMatchingScouts, RosterFilterChips } from '@/components/scouts/RosterFilterControls';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { listMeetingTopics, type IncompleteSkill } from '@/domain/planning/meetingPlan';
import { formatRequirementName } from '@/formatting/advancement';
import { formatFirstNames } from '@/formatting/scouts';
import { formatNumber, joinDetails } from '@/formatting/text';
import { useCreateLink } from '@/hooks/useLinks';
import { useRosterFilter } from '@/hooks/useRosterFilter';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { buildMeetingReport } from '@/reports/builders/meetingReport';
import { SIZES } from '@/theme';

export function MeetingPlanScreen() {
  const createLink = useCreateLink();
  const roster = useActiveRoster();
  const filter = useRosterFilter(roster);
  const hasFilters = filter.patrols.length + filter.activities.length > 0;
  const topics = useMemo(() => listMeetingTopics(filter.matchingScouts), [filter.matchingScouts]);

  function renderSkillRow({ requirement, scouts }: IncompleteSkill) {
    const summary = joinDetails(
      formatRequirementName(requirement),
      t('planning.meeting.scoutCount', { count: scouts.length }),
    );
    return (
      <ListRow
        title={requirement.label}
        detail={`${summary}\n${formatFirstNames(scouts, roster)}`}
        leading={<Tile text={formatNumber(scouts.length)} tone="accent" />}
        onPress={createLink('GroupAdvancement', {
          requirementId: requirement.id,
          scoutIds: scouts.map(({ scout }) => scout.id),
        })}
      />
    );
  }

  function renderEmptyState() {
    if (filter.totalCount === 0) return <NoScouts />;
    if (filter.matchingScouts.length === 0) return <NoMatchingScouts filter={filter} />;
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('planning.meeting.emptyTitle')}
        message={t('planning.meeting.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      title={t('planning.meeting.title')}
      actions={
        topics.length > 0 && (
          <ReportActions
            buildReport={() => buildMeetingReport(topics, filter.patrol, filter.activity)}
          />
        )
      }
    >
      <PanelList
        header={hasFilters && <RosterFilterChips filter={filter} />}
        sections={topics.map(({ topic, skills, missingCompletionCount }) => ({
          key: topic,
          title: topic,
          caption: t('planning.meeting.missingCompletionCount', { count: missingCompletionCount }),
          data: skills,
        }))}
        getRowKey={({ requirement }) => requirement.id}
        minRowHeight={SIZES.threeLineRow}
        minHeaderHeight={hasFilters ? SIZES.row : 0}
        renderRow={renderSkillRow}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
