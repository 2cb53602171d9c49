import { imageCache } from '../../src/services/imageCache';
import { keepAwake } from '../../src/services/keepAwake';
import { links } from '../../src/services/links';
import { location } from '../../src/services/location';
import { snackbar } from '../standIns/snackbar';
import { connectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { dialogs } from './dialogs';
import { notifications } from './notifications';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { storage } from './storage';

async function doNothing() {}

const biometrics = {
  isAvailable: async () => true,
  authenticate: (title) =>
    dialogs.confirm({
      title,
      message: 'A phone asks for biometrics or its passcode here.',
      confirmLabel: 'Authenticate',
    }),
};

export const browserServices = {
  httpAdapter: 'xhr',
  storage,
  secureStorage: storage,
  appearance: { setNativeScheme: doNothing },
  biometrics,
  connectivity,
  DateTimePicker,
  dialogs,
  haptics: { playSelection: doNothing, playImpact: doNothing, playSuccess: doNothing },
  imageCache,
  keepAwake,
  links: {
    ...links,
    openSystemSettings: async () => snackbar.show({ text: 'A phone opens its Settings here.' }),
  },
  location,
  notifications,
  photoPicker,
  screenPrivacy: { enable: doNothing, disable: doNothing },
  sharing,
};
