import { screen } from '@testing-library/react-native';
import { addAttendances, addPositionTerms, buildActivity } from '../activityBuilders';
import { buildScout, buildTroop } from '../builders';
import {
  chooseDate,
  fillField,
  getButton,
  getCheckbox,
  openScout,
  pressButton,
  pressCheckbox,
  pressEmailButton,
  pressRadio,
  queryButton,
  selectScreenTab,
} from '../interactions';
import { renderApp } from '../renderApp';
import { readStoredTroop } from '../testStore';

const maya = buildScout({ ranks: { first_class: '2026-01-15' } });

describe('activities', () => {
  const activities = [buildActivity({ name: 'Trail repair', serviceHours: 4 })];
  const attendees = [maya, buildScout({ firstName: 'Ben' })].map((records) =>
    addAttendances(records, activities),
  );

  async function editActivity() {
    await renderApp({ scouts: attendees, activities });
    await pressButton('Attendance');
    await pressButton(/^Trail repair/);
  }

  test('logged service hours appear in the hint', async () => {
    await renderApp({ scouts: [maya] });
    await pressButton('Attendance');
    await pressButton('Log an activity');
    await fillField('Name', 'Food bank');
    await fillField('Service hours', '4');
    await pressButton('Next: choose scouts');
    await pressCheckbox('Maya');
    await pressButton('Save');
    await openScout('Maya');

    expect(getCheckbox(/^Star 4,.*4 of 6 hours$/)).not.toBeChecked();
  });

  test('negative hours show an error beside the field', async () => {
    await editActivity();
    await fillField('Service hours', '-2');
    await pressButton('Next: choose scouts');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 or more hours, such as 2 or 2.5');
  });

  test('an edit changes the fields and the attendees', async () => {
    await editActivity();
    await pressCheckbox(/^Conservation work/);
    await pressButton('Next: choose scouts');
    await pressCheckbox('Ben');
    await pressButton('Save');

    expect(getButton(/^Trail repair.*1 scout.*4 conservation hours/)).toBeOnTheScreen();
  });

  test('the back button returns to the typed fields', async () => {
    await editActivity();
    await fillField('Nights', '2');
    await pressButton('Next: choose scouts');
    await pressButton('Back');

    expect(screen.getByLabelText('Nights')).toHaveDisplayValue('2');
  });

  test('a deleted activity leaves the totals', async () => {
    await editActivity();
    await pressButton('Delete activity');
    await pressButton('Delete');
    await openScout('Maya');
    await selectScreenTab('Activity');

    expect(screen.getByLabelText('Service hours: 0')).toBeOnTheScreen();
  });
});

describe('positions', () => {
  async function startAddingScribe() {
    const app = await renderApp({ scouts: [maya] });
    await openScout('Maya');
    await selectScreenTab('Activity');
    await pressButton('Add position');
    await pressButton('Choose a position');
    await pressRadio('Scribe');
    await chooseDate('Start date', '2026-11-03');
    return app;
  }

  test('a position gives its requirement an eligible date', async () => {
    await startAddingScribe();
    await pressButton('Save');
    await selectScreenTab('Ranks');

    expect(screen.getByText('Scribe · eligible Mar 3, 2027')).toBeOnTheScreen();
  });

  test.each([
    ['2026-11-02', 'The end date can’t be before the start date'],
    ['2027-01-10', 'The date can’t be in the future'],
  ])('the end date %s shows an error and saves nothing', async (date, expectedMessage) => {
    const { connection } = await startAddingScribe();
    await chooseDate('End date', date);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await readStoredTroop(connection)).toEqual(buildTroop([maya]));
  });

  test('a position can be deleted', async () => {
    await renderApp({ scouts: [addPositionTerms(maya, [{ startedOn: '2026-11-03' }])] });
    await openScout('Maya');
    await selectScreenTab('Activity');
    await pressButton(/^Scribe,/);
    await pressButton('Delete position');

    expect(screen.getByText('Position deleted for Maya')).toBeOnTheScreen();
    expect(queryButton(/^Scribe,/)).toBeNull();
  });
});

describe('badges in progress', () => {
  async function startHiking() {
    const app = await renderApp({ scouts: [maya] });
    await openScout('Maya');
    await selectScreenTab('Badges');
    await pressButton(/^Hiking,/);
    await pressButton('Mark as started');
    await fillField('Counselor', 'Dana');
    await fillField('Notes', 'The 20-mile hike');
    await pressButton('Save');
    return app;
  }

  test('a started badge keeps its status and gains a mark', async () => {
    await startHiking();

    expect(getButton('Hiking, complete?, in progress')).toBeOnTheScreen();
  });

  test('the individual email lists it', async () => {
    const { services } = await startHiking();

    await selectScreenTab('Ranks');
    expect((await pressEmailButton(services)).text).toContain(
      '- Hiking (Started Jan 9, 2027 · Counselor: Dana · The 20-mile hike)',
    );
  });

  test('earning the badge removes the mark', async () => {
    await startHiking();
    await pressButton(/^Hiking,/);
    await pressButton('Save as earned');

    expect(getButton('Hiking, Jan 9, 2027')).toBeOnTheScreen();
  });
});
