import Fastify from 'fastify';
import { openCompletionStream } from './completionStream.js';
import { runScript, SCRIPTED_PROVIDER_NAME, SCRIPTED_SEARCH_RESULTS } from './script.js';

const MAX_RECORDED_REQUESTS = 50;

/**
 * Serves the script on loopback as an OpenAI-compatible endpoint and a SearXNG instance. With
 * `environment` as its settings, the API reaches it through the production clients.
 */
export async function startScriptedEndpoint() {
  const server = Fastify({ forceCloseConnections: true });
  let requests = [];

  server.post('/v1/chat/completions', ({ body }, reply) => {
    requests = [...requests, body].slice(-MAX_RECORDED_REQUESTS);
    const { words, toolCalls } = runScript(body);
    const stream = openCompletionStream(reply);
    words.forEach((content) => stream.writeDelta({ content }));
    toolCalls.forEach(({ id, ...call }, index) =>
      stream.writeDelta({ tool_calls: [{ index, id, type: 'function', function: call }] }),
    );
    stream.finish(toolCalls.length > 0 ? 'tool_calls' : 'stop');
  });

  server.get('/search', async () => ({ results: SCRIPTED_SEARCH_RESULTS }));

  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    environment: {
      LLM_BASE_URL: `${origin}/v1`,
      LLM_MODEL: 'scripted',
      LLM_PROVIDER_NAME: SCRIPTED_PROVIDER_NAME,
      SEARCH_BASE_URL: origin,
    },
    listRequests: () => requests,
    close: () => server.close(),
  };
}
