import 'react-native-gesture-handler/jestSetup';
import '../recordRenders';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-drawer-layout', () => jest.requireActual<object>('./drawerLayout'));

// expo-linking reads the URL scheme from the manifest of a native build.
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  createURL: (path: string) => `peacrab://${path}`,
  addEventListener: () => ({ remove: jest.fn() }),
  openURL: jest.fn(() => Promise.resolve(true)),
}));

// FlashList's own jestSetup refers to an export that the package lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 412, height: 660 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 412, height: 660 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 412, height: 22 }),
}));

// The test renderer has no native view tags, which each bottom sheet with a list reports.
const printWarning = console.warn.bind(console);
console.warn = (message: unknown, ...details: unknown[]) => {
  if (!String(message).includes('scrollable node handle')) printWarning(message, ...details);
};

configure({ asyncUtilTimeout: 30_000 });

// Stores change whenever a process prints, which no act() scope can enclose.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
