import { parse } from 'papaparse';
import { applyPlan, buildScout, buildTroop, NOW } from '@test/builders';
import type { ScoutRecords } from '../records/troop';
import { createCompletionCsv } from './completionCsv';
import { planReset } from './completions';

const badges = { art: '2026-01-01' };

function exportRows(records: ScoutRecords) {
  return parse<Record<string, string>>(createCompletionCsv(buildTroop([records])), { header: true })
    .data;
}

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\n+B1'])(
  'the name %j is prefixed with an apostrophe',
  (firstName) => {
    expect(exportRows(buildScout({ firstName, badges }))[0]?.first_name).toBe(`'${firstName}`);
  },
);

test('quotes, commas and accents survive a round trip', () => {
  expect(exportRows(buildScout({ firstName: 'Zoë "Z", Jr.', badges }))[0]?.first_name).toBe(
    'Zoë "Z", Jr.',
  );
});

test.each([
  ['a hidden completion', { requirements: { 'star.2': '2026-01-01' } }, 1],
  ['a badge of an archived scout', { archivedOn: '2026-06-01', badges }, 1],
  ['a badge from a newer catalogue', { badges: { space_farming: '2026-01-01' } }, 1],
  ['a badge of a deleted scout', { deleted: true, badges }, 0],
])('the row count for %s', (_description, options, expectedRowCount) => {
  expect(exportRows(buildScout(options))).toHaveLength(expectedRowCount);
});

test('a reset badge is omitted', () => {
  const records = buildScout({ badges });

  expect(
    exportRows(applyPlan(records, planReset(records, { type: 'badge', id: 'art' }, NOW))),
  ).toEqual([]);
});
