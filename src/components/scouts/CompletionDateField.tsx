import { useState } from 'react';
import { useToday, useTroopStore } from '@/context/contexts';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { validateEntryDate, type CalendarDate } from '@/domain/dates';
import { listCompletionWarnings } from '@/domain/eligibility/completionWarnings';
import { findLastCompletionDate } from '@/domain/history/lastCompletionDate';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatDateLabel } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { formatFieldError } from '@/formatting/fieldErrors';
import { formatWarnings } from '@/formatting/recordIssues';
import { t } from '@/i18n';
import { DateField } from '../forms/DateField';
import { Callout } from '../ui/Callout';
import { Chip, ChipGroup } from '../ui/Chip';

interface CompletionDateFieldProps {
  records: ScoutRecords;
  /** All of one type. */
  items: readonly AdvancementItem[];
  /** Null for a completion whose date is unknown. */
  date: CalendarDate | null;
  hint?: string;
  onChange: (date: CalendarDate) => void;
}

/** The date of a completion, with a shortcut to the last date used and the record check warnings. */
export function CompletionDateField({
  records,
  items,
  date,
  hint,
  onChange,
}: CompletionDateFieldProps) {
  const today = useToday();
  const troopStore = useTroopStore();
  // Read once, so that neither a save nor a change of `date` resizes the sheet.
  const [shortcutDate] = useState(() => {
    const lastDate = findLastCompletionDate(troopStore.getState().history);
    return lastDate === date ? undefined : lastDate;
  });
  const dateError = validateEntryDate(date ?? today, today, records.scout.birthDate);
  const warnings = dateError || !date ? [] : listCompletionWarnings(records, items, date);
  return (
    <>
      <DateField
        label={formatDateLabel(items)}
        hint={hint}
        value={date}
        onChange={onChange}
        errorMessage={formatFieldError(dateError)}
      />
      {shortcutDate !== undefined && (
        <ChipGroup>
          <Chip
            label={t('scoutDetail.completion.lastDate', { date: formatDate(shortcutDate) })}
            isSelected={date === shortcutDate}
            onPress={() => onChange(shortcutDate)}
          />
        </ChipGroup>
      )}
      {warnings.length > 0 && (
        <Callout
          tone="warning"
          title={t('eligibility.warnings.title')}
          message={formatWarnings(warnings)}
        />
      )}
    </>
  );
}
