import { useState } from 'react';
import type { CalendarDate } from '@/domain/dates';
import { formatDate } from '@/formatting/dates';
import { t } from '@/i18n';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { DateField } from './DateField';

export interface DateSheetProps {
  title: string;
  value: CalendarDate;
  /** Returns the message for an invalid date. */
  formatError: (date: CalendarDate) => string | undefined;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Chooses a valid date for a screen that has no room for an inline picker. */
export function DateSheet({ title, value, formatError, onChange, onClose }: DateSheetProps) {
  const [date, setDate] = useState(value);
  const errorMessage = formatError(date);

  function confirmDate() {
    onChange(date);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('common.dateField.confirm', { date: formatDate(date) })}
          isDisabled={errorMessage !== undefined}
          onPress={confirmDate}
        />
      }
    >
      <DateField
        label={t('common.dateField.label')}
        value={date}
        onChange={setDate}
        errorMessage={errorMessage}
        isInitiallyOpen
      />
    </Sheet>
  );
}
