import { SUBSCRIPTION_PRODUCT_IDS } from '@daystone/domain/subscriptions';
import { SignJWT } from 'jose';
import { parsePrivateKey } from './privateKeys.js';

const GOOGLE_URLS = {
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://androidpublisher.googleapis.com',
};
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const OAUTH_GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const REQUEST_TIMEOUT_MS = 5000;
const TOKEN_EXPIRY_MARGIN_MS = 60_000;

// The token becomes a path segment, so it may hold no separator and may not be a dot segment.
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]{0,1999}$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

// A cancelled subscription stays paid for until it expires.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

function parseSubscription(purchaseToken, purchase) {
  const item = purchase.lineItems.find(({ productId }) =>
    SUBSCRIPTION_PRODUCT_IDS.includes(productId),
  );
  if (!item) return null;

  const resubscription = purchase.outOfAppPurchaseContext;
  const account =
    purchase.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers;
  return {
    originalTransactionId: purchaseToken,
    productId: item.productId,
    purchaserId: account?.obfuscatedExternalAccountId,
    status: ENTITLED_STATES.includes(purchase.subscriptionState) ? 'active' : 'expired',
    expiresAt: item.expiryTime ? new Date(item.expiryTime) : null,
    isAutoRenewing: item.autoRenewingPlan?.autoRenewEnabled === true,
    replacedTransactionId: purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken,
    needsAcknowledgement: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

function assertSuccess(response, operation) {
  if (!response.ok) throw new Error(`Google ${operation} returned status ${response.status}`);
}

/** Returns the Google Play Developer API client, or null when `config` has no key for it. */
export function createGooglePlay(config, { tokenUrl, apiUrl } = GOOGLE_URLS) {
  if (!config.GOOGLE_PLAY_PRIVATE_KEY) return null;

  const privateKey = parsePrivateKey(config, 'GOOGLE_PLAY_PRIVATE_KEY');
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${config.GOOGLE_PLAY_PACKAGE_NAME}/purchases`;
  let accessToken = { value: null, expiresAt: 0 };

  async function fetchAccessToken() {
    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(config.GOOGLE_PLAY_CLIENT_EMAIL)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: OAUTH_GRANT_TYPE, assertion }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    assertSuccess(response, 'token request');
    const { access_token: value, expires_in: lifetimeSeconds } = await response.json();
    return { value, expiresAt: Date.now() + lifetimeSeconds * 1000 - TOKEN_EXPIRY_MARGIN_MS };
  }

  async function sendRequest(method, path) {
    if (accessToken.expiresAt <= Date.now()) accessToken = await fetchAccessToken();
    return fetch(`${purchasesUrl}${path}`, {
      method,
      headers: { authorization: `Bearer ${accessToken.value}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  return {
    parseReceipt: (receipt) => (PURCHASE_TOKEN_PATTERN.test(receipt) ? receipt : null),

    async fetchSubscription(purchaseToken) {
      const response = await sendRequest('GET', `/subscriptionsv2/tokens/${purchaseToken}`);
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
      assertSuccess(response, 'subscription lookup');
      return parseSubscription(purchaseToken, await response.json());
    },

    /** Google refunds a purchase that is not acknowledged within three days. */
    async acknowledgeSubscription({ productId, originalTransactionId }) {
      const path = `/subscriptions/${productId}/tokens/${originalTransactionId}:acknowledge`;
      assertSuccess(await sendRequest('POST', path), 'acknowledgement');
    },
  };
}
