import { useContext } from 'react';
import type { DatePickerProps } from '@/services/DeviceDatePicker';
import { ColorSchemeContext, SIZES, SPACING, usePalette } from '@/theme';

/** A date input reports partial years, such as 0020, while the user types. */
const COMPLETE_DATE_PATTERN = /^[12]\d{3}-/;

export function BrowserDatePicker({
  label,
  value,
  maximumDate,
  onChange,
  confirmButton,
}: DatePickerProps) {
  const palette = usePalette();
  const colorScheme = useContext(ColorSchemeContext);
  return (
    <>
      <input
        type="date"
        aria-label={label}
        defaultValue={value}
        max={maximumDate}
        onChange={({ target }) => {
          if (COMPLETE_DATE_PATTERN.test(target.value)) onChange(target.value);
        }}
        style={{
          colorScheme,
          padding: SPACING.row,
          border: `1px solid ${palette.controlBorder}`,
          borderRadius: SIZES.inputRadius,
          background: palette.insetSurface,
          color: palette.text,
          font: '16px Roboto, system-ui',
        }}
      />
      {confirmButton}
    </>
  );
}
