import { MAX_SYNC_BYTES } from '@daystone/domain/limits';
import {
  anyDataSchema,
  buildKeySchema,
  buildMutationSchema,
  buildSyncRequestSchema,
  buildSyncResponseSchema,
  unvalidatedMutationSchema,
} from '../schemas/sync.js';
import { userSchema } from '../schemas/user.js';
import { RECORD_TYPES } from '../services/sync/registry.js';
import { syncRecords } from '../services/sync/syncRecords.js';

const documentedDataSchema = {
  anyOf: [
    { title: 'user', ...userSchema },
    ...RECORD_TYPES.flatMap((recordType) => [
      { title: recordType.type, ...recordType.dataSchema },
      { title: `${recordType.type} tombstone`, ...buildKeySchema(recordType) },
    ]),
  ],
};

export default async function registerSyncRoutes(app) {
  app.post('/sync', {
    bodyLimit: MAX_SYNC_BYTES,
    config: {
      isOnboardingOptional: true,
      documentedSchema: {
        body: buildSyncRequestSchema(buildMutationSchema(documentedDataSchema)),
        response: { 200: buildSyncResponseSchema(documentedDataSchema) },
      },
    },
    schema: {
      operationId: 'syncRecords',
      summary: 'Apply queued mutations and read the records newer than a cursor',
      body: buildSyncRequestSchema(unvalidatedMutationSchema),
      response: { 200: buildSyncResponseSchema(anyDataSchema) },
    },
    handler: ({ user, body }) => syncRecords(app.db, { userId: user.id, ...body }),
  });
}
