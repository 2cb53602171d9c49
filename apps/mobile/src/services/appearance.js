import { Appearance } from 'react-native';

export const appearance = {
  /** Applies 'system', 'light' or 'dark' to native dialogs, pickers and the keyboard. */
  setNativeScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
