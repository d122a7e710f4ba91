import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useContext, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { toCalendarDate, toLocalDate, type CalendarDate } from '@/domain/dates';
import { ColorSchemeContext } from '@/theme';

/** A date picker is open for as long as it is mounted. */
export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Called when the picker closes itself, as Android's dialog does. */
  onClose: () => void;
}

/** An inline picker emits only changes, so an empty field would otherwise not take the date shown. */
export function useInitialDateSelection({
  value,
  onChange,
}: Pick<DatePickerProps, 'value' | 'onChange'>): void {
  const selectInitialDate = useEffectEvent(() => onChange(value));
  useEffect(() => {
    selectInitialDate();
  }, []);
}

function IosDatePicker({ label, value, maximumDate, onChange }: DatePickerProps) {
  useInitialDateSelection({ value, onChange });
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="spinner"
      style={styles.spinner}
      themeVariant={useContext(ColorSchemeContext)}
      value={toLocalDate(value)}
      maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}

function AndroidDatePicker({ value, maximumDate, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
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
