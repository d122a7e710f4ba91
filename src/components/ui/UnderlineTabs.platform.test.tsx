import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { UnderlineTabs } from './UnderlineTabs';

const tabs = [
  { value: 'send', label: 'Send' },
  { value: 'receive', label: 'Receive' },
];

beforeEach(() => {
  render(<UnderlineTabs tabs={tabs} value="receive" onChange={jest.fn()} />);
});

if (Platform.OS === 'ios') {
  test('a tab is a button that states its position', () => {
    expect(
      screen.getByRole('button', { name: 'Receive', selected: true }),
    ).toHaveAccessibilityValue({ text: 'tab, 2 of 2' });
  });
} else {
  test('a tab has the tab role', () => {
    expect(screen.getByRole('tab', { name: 'Receive' })).toBeSelected();
  });
}
