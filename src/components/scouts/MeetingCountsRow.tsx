import { StyleSheet } from 'react-native';
import type { MeetingCounts } from '@/domain/activities/meetingAttendance';
import { formatMeetingCounts } from '@/formatting/activities';
import { t } from '@/i18n';
import { AppText } from '../ui/AppText';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ProgressTrack } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';

/** A row that ends with the share of meetings attended. `detail` defaults to the counts. */
export function MeetingCountsRow({
  counts,
  ...rowProps
}: ListRowProps & { counts: MeetingCounts }) {
  const fraction = counts.meetingCount > 0 ? counts.attendedCount / counts.meetingCount : null;
  return (
    <ListRow
      detail={formatMeetingCounts(counts)}
      {...rowProps}
      trailing={
        fraction !== null && (
          <Stack gap="tiny" style={styles.meter}>
            <AppText variant="label" align="right">
              {t('activities.meetings.percent', { percent: Math.round(fraction * 100) })}
            </AppText>
            <ProgressTrack fraction={fraction} />
          </Stack>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ meter: { minWidth: 56 } });
