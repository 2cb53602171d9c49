const AIRPLANE_MODE_KEY = 'isAirplaneMode';

function isOnline() {
  return navigator.onLine && sessionStorage.getItem(AIRPLANE_MODE_KEY) !== 'true';
}

export const connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(isOnline());
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },

  /** Reports the app as offline, across reloads, while the browser can still load the bundle. */
  setAirplaneMode(isEnabled) {
    sessionStorage.setItem(AIRPLANE_MODE_KEY, String(isEnabled));
    window.dispatchEvent(new Event(isEnabled ? 'offline' : 'online'));
  },
};
