import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStandIns } from '../dev/standIns/futureSelf.js';
import { createIntegrations } from '../src/integrations/index.js';
import { buildChatMessages } from '../src/services/futureSelf/prompt.js';

test('production has no model and no search without their addresses', () => {
  const { languageModel, webSearch } = createIntegrations({ SMTP_URL: 'smtp://127.0.0.1' });

  assert.deepEqual([languageModel, webSearch], [null, null]);
});

test('the scripted model answers from its context and says that it is scripted', async () => {
  const context = {
    today: '2027-03-10',
    yesterday: '2027-03-09',
    journalEntries: [{ date: '2027-03-09', text: 'Ran' }],
  };
  const messages = buildChatMessages({ context, recentExchanges: [], text: 'And yesterday?' });
  const deltas = [];

  await createStandIns({}).languageModel.streamCompletion({
    messages,
    onText: (delta) => deltas.push(delta),
  });

  assert.match(deltas.join(''), /^Yesterday we wrote: “Ran”\n\n\(This reply is scripted/);
});

test('a configured model is not replaced', () => {
  assert.deepEqual(createStandIns({ LLM_BASE_URL: 'http://127.0.0.1/v1' }), {});
});
