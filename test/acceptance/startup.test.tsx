import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildScout } from '../builders';
import { openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

/** Also runs the callbacks that earlier ones request. */
function runIdleCallbacks() {
  for (const [callback] of jest.mocked(requestIdleCallback).mock.calls)
    act(() => callback({ didTimeout: false, timeRemaining: () => 50 }));
}

test('an idle app mounts the other tabs without showing them', async () => {
  await renderApp({ scouts: [buildScout()] });

  runIdleCallbacks();

  expect(screen.getByText('Troop name', { includeHiddenElements: true })).not.toBeVisible();
});

test('a tab that was mounted while idle shows later changes when it opens', async () => {
  await renderApp();
  runIdleCallbacks();
  await pressButton('Add scout');
  fireEvent.changeText(screen.getByLabelText('First name'), 'Maya');
  await pressButton('Save and add another');
  await pressButton('Back');

  await openTab('Scouts');

  expect(screen.getByRole('button', { name: /^Maya,/ })).toBeOnTheScreen();
});

test('a failed database open can be retried', async () => {
  await renderApp({
    configureServices: ({ openDatabase }) =>
      openDatabase.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN')),
  });
  expect(screen.getByText('Your records didn’t open')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('No scouts yet')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const { connection, restartApp } = await renderApp();
  await connection.execute('PRAGMA user_version = 99', []);

  await restartApp();

  expect(screen.getByText('Update Trailmark')).toBeOnTheScreen();
});

test('a render error shows a screen from which the app recovers', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const { services } = await renderApp();
  services.DatePicker.mockImplementation(() => {
    throw new Error('Injected render failure.');
  });
  await pressButton('Add scout');
  await pressButton(/^Birth date/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('No scouts yet')).toBeOnTheScreen();
});
