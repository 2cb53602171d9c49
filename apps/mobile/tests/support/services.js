import { View } from 'react-native';
import { createHttpAdapter } from './httpAdapter';
import { createMemoryStorage } from './memoryStorage';

function mockResolving(value) {
  return jest.fn().mockResolvedValue(value);
}

/** Change its value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function DateTimePicker({ label, onChange }) {
  return <View accessible aria-label={label} onChange={onChange} />;
}

export function createTestBilling(overrides) {
  return {
    store: 'appStore',
    getProducts: mockResolving([
      {
        productId: 'daystone.premium.monthly',
        displayPrice: '£7.99',
        price: 7.99,
        currencyCode: 'GBP',
      },
      {
        productId: 'daystone.premium.yearly',
        displayPrice: '£59.99',
        price: 59.99,
        currencyCode: 'GBP',
      },
    ]),
    purchase: mockResolving({ status: 'cancelled' }),
    restore: mockResolving([]),
    listPurchases: mockResolving([]),
    finishPurchase: mockResolving(),
    addPurchaseListener: jest.fn(() => ({ remove: jest.fn() })),
    ...overrides,
  };
}

export function createTestServices({ routes, isOnline }) {
  return {
    apiUrl: 'https://api.example.com',
    supportEmail: 'support@example.com',
    httpAdapter: createHttpAdapter(routes),
    appearance: { setNativeScheme: jest.fn() },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    appleAuth: { isAvailable: mockResolving(true), signIn: mockResolving(null) },
    billing: createTestBilling(),
    biometrics: { isAvailable: mockResolving(true), authenticate: mockResolving(true) },
    connectivity: { subscribe: (listener) => listener(isOnline) },
    DateTimePicker,
    dialogs: { confirm: mockResolving(true) },
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() },
    imageCache: { clear: mockResolving() },
    keepAwake: { activate: mockResolving(), deactivate: mockResolving() },
    links: {
      openWebPage: mockResolving(),
      openExternalUrl: mockResolving(),
      openSystemSettings: mockResolving(),
    },
    location: { requestPosition: mockResolving({ status: 'denied' }) },
    notifications: {
      getPermission: mockResolving('granted'),
      requestPermission: mockResolving('granted'),
      replaceScheduled: mockResolving(),
      cancelAll: mockResolving(),
      subscribeToTaps: jest.fn(),
    },
    photoPicker: {
      pickPhoto: mockResolving(null),
      recoverPhoto: mockResolving(null),
      getUri: ({ fileName }) => fileName,
      buildFormPart: mockResolving('photo'),
      deletePhoto: jest.fn(),
      clearPhotos: jest.fn(),
    },
    screenPrivacy: { enable: mockResolving(), disable: mockResolving() },
    sharing: { shareJson: mockResolving(), sharePdf: mockResolving(), clearFiles: mockResolving() },
    snackbar: { show: jest.fn() },
  };
}
