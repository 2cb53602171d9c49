import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { StoreBilling } from './modules/store-billing';
import { App } from './src/App';
import { deviceServices } from './src/services';
import { appleAuth } from './src/services/appleAuth';
import { createBilling } from './src/services/billing';
import { parseBuildSettings } from './src/services/buildSettings';
import { snackbar } from './src/services/snackbar';
import { reloadOnTimeZoneChange } from './src/services/timeZoneReload';

const services = {
  ...deviceServices,
  ...parseBuildSettings({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  }),
  appleAuth,
  billing: createBilling(StoreBilling),
  snackbar,
};

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

reloadOnTimeZoneChange();
registerRootComponent(Root);
