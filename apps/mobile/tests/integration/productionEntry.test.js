import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

// Native modules that jest-expo does not mock.
jest.mock('../../modules/store-billing', () => ({ StoreBilling: { addListener: jest.fn() } }));
jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

test('the production entry mounts on Welcome with the real services', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  require('../../index');
  const [[Root]] = registerRootComponent.mock.calls;

  render(<Root />);

  expect(
    await screen.findByRole('button', { name: 'Continue with e-mail' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});
