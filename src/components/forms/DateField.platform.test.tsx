import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, View } from 'react-native';
import { ServicesContext, TodayContext } from '@/context/contexts';
import { DeviceDatePicker } from '@/services/DeviceDatePicker';
import { SPACING } from '@/theme';
import { getButton, pressButton } from '@test/interactions';
import { openTestConnection } from '@test/testDatabase';
import { createTestServices } from '@test/testServices';
import { ScrollBody } from '../layout/ScrollBody';
import { DateField } from './DateField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

async function openEmptyField() {
  const services = createTestServices(await openTestConnection());
  render(
    <ServicesContext value={{ ...services, DatePicker: DeviceDatePicker }}>
      <TodayContext value="2027-01-09">
        <ScrollBody>
          <DateField
            label="Birth date"
            value={null}
            suggestedDate="2016-01-09"
            onChange={onChange}
          />
        </ScrollBody>
      </TodayContext>
    </ServicesContext>,
  );
  await pressButton(/^Birth date/);
}

if (Platform.OS === 'ios') {
  test('closing the wheel without turning it leaves the date empty', async () => {
    await openEmptyField();
    expect(DateTimePicker).toHaveBeenCalled();

    await pressButton('Birth date, Not set, Cancel');

    expect(onChange).not.toHaveBeenCalled();
  });

  test('a button below the wheel chooses the suggested date', async () => {
    await openEmptyField();

    await pressButton('Use Jan 9, 2016');

    expect(onChange.mock.calls).toEqual([['2016-01-09']]);
  });

  test('a wheel that opens below the viewport is scrolled into it', async () => {
    jest
      .spyOn(View.prototype, 'measureLayout')
      .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 450, 320, 216));
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
    await openEmptyField();
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
      nativeEvent: { layout: { height: 500 } },
    });

    fireEvent(screen.getByTestId('date-picker'), 'layout');

    expect(scrollTo).toHaveBeenCalledWith({ y: 450 + 216 + SPACING.screen - 500 });
  });
} else {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  test('canceling the dialog leaves the date empty', async () => {
    await openEmptyField();

    act(() => getDialogOptions()?.onDismiss?.());

    expect(getButton('Birth date, Not set, Choose date')).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('OK in the dialog chooses the suggested date', async () => {
    await openEmptyField();
    const options = getDialogOptions();

    act(() =>
      options?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, options.value),
    );

    expect(onChange.mock.calls).toEqual([['2016-01-09']]);
  });
}
