import { screen } from '@testing-library/react-native';
import { createAttendance } from '@/domain/activities/activityChanges';
import { listActivities, listAttendeeIds } from '@/domain/activities/attendance';
import { excludeDeleted } from '@/domain/records/edits';
import { getFullRoster } from '@/domain/scouts/roster';
import { buildScout, NOW, TODAY } from '../builders';
import { getButton, openTab, pressButton, pressCheckbox } from '../interactions';
import { renderApp } from '../renderApp';
import { buildCampout, buildId, buildPositionTerm } from '../sharing/recordBuilders';
import { openSettingsRow } from '../sharing/sharingInteractions';
import { readStoredTroop } from '../testStore';

const profile = { lastName: 'Fern', birthDate: '2013-02-03' };
const nick = buildScout({
  ...profile,
  id: buildId(2),
  firstName: 'Nick',
  badges: { cooking: TODAY },
});
const nicholas = buildScout({
  ...profile,
  id: buildId(1),
  firstName: 'Nicholas',
  badges: { art: TODAY, hiking: TODAY },
});

async function combineSuggestedPair() {
  await openSettingsRow('Possible duplicates');
  await pressButton('Combine');
  await pressButton('Combine');
}

test('a suggested pair becomes one scout with the badges of both', async () => {
  await renderApp({ scouts: [nick, nicholas] });

  await combineSuggestedPair();
  await pressButton('Back');
  await openTab('Scouts');

  expect(getButton(/ Fern,/)).toHaveAccessibleName(/^Nicholas Fern,.*3 badges$/);
});

test('Undo separates the two again', async () => {
  const { connection } = await renderApp({ scouts: [nick, nicholas] });
  const expectedTroop = await readStoredTroop(connection);

  await combineSuggestedPair();
  await pressButton('Undo');

  expect(await readStoredTroop(connection)).toEqual(expectedTroop);
});

test('two scouts who are not suggested can be combined by hand', async () => {
  const { connection } = await renderApp({ scouts: [nick, buildScout({ firstName: 'Buddy' })] });
  await openSettingsRow('Combine duplicates');

  await pressButton(/^Choose two scouts,/);
  await pressCheckbox(/^Nick/);
  await pressCheckbox(/^Buddy/);
  await pressButton('Next: review');
  await pressButton('Combine');

  expect(getFullRoster(await readStoredTroop(connection))).toMatchObject([
    { scout: { firstName: 'Nick' } },
  ]);
});

test('a dismissed suggestion stays dismissed after a restart', async () => {
  const { restartApp } = await renderApp({ scouts: [nick, nicholas] });
  await openSettingsRow('Possible duplicates');
  await pressButton('Not the same');

  await restartApp();
  await openSettingsRow('Combine duplicates');

  expect(screen.getByText('No duplicates found')).toBeOnTheScreen();
});

test('Undo on the toast restores a dismissed suggestion', async () => {
  await renderApp({ scouts: [nick, nicholas] });
  await openSettingsRow('Possible duplicates');
  await pressButton('Not the same');

  await pressButton('Undo');

  expect(getButton('Not the same')).toBeOnTheScreen();
});

test('a meeting that is logged twice is not described as an outing', async () => {
  const activities = [1, 2].map(() => ({ ...buildCampout(), isMeeting: true, isOutdoor: false }));
  await renderApp({ scouts: [nick], activities });

  await openSettingsRow('Possible duplicates');

  expect(getButton('Not the same')).toBeOnTheScreen();
  expect(screen.queryByText(/Indoors/)).toBeNull();
});

test('two activities with one date and name become one with both sets of attendees', async () => {
  const [first, second] = [buildCampout(), buildCampout()];
  const maya = buildScout();
  const scouts = [
    { ...nick, attendances: [createAttendance(nick, first.id, NOW)] },
    { ...maya, attendances: [createAttendance(maya, second.id, NOW)] },
  ];
  const { connection } = await renderApp({ scouts, activities: [first, second] });

  await combineSuggestedPair();

  const troop = await readStoredTroop(connection);
  expect(
    listActivities(troop.activityById).map(({ id }) => listAttendeeIds(troop, id).length),
  ).toEqual([2]);
});

test('two equal position terms become one', async () => {
  const positionTerms = [buildPositionTerm(nick.scout.id), buildPositionTerm(nick.scout.id)];
  const { connection } = await renderApp({ scouts: [{ ...nick, positionTerms }] });

  await openSettingsRow('Possible duplicates');
  await pressButton('Combine');

  expect(
    getFullRoster(await readStoredTroop(connection)).flatMap((records) =>
      excludeDeleted(records.positionTerms),
    ),
  ).toHaveLength(1);
});
