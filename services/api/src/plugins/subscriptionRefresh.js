import fastifyPlugin from 'fastify-plugin';
import { refreshSubscriptionsIfDue } from '../services/subscriptions.js';

/** Picks up renewals, expiry and refunds. It runs after the response, so no store can delay that. */
export default fastifyPlugin(async (app) => {
  app.addHook('onResponse', async ({ user }) => {
    if (user) await refreshSubscriptionsIfDue(app, user);
  });
});
