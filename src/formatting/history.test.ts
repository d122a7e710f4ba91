import { randomUUID } from 'node:crypto';
import { listPositionSlots, planElection } from '@/domain/activities/elections';
import { planCompletion } from '@/domain/advancement/completions';
import { listAwards } from '@/domain/awards/awards';
import { planStepCompletion, planStepReversal } from '@/domain/awards/awardSteps';
import { flattenRecords, type ScoutRecords, type Troop } from '@/domain/records/troop';
import type { WritePlan } from '@/domain/records/types';
import { addPositionTerms } from '@test/activityBuilders';
import { buildScout, NOW, TODAY } from '@test/builders';
import { SimulatedPhone } from '@test/sharing/SimulatedPhone';
import { formatEntryDetail, formatEntryTitle } from './history';
import { formatAwardName } from './records';

const maya = buildScout({ badges: { art: '2026-05-01', chess: '2026-06-01' } });
const luis = buildScout({ firstName: 'Luis', badges: { cooking: '2026-05-01' } });

/** Commits each plan in turn, and returns the text of the last History entry. */
function formatLastEntry(scouts: ScoutRecords[], ...planners: ((troop: Troop) => WritePlan)[]) {
  const phone = new SimulatedPhone();
  phone.commitChanges(flattenRecords(scouts));
  for (const createPlan of planners) phone.commitPlan(createPlan(phone.troop));
  return phone.history
    .map((entry) => ({
      title: formatEntryTitle(entry, phone.troop, undefined),
      detail: formatEntryDetail(entry, phone.troop),
    }))
    .at(-1);
}

function createStepPlanner(planStep: typeof planStepCompletion, scouts: ScoutRecords[]) {
  const awards = scouts.flatMap((records) => listAwards(records));
  return (troop: Troop) => planStep(troop, { awards, stepName: 'presentation', today: TODAY }, NOW);
}

test.each([
  ['one scout', [maya], 'Art and Chess presented'],
  ['several scouts', [maya, luis], 'Awards presented'],
])('the title of a presentation to %s', (_description, scouts, expectedTitle) => {
  const entry = formatLastEntry(scouts, createStepPlanner(planStepCompletion, scouts));

  expect(entry?.title).toBe(expectedTitle);
});

test('a reversed step names the tab that the award returns to', () => {
  const entry = formatLastEntry(
    [luis],
    createStepPlanner(planStepCompletion, [luis]),
    createStepPlanner(planStepReversal, [luis]),
  );

  expect(entry?.title).toBe('Cooking put back in Present');
});

test('a Palm is named by its color and ordinal', () => {
  expect(formatAwardName({ awardType: 'palm', awardId: '5' })).toBe('Gold Palm (no. 5)');
});

test('the title of an earned badge says that it was earned', () => {
  const entry = formatLastEntry([luis], () =>
    planCompletion(luis, { type: 'badge', id: 'chess' }, TODAY, NOW),
  );

  expect(entry?.title).toBe('Earned Chess');
});

test('the detail of an election names no changed field', () => {
  const holder = addPositionTerms(maya, [{ startedOn: '2026-06-01' }]);
  const assignments = listPositionSlots([holder])
    .filter((slot) => slot.holder)
    .map((slot) => ({ slot, successor: luis }));

  const entry = formatLastEntry([holder, luis], () =>
    planElection(assignments, TODAY, { now: NOW, createId: randomUUID }),
  );

  expect(entry?.detail).toMatch(/^2 scouts · /);
});
