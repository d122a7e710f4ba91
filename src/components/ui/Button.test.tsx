import { render, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { advanceTimers } from '@test/interactions';
import { Button } from './Button';

test.each([
  { busyDurationMs: 399, spinnerCount: 0 },
  { busyDurationMs: 400, spinnerCount: 1 },
])(
  'a button that is busy for $busyDurationMs ms shows $spinnerCount spinners',
  async ({ busyDurationMs, spinnerCount }) => {
    render(<Button label="Save" isBusy onPress={jest.fn()} />);

    await advanceTimers(busyDurationMs);

    expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(spinnerCount);
  },
);
