import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import { getTimeZone } from '../utils/timeZone';

/**
 * In Hermes, Date keeps the time zone that the runtime started in, while Intl follows the phone. After
 * a flight the app would show the old zone's date, and the server would reject that date's checks. The
 * reload waits for the foreground, because drafts are stored on leaving it.
 */
export function reloadOnTimeZoneChange() {
  const launchTimeZone = getTimeZone();
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && getTimeZone() !== launchTimeZone) {
      reloadAppAsync(`Time zone changed from ${launchTimeZone}`);
    }
  });
}
