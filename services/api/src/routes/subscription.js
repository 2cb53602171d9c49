import { STORES } from '@daystone/domain/subscriptions';
import {
  allowNull,
  booleanSchema,
  buildEnumSchema,
  buildObjectSchema,
  dateTimeSchema,
  stringSchema,
} from '../schemas/common.js';
import { getCurrentSubscription, verifyReceipt } from '../services/subscriptions.js';

const MAX_RECEIPT_LENGTH = 20_000;

// Each verification calls a store, whose own quota all users share.
const VERIFY_RATE_LIMIT = {
  max: 30,
  timeWindow: '10 minutes',
  keyGenerator: ({ user }) => user.id,
};

const storeSchema = buildEnumSchema(STORES);
const subscriptionSchema = buildObjectSchema({
  store: storeSchema,
  productId: stringSchema,
  expiresAt: dateTimeSchema,
  isAutoRenewing: booleanSchema,
});

export default async function registerSubscriptionRoutes(app) {
  app.get('/subscription', {
    schema: {
      operationId: 'getSubscription',
      summary: "Read the user's active store subscription",
      response: { 200: buildObjectSchema({ subscription: allowNull(subscriptionSchema) }) },
    },
    handler: async ({ user }) => ({ subscription: await getCurrentSubscription(app.db, user.id) }),
  });

  app.post('/subscription/verify', {
    config: { rateLimit: VERIFY_RATE_LIMIT },
    schema: {
      operationId: 'verifySubscription',
      summary: 'Verify a purchase with its store and grant premium',
      body: buildObjectSchema({
        store: storeSchema,
        receipt: {
          type: 'string',
          minLength: 1,
          maxLength: MAX_RECEIPT_LENGTH,
          description: "StoreKit's signed transaction, or Google Play's purchase token",
        },
      }),
      response: { 200: buildObjectSchema({ subscription: subscriptionSchema }) },
    },
    handler: async ({ user, body }) => ({
      subscription: await verifyReceipt(app, { userId: user.id, ...body }),
    }),
  });
}
