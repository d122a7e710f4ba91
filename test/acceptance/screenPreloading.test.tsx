import { fireEvent, screen } from '@testing-library/react-native';
import { buildScout } from '../builders';
import {
  advanceTimers,
  fillField,
  getButton,
  getTab,
  openScout,
  openTab,
  pressButton,
  queryButton,
} from '../interactions';
import { renderApp } from '../renderApp';

const ben = buildScout({ firstName: 'Ben', lastName: 'Adler', patrol: 'Raven' });
const zoe = buildScout({ firstName: 'Zoë', lastName: 'Castellan', patrol: 'Falcon' });

async function touchButton(name: string | RegExp) {
  fireEvent(getButton(name), 'pressIn');
  await advanceTimers(20);
}

async function tapButton(name: string | RegExp) {
  await touchButton(name);
  await pressButton(name);
}

const queryScoutDetail = (includeHiddenElements: boolean) =>
  screen.queryByLabelText('Current rank: None', { includeHiddenElements });

describe('the start of a touch on a link', () => {
  beforeEach(async () => {
    await renderApp({ scouts: [ben, zoe] });
    await openTab('Scouts');
    await touchButton(/^Ben Adler,/);
  });

  test('renders the screen', () => {
    expect(queryScoutDetail(true)).not.toBeNull();
  });

  test('does not show the screen', () => {
    expect(queryScoutDetail(false)).toBeNull();
  });

  test('renders the same elements that the release shows', async () => {
    const preloadedElement = queryScoutDetail(true);
    await pressButton(/^Ben Adler,/);

    expect(queryScoutDetail(false) === preloadedElement).toBe(true);
  });

  test('unmounts the screen when a scroll cancels the touch', async () => {
    fireEvent(getButton(/^Ben Adler,/), 'touchCancel');
    await advanceTimers(20);

    expect(queryScoutDetail(true)).toBeNull();
  });

  test('unmounts the screen after the preload timeout', async () => {
    await advanceTimers(600);

    expect(queryScoutDetail(true)).toBeNull();
  });

  test('still opens the screen after a long press', async () => {
    await advanceTimers(600);
    await pressButton(/^Ben Adler,/);

    expect(queryScoutDetail(false)).toBeOnTheScreen();
  });

  test('lets a saved form open the same screen after the preload timeout', async () => {
    await advanceTimers(600);
    await tapButton('Add scout');
    await fillField('First name', 'Maya');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Maya' })).toBeOnTheScreen();
  });

  test('does not close the opened screen when the preload timeout passes', async () => {
    await pressButton(/^Ben Adler,/);
    await advanceTimers(600);

    expect(queryScoutDetail(false)).toBeOnTheScreen();
  });
});

test('a form does not keep the values of an abandoned touch on another record', async () => {
  await renderApp({ scouts: [ben, zoe] });
  await openTab('Scouts');
  await pressButton('Positions and patrols');
  await touchButton(/^Falcon,/);
  await tapButton(/^Raven,/);

  expect(screen.getByLabelText('Patrol name')).toHaveDisplayValue('Raven');
});

test('an abandoned touch on a flow keeps the stack of the tab', async () => {
  await renderApp({ scouts: [ben] });
  await openScout('Ben Adler');
  await touchButton(/^Edit/);
  await advanceTimers(600);
  await pressButton('Back');

  expect(getButton(/^Ben Adler,/)).toBeOnTheScreen();
});

test('a canceled touch on a flow unmounts the flow', async () => {
  await renderApp({ scouts: [ben] });
  await openScout('Ben Adler');
  await touchButton(/^Edit/);
  fireEvent(getButton(/^Edit/), 'touchCancel');
  await advanceTimers(20);

  expect(screen.queryByLabelText('First name', { includeHiddenElements: true })).toBeNull();
});

test('an input with autoFocus mounts again when its screen opens', async () => {
  await renderApp({ scouts: [ben] });
  await openTab('Settings');
  await touchButton(/^Troop name/);
  const preloadedInput = screen.getByPlaceholderText('Troop 214', { includeHiddenElements: true });
  await pressButton(/^Troop name/);

  expect(screen.getByPlaceholderText('Troop 214') === preloadedInput).toBe(false);
});

describe('a preloaded screen', () => {
  beforeEach(async () => {
    await renderApp({ scouts: [ben] });
    await openTab('Scouts');
    await tapButton(/^Ben Adler,/);
    await tapButton(/^Edit/);
    await fillField('First name', 'Benjamin');
  });

  test('asks before it discards typed text', async () => {
    await pressButton('Back');

    expect(queryButton('Keep editing')).toBeOnTheScreen();
  });

  test('shows a write that was made while it had no focus', async () => {
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Benjamin Adler' })).toBeOnTheScreen();
  });
});

describe('a tab without focus', () => {
  const listTroopHeadings = () =>
    screen
      .queryAllByText('Troop 9', { includeHiddenElements: true })
      .filter(({ props }) => props.role === 'heading');

  beforeEach(async () => {
    await renderApp({ scouts: [ben] });
    await openTab('Settings');
    await pressButton(/^Troop name,/);
    await fillField('Troop name', 'Troop 9');
    await pressButton('Save');
  });

  test('ignores a write', () => {
    expect(listTroopHeadings()).toHaveLength(0);
  });

  test('renders the write when a touch on its button starts', async () => {
    fireEvent(getTab('Troop'), 'pressIn');
    await advanceTimers(20);

    expect(listTroopHeadings()).toHaveLength(1);
  });
});
