import { billing } from '../billing.fake';
import { appleAuth } from './appleAuth';
import { snackbar } from './snackbar';

const DEV_API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000;

/** Stand-ins for what both Expo Go and the browser lack. */
export const standIns = { appleAuth, billing, snackbar, supportEmail: 'support@example.com' };

export function buildDevApiUrl(hostname) {
  return `http://${hostname}:${DEV_API_PORT}`;
}
