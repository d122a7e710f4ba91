import { buildScout, TODAY } from '@test/builders';
import { buildGroupReport } from './groupReport';

const records = buildScout({
  patrol: 'Otter',
  birthDate: '2013-05-20',
  ranks: { tenderfoot: '2026-09-01' },
  badges: { chess: '2026-02-10' },
});

test.each([
  ['rank', 'Otter · Age 13', 'Earned Sep 1, 2026'],
  ['age', 'Otter · Tenderfoot', 'Earned Sep 1, 2026'],
  ['badge', 'Otter · Age 13 · Tenderfoot', 'Feb 10, 2026'],
] as const)('a row by %s has one date and omits its section title', (dimension, detail, value) => {
  const { sections } = buildGroupReport([records], dimension, TODAY);

  expect(sections.flatMap(({ rows }) => rows)).toEqual([{ label: 'Maya', detail, value }]);
});
