import { screen } from '@testing-library/react-native';
import { planBulkCompletion } from '@/domain/advancement/bulkCompletions';
import {
  getCompletionDate,
  planCompletion,
  type AdvancementItem,
} from '@/domain/advancement/completions';
import { getScoutRecords } from '@/domain/records/troop';
import type { WritePlan } from '@/domain/records/types';
import { getFullRoster } from '@/domain/scouts/roster';
import { planScoutDeletion } from '@/domain/scouts/scoutChanges';
import type { Planner } from '@/store/troopStore';
import { buildScout, NOW, TODAY } from '../builders';
import {
  chooseDate,
  fillField,
  openScout,
  pressButton,
  pressCheckbox,
  queryButton,
  selectScreenTab,
} from '../interactions';
import { renderApp } from '../renderApp';
import { openSettingsRow } from '../sharing/sharingInteractions';
import { loadTestStore, readStoredTroop } from '../testStore';

const [luis, maya] = [buildScout({ firstName: 'Luis' }), buildScout()];
const SCOUT_1A = { type: 'requirement', id: 'scout.1a' } as const;

const createGroupPlanner =
  (item: AdvancementItem): Planner<WritePlan> =>
  (troop) =>
    planBulkCompletion(getFullRoster(troop), [item], TODAY, NOW);

/** Starts the app after `planners` were committed in an earlier run. */
async function renderAppWithHistory(...planners: Planner<WritePlan>[]) {
  const { connection, restartApp } = await renderApp({ scouts: [luis, maya] });
  const { commitPlan, clearHistory } = (await loadTestStore(connection)).getState();
  await clearHistory();
  for (const planner of planners) await commitPlan(planner);
  await restartApp();
  return {
    readDates: async () =>
      getFullRoster(await readStoredTroop(connection)).map((records) =>
        getCompletionDate(records, SCOUT_1A),
      ),
  };
}

test('Undo in History reverses a group sign-off', async () => {
  const { readDates } = await renderAppWithHistory(createGroupPlanner(SCOUT_1A));
  await openSettingsRow('History');

  await pressButton('Undo: Scout 1a');
  await pressButton('Undo');

  expect(await readDates()).toEqual([null, null]);
});

test('Undo names a record that it skipped', async () => {
  await renderAppWithHistory(createGroupPlanner(SCOUT_1A), (troop) =>
    planCompletion(getScoutRecords(troop, maya.scout.id), SCOUT_1A, '2026-05-01', NOW),
  );
  await openSettingsRow('History');

  await pressButton('Undo: Scout 1a');
  await pressButton('Undo');

  expect(screen.getByText(/Kept because of a later change: Scout 1a \(Maya\)/)).toBeOnTheScreen();
});

test('a group sign-off can be redated', async () => {
  const { readDates } = await renderAppWithHistory(createGroupPlanner(SCOUT_1A));
  await openSettingsRow('History');

  await pressButton('Change the date: Scout 1a');
  await chooseDate('Sign-off date', '2027-01-05');
  await pressButton('Save');

  expect(await readDates()).toEqual(['2027-01-05', '2027-01-05']);
});

test.each([
  ['maya', true],
  ['luis', false],
])('a search for "%s" lists the deletion of Maya: %s', async (query, isExpected) => {
  await renderAppWithHistory((troop) => planScoutDeletion(troop, maya.scout.id, NOW));
  await openSettingsRow('History');

  await fillField('Search by scout', query);

  expect(queryButton('Undo: Deleted Maya') !== null).toBe(isExpected);
});

test('a scout’s History gives only the count of a hidden completion', async () => {
  await renderAppWithHistory(createGroupPlanner({ type: 'requirement', id: 'first_class.4a' }));
  await openScout('Maya');

  await selectScreenTab('Activity');
  await pressButton(/^History,/);

  expect(screen.getByText('1 hidden sign-off')).toBeOnTheScreen();
  expect(screen.queryByText(/4a/)).toBeNull();
});

test('clearing History keeps the records', async () => {
  const { readDates } = await renderAppWithHistory(createGroupPlanner(SCOUT_1A));
  await openSettingsRow('History');

  await pressButton('Clear');
  await pressButton('Clear History');

  expect(screen.getByText('No recent changes')).toBeOnTheScreen();
  expect(await readDates()).toEqual([TODAY, TODAY]);
});

test('the completion sheet shows who entered a sign-off', async () => {
  await renderApp({ scouts: [maya] });
  await openSettingsRow('Your name');
  await fillField('Your name', 'Dana Wexley');
  await pressButton('Save');
  await openScout('Maya');
  await pressCheckbox(/^Scout 1a,/);
  await pressButton('Save');

  await pressCheckbox(/^Scout 1a,/);

  expect(screen.getByText('Entered by Dana Wexley')).toBeOnTheScreen();
});
