import { fireEvent, render } from '@testing-library/react-native';
import { advanceTimers, getButton } from '@test/interactions';
import { AppPressable } from '../ui/AppPressable';
import { DoubleTapGuard } from './DoubleTapGuard';

const handleConfirm = jest.fn();

function tapButton(name: string, nativeEvent: { pageX?: number; pageY?: number }) {
  fireEvent.press(getButton(name), { nativeEvent });
}

beforeEach(() => {
  render(
    <DoubleTapGuard>
      <AppPressable role="button" aria-label="Next" onPress={jest.fn()} />
      <AppPressable role="button" aria-label="Confirm" onPress={handleConfirm} />
    </DoubleTapGuard>,
  );
});

test('a second tap near the first does not press another control', async () => {
  tapButton('Next', { pageX: 200, pageY: 800 });
  await advanceTimers(300);
  tapButton('Confirm', { pageX: 215, pageY: 790 });

  expect(handleConfirm).not.toHaveBeenCalled();
});

test('a double tap presses one control once', () => {
  tapButton('Confirm', { pageX: 200, pageY: 800 });
  tapButton('Confirm', { pageX: 200, pageY: 800 });

  expect(handleConfirm).toHaveBeenCalledTimes(1);
});

test('a tap on the same point is accepted after 350 ms', async () => {
  tapButton('Next', { pageX: 200, pageY: 800 });
  await advanceTimers(350);
  tapButton('Confirm', { pageX: 200, pageY: 800 });

  expect(handleConfirm).toHaveBeenCalledTimes(1);
});

test.each([
  ['row', { pageX: 200, pageY: 360 }],
  ['column', { pageX: 244, pageY: 300 }],
])('an immediate tap on the adjacent %s is accepted', (_description, nativeEvent) => {
  tapButton('Next', { pageX: 200, pageY: 300 });
  tapButton('Confirm', nativeEvent);

  expect(handleConfirm).toHaveBeenCalledTimes(1);
});

test('a tap on the first point outside the overlay is accepted', () => {
  tapButton('Next', { pageX: 200, pageY: 300 });
  tapButton('Confirm', { pageX: 200, pageY: 322 });

  expect(handleConfirm).toHaveBeenCalledTimes(1);
});

test('consecutive presses without coordinates are accepted', () => {
  tapButton('Next', {});
  tapButton('Confirm', {});

  expect(handleConfirm).toHaveBeenCalledTimes(1);
});
