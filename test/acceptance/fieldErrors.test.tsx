import { screen } from '@testing-library/react-native';
import { buildScout } from '../builders';
import {
  chooseDate,
  fillField,
  openScout,
  pressButton,
  pressRadio,
  selectScreenTab,
} from '../interactions';
import { renderApp } from '../renderApp';

beforeEach(() => renderApp({ scouts: [buildScout()] }));

test.each([
  ['First name', 81, 'Use 80 characters or fewer'],
  ['Notes', 2001, 'Use 2,000 characters or fewer'],
])('%s with %i characters shows "%s"', async (label, length, expectedMessage) => {
  await openScout('Maya');
  await pressButton('Edit');
  await fillField(label, 'a'.repeat(length));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

describe('a join date error caused by the birth date', () => {
  beforeEach(async () => {
    await openScout('Maya');
    await pressButton('Edit');
    await chooseDate('Birth date', '2026-04-09');
    await chooseDate('Join date', '2025-03-01');
    await pressButton('Save');
  });

  test('clears when the birth date is corrected', async () => {
    await chooseDate('Birth date', '2014-04-09');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('stays when an unrelated field is edited', async () => {
    await fillField('Patrol', 'Otter');

    expect(screen.getByRole('alert')).toHaveTextContent(/before the scout’s birth date/);
  });
});

test('an end date error clears when the start date is corrected', async () => {
  await openScout('Maya');
  await selectScreenTab('Activity');
  await pressButton('Add position');
  await pressButton('Choose a position');
  await pressRadio('Scribe');
  await chooseDate('End date', '2026-11-02');
  await pressButton('Save');
  const errorText = screen.getByRole('alert');

  await chooseDate('Start date', '2026-05-01');

  expect(errorText).not.toBeOnTheScreen();
});

test('a service hours error clears when the nights are corrected', async () => {
  await pressButton('Attendance');
  await pressButton('Log an activity');
  await fillField('Name', 'Trail crew');
  await fillField('Service hours', '30');
  await pressButton('Next: choose scouts');
  const errorText = screen.getByRole('alert');

  await fillField('Nights', '5');

  expect(errorText).not.toBeOnTheScreen();
});
