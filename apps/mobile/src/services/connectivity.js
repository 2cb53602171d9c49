import { addEventListener, configure } from '@react-native-community/netinfo';

export const connectivity = {
  /** Calls `listener(isOnline)` now and on each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    // NetInfo's reachability probe contacts a third party, and only `isConnected` is read here.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
