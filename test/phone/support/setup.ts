import { configure } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import XMLHttpRequest from 'xhr2';

for (const [name, value] of Object.entries({ ...globalThis.nodeNetworking, XMLHttpRequest })) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
configure({ asyncUtilTimeout: 30_000 });

// Responses from the emulators update the app at any time, which no act() call can enclose.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The preset leaves Android's API level undefined.
if (Platform.OS === 'android') Object.defineProperty(Platform, 'Version', { value: 34 });

// Only native modules are mocked.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}
jest.mock('expo-secure-store', () => jest.requireActual('./secureStoreMock'));
jest.mock('expo-notifications', () => jest.requireActual('./notificationsMock'));
jest.mock('expo-video', () => jest.requireActual('./videoMock'));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: () => 'sampan://' }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureAs = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureAs(844),
    measureFirstChildLayout: measureAs(844),
    measureItemLayout: measureAs(100),
  };
});
jest.requireActual('react-native-gesture-handler/jestSetup');
