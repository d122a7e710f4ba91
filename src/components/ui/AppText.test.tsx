import { render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';

/** Returns the parts of `text` between which a line can break. */
function renderWords(text: string): string[] {
  render(<AppText>{text}</AppText>);
  return String(screen.getByText(text).props.children).split(' ');
}

test.each([
  ['Since Jan 9, 2027', ['Since', 'Jan\u00A09,\u00A02027']],
  ['By Feb 12', ['By', 'Feb\u00A012']],
  ['On April 9, 2014', ['On', 'April\u00A09,\u00A02014']],
])('the date in "%s" cannot break across lines', (text, expectedWords) => {
  expect(renderWords(text)).toEqual(expectedWords);
});

test('a word that only starts like a month can break from the number after it', () => {
  expect(renderWords('Mark 5 presented')).toEqual(['Mark', '5', 'presented']);
});
