import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { ColorSchemeContext } from '../../styles/theme';

export function ThemeProvider({ children }) {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
