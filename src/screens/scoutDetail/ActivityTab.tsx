import Plus from 'lucide-react-native/icons/plus';
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import UserStar from 'lucide-react-native/icons/user-star';
import { useCallback, type ReactElement } from 'react';
import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { RowList } from '@/components/layout/RowList';
import { ActivityRow, getMinActivityRowHeight } from '@/components/scouts/ActivityRow';
import { ICON_BY_RANK_CODE } from '@/components/scouts/rankIcons';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Stack } from '@/components/ui/Stack';
import { StatGrid } from '@/components/ui/StatGrid';
import { useToday } from '@/context/contexts';
import { getActivityTotals } from '@/domain/activities/activityTotals';
import { listAttendedActivities } from '@/domain/activities/attendance';
import { listMeetings } from '@/domain/activities/meetingAttendance';
import { formatTermDates, formatTimeServed } from '@/formatting/activities';
import { formatDate } from '@/formatting/dates';
import { joinDetails, joinLines } from '@/formatting/text';
import { formatTotal } from '@/formatting/totals';
import { useCreateLink } from '@/hooks/useLinks';
import { useActivityById } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { SIZES, SPACING } from '@/theme';
import { listActivityTabRows, type ActivityPanelRow, type ActivityTabRow } from './activityRows';
import { ListSectionHeader } from './ListSectionHeader';
import { MeetingAttendancePanel } from './MeetingAttendancePanel';
import type { ScoutTabProps } from './tabProps';

/** Includes the tabs above the list, but not the meeting attendance. */
const MIN_HEADER_HEIGHT = 196;

function getMinRowHeight(row: ActivityTabRow): number {
  if (row.type === 'sectionHeader') return SIZES.button;
  return row.type === 'activity' ? getMinActivityRowHeight(row.activity) : SIZES.row;
}

export function ActivityTab({ records, onShowSheet }: ScoutTabProps) {
  const activityById = useActivityById();
  const hasMeetings = listMeetings(activityById).length > 0;
  const activities = listAttendedActivities(records, activityById);
  const totals = getActivityTotals(activities);
  const stats = [
    formatTotal('activityCount', totals.activityCount),
    formatTotal('nightCount', totals.nightCount),
    formatTotal('serviceHours', totals.serviceHours),
  ];

  const scoutId = records.scout.id;
  const renderRow = useCallback(
    (row: ActivityTabRow) =>
      row.type === 'sectionHeader' ? (
        <ListSectionHeader title={row.title} />
      ) : (
        <RowContent row={row} scoutId={scoutId} onShowSheet={onShowSheet} />
      ),
    [scoutId, onShowSheet],
  );

  return (
    <RowList
      rows={listActivityTabRows(records, activities)}
      renderRow={renderRow}
      getMinRowHeight={getMinRowHeight}
      minHeaderHeight={MIN_HEADER_HEIGHT + (hasMeetings ? SIZES.row + SPACING.row : 0)}
      header={
        <Stack>
          <StatGrid stats={stats} />
          <MeetingAttendancePanel records={records} />
          <HistoryLink scoutId={scoutId} />
        </Stack>
      }
    />
  );
}

interface RowContentProps extends Pick<ScoutTabProps, 'onShowSheet'> {
  row: ActivityPanelRow;
  scoutId: string;
}

function RowContent({ row, scoutId, onShowSheet }: RowContentProps): ReactElement {
  const createLink = useCreateLink();
  const today = useToday();
  switch (row.type) {
    case 'position':
      return (
        <MenuRow
          icon={UserStar}
          iconTone={row.term.endedOn ? 'secondary' : 'accent'}
          title={row.title}
          detail={joinLines(formatTermDates(row.term), formatTimeServed(row.term, today))}
          onPress={createLink('PositionForm', { scoutId, termId: row.term.id })}
        />
      );
    case 'addPosition':
      return (
        <AddRow
          title={t('activities.position.add')}
          onPress={createLink('PositionForm', { scoutId })}
        />
      );
    case 'addActivity':
      return (
        <AddRow
          title={t('activities.add')}
          onPress={createLink('ActivityForm', { attendeeIds: [scoutId] })}
        />
      );
    case 'activity':
      return (
        <ActivityRow
          activity={row.activity}
          onPress={() => onShowSheet({ type: 'attendance', activityId: row.activity.id })}
        />
      );
    case 'badge':
      return (
        <ListRow
          title={row.badge.name}
          detail={joinDetails(formatDate(row.date), t('activities.badgeEarned'))}
          leading={<BadgeMedallion badgeId={row.badge.id} tone="success" />}
        />
      );
    case 'rank':
      return (
        <MenuRow
          icon={ICON_BY_RANK_CODE[row.rank.code]}
          iconTone="success"
          title={row.rank.title}
          detail={joinDetails(formatDate(row.date), t('activities.rankEarned'))}
        />
      );
  }
}

function HistoryLink({ scoutId }: { scoutId: string }) {
  const createLink = useCreateLink();
  return (
    <Panel>
      <MenuRow
        icon={HistoryIcon}
        title={t('history.title')}
        detail={t('history.scoutDescription')}
        onPress={createLink('History', { scoutId })}
      />
    </Panel>
  );
}

function AddRow(rowProps: { title: string; onPress: () => void }) {
  return <MenuRow {...rowProps} icon={Plus} titleTone="accent" trailing={null} />;
}
