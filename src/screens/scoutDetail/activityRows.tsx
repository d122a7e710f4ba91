import Plus from 'lucide-react-native/icons/plus';
import UserStar from 'lucide-react-native/icons/user-star';
import type { ReactElement } from 'react';
import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { ActivityRow } from '@/components/scouts/ActivityRow';
import { ICON_BY_RANK_CODE } from '@/components/scouts/rankIcons';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { PanelRow } from '@/components/ui/Panel';
import { StatGrid } from '@/components/ui/StatGrid';
import { getActivityTotals } from '@/domain/activities/activityTotals';
import { listAttendedActivities } from '@/domain/activities/attendance';
import { listHeldPositions } from '@/domain/activities/positionTerms';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Activity } from '@/domain/records/types';
import { compareStrings } from '@/domain/text';
import { formatTermDates } from '@/formatting/activities';
import { formatDate } from '@/formatting/dates';
import { formatNumber, joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { TabNavigation } from '@/navigation/routes';
import { ListSectionHeader } from './ListSectionHeader';

function renderPositionRows(records: ScoutRecords, navigation: TabNavigation): ReactElement[] {
  const openForm = (termId?: string) =>
    navigation.navigate('PositionForm', { scoutId: records.scout.id, termId });
  return [
    ...listHeldPositions(records)
      .reverse()
      .map(({ term, position }) => (
        <MenuRow
          key={term.id}
          icon={UserStar}
          iconTone={term.endedOn ? 'secondary' : 'accent'}
          title={position.title}
          detail={formatTermDates(term)}
          onPress={() => openForm(term.id)}
        />
      )),
    <MenuRow
      key="addPosition"
      icon={Plus}
      title={t('activities.position.add')}
      titleTone="accent"
      trailing={null}
      onPress={openForm}
    />,
  ];
}

/** Activities, ranks and badges together, latest first. */
function renderHistoryRows(records: ScoutRecords, activities: readonly Activity[]): ReactElement[] {
  const entries = [
    ...activities.map((activity) => ({
      date: activity.occurredOn,
      row: <ActivityRow key={activity.id} activity={activity} />,
    })),
    ...getBadgeProgress(records).awards.map(({ badge, earnedOn }) => ({
      date: earnedOn,
      row: (
        <ListRow
          key={badge.id}
          title={badge.name}
          detail={joinDetails(formatDate(earnedOn), t('activities.badgeEarned'))}
          leading={<BadgeMedallion badgeId={badge.id} tone="success" />}
        />
      ),
    })),
    ...getRankProgress(records).awards.map(({ rank, awardedOn }) => ({
      date: awardedOn,
      row: (
        <MenuRow
          key={rank.code}
          icon={ICON_BY_RANK_CODE[rank.code]}
          iconTone="success"
          title={rank.title}
          detail={joinDetails(formatDate(awardedOn), t('activities.rankEarned'))}
        />
      ),
    })),
  ];
  return entries
    .sort((first, second) => compareStrings(first.date, second.date))
    .reverse()
    .map(({ row }) => row);
}

const addPanelBorders = (row: ReactElement) => (
  <PanelRow key={`activity.${row.key ?? ''}`}>{row}</PanelRow>
);

/** Returns the list rows of the Activity tab. */
export function renderActivityRows(
  records: ScoutRecords,
  { activityById }: RuleContext,
  navigation: TabNavigation,
): ReactElement[] {
  const activities = listAttendedActivities(records, activityById);
  const totals = getActivityTotals(activities);
  const stats = [
    { label: t('activities.totals.activities'), value: formatNumber(totals.activityCount) },
    { label: t('activities.totals.nights'), value: formatNumber(totals.nightCount) },
    { label: t('activities.totals.serviceHours'), value: formatNumber(totals.serviceHours) },
  ];
  const addActivityRow = (
    <MenuRow
      key="addActivity"
      icon={Plus}
      title={t('activities.add')}
      titleTone="accent"
      trailing={null}
      onPress={() => navigation.navigate('ActivityForm', { attendeeIds: [records.scout.id] })}
    />
  );
  return [
    <StatGrid key="totals" stats={stats} />,
    <ListSectionHeader key="positions" title={t('activities.position.sectionTitle')} />,
    ...renderPositionRows(records, navigation).map(addPanelBorders),
    <ListSectionHeader key="history" title={t('activities.history')} />,
    ...[addActivityRow, ...renderHistoryRows(records, activities)].map(addPanelBorders),
  ];
}
