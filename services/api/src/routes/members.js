import { deleteBlock, listBlockedMembers } from '../db/blocks.js';
import {
  booleanSchema,
  buildObjectSchema,
  countSchema,
  dateSchema,
  noContentSchema,
} from '../schemas/common.js';
import { memberProperties, userParamsSchema } from '../schemas/community.js';
import { buildPageSchema, sequencePageProperties } from '../schemas/pagination.js';
import { blockMember, getMember } from '../services/members.js';

const memberCardSchema = buildObjectSchema({
  ...memberProperties,
  level: countSchema,
  chapter: buildObjectSchema({ number: countSchema, startDate: dateSchema }),
  isBlocked: booleanSchema,
});

const blockActionSchema = { params: userParamsSchema, response: { 204: noContentSchema } };

export default async function registerMemberRoutes(app) {
  app.get('/members/:userId', {
    schema: {
      operationId: 'getMember',
      summary: "Read a member's name, level and chapter",
      params: userParamsSchema,
      response: { 200: memberCardSchema },
    },
    handler: ({ user, params }) => getMember(app.db, { viewerId: user.id, ...params }),
  });

  app.get('/blocks', {
    schema: {
      operationId: 'listBlockedMembers',
      summary: 'List the members whom the user has blocked',
      querystring: buildObjectSchema({}, sequencePageProperties),
      response: { 200: buildPageSchema(buildObjectSchema(memberProperties)) },
    },
    handler: ({ user, query }) => listBlockedMembers(app.db, { blockerId: user.id, ...query }),
  });

  app.put('/blocks/:userId', {
    schema: { operationId: 'blockMember', summary: 'Block a member', ...blockActionSchema },
    async handler({ user, params }, reply) {
      await blockMember(app.db, { blockerId: user.id, blockedId: params.userId });
      return reply.status(204).send();
    },
  });

  app.delete('/blocks/:userId', {
    schema: { operationId: 'unblockMember', summary: 'Unblock a member', ...blockActionSchema },
    async handler({ user, params }, reply) {
      await deleteBlock(app.db, { blockerId: user.id, blockedId: params.userId });
      return reply.status(204).send();
    },
  });
}
