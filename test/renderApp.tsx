import { render, screen } from '@testing-library/react-native';
import { flattenRecords, type ScoutRecords } from '@/domain/records/troop';
import type { Activity, Settings } from '@/domain/records/types';
import { App } from '../App';
import { advanceTimers } from './interactions';
import { openTestConnection } from './testDatabase';
import { createTestServices, type TestServices } from './testServices';
import { loadTestStore } from './testStore';

interface AppOptions {
  scouts?: readonly ScoutRecords[];
  activities?: readonly Activity[];
  settings?: Partial<Settings>;
  configureServices?: (services: TestServices) => void;
}

/** Renders the whole app on a seeded SQLite database. */
export async function renderApp({
  scouts = [],
  activities,
  settings,
  configureServices,
}: AppOptions = {}) {
  const connection = await openTestConnection();
  const store = await loadTestStore(connection);
  await store
    .getState()
    .commitPlan(() => ({ changes: flattenRecords(scouts, activities), settings }));
  const services = createTestServices(connection);
  configureServices?.(services);

  render(<App services={services} />);
  await advanceTimers();

  async function restartApp() {
    screen.unmount();
    // The app keeps one store for each services object, so a copy loads the database again.
    render(<App services={{ ...services }} />);
    await advanceTimers();
  }

  return { services, connection, restartApp };
}
