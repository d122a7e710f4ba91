import { buildRuleContext } from '@test/activityBuilders';
import { buildScout, type ScoutOptions } from '@test/builders';
import { listRanksTabRows, type RanksTabRow } from './rankRows';

function findRow(options: ScoutOptions, rowType: RanksTabRow['type']) {
  const rows = listRanksTabRows(buildScout(options), buildRuleContext(), {}, false);
  return rows.find(({ type }) => type === rowType);
}

test.each<[Record<string, string>, boolean]>([
  [{}, false],
  [{ 'scout.1a': '2026-11-17' }, true],
])('with the completions %j, the toolbar offers its filter: %s', (requirements, hasCompletions) => {
  expect(findRow({ requirements }, 'toolbar')).toMatchObject({ hasCompletions });
});

test.each([
  ['star', false],
  ['life', true],
])('with the rank %s, the Eagle worksheet is offered: %s', (rankCode, hasLifeRank) => {
  expect(findRow({ ranks: { [rankCode]: '2026-06-01' } }, 'reportLinks')).toMatchObject({
    hasLifeRank,
  });
});
