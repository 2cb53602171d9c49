import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from '../styles/theme';
import { navigationRef } from './navigationRef';

const Stack = createNativeStackNavigator();
const MODAL_OPTIONS = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' };

/** A native stack of `screens` (`{ name, component, isModal? }`) that starts on the first. */
export function StackContainer({ screens, onReady }) {
  const { colors, scheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {screens.map(({ name, component, isModal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={isModal ? MODAL_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
