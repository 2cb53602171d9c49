import { SUBSCRIPTION_PRODUCT_IDS } from '@daystone/domain/subscriptions';
import { attempt, maxBy } from 'es-toolkit';
import { decodeJwt, SignJWT } from 'jose';
import { parsePrivateKey } from './privateKeys.js';

const APPLE_URLS = {
  productionUrl: 'https://api.storekit.apple.com',
  sandboxUrl: 'https://api.storekit-sandbox.apple.com',
};
const REQUEST_TIMEOUT_MS = 5000;
const TRANSACTION_ID_PATTERN = /^\d{1,20}$/;

const STATUS_GRACE_PERIOD = 4;
// 3 is billing retry after any grace period, which entitles to nothing.
const STATUS_NAMES = { 1: 'active', 2: 'expired', 3: 'expired', 4: 'active', 5: 'revoked' };

const ERROR_TRANSACTION_NOT_FOUND = 4040010;
const ERROR_INVALID_TRANSACTION_ID = 4000006;

/** The signed fields come from Apple over TLS, so their signatures need no second check. */
function parseSubscription({ status, originalTransactionId, ...signedFields }) {
  const transaction = decodeJwt(signedFields.signedTransactionInfo);
  const renewal = decodeJwt(signedFields.signedRenewalInfo);
  const isInGracePeriod = status === STATUS_GRACE_PERIOD;
  return {
    originalTransactionId,
    bundleId: transaction.bundleId,
    productId: transaction.productId,
    purchaserId: transaction.appAccountToken,
    status: STATUS_NAMES[status],
    expiresAt: new Date(isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate),
    isAutoRenewing: renewal.autoRenewStatus === 1,
  };
}

/** Returns the App Store Server API client, or null when `config` has no key for it. */
export function createAppStore(config, { productionUrl, sandboxUrl } = APPLE_URLS) {
  if (!config.APP_STORE_PRIVATE_KEY) return null;

  const privateKey = parsePrivateKey(config, 'APP_STORE_PRIVATE_KEY');

  async function requestStatuses(baseUrl, transactionId) {
    const token = await new SignJWT({ bid: config.APPLE_BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: config.APP_STORE_KEY_ID, typ: 'JWT' })
      .setIssuer(config.APP_STORE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(`${baseUrl}/inApps/v1/subscriptions/${transactionId}`, {
      headers: { authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    // The body of a 401 is not JSON.
    return { status: response.status, body: response.status === 401 ? {} : JSON.parse(text) };
  }

  /** App Review buys in the sandbox, and production answers 401 until the first release. */
  async function requestFromEitherEnvironment(transactionId) {
    const response = await requestStatuses(productionUrl, transactionId);
    const shouldTrySandbox =
      response.status === 401 || response.body.errorCode === ERROR_TRANSACTION_NOT_FOUND;
    return shouldTrySandbox ? requestStatuses(sandboxUrl, transactionId) : response;
  }

  function isPremiumProduct({ bundleId, productId }) {
    return bundleId === config.APPLE_BUNDLE_ID && SUBSCRIPTION_PRODUCT_IDS.includes(productId);
  }

  return {
    /** Reads the transaction id from the phone's signed transaction and trusts nothing else in it. */
    parseReceipt(receipt) {
      const [, payload] = attempt(() => decodeJwt(receipt));
      const transactionId = payload?.transactionId;
      const isValid =
        typeof transactionId === 'string' && TRANSACTION_ID_PATTERN.test(transactionId);
      return isValid ? transactionId : null;
    },

    async fetchSubscription(transactionId) {
      const { status, body } = await requestFromEitherEnvironment(transactionId);
      if ([ERROR_TRANSACTION_NOT_FOUND, ERROR_INVALID_TRANSACTION_ID].includes(body.errorCode)) {
        return null;
      }
      if (status !== 200) {
        throw new Error(`App Store returned status ${status}, errorCode ${body.errorCode}`);
      }

      const subscriptions = body.data
        .flatMap(({ lastTransactions }) => lastTransactions)
        .map(parseSubscription)
        .filter(isPremiumProduct);
      return maxBy(subscriptions, ({ expiresAt }) => expiresAt.getTime()) ?? null;
    },
  };
}
