import { createChart } from '@/domain/charts/chartSubjects';
import { formatColumnDetails } from './charts';

test('a badge’s column names each requirement that it is part of', () => {
  const { subject, columns } = createChart({
    type: 'badge',
    badgeId: 'camping',
    editionYear: 2027,
  });

  const details = columns
    .filter(({ number }) => number === '9b(4)')
    .flatMap((column) => formatColumnDetails(subject, column).split('\n'));

  expect(details).toEqual([
    expect.stringMatching(/^Part of requirement 9: \w/),
    expect.stringMatching(/^Part of requirement 9b: .+ · Any 2 of these$/),
  ]);
});
