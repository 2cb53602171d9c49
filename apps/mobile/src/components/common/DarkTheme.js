import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ColorSchemeContext } from '../../styles/theme';

/** Renders a whole screen in the dark theme, whatever the appearance setting. */
export function DarkTheme({ children }) {
  return (
    <ColorSchemeContext value="dark">
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </ColorSchemeContext>
  );
}
