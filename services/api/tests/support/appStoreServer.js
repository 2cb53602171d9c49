import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { createAppStore } from '../../src/integrations/appStore.js';
import { startHttpServer } from './httpServer.js';

const BUNDLE_ID = 'app.daystone.mobile';
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const CONFIG = {
  APPLE_BUNDLE_ID: BUNDLE_ID,
  APP_STORE_ISSUER_ID: 'issuer-1',
  APP_STORE_KEY_ID: 'key-1',
  APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

export function encodeJws(payload) {
  return new UnsecuredJWT(payload).encode();
}

async function isAuthorized({ headers }) {
  const { payload, protectedHeader } = await jwtVerify(headers.authorization.slice(7), publicKey, {
    issuer: 'issuer-1',
    audience: 'appstoreconnect-v1',
    typ: 'JWT',
    requiredClaims: ['iat', 'exp'],
  });
  return payload.bid === BUNDLE_ID && protectedHeader.kid === 'key-1';
}

function buildStatusResponse({ transactionId, status, transaction, renewal }) {
  const lastTransaction = {
    status,
    originalTransactionId: transactionId,
    signedTransactionInfo: encodeJws(transaction),
    signedRenewalInfo: encodeJws(renewal),
  };
  return { data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }] };
}

/**
 * Starts a local App Store Server API. A test changes a subscription that it has added to change the
 * store's answer, or sets its `intercept(reply)` to replace the answer.
 */
export async function startAppStore() {
  const subscriptions = new Map();

  const url = await startHttpServer((server) => {
    server.get('/:environment/inApps/v1/subscriptions/:transactionId', async (request, reply) => {
      const { environment, transactionId } = request.params;
      const subscription = subscriptions.get(transactionId);
      const isUnreleased = subscription?.isAppUnreleased && environment === 'production';
      if (isUnreleased || !(await isAuthorized(request))) {
        return reply.status(401).send('Unauthenticated');
      }
      if (subscription?.environment !== environment) {
        return reply.status(404).send({ errorCode: 4040010, errorMessage: 'Not found.' });
      }
      subscription.requestCount += 1;
      return subscription.intercept?.(reply) ?? buildStatusResponse(subscription);
    });
  });

  function addSubscription(userId, { transaction, renewal, ...overrides } = {}) {
    const transactionId = String(2_000_000_000 + subscriptions.size);
    const subscription = {
      transactionId,
      verifyBody: { store: 'appStore', receipt: encodeJws({ transactionId }) },
      requestCount: 0,
      environment: 'production',
      status: 1,
      transaction: {
        bundleId: BUNDLE_ID,
        productId: 'daystone.premium.yearly',
        appAccountToken: userId,
        expiresDate: Date.parse('2090-01-01T00:00:00Z'),
        ...transaction,
      },
      renewal: { autoRenewStatus: 1, ...renewal },
      ...overrides,
    };
    subscriptions.set(transactionId, subscription);
    return subscription;
  }

  const urls = { productionUrl: `${url}/production`, sandboxUrl: `${url}/sandbox` };
  return { client: createAppStore(CONFIG, urls), addSubscription };
}
