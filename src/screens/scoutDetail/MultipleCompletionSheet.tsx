import { useState } from 'react';
import type { Requirement } from '@/catalogue';
import { SaveButton } from '@/components/forms/SaveButton';
import { Sheet } from '@/components/overlays/Sheet';
import { CompletionDateField } from '@/components/scouts/CompletionDateField';
import { useToday } from '@/context/contexts';
import { planCompletions } from '@/domain/advancement/completions';
import { validateEntryDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { formatRequirementNames } from '@/formatting/advancement';
import { useScoutCommit } from '@/hooks/useScoutCommit';
import { t } from '@/i18n';

interface MultipleCompletionSheetProps {
  records: ScoutRecords;
  requirements: readonly Requirement[];
  onClose: () => void;
  onCommitted: () => void;
}

/** Completes several requirements of one scout on one date. */
export function MultipleCompletionSheet({
  records,
  requirements,
  onClose,
  onCommitted,
}: MultipleCompletionSheetProps) {
  const today = useToday();
  const [date, setDate] = useState(today);
  const { commitAndClose, isSaving } = useScoutCommit(records.scout.id, onCommitted);
  const { scout } = records;
  const name = getFullName(scout);
  const items = requirements.map(({ id }) => ({ type: 'requirement' as const, id }));

  const saveCompletions = () =>
    commitAndClose(
      (latestRecords, { now }) => planCompletions(latestRecords, items, date, now),
      t('scoutDetail.toolbar.saved', { count: items.length, name }),
    );

  return (
    <Sheet
      overline={name}
      title={formatRequirementNames(requirements)}
      onClose={onClose}
      footer={
        <SaveButton
          isBusy={isSaving}
          isDisabled={validateEntryDate(date, today, scout.birthDate) !== null}
          onPress={saveCompletions}
        />
      }
    >
      <CompletionDateField records={records} items={items} date={date} onChange={setDate} />
    </Sheet>
  );
}
