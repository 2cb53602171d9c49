/** Accepts the unsigned `dev:<subject>:<nonce>` tokens of the app's Apple sign-in stand-in. */
const fakeAppleAuth = {
  async verifyIdentityToken(identityToken) {
    const [prefix, subject, nonce] = identityToken.split(':');
    return prefix === 'dev' && nonce ? { subject, nonce } : null;
  },
  fetchRefreshToken: async (authorizationCode) => `refresh-${authorizationCode}`,
  revokeRefreshToken: async () => {},
};

export function createStandIns(environment) {
  return environment.APPLE_PRIVATE_KEY ? {} : { appleAuth: fakeAppleAuth };
}
