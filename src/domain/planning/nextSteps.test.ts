import { buildRuleContext } from '@test/activityBuilders';
import { buildScout, mapIdsToDate, type ScoutOptions } from '@test/builders';
import { listNextSteps } from './nextSteps';

function listStepIds(options: ScoutOptions) {
  return listNextSteps(buildScout(options), buildRuleContext()).map(
    ({ requirement }) => requirement.id,
  );
}

test('the next steps are the first three incomplete requirements of the next rank', () => {
  const requirements = mapIdsToDate(['scout.1b', 'tenderfoot.1a'], '2026-12-01');
  expect(listStepIds({ requirements })).toEqual(['scout.1a', 'scout.1c', 'scout.1d']);
});

test.each([
  ['2026-12-01', ['star.2', 'star.3', 'star.4']],
  ['2026-01-01', ['star.1', 'star.2', 'star.3']],
])('time in rank since %s is a next step only once it is served', (date, expectedIds) => {
  expect(listStepIds({ ranks: { first_class: date } })).toEqual(expectedIds);
});

test('an Eagle Scout has no next step', () => {
  expect(listStepIds({ ranks: { eagle: '2026-12-01' } })).toEqual([]);
});
