import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { toCalendarDate, toLocalNoon, type CalendarDate } from '@/domain/dates';
import { ColorSchemeContext } from '@/theme';

/** A date picker is open for as long as it is mounted. */
export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Called when the picker closes itself, as Android's dialog does. */
  onClose: () => void;
  /** Selects `value` itself. An inline picker, which emits only changes, renders it; a dialog has OK. */
  confirmButton?: ReactNode;
}

function IosDatePicker({ label, value, maximumDate, onChange, confirmButton }: DatePickerProps) {
  return (
    <>
      <DateTimePicker
        accessibilityLabel={label}
        mode="date"
        display="spinner"
        style={styles.spinner}
        themeVariant={useContext(ColorSchemeContext)}
        value={toLocalNoon(value)}
        maximumDate={maximumDate ? toLocalNoon(maximumDate) : undefined}
        onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      />
      {confirmButton}
    </>
  );
}

function AndroidDatePicker({ value, maximumDate, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
      onValueChange: (_event, date) => {
        onChange(toCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
