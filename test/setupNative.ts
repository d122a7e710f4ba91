import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual<object>('./bottomSheetMock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
failOnConsole();
configure({ asyncUtilTimeout: 3000 });
// Lists and toasts update on timers, which would otherwise fire outside act().
jest.useFakeTimers();
// React Native defines these natively. An idle callback runs only when a test calls it.
Object.assign(globalThis, { requestIdleCallback: jest.fn(), cancelIdleCallback: jest.fn() });
