import { sanitizeText } from '@daystone/domain/text';
import { ConflictError, ServiceUnavailableError } from '../../errors.js';
import { runToolCalls, SEARCH_TOOL } from './searchTool.js';

export const MAX_REPLY_DURATION_MS = 90_000;

/**
 * Streams the model's reply to `messages` through `sendFrame`, and resolves to `{ reply, sources,
 * isStopped }`. When `stopSignal` aborts, the text so far is the reply.
 */
export async function generateReply(dependencies, { messages, stopSignal, sendFrame }) {
  const { languageModel, webSearch } = dependencies.integrations;
  const controller = new AbortController();
  const durationTimer = setTimeout(() => controller.abort(), MAX_REPLY_DURATION_MS);
  const signal = AbortSignal.any([stopSignal, controller.signal]);
  let text = '';
  let sources = [];

  function appendText(delta) {
    const visibleDelta = text ? delta : delta.trimStart();
    if (!visibleDelta) return;
    text += visibleDelta;
    sendFrame({ type: 'delta', text: visibleDelta });
  }

  async function streamReply() {
    const request = { messages, signal, onText: appendText };
    const tools = webSearch ? [SEARCH_TOOL] : undefined;
    const toolCalls = await languageModel.streamCompletion({ ...request, tools });
    if (toolCalls.length === 0) return;

    sendFrame({ type: 'searching' });
    const search = await runToolCalls(dependencies, { toolCalls, assistantText: text, signal });
    sources = search.sources;
    appendText('\n\n');
    // The model has no tools once it has read web pages, so a page cannot make it send a query.
    await languageModel.streamCompletion({
      ...request,
      messages: [...messages, ...search.messages],
    });
  }

  try {
    await streamReply();
  } catch (cause) {
    if (!stopSignal.aborted) {
      throw new ServiceUnavailableError('FUTURE_SELF_UNAVAILABLE', cause.message, { cause });
    }
  } finally {
    clearTimeout(durationTimer);
    // Ends the request of a search that timed out.
    controller.abort();
  }

  if (text) return { reply: sanitizeText(text.trimEnd()), sources, isStopped: stopSignal.aborted };
  if (stopSignal.aborted) throw new ConflictError('REPLY_STOPPED', 'Stopped before any text');
  throw new ServiceUnavailableError('FUTURE_SELF_UNAVAILABLE', 'The model returned no text');
}
