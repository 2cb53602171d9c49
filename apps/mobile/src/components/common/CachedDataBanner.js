import { OfflineBanner } from './OfflineBanner';

/** The offline banner of a screen that reads from the server. */
export function CachedDataBanner() {
  return <OfflineBanner message="Offline. Showing what was last loaded." />;
}
