import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';

export const appleAuth = {
  isAvailable: () => isAvailableAsync(),

  /** Resolves to `{ identityToken, authorizationCode, givenName }`, or null when the user cancels. */
  async signIn(nonce) {
    const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        requestedScopes,
        nonce,
      });
      return { identityToken, authorizationCode, givenName: fullName?.givenName ?? null };
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};
