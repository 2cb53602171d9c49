import { listPrompts } from '../db/journal.js';
import { buildArraySchema, buildObjectSchema } from '../schemas/common.js';
import { promptSchema } from '../schemas/journal.js';

export default async function registerPromptRoutes(app) {
  app.get('/prompts', {
    config: { isOnboardingOptional: true },
    schema: {
      operationId: 'listPrompts',
      summary: 'List the journal prompts in day order',
      response: { 200: buildObjectSchema({ items: buildArraySchema(promptSchema) }) },
    },
    handler: async () => ({ items: await listPrompts(app.db) }),
  });
}
