import { renderHook } from '@testing-library/react-native';
import { advanceTimers } from '@test/interactions';
import { openTestConnection } from '@test/testDatabase';
import { createTestServices } from '@test/testServices';
import { useTroopLoader } from './useTroopLoader';

test('a remount reuses the open database and its store', async () => {
  const services = createTestServices(await openTestConnection());
  const firstMount = renderHook(() => useTroopLoader(services));
  await advanceTimers();
  const expectedState = firstMount.result.current.loadState;
  firstMount.unmount();

  const { result } = renderHook(() => useTroopLoader(services));
  await advanceTimers();

  expect(services.openDatabase).toHaveBeenCalledTimes(1);
  expect(result.current.loadState).toEqual({ ...expectedState, status: 'loaded' });
});

test('a remount while the database opens waits for the same open', async () => {
  const services = createTestServices(await openTestConnection());
  renderHook(() => useTroopLoader(services)).unmount();

  const { result } = renderHook(() => useTroopLoader(services));
  await advanceTimers();

  expect(services.openDatabase).toHaveBeenCalledTimes(1);
  expect(result.current.loadState.status).toBe('loaded');
});
