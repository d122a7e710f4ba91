import { screen } from '@testing-library/react-native';
import { buildScout } from '../builders';
import { fillField, getButton, openReport, openScout, openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

async function deleteOpenedScout() {
  await pressButton('Edit');
  await pressButton('Delete scout');
  await pressButton('Delete');
}

describe('a scout opened from a chart', () => {
  beforeEach(async () => {
    await renderApp({
      scouts: ['Maya', 'Ben'].map((firstName) =>
        buildScout({ firstName, ranks: { star: '2026-01-15' } }),
      ),
    });
    await pressButton('Star, 2 scouts');
    await pressButton(/^Maya,/);
  });

  test('deleting returns to the chart’s list', async () => {
    await deleteOpenedScout();

    expect(getButton('Remove filter Star')).toBeOnTheScreen();
  });

  test('archiving returns to the chart’s list', async () => {
    await pressButton('Edit');
    await pressButton(/^Archive scout/);

    expect(getButton('Remove filter Star')).toBeOnTheScreen();
  });

  test('deleting in another tab returns the Troop tab to the chart’s list', async () => {
    await openScout('Maya');
    await deleteOpenedScout();
    await openTab('Troop');

    expect(getButton('Remove filter Star')).toBeOnTheScreen();
  });

  test('deleting another scout leaves this one open', async () => {
    await openScout('Ben');
    await deleteOpenedScout();
    await openTab('Troop');

    expect(screen.getByRole('heading', { name: 'Maya' })).toBeOnTheScreen();
  });
});

test('deleting a scout who was just added returns to the scout list', async () => {
  await renderApp();
  await pressButton('Add scout');
  await fillField('First name', 'Maya');
  await pressButton('Save');
  await deleteOpenedScout();

  expect(screen.getByRole('heading', { name: 'Scouts' })).toBeOnTheScreen();
});

describe('a search that matches an archived scout', () => {
  beforeEach(() =>
    renderApp({
      scouts: [
        buildScout({ lastName: 'O’Brien' }),
        buildScout({ firstName: 'Liam', lastName: 'O’Brien', archivedOn: '2026-06-01' }),
      ],
    }),
  );

  test('leads to that scout from the scout list', async () => {
    await openTab('Scouts');
    await fillField('Search 1 scout', 'obrien');
    await pressButton(/^Liam O’Brien,/);

    expect(getButton('Restore to the troop')).toBeOnTheScreen();
  });

  test('names that scout in a picker', async () => {
    await openReport('Email a group');
    await fillField('Search 1 scout', 'liam');

    expect(screen.getByText('Archived: Liam O’Brien')).toBeOnTheScreen();
  });
});
