import { randomUUID } from 'node:crypto';
import { REPLY_TIMEOUT_MS } from '@daystone/domain/futureSelf';
import OpenAI from 'openai';

const MAX_REPLY_TOKENS = 1024;

// The client requires a key, which self-hosted servers ignore.
const PLACEHOLDER_API_KEY = 'none';

/** Some servers omit `index` or repeat 0 for every call, so a new `id` always starts a new call. */
function addToolCallDelta(toolCalls, { id, index, function: fragment }) {
  let toolCall = id
    ? toolCalls.find((call) => call.id === id)
    : toolCalls.findLast((call) => call.index === index);
  if (!toolCall) {
    toolCall = { id: id || randomUUID(), index, name: '', arguments: '' };
    toolCalls.push(toolCall);
  }
  toolCall.name ||= fragment?.name ?? '';
  toolCall.arguments += fragment?.arguments ?? '';
}

async function readStream(stream, onText) {
  const toolCalls = [];
  let isFinished = false;

  for await (const { choices = [] } of stream) {
    const [{ delta, finish_reason: finishReason } = {}] = choices;
    if (delta?.content) onText(delta.content);
    delta?.tool_calls?.forEach((toolCallDelta) => addToolCallDelta(toolCalls, toolCallDelta));
    if (finishReason) isFinished = true;
  }

  // An aborted or truncated stream ends the iteration without throwing.
  if (!isFinished) throw new Error('Completion stream ended without a finish_reason');
  return toolCalls;
}

/** The endpoint's own error message can quote the prompt, so it is kept out of the logged one. */
function buildCompletionError(cause, hasTimedOut) {
  if (hasTimedOut) return new Error('The model timed out', { cause });
  if (cause.status) return new Error(`The model returned status ${cause.status}`, { cause });
  return new Error('The connection to the model failed or was cut', { cause });
}

/** Returns the client of an OpenAI-compatible endpoint, or null when `config` names none. */
export function createLanguageModel(config, idleTimeoutMs = REPLY_TIMEOUT_MS) {
  if (!config.LLM_BASE_URL) return null;

  const client = new OpenAI({
    baseURL: config.LLM_BASE_URL,
    apiKey: config.LLM_API_KEY ?? PLACEHOLDER_API_KEY,
    maxRetries: 0,
    // The client would otherwise print a chunk that it cannot parse, which is private text.
    logLevel: 'off',
  });

  async function openStream({ messages, tools, signal }) {
    const body = { model: config.LLM_MODEL, messages, stream: true, max_tokens: MAX_REPLY_TOKENS };
    try {
      return await client.chat.completions.create({ ...body, tools }, { signal });
    } catch (error) {
      // A server or model without tool support answers 400.
      if (tools && error.status === 400) return client.chat.completions.create(body, { signal });
      throw error;
    }
  }

  return {
    providerName: config.LLM_PROVIDER_NAME ?? new URL(config.LLM_BASE_URL).hostname,

    /** Passes each part of the text to `onText`. Resolves to the `{ id, name, arguments }` calls. */
    async streamCompletion({ messages, tools, signal: callerSignal, onText }) {
      // The client's own timeout does not cover a stream that stalls.
      const idleController = new AbortController();
      const idleTimer = setTimeout(() => idleController.abort(), idleTimeoutMs);
      const signal = AbortSignal.any([callerSignal, idleController.signal]);
      try {
        return await readStream(await openStream({ messages, tools, signal }), (text) => {
          idleTimer.refresh();
          onText(text);
        });
      } catch (error) {
        throw buildCompletionError(error, idleController.signal.aborted);
      } finally {
        clearTimeout(idleTimer);
      }
    },
  };
}
