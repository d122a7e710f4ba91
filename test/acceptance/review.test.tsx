import { screen } from '@testing-library/react-native';
import { createAttendance } from '@/domain/activities/activityChanges';
import { SCOUT_COLLECTION_NAMES } from '@/domain/records/collections';
import { createTombstones, reviseRecord } from '@/domain/records/edits';
import { flattenRecords, getScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import type { Activity, ScoutOwnedRecord } from '@/domain/records/types';
import { getFullRoster } from '@/domain/scouts/roster';
import { buildScout, NOW } from '../builders';
import { getButton, getCheckbox, pressButton, pressCheckbox, pressRadio } from '../interactions';
import { renderApp } from '../renderApp';
import { buildCampout, buildCompleteScout, buildId } from '../sharing/recordBuilders';
import { mergeByCode } from '../sharing/sharingInteractions';
import { SimulatedPhone } from '../sharing/SimulatedPhone';
import { readStoredTroop } from '../testStore';

const [MAYA, LUIS] = [buildId(1), buildId(2)];
const SCOUT_1A = { type: 'requirement', id: 'scout.1a' } as const;
const activity = buildCampout();

/** Both phones start with `scouts`. Opens the review of the sender's share after `editSender`. */
async function openReview(
  scouts: ScoutRecords[],
  editSender: (sender: SimulatedPhone) => void,
  activities: Activity[] = [],
) {
  const sender = new SimulatedPhone(60_000);
  sender.commitChanges(flattenRecords(scouts, activities));
  editSender(sender);
  const { services, connection } = await renderApp({ scouts, activities });
  const receiveShare = () =>
    mergeByCode(services, { ...sender.exportSnapshot(), senderName: 'Dana' });
  await receiveShare();
  return {
    receiveShare,
    readMaya: async () => getScoutRecords(await readStoredTroop(connection), MAYA),
    readFirstNames: async () =>
      getFullRoster(await readStoredTroop(connection)).map(({ scout }) => scout.firstName),
  };
}

describe('a changed patrol', () => {
  const openPatrolReview = () =>
    openReview([buildScout({ id: MAYA, patrol: 'Raven' })], (sender) =>
      sender.editScout(MAYA, { patrol: 'Falcon' }),
    );

  test('shows both values, with the newer one selected', async () => {
    await openPatrolReview();

    expect(
      screen.getByRole('radio', { name: 'Maya · Patrol, This phone, Raven' }),
    ).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'Maya · Patrol, Dana, Falcon' })).toBeChecked();
  });

  test('stores the value that the user chooses', async () => {
    const { readMaya } = await openPatrolReview();

    await pressRadio(/This phone, Raven$/);
    await pressButton('Merge');

    expect((await readMaya()).scout.patrol).toBe('Raven');
  });
});

test('a date that moves a rank says so', async () => {
  await openReview([buildScout({ id: MAYA, ranks: { scout: '2025-07-22' } })], (sender) =>
    sender.completeItem(MAYA, SCOUT_1A),
  );

  expect(screen.getByText(/^This sets the date of Maya’s Scout rank/)).toBeOnTheScreen();
});

test('a changed activity says how many scouts it affects', async () => {
  const scouts = [MAYA, LUIS]
    .map((id) => buildScout({ id }))
    .map((records) => ({ ...records, attendances: [createAttendance(records, activity.id, NOW)] }));

  await openReview(
    scouts,
    (sender) =>
      sender.commitChanges({
        activities: [reviseRecord('activities', activity, { nightCount: 3 }, sender.now)],
      }),
    [activity],
  );

  expect(screen.getByText(/^2 scouts attended/)).toBeOnTheScreen();
});

test('each removed record is named', async () => {
  const maya = buildCompleteScout(activity.id, { id: MAYA });

  await openReview(
    [maya],
    (sender) => {
      for (const name of SCOUT_COLLECTION_NAMES)
        sender.commitChanges({
          [name]: createTombstones<ScoutOwnedRecord>(name, maya[name], sender.now),
        });
    },
    [activity],
  );

  for (const expectedName of [
    'Scout 1a',
    'Cooking',
    'Hiking in progress',
    'Cooking presented',
    'Attended Pine Lake campout · Jan 9, 2027',
    'Scribe',
  ]) {
    expect(screen.getByText(`Maya · ${expectedName}`)).toBeOnTheScreen();
  }
});

describe('scouts whom the sender deleted', () => {
  const openDeletionReview = () =>
    openReview(
      [buildScout({ id: MAYA }), buildScout({ id: LUIS, firstName: 'Luis' })],
      (sender) => {
        sender.deleteScout(MAYA);
        sender.deleteScout(LUIS);
      },
    );

  test('must be answered before the merge', async () => {
    await openDeletionReview();

    expect(getButton('Answer 2 questions')).toBeDisabled();
  });

  test.each([
    ['This phone', ['Luis', 'Maya']],
    ['Dana', []],
  ])('choosing "%s" for all leaves %j', async (side, expectedNames) => {
    const { readFirstNames } = await openDeletionReview();

    for (const label of ['Choose for all', side, 'Merge']) await pressButton(label);

    expect(await readFirstNames()).toEqual(expectedNames);
  });
});

describe('new records', () => {
  const openAdditionReview = () =>
    openReview([buildScout({ id: MAYA })], (sender) => {
      sender.completeItem(MAYA, SCOUT_1A);
      sender.completeItem(MAYA, { type: 'requirement', id: 'scout.1b' });
      sender.completeBadge(MAYA, 'chess');
    });

  async function declineChess() {
    await pressButton('Show what is new for Maya');
    await pressCheckbox(/^Chess,/);
    await pressButton('Merge');
    await pressButton('Done');
  }

  test('are named under their scout', async () => {
    await openAdditionReview();

    expect(getCheckbox('Maya, Scout 1a, 1b and Chess')).toBeChecked();
  });

  test('can be left out singly', async () => {
    const { readMaya } = await openAdditionReview();

    await declineChess();

    expect(await readMaya()).toMatchObject({ badgesEarned: [], requirementCompletions: [{}, {}] });
  });

  test('that were left out can be accepted from a later share', async () => {
    const { readMaya, receiveShare } = await openAdditionReview();
    await declineChess();
    await receiveShare();

    await pressButton(/^Left out before,/);
    await pressRadio(/^Maya · Chess, Dana,/);
    await pressButton('Merge');

    expect((await readMaya()).badgesEarned).toHaveLength(1);
  });
});

test('the result lists scouts in roster order, and says who is new', async () => {
  await openReview([buildScout({ id: MAYA, lastName: 'Okafor' })], (sender) => {
    sender.editScout(MAYA, { patrol: 'Falcon' });
    sender.commitChanges(flattenRecords([buildScout({ firstName: 'Ben', lastName: 'Adler' })]));
  });

  await pressButton('Merge');

  const texts = screen.getAllByText(/^(Ben Adler|Maya Okafor|New scout)$/);
  expect(texts.flatMap(({ children }) => children)).toEqual([
    'Ben Adler',
    'New scout',
    'Maya Okafor',
  ]);
});

test('the review of 1,000 new scouts renders only its first rows', async () => {
  await openReview([buildScout({ id: MAYA })], (sender) =>
    sender.commitChanges(
      flattenRecords(
        Array.from({ length: 1000 }, (_, index) => buildScout({ firstName: `Scout ${index}` })),
      ),
    ),
  );

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(60);
});
