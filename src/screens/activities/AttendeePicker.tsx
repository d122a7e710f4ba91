import { memo, useCallback, useState } from 'react';
import { AttendanceAmountsSheet } from '@/components/scouts/AttendanceAmountsSheet';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import type { AmountsByScoutId } from '@/domain/activities/activityChanges';
import type { ActivityFormValues } from '@/domain/activities/activityForm';
import { getAttendanceAmounts } from '@/domain/activities/attendance';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Roster } from '@/domain/scouts/roster';
import { useActivityById } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { SelectionStore } from '@/store/selectionStore';
import { AmountsButton } from './AmountsButton';

export interface AttendeePickerProps {
  roster: Roster;
  /** Undefined for a new activity. */
  activityId: string | undefined;
  values: ActivityFormValues;
  selection: SelectionStore;
  /** The amounts that were edited in this form. */
  amountsByScoutId: AmountsByScoutId;
  onAmountsChange: (amountsByScoutId: AmountsByScoutId) => void;
}

/** Selects who came. At an outing, each selected row also edits that scout's own nights and hours. */
export const AttendeePicker = memo(function AttendeePicker({
  roster,
  activityId,
  values,
  selection,
  amountsByScoutId,
  onAmountsChange,
}: AttendeePickerProps) {
  const [editedRecords, setEditedRecords] = useState<ScoutRecords | null>(null);
  const storedActivity = useActivityById().get(activityId ?? '');
  const getAmounts = useCallback(
    (records: ScoutRecords) =>
      amountsByScoutId.get(records.scout.id) ?? getAttendanceAmounts(records, storedActivity),
    [storedActivity, amountsByScoutId],
  );
  const renderAmountsButton = useCallback(
    (records: ScoutRecords) => (
      <AmountsButton
        scout={records.scout}
        activity={values}
        amounts={getAmounts(records)}
        selection={selection}
        onPress={() => setEditedRecords(records)}
      />
    ),
    [getAmounts, selection, values],
  );

  return (
    <>
      <ScoutPicker
        roster={roster}
        selection={selection}
        formatSummary={(count) =>
          t('activities.form.attendeeCount', { count, totalCount: roster.length })
        }
        renderAccessory={values.isMeeting ? undefined : renderAmountsButton}
      />
      {editedRecords && (
        <AttendanceAmountsSheet
          scout={editedRecords.scout}
          activity={values}
          amounts={getAmounts(editedRecords)}
          submitLabel={t('common.done')}
          onSubmit={(amounts) => {
            onAmountsChange(new Map(amountsByScoutId).set(editedRecords.scout.id, amounts));
            setEditedRecords(null);
          }}
          onClose={() => setEditedRecords(null)}
        />
      )}
    </>
  );
});
