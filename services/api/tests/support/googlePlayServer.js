import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createGooglePlay } from '../../src/integrations/googlePlay.js';
import { startHttpServer } from './httpServer.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.daystone.mobile/purchases';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const CONFIG = {
  GOOGLE_PLAY_PACKAGE_NAME: 'app.daystone.mobile',
  GOOGLE_PLAY_CLIENT_EMAIL: 'billing@example.com',
  GOOGLE_PLAY_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

async function isValidGrant({ body, host }) {
  const { payload } = await jwtVerify(body.assertion, publicKey, {
    issuer: 'billing@example.com',
    audience: `http://${host}/token`,
    requiredClaims: ['iat', 'exp'],
  });
  return (
    body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
  );
}

async function requireAccessToken({ headers }, reply) {
  if (headers.authorization !== 'Bearer access-token') await reply.status(401).send();
}

export function buildLineItem(overrides) {
  return {
    productId: 'daystone.premium.monthly',
    expiryTime: '2090-01-01T00:00:00Z',
    autoRenewingPlan: { autoRenewEnabled: true },
    ...overrides,
  };
}

/** Starts a local Google Play Developer API with its OAuth token endpoint. */
export async function startGooglePlay() {
  const purchases = new Map();
  let tokenRequestCount = 0;

  const url = await startHttpServer((server) => {
    const options = { onRequest: requireAccessToken };

    server.post('/token', async (request, reply) => {
      if (!(await isValidGrant(request))) return reply.status(400).send({ error: 'invalid_grant' });
      tokenRequestCount += 1;
      return { access_token: 'access-token', expires_in: 3599, token_type: 'Bearer' };
    });

    server.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, options, ({ params }, reply) => {
      const purchase = purchases.get(params.token);
      reply.status(purchase?.lookupStatus ?? 400).send(purchase?.resource);
    });

    const acknowledgePath = `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token([^:]+)::acknowledge`;
    server.post(acknowledgePath, options, ({ params }, reply) => {
      const { resource, acknowledgeStatus } = purchases.get(params.token);
      if (acknowledgeStatus === 204)
        resource.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      reply.status(acknowledgeStatus).send();
    });
  });

  function addPurchase(userId, overrides) {
    const token = `token.${randomUUID()}`;
    const purchase = {
      token,
      verifyBody: { store: 'googlePlay', receipt: token },
      lookupStatus: 200,
      acknowledgeStatus: 204,
      resource: {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: userId && { obfuscatedExternalAccountId: userId },
        lineItems: [buildLineItem()],
        ...overrides,
      },
    };
    purchases.set(token, purchase);
    return purchase;
  }

  return {
    client: createGooglePlay(CONFIG, { tokenUrl: `${url}/token`, apiUrl: url }),
    addPurchase,
    countTokenRequests: () => tokenRequestCount,
  };
}
