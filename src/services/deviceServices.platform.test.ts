import { inspect } from 'node:util';
import { Appearance } from 'react-native';
import { flattenRecords } from '@/domain/records/troop';
import { buildScout } from '@test/builders';
import { openTestConnection } from '@test/testDatabase';
import { loadTestStore } from '@test/testStore';
import { createDeviceServices } from './deviceServices';

jest.mock('expo-sqlite', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('./sharing/deviceShareClient', () => ({ createReleaseShareClient: () => null }));

const services = createDeviceServices();

test('the log of a failed write names the cause and holds no records', async () => {
  const connection = await openTestConnection();
  const { commitPlan } = (await loadTestStore(connection)).getState();
  await connection.execute('PRAGMA query_only = ON', []);
  const changes = flattenRecords([buildScout({ lastName: 'Okafor' })]);
  const writeError = await commitPlan(() => ({ changes })).catch((error: unknown) => error);
  expect(inspect(writeError)).toContain('Okafor');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  services.logError(writeError);

  const loggedText = inspect(consoleError.mock.calls, { depth: null });
  expect(loggedText).toContain('readonly database');
  expect(loggedText).not.toContain('Okafor');
});

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)('the %s theme sets the native color scheme to %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  services.setNativeTheme(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
