import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from 'jose';
import { parsePrivateKey } from './privateKeys.js';

const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;

/** jose raises its base class, or JWKSTimeout, when the key set cannot be fetched. */
function isInvalidTokenError(error) {
  const isFetchError = error.code === errors.JOSEError.code || error instanceof errors.JWKSTimeout;
  return error instanceof errors.JOSEError && !isFetchError;
}

/** Returns the Sign in with Apple client, or null when `config` has no key for it. */
export function createAppleAuth(config, baseUrl = APPLE_ISSUER) {
  if (!config.APPLE_PRIVATE_KEY) return null;

  const privateKey = parsePrivateKey(config, 'APPLE_PRIVATE_KEY');
  const keySet = createRemoteJWKSet(new URL('/auth/keys', baseUrl));

  async function postForm(path, fields) {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID })
      .setIssuer(config.APPLE_TEAM_ID)
      .setSubject(config.APPLE_BUNDLE_ID)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: config.APPLE_BUNDLE_ID,
        client_secret: clientSecret,
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple ${path} returned status ${response.status}`);
    return response;
  }

  return {
    /** Returns `{ subject, nonce, verifiedEmail }`, or null when `identityToken` is invalid. */
    async verifyIdentityToken(identityToken) {
      try {
        const { payload } = await jwtVerify(identityToken, keySet, {
          algorithms: ['RS256'],
          issuer: APPLE_ISSUER,
          audience: config.APPLE_BUNDLE_ID,
          requiredClaims: ['sub', 'exp', 'nonce'],
        });
        const isEmailVerified = String(payload.email_verified) === 'true';
        const verifiedEmail = isEmailVerified ? payload.email : undefined;
        return { subject: payload.sub, nonce: payload.nonce, verifiedEmail };
      } catch (error) {
        if (isInvalidTokenError(error)) return null;
        throw error;
      }
    },

    async fetchRefreshToken(authorizationCode) {
      const fields = { code: authorizationCode, grant_type: 'authorization_code' };
      const response = await postForm('/auth/token', fields);
      return (await response.json()).refresh_token;
    },

    async revokeRefreshToken(refreshToken) {
      await postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
