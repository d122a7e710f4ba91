import { fireEvent, screen } from '@testing-library/react-native';
import { getFullRoster } from '@/domain/scouts/roster';
import { buildScout } from '../builders';
import {
  advanceTimers,
  chooseDate,
  fillField,
  getButton,
  openScout,
  openTab,
  pressButton,
  pressRadio,
  queryButton,
} from '../interactions';
import { renderApp } from '../renderApp';
import { readStoredTroop } from '../testStore';

const zoe = buildScout({
  firstName: 'Zoë',
  lastName: 'Castellan',
  patrol: 'Falcon',
  memberId: '123',
});
const ben = buildScout({ firstName: 'Ben', lastName: 'Adler', patrol: 'Raven' });

async function startAddingScout(firstName: string) {
  const app = await renderApp({ scouts: [zoe] });
  await openTab('Scouts');
  await pressButton('Add scout');
  await fillField('First name', firstName);
  return app;
}

test('acceptance check 1: a fresh install shows the empty state and the Add scout button', async () => {
  await renderApp();

  expect(screen.getByText('No scouts yet')).toBeOnTheScreen();
  expect(getButton('Add scout')).toBeOnTheScreen();
});

describe('scout form', () => {
  test('acceptance check 2: a scout with only a first name has no rank, and Scout as the next rank', async () => {
    await renderApp();
    await pressButton('Add scout');
    await fillField('First name', 'Maya');
    await pressButton('Save');

    expect(screen.getByLabelText('Current rank: None')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next rank: Scout · 0 of 18')).toBeOnTheScreen();
  });

  test('rejects a blank first name', async () => {
    await startAddingScout('  ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('This can’t be blank');
  });

  test('rejects the member id of another scout', async () => {
    await startAddingScout('Maya');
    await fillField('Member ID', '123');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Another scout already has this member ID');
  });

  test('warns about a duplicate name, ignoring case and accents', async () => {
    await startAddingScout('zoe');
    await fillField('Last name', 'CASTELLAN');

    expect(screen.getByText('There is already a scout named Zoë Castellan')).toBeOnTheScreen();
  });

  test('a suggested patrol fills the patrol field', async () => {
    await startAddingScout('Maya');
    await pressButton('Falcon');

    expect(screen.getByLabelText('Patrol')).toHaveDisplayValue('Falcon');
  });

  test('a rank already earned becomes the current rank with its date', async () => {
    await startAddingScout('Maya');
    await pressRadio('First Class');
    await chooseDate('Date earned', '2026-10-06');
    await pressButton('Save');

    expect(getButton('First Class, Earned Oct 6, 2026')).toBeOnTheScreen();
  });

  test('two taps on Save create one scout', async () => {
    const { connection } = await startAddingScout('Maya');
    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTimers();

    expect(getFullRoster(await readStoredTroop(connection))).toHaveLength(2);
  });

  test('cancelling the discard dialog keeps the typed text', async () => {
    await startAddingScout('Maya');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya');
  });

  test('a failed save shows an error and can be retried', async () => {
    const { connection } = await startAddingScout('Maya');
    connection.failStatements(/^insert/);
    await pressButton('Save');
    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();

    connection.failStatements(null);
    await pressButton('OK');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Maya' })).toBeOnTheScreen();
  });

  test('an edit appears in the list after navigating back', async () => {
    await renderApp({ scouts: [ben] });
    await openScout('Ben Adler');
    await pressButton('Edit');
    await fillField('First name', 'Benjamin');
    await pressButton('Save');
    await pressButton('Back');

    expect(getButton(/^Benjamin Adler,/)).toBeOnTheScreen();
  });
});

describe('scout list', () => {
  beforeEach(async () => {
    await renderApp({ scouts: [zoe, ben] });
    await openTab('Scouts');
  });

  async function editBen() {
    await pressButton(/^Ben Adler,/);
    await pressButton('Edit');
  }

  test('search ignores case and accents', async () => {
    await fillField('Search 2 scouts', 'ZOE');

    expect(getButton(/^Zoë Castellan,/)).toBeOnTheScreen();
    expect(queryButton(/^Ben Adler,/)).toBeNull();
  });

  test('a patrol chip lists only that patrol', async () => {
    await pressRadio('Raven');

    expect(getButton(/^Ben Adler,/)).toBeOnTheScreen();
    expect(queryButton(/^Zoë Castellan,/)).toBeNull();
  });

  test('a scout deleted from the form leaves the list', async () => {
    await editBen();
    await pressButton('Delete scout');
    await pressButton('Delete');

    expect(getButton(/^Zoë Castellan,/)).toBeOnTheScreen();
    expect(queryButton(/^Ben Adler,/)).toBeNull();
  });

  test('Undo restores a deleted scout with the personal fields', async () => {
    await editBen();
    await pressButton('Delete scout');
    await pressButton('Delete');
    await pressButton('Undo');

    expect(getButton('Ben Adler, Rank: none · Raven, 0 badges')).toBeOnTheScreen();
  });

  test('an archived scout moves to the archive', async () => {
    await editBen();
    await pressButton(/^Archive scout/);

    expect(queryButton(/^Ben Adler,/)).toBeNull();
    expect(getButton('Archived scouts, 1 scout')).toBeOnTheScreen();
  });

  test('archiving saves the edits in the form', async () => {
    await editBen();
    await fillField('Patrol', 'Alumni');
    await pressButton(/^Archive scout/);
    await pressButton(/^Archived scouts/);

    expect(getButton(/^Ben Adler, Rank: none · Alumni/)).toBeOnTheScreen();
  });

  test('a restored scout returns to the list', async () => {
    await editBen();
    await pressButton(/^Archive scout/);
    await pressButton(/^Archived scouts/);
    await pressButton(/^Ben Adler,/);
    await pressButton('Restore to the troop');
    await openTab('Scouts');

    expect(screen.getByLabelText('Search 2 scouts')).toBeOnTheScreen();
  });
});
