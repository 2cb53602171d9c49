import Constants from 'expo-constants';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { deviceServices } from '../src/services';
import { DevApp } from './DevApp';
import { buildDevApiUrl, standIns } from './standIns';

// The API runs on the machine that serves the bundle.
const [hostname] = Constants.expoConfig.hostUri.split(':');
const services = { ...deviceServices, ...standIns, apiUrl: buildDevApiUrl(hostname) };

export function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DevApp services={services} />
    </SafeAreaProvider>
  );
}
