import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickerProps = {
  label: 'Date',
  value: '2026-03-01',
  maximumDate: '2027-01-09',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

function getNativeProps() {
  const calls =
    Platform.OS === 'ios'
      ? jest.mocked(DateTimePicker).mock.lastCall
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  return calls?.[0];
}

function selectDate(date: Date) {
  getNativeProps()?.onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );
}

test('the native picker receives local noon', () => {
  render(<DeviceDatePicker {...pickerProps} />);

  expect(getNativeProps()).toMatchObject({
    value: new Date(2026, 2, 1, 12),
    maximumDate: new Date(2027, 0, 9, 12),
  });
});

test('an evening selection keeps its local date', () => {
  render(<DeviceDatePicker {...pickerProps} />);

  selectDate(new Date(2026, 9, 20, 19, 30));

  expect(pickerProps.onChange).toHaveBeenCalledWith('2026-10-20');
});

test('opening selects no date', () => {
  render(<DeviceDatePicker {...pickerProps} />);

  expect(getNativeProps()).toBeDefined();
  expect(pickerProps.onChange).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('the wheel follows a changed value', () => {
    render(<DeviceDatePicker {...pickerProps} />);

    screen.rerender(<DeviceDatePicker {...pickerProps} value="2026-04-02" />);

    expect(getNativeProps()?.value).toEqual(new Date(2026, 3, 2, 12));
  });

  test('the wheel is rendered with the confirm button', () => {
    render(<DeviceDatePicker {...pickerProps} confirmButton={<Text>Use this date</Text>} />);

    expect(screen.getByText('Use this date')).toBeOnTheScreen();
  });
} else {
  test('a selection closes the dialog', () => {
    render(<DeviceDatePicker {...pickerProps} />);

    selectDate(new Date(2026, 9, 20));

    expect(pickerProps.onClose).toHaveBeenCalledTimes(1);
  });

  test('dismissing the dialog closes it without a date', () => {
    render(<DeviceDatePicker {...pickerProps} />);

    getNativeProps()?.onDismiss?.();

    expect(pickerProps.onClose).toHaveBeenCalledTimes(1);
    expect(pickerProps.onChange).not.toHaveBeenCalled();
  });

  test('a second render opens no second dialog', () => {
    render(<DeviceDatePicker {...pickerProps} />);

    screen.rerender(<DeviceDatePicker {...pickerProps} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
