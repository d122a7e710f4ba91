import { useState } from 'react';
import { useToday } from '@/context/contexts';
import { formatDate } from '@/formatting/dates';
import { t } from '@/i18n';
import { AppText } from '../ui/AppText';
import { DateSheet, type DateSheetProps } from './DateSheet';
import { FooterValue } from './FooterValue';

/** One line above a screen's main button, with the date that the button saves. */
export function FooterDate(sheetProps: Omit<DateSheetProps, 'onClose'>) {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value, formatError } = sheetProps;
  const date = formatDate(value);
  const errorMessage = formatError(value);
  return (
    <>
      <FooterValue
        text={value === today ? t('common.dateField.today', { date }) : date}
        actionLabel={t('common.dateField.change')}
        onPress={() => setIsSheetOpen(true)}
      />
      {errorMessage ? (
        <AppText role="alert" variant="caption" tone="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {isSheetOpen && <DateSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
