import { screen, within } from '@testing-library/react-native';
import { PALETTES } from '@/theme';
import { buildScout, buildTroop, type ScoutOptions } from '../builders';
import {
  advanceTimers,
  chooseDate,
  fillField,
  getButton,
  getCheckbox,
  openScout,
  pressButton,
  pressCheckbox,
  pressEmailButton,
  selectScreenTab,
} from '../interactions';
import { renderApp } from '../renderApp';
import { readStoredTroop } from '../testStore';

async function openScoutDetail(options: ScoutOptions = {}) {
  const records = buildScout(options);
  const app = await renderApp({ scouts: [records] });
  await openScout('Maya');
  return { ...app, initialTroop: buildTroop([records]) };
}

function getBadgeStatusText(badgeName: string, statusText: string) {
  return within(getButton(`${badgeName}, ${statusText}`)).getByText(statusText);
}

describe('requirements', () => {
  test('a completion defaults to the local date', async () => {
    await openScoutDetail();
    await pressCheckbox(/^Scout 1a,/);
    await pressButton('Save');

    expect(getCheckbox(/^Scout 1a,.*Jan 9, 2027$/)).toBeChecked();
  });

  test('a completion survives a restart', async () => {
    const { restartApp } = await openScoutDetail();
    await pressCheckbox(/^Scout 1a,/);
    await pressButton('Save');
    await restartApp();
    await openScout('Maya');

    expect(getCheckbox(/^Scout 1a,/)).toBeChecked();
  });

  test('the default date advances at midnight', async () => {
    const { services } = await openScoutDetail();
    services.getNow.mockReturnValue(new Date(2027, 0, 10, 0, 0, 5));
    await advanceTimers(10_000);
    await pressCheckbox(/^Scout 1a,/);

    expect(screen.getByText('Today, Jan 10, 2027')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-10', 'The date can’t be in the future'],
    ['2013-04-08', 'The date can’t be before the scout’s birth date'],
  ])('the date %s shows an error and saves nothing', async (date, expectedMessage) => {
    const { connection, initialTroop } = await openScoutDetail({ birthDate: '2013-04-09' });
    await pressCheckbox(/^Scout 1a,/);
    await chooseDate('Sign-off date', date);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await readStoredTroop(connection)).toEqual(initialTroop);
  });

  test('the date of a completion can be changed', async () => {
    await openScoutDetail({ requirements: { 'scout.1a': '2026-05-01' } });
    await pressCheckbox(/^Scout 1a,/);
    await chooseDate('Sign-off date', '2026-03-01');
    await pressButton('Save');

    expect(getCheckbox(/^Scout 1a,.*Mar 1, 2026$/)).toBeChecked();
  });

  test.each([
    ['Reset', 'Current rank: Life'],
    ['Cancel', 'Current rank: Eagle'],
  ])('pressing %s in the rank drop dialog gives "%s"', async (buttonName, expectedLabel) => {
    await openScoutDetail({ ranks: { eagle: '2026-05-01' } });
    await pressButton(/^Eagle, Earned/);
    await pressCheckbox(/^Eagle 1,/);
    await pressButton('Reset to incomplete');
    await pressButton(buttonName);

    expect(screen.getByLabelText(expectedLabel, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('the next rank can be recorded as already earned', async () => {
    await openScoutDetail({ ranks: { first_class: '2025-05-01' } });
    await pressButton('Rank already earned');
    await chooseDate('Date earned', '2026-02-03');
    await pressButton('Save');

    expect(getButton('Star, Earned Feb 3, 2026')).toBeOnTheScreen();
  });

  test('the date of a backfilled rank can be changed', async () => {
    await openScoutDetail({ backfilledRanks: { eagle: '2026-05-01' } });
    await pressButton(/^Eagle, Earned/);
    await pressButton('Change or remove rank');
    await chooseDate('Date earned', '2026-04-02');
    await pressButton('Save');

    expect(getButton('Eagle, Earned Apr 2, 2026')).toBeOnTheScreen();
  });

  test('a backfilled rank can be removed with the ranks above it', async () => {
    await openScoutDetail({ backfilledRanks: { eagle: '2026-05-01' } });
    await pressButton('Add the date of Life');
    await pressButton('Life was not earned');
    await pressButton('Remove');

    expect(screen.getByLabelText('Next rank: Life · 0 of 8')).toBeOnTheScreen();
  });
});

describe('badges', () => {
  describe('earning Hiking', () => {
    beforeEach(async () => {
      await openScoutDetail();
      await selectScreenTab('Badges');
      await pressButton('Hiking, complete?');
      await pressButton('Save as earned');
    });

    test('makes it green with its date', () => {
      expect(getBadgeStatusText('Hiking', 'Jan 9, 2027')).toHaveStyle({
        color: PALETTES.light.success,
      });
    });

    test.each(['Swimming', 'Cycling'])('makes the alternative %s yellow', (badgeName) => {
      expect(getBadgeStatusText(badgeName, 'optional now')).toHaveStyle({
        color: PALETTES.light.warning,
      });
    });
  });

  test('resetting Swimming makes it blue with "complete?"', async () => {
    await openScoutDetail({ badges: { swimming: '2026-07-10' } });
    await selectScreenTab('Badges');
    await pressButton(/^Swimming,/);
    await pressButton('Reset to incomplete');

    expect(getBadgeStatusText('Swimming', 'complete?')).toHaveStyle({ color: PALETTES.light.info });
  });

  test('an unearned elective is grey', async () => {
    await openScoutDetail();
    await selectScreenTab('Badges');

    expect(getBadgeStatusText('American Business', 'not earned')).toHaveStyle({
      color: PALETTES.light.secondaryText,
    });
  });

  test('an elective is added through the catalogue picker', async () => {
    await openScoutDetail();
    await pressButton('Add badge');
    await fillField('Search 143 badges', 'game');
    await pressButton('Game Design');
    await pressButton('Save as earned');

    expect(getBadgeStatusText('Game Design', 'Jan 9, 2027')).toHaveStyle({
      color: PALETTES.light.success,
    });
  });
});

describe('actions', () => {
  test('the Badges tab emails the scout’s report', async () => {
    const { services } = await openScoutDetail();
    await selectScreenTab('Badges');

    expect((await pressEmailButton(services)).subject).toContain('Maya: progress');
  });
});

describe('selecting several requirements', () => {
  const queryActivityTab = () => screen.queryByText('Activity');

  async function selectAllRequirements() {
    await openScoutDetail();
    await pressButton('Select several');
    await pressButton('Select all');
  }

  test('hides the tabs, which would discard the selection', async () => {
    await selectAllRequirements();

    expect(queryActivityTab()).toBeNull();
  });

  test('shows the tabs again after a save that earns the rank', async () => {
    await selectAllRequirements();

    await pressButton('Sign off 18');
    await pressButton('Save');
    await pressButton('See what’s next');

    expect(queryActivityTab()).toBeOnTheScreen();
  });
});
