import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';
import { palettes } from '../styles/colors';

const DURATION_MS = 5000;

/** On iOS the snackbar sits at the bottom of the window, where an open keyboard would cover it. */
function getMarginBottom() {
  return Platform.OS === 'ios' ? (Keyboard.metrics()?.height ?? 0) : 0;
}

export const snackbar = {
  /** `action` is an optional `{ label, onPress }`. */
  show({ text, action }) {
    // Only Android's snackbar announces itself to screen readers.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    Snackbar.show({
      text,
      duration: DURATION_MS,
      numberOfLines: 3,
      marginBottom: getMarginBottom(),
      backgroundColor: palettes.dark.surfaceMuted,
      textColor: palettes.dark.text,
      action: action && {
        text: action.label,
        textColor: palettes.dark.accentText,
        onPress: action.onPress,
      },
    });
  },
};
