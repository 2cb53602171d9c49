import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { deviceServices } from './src/services';
import { appleAuth } from './src/services/appleAuth';
import { parseBuildSettings } from './src/services/buildSettings';
import { snackbar } from './src/services/snackbar';

const services = {
  ...deviceServices,
  ...parseBuildSettings({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  }),
  appleAuth,
  snackbar,
};

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
