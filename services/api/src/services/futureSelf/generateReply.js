import { sanitizeText } from '@daystone/domain/text';
import { ConflictError, ServiceUnavailableError } from '../../errors.js';
import { startReplyDeadline } from './replyDeadline.js';
import { runToolCalls, SEARCH_TOOL } from './searchTool.js';

/** The endpoint's own error message can quote the prompt, so it is left out. */
function describeFailure(error, deadline) {
  if (deadline.signal.aborted) return 'it timed out';
  return error.status ? `it returned status ${error.status}` : 'its connection or stream failed';
}

function buildUnavailableError(reason, cause) {
  const message = `The language model is unavailable: ${reason}`;
  return new ServiceUnavailableError('FUTURE_SELF_UNAVAILABLE', message, { cause });
}

/**
 * Streams the model's reply to `messages` through `sendFrame`, and resolves to `{ reply, sources,
 * isStopped }`. When `stopSignal` aborts, the text so far is the reply.
 */
export async function generateReply(dependencies, { messages, stopSignal, sendFrame }) {
  const { languageModel, webSearch } = dependencies.integrations;
  const deadline = startReplyDeadline();
  const signal = AbortSignal.any([stopSignal, deadline.signal]);
  let text = '';
  let sources = [];

  function appendText(delta) {
    const visibleDelta = text ? delta : delta.trimStart();
    if (!visibleDelta) return;
    text += visibleDelta;
    deadline.reportProgress();
    sendFrame({ type: 'delta', text: visibleDelta });
  }

  async function streamReply() {
    const request = { messages, signal, onText: appendText };
    const tools = webSearch ? [SEARCH_TOOL] : undefined;
    const toolCalls = await languageModel.streamCompletion({ ...request, tools });
    if (toolCalls.length === 0) return;

    deadline.reportProgress();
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
    if (!stopSignal.aborted) throw buildUnavailableError(describeFailure(cause, deadline), cause);
  } finally {
    deadline.dispose();
  }

  if (text) return { reply: sanitizeText(text.trimEnd()), sources, isStopped: stopSignal.aborted };
  if (stopSignal.aborted) throw new ConflictError('REPLY_STOPPED', 'Stopped before any text');
  throw buildUnavailableError('it returned no text');
}
