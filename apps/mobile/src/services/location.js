import { roundCoordinate } from '@daystone/domain/geo';
import { withTimeout } from 'es-toolkit';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const POSITION_TIMEOUT_MS = 8000;

export const location = {
  /**
   * Asks for permission if needed. Resolves to `{ status: 'granted', lat, lng }` with rounded
   * coordinates, `{ status: 'denied' }`, or `{ status: 'unavailable' }` when location is off or slow.
   */
  async requestPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    try {
      const { coords } = await withTimeout(
        () => getCurrentPositionAsync({ accuracy: Accuracy.Low }),
        POSITION_TIMEOUT_MS,
      );
      return {
        status: 'granted',
        lat: roundCoordinate(coords.latitude),
        lng: roundCoordinate(coords.longitude),
      };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
