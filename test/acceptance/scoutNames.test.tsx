import { screen } from '@testing-library/react-native';
import { buildScout } from '../builders';
import {
  openScout,
  pressButton,
  pressCheckbox,
  pressRadio,
  selectScreenTab,
} from '../interactions';
import { renderApp } from '../renderApp';

beforeEach(async () => {
  await renderApp({
    scouts: [
      buildScout({
        lastName: 'Okafor',
        ranks: { first_class: '2026-01-15' },
        requirements: { 'star.2': '2026-05-01' },
      }),
    ],
  });
  await openScout('Maya Okafor');
});

async function openPositionForm() {
  await selectScreenTab('Activity');
  await pressButton('Add position');
}

async function openBadgeStartForm() {
  await selectScreenTab('Badges');
  await pressButton(/^Hiking,/);
  await pressButton('Mark as started');
}

test.each([
  ['scout', () => pressButton('Edit')],
  ['badge', () => pressButton('Add badge')],
  ['position', openPositionForm],
  ['badge progress', openBadgeStartForm],
])('the %s form names the scout', async (_formName, openForm) => {
  await openForm();

  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
});

describe('the toast names the scout', () => {
  test('after a completion', async () => {
    await pressCheckbox(/^Star 1,/);
    await pressButton('Save');

    expect(screen.getByText('Star 1 saved for Maya Okafor')).toBeOnTheScreen();
  });

  test('after a reset', async () => {
    await pressCheckbox(/^Star 2,/);
    await pressButton('Reset to incomplete');

    expect(screen.getByText('Star 2 reset for Maya Okafor')).toBeOnTheScreen();
  });

  test('after a rank backfill', async () => {
    await pressButton('Rank already earned');
    await pressButton('Save');

    expect(screen.getByText('Star rank saved for Maya Okafor')).toBeOnTheScreen();
  });

  test('after a position is saved', async () => {
    await openPositionForm();
    await pressButton('Choose a position');
    await pressRadio('Scribe');
    await pressButton('Save');

    expect(screen.getByText('Position saved for Maya Okafor')).toBeOnTheScreen();
  });

  test('after a badge is started', async () => {
    await openBadgeStartForm();
    await pressButton('Save');

    expect(screen.getByText('Hiking is in progress for Maya Okafor')).toBeOnTheScreen();
  });
});
