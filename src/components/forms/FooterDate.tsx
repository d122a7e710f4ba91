import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/context/contexts';
import { formatDate } from '@/formatting/dates';
import { t } from '@/i18n';
import { SPACING } from '@/theme';
import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/TextButton';
import { DateSheet, type DateSheetProps } from './DateSheet';

/** One line above a screen's main button, with the date that the button saves. */
export function FooterDate(sheetProps: Omit<DateSheetProps, 'onClose'>) {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value, formatError } = sheetProps;
  const date = formatDate(value);
  const errorMessage = formatError(value);
  return (
    <>
      <View style={styles.row}>
        <AppText>{value === today ? t('common.dateField.today', { date }) : date}</AppText>
        <TextButton label={t('common.dateField.change')} onPress={() => setIsSheetOpen(true)} />
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="caption" tone="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {isSheetOpen && <DateSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.small,
  },
});
