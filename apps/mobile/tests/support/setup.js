import 'react-native-gesture-handler/jestSetup';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

jest.mock('expo-crypto', () => jest.requireActual('./nodeCrypto'));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./ModalMock'));

// FlashList's own jestSetup replaces FlashList with undefined, so only its measurements are mocked.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Reanimated warns about each ref to a mocked view, which has no native tag.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
