const CREDENTIALS_KEY = 'credentials';

// The iOS keychain survives a reinstall and AsyncStorage does not. Credentials without this marker
// therefore belong to an earlier installation.
const INSTALL_MARKER_KEY = 'installMarker';

export async function saveCredentials({ storage, secureStorage }, { userId, token }) {
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify({ userId, token }));
  await storage.setItem(INSTALL_MARKER_KEY, 'true');
}

export function removeCredentials({ secureStorage }) {
  return secureStorage.removeItem(CREDENTIALS_KEY);
}

/** Resolves to `{ userId, token }`, or null when nobody is signed in. */
export async function loadCredentials(services) {
  const [installMarker, json] = await Promise.all([
    services.storage.getItem(INSTALL_MARKER_KEY),
    services.secureStorage.getItem(CREDENTIALS_KEY),
  ]);
  if (installMarker) return JSON.parse(json);
  await removeCredentials(services);
  return null;
}
