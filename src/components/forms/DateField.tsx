import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useContext, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices, useToday } from '@/context/contexts';
import type { CalendarDate } from '@/domain/dates';
import { formatDate } from '@/formatting/dates';
import { t } from '@/i18n';
import { layoutStyles, SPACING, usePalette } from '@/theme';
import { ScrollToViewContext } from '../layout/useScrollToView';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional by adding a clear button. */
  onClear?: () => void;
  /** The picker's initial date while `value` is null. Defaults to today. */
  suggestedDate?: CalendarDate;
  isInitiallyOpen?: boolean;
}

export function DateField({
  value,
  onChange,
  onClear,
  suggestedDate,
  isInitiallyOpen = false,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useServices();
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const scrollToView = useContext(ScrollToViewContext);
  const pickerRef = useRef<View>(null);

  const { label, errorMessage } = fieldProps;
  const pickerDate = value ?? suggestedDate ?? today;
  const dateText = value ? formatDate(value) : t('common.dateField.notSet');
  const valueText = value === today ? t('common.dateField.today', { date: dateText }) : dateText;
  const expandText = value ? t('common.dateField.change') : t('common.dateField.choose');
  const collapseText = value ? t('common.done') : t('common.cancel');
  const actionText = isOpen ? collapseText : expandText;

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectPickerDate() {
    onChange(pickerDate);
    setIsOpen(false);
  }

  return (
    <Field {...fieldProps}>
      <View
        style={[
          fieldStyles.control,
          isOpen && fieldStyles.focusedControl,
          Boolean(errorMessage) && fieldStyles.invalidControl,
        ]}
      >
        <AppPressable
          role="button"
          aria-label={`${label}, ${valueText}, ${actionText}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={({ pressed }) => [styles.button, pressed && layoutStyles.pressed]}
        >
          <Calendar size={18} color={palette.accent} />
          <View style={styles.texts}>
            <AppText tone={value ? 'default' : 'secondary'}>{valueText}</AppText>
            <AppText variant="smallLabel" tone="accent">
              {actionText}
            </AppText>
          </View>
        </AppPressable>
        {onClear && value !== null && !isOpen && (
          <IconButton
            label={t('common.dateField.clear', { label })}
            icon={X}
            tone="secondary"
            onPress={onClear}
          />
        )}
      </View>
      {isOpen && (
        <View
          ref={pickerRef}
          testID="date-picker"
          style={styles.picker}
          onLayout={() => scrollToView?.(pickerRef.current)}
        >
          <DatePicker
            label={label}
            value={pickerDate}
            maximumDate={today}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
            confirmButton={
              value === null && (
                <Button
                  label={t('common.dateField.confirm', { date: formatDate(pickerDate) })}
                  onPress={selectPickerDate}
                />
              )
            }
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.row,
  },
  picker: { gap: SPACING.small },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
});
