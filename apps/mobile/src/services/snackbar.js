import { Snackbar } from 'react-native-snackbar';
import { palettes } from '../styles/colors';

const DURATION_MS = 5000;

export const snackbar = {
  /** `action` is an optional `{ label, onPress }`. */
  show({ text, action }) {
    Snackbar.show({
      text,
      duration: DURATION_MS,
      numberOfLines: 3,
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
