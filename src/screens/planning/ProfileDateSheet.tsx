import { useState } from 'react';
import { DateField } from '@/components/forms/DateField';
import { SaveButton } from '@/components/forms/SaveButton';
import { Sheet } from '@/components/overlays/Sheet';
import { useToday } from '@/context/contexts';
import { addMonths } from '@/domain/dates';
import { validateProfileDate } from '@/domain/eligibility/recordChecks/corrections';
import type { ProfileDateField } from '@/domain/eligibility/recordChecks/types';
import type { ScoutRecords } from '@/domain/records/troop';
import { getDisplayName } from '@/domain/scouts/names';
import { planScoutUpdate } from '@/domain/scouts/scoutChanges';
import { TYPICAL_JOINING_AGE_MONTHS } from '@/domain/scouts/scoutForm';
import { formatFieldError } from '@/formatting/fieldErrors';
import { useCommit } from '@/hooks/useCommit';
import { t } from '@/i18n';

interface ProfileDateSheetProps {
  records: ScoutRecords;
  fieldName: ProfileDateField;
  onClose: () => void;
}

/** Edits a scout's birth date or join date alone. */
export function ProfileDateSheet({ records, fieldName, onClose }: ProfileDateSheetProps) {
  const today = useToday();
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const { scout } = records;
  const [date, setDate] = useState(scout[fieldName]);
  const dateError = validateProfileDate(records, fieldName, date, today);
  const name = getDisplayName(scout);

  async function saveDate() {
    const plan = await commitPlan(
      (troop, { now }) => planScoutUpdate(troop, scout.id, { [fieldName]: date }, now),
      () => t('common.saved', { name }),
    );
    if (plan) onClose();
  }

  return (
    <Sheet
      overline={name}
      title={t(`recordCheck.profileDate.${fieldName}`)}
      onClose={onClose}
      footer={
        <SaveButton
          isBusy={isSaving}
          isDisabled={date === scout[fieldName] || dateError !== null}
          onPress={saveDate}
        />
      }
    >
      <DateField
        label={t(`scouts.form.${fieldName}`)}
        value={date}
        suggestedDate={
          fieldName === 'birthDate' ? addMonths(today, -TYPICAL_JOINING_AGE_MONTHS) : undefined
        }
        onChange={setDate}
        onClear={() => setDate(null)}
        errorMessage={formatFieldError(dateError)}
      />
    </Sheet>
  );
}
