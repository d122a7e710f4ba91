import { screen } from '@testing-library/react-native';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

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
