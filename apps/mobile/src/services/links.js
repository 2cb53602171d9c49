import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export const links = {
  /** Opens a web page in the in-app browser. */
  openWebPage: (url) => openBrowserAsync(url),

  /** Opens `url` in the app that handles it, such as maps or mail. Rejects when there is none. */
  openExternalUrl: (url) => Linking.openURL(url),

  openSystemSettings: () => Linking.openSettings(),
};
