import { deleteMessages } from '../db/aiMessages.js';
import { getBearerToken } from '../plugins/authentication.js';
import {
  booleanSchema,
  buildObjectSchema,
  countSchema,
  noContentSchema,
  stringSchema,
  timeZoneSchema,
} from '../schemas/common.js';
import { exchangeSchema } from '../schemas/futureSelf.js';
import { buildPageSchema, sequencePageProperties } from '../schemas/pagination.js';
import { assertConfigured } from '../services/futureSelf/answerMessage.js';
import { serveConnection } from '../services/futureSelf/connection.js';
import { listExchanges } from '../services/futureSelf/history.js';
import { countMessagesLeft } from '../services/futureSelf/quota.js';

export default async function registerFutureSelfRoutes(app) {
  const activeReplies = new Set();
  app.addHook('preClose', async () => {
    await Promise.all(activeReplies);
  });

  // A phone cannot tell a refused upgrade from a network failure, so authentication follows it.
  app.get('/future-self/socket', {
    websocket: true,
    config: { isPublic: true },
    handler: (socket, request) =>
      serveConnection(app, { socket, bearerToken: getBearerToken(request), activeReplies }),
  });

  app.get('/future-self', {
    schema: {
      operationId: 'getFutureSelfStatus',
      summary: "Read today's remaining messages and who receives them",
      querystring: buildObjectSchema({ timeZone: timeZoneSchema }),
      response: {
        200: buildObjectSchema({
          messagesLeft: countSchema,
          providerName: stringSchema,
          isSearchEnabled: booleanSchema,
        }),
      },
    },
    async handler({ user, query }) {
      assertConfigured(app.integrations);
      return {
        messagesLeft: await countMessagesLeft(app.db, { userId: user.id, ...query }),
        providerName: app.integrations.languageModel.providerName,
        isSearchEnabled: app.integrations.webSearch !== null,
      };
    },
  });

  app.get('/future-self/exchanges', {
    schema: {
      operationId: 'listExchanges',
      summary: "List the user's messages with their replies, newest first",
      querystring: buildObjectSchema({}, sequencePageProperties),
      response: { 200: buildPageSchema(exchangeSchema) },
    },
    handler: ({ user, query }) => listExchanges(app.db, { userId: user.id, ...query }),
  });

  app.delete('/future-self/exchanges', {
    schema: {
      operationId: 'clearExchanges',
      summary: "Delete the user's conversation",
      response: { 204: noContentSchema },
    },
    async handler({ user }, reply) {
      await deleteMessages(app.db, user.id);
      return reply.status(204).send();
    },
  });
}
