import { beforeEach } from 'node:test';
import { openCompletionStream } from '../../dev/scriptedModel/completionStream.js';
import { startHttpServer } from './httpServer.js';

/** Returns a route handler that streams `deltas` and finishes. A string is a text delta. */
export function respondWithDeltas(deltas, finishReason = 'stop') {
  return (request, reply) => {
    const stream = openCompletionStream(reply);
    deltas.forEach((delta) =>
      stream.writeDelta(typeof delta === 'string' ? { content: delta } : delta),
    );
    stream.finish(finishReason);
  };
}

export function buildSearchCall(id, query) {
  const call = { name: 'web_search', arguments: JSON.stringify({ query }) };
  return { tool_calls: [{ index: 0, id, type: 'function', function: call }] };
}

/**
 * Starts a local OpenAI-compatible endpoint and SearXNG instance, which reset before each test.
 * Requests take the queued `completionHandlers` in turn, and then get a plain reply.
 */
export async function startModelServer() {
  const state = {};
  beforeEach(() => {
    Object.assign(state, {
      completionRequests: [],
      completionHandlers: [],
      searchQueries: [],
      searchHandler: async () => ({ results: [] }),
    });
  });

  const url = await startHttpServer((server) => {
    server.post('/v1/chat/completions', (request, reply) => {
      state.completionRequests.push({ ...request.body, headers: request.headers });
      const handleRequest =
        state.completionHandlers.shift() ?? respondWithDeltas(['Keep', ' going.']);
      handleRequest(request, reply);
    });
    server.get('/search', (request, reply) => {
      state.searchQueries.push({ ...request.query });
      return state.searchHandler(request, reply);
    });
  });

  return Object.assign(state, {
    environment: { LLM_BASE_URL: `${url}/v1`, LLM_MODEL: 'test-model', SEARCH_BASE_URL: url },

    /** Resolves to the open stream of the next completion request, for the test to write. */
    takeNextStream: () =>
      new Promise((resolve) => {
        state.completionHandlers.push((request, reply) => resolve(openCompletionStream(reply)));
      }),
  });
}
