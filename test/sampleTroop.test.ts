import { listPositionSlots } from '@/domain/activities/elections';
import { listAwards } from '@/domain/awards/awards';
import { listScoutsWithIssues } from '@/domain/eligibility/recordChecks/recordIssues';
import { listInactiveScouts } from '@/domain/planning/inactiveScouts';
import { listDuplicateSuggestions } from '@/domain/reconciliation/duplicateSuggestions';
import { listFamilies } from '@/domain/scouts/families';
import { getFullName } from '@/domain/scouts/names';
import { getActiveRoster, getArchivedRoster } from '@/domain/scouts/roster';
import type { TroopState } from '@/store/troopStore';
import { commitSampleEdits } from '../dev/sample/sampleEdits';
import { getSampleProfile } from '../dev/sample/sampleProfile';
import { createSampleTroop, FULL_SAMPLE_SCOUT_COUNT } from '../dev/sample/sampleTroop';
import { TODAY } from './builders';
import { openTestConnection } from './testDatabase';
import { loadTestStore } from './testStore';

let state: TroopState;
const getRoster = () => getActiveRoster(state.troop);

beforeAll(async () => {
  const connection = await openTestConnection();
  const { commitPlan, clearHistory } = (await loadTestStore(connection)).getState();
  await commitPlan(() => ({ changes: createSampleTroop(FULL_SAMPLE_SCOUT_COUNT, TODAY) }));
  await clearHistory();
  await commitSampleEdits(connection, TODAY);
  state = (await loadTestStore(connection)).getState();
});

test.each([
  ['archived scouts', 2, () => getArchivedRoster(state.troop)],
  ['inactive scouts', 1, () => listInactiveScouts(getRoster(), { ...state.troop, today: TODAY })],
  ['duplicate pairs', 1, () => listDuplicateSuggestions(state.troop)],
  ['History entries', 6, () => state.history],
])('the full sample has %s: %i', (_description, expectedCount, listItems) => {
  expect(listItems()).toHaveLength(expectedCount);
});

test('the 1,000 scouts of the large sample have distinct names', () => {
  const names = Array.from({ length: 1000 }, (_, index) => getFullName(getSampleProfile(index)));
  expect(new Set(names).size).toBe(1000);
});

test('a scout has an Eagle Palm', () => {
  const awards = getRoster().flatMap((records) => listAwards(records));
  expect(awards.map(({ awardType }) => awardType)).toContain('palm');
});

test('a scout fails a record check', () => {
  expect(listScoutsWithIssues(getRoster(), TODAY)).not.toHaveLength(0);
});

test('each patrol has one patrol leader', () => {
  const slots = listPositionSlots(getRoster()).filter(
    ({ position, holder }) => position.id === 'patrol_leader' && holder,
  );
  expect(slots.map(({ patrol }) => patrol)).toEqual(['Falcon', 'Otter', 'Raven', 'Wolf']);
});

test('the scouts of a family have one last name', () => {
  const lastNameCounts = listFamilies(getRoster())
    .filter(({ scouts }) => scouts.length > 1)
    .map(({ scouts }) => new Set(scouts.map(({ scout }) => scout.lastName)).size);
  expect(lastNameCounts).toEqual([1, 1, 1, 1]);
});
