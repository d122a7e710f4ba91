import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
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

test('the native picker receives local dates', () => {
  render(<DeviceDatePicker {...pickerProps} />);

  expect(getNativeProps()).toMatchObject({
    value: new Date(2026, 2, 1),
    maximumDate: new Date(2027, 0, 9),
  });
});

test('an evening selection keeps its local date', () => {
  render(<DeviceDatePicker {...pickerProps} />);

  selectDate(new Date(2026, 9, 20, 19, 30));

  expect(pickerProps.onChange).toHaveBeenCalledWith('2026-10-20');
});

test('a selection closes the picker on Android only', () => {
  render(<DeviceDatePicker {...pickerProps} />);

  selectDate(new Date(2026, 9, 20));

  expect(pickerProps.onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a second render opens no second dialog', () => {
  const { rerender } = render(<DeviceDatePicker {...pickerProps} />);

  rerender(<DeviceDatePicker {...pickerProps} onClose={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('opening selects the date shown on iOS only', () => {
  render(<DeviceDatePicker {...pickerProps} />);

  expect(pickerProps.onChange.mock.calls).toEqual(Platform.OS === 'ios' ? [['2026-03-01']] : []);
});
