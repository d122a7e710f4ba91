import { AttendanceAmountsSheet } from '@/components/scouts/AttendanceAmountsSheet';
import { Button } from '@/components/ui/Button';
import { planAttendanceAmounts } from '@/domain/activities/activityChanges';
import { getAttendanceAmounts, type AttendanceAmounts } from '@/domain/activities/attendance';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { useScoutCommit } from '@/hooks/useScoutCommit';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useActivityById } from '@/hooks/useTroop';
import { t } from '@/i18n';

interface AttendanceSheetProps {
  records: ScoutRecords;
  activityId: string;
  onClose: () => void;
}

/** Saves one scout's own nights and hours, and links to the activity that everyone shares. */
export function AttendanceSheet({ records, activityId, onClose }: AttendanceSheetProps) {
  const navigation = useTabNavigation();
  const activity = useActivityById().get(activityId);
  const { commitAndClose, isSaving } = useScoutCommit(records.scout.id, onClose);
  const { scout } = records;
  if (!activity) return null;
  const toastMessage = t('common.savedForScout', { item: activity.name, name: getFullName(scout) });

  const saveAmounts = (amounts: AttendanceAmounts) =>
    commitAndClose(
      (latestRecords, { now }) => planAttendanceAmounts(latestRecords, activityId, amounts, now),
      toastMessage,
    );

  function editActivity() {
    onClose();
    navigation.navigate('ActivityForm', { activityId });
  }

  return (
    <AttendanceAmountsSheet
      scout={scout}
      activity={activity}
      amounts={getAttendanceAmounts(records, activity)}
      submitLabel={t('common.save')}
      isBusy={isSaving}
      onSubmit={saveAmounts}
      onClose={onClose}
    >
      <Button label={t('activities.amounts.editActivity')} onPress={editActivity} />
    </AttendanceAmountsSheet>
  );
}
