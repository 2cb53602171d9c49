import AsyncStorage from '@react-native-async-storage/async-storage';
import { appearance } from './appearance';
import { biometrics } from './biometrics';
import { connectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { location } from './location';
import { notifications } from './notifications';
import { photoPicker } from './photoPicker';
import { screenPrivacy } from './screenPrivacy';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

/**
 * The adapters that every build has, Expo Go included. An entry point adds `apiUrl`, `appleAuth`,
 * `billing` and `snackbar`.
 */
export const deviceServices = {
  // Expo's fetch rejects the `{ uri }` file parts of an upload.
  httpAdapter: 'xhr',
  storage: AsyncStorage,
  appearance,
  biometrics,
  connectivity,
  DateTimePicker,
  dialogs,
  haptics,
  imageCache,
  keepAwake,
  links,
  location,
  notifications,
  photoPicker,
  screenPrivacy,
  secureStorage,
  sharing,
};
