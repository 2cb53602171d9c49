import { setTimeout as sleep } from 'node:timers/promises';
import {
  runScript,
  SCRIPTED_PROVIDER_NAME,
  SCRIPTED_SEARCH_RESULTS,
} from '../scriptedModel/script.js';

const WORD_DELAY_MS = 45;

const scriptedModel = {
  providerName: SCRIPTED_PROVIDER_NAME,

  async streamCompletion({ messages, tools, signal, onText }) {
    const { words, toolCalls } = runScript({ messages, tools });
    for (const word of words) {
      await sleep(WORD_DELAY_MS, undefined, { signal });
      onText(word);
    }
    return toolCalls;
  },
};

const scriptedSearch = { fetchResults: async () => SCRIPTED_SEARCH_RESULTS };

/** A real model never receives scripted search results. */
export function createStandIns(environment) {
  if (environment.LLM_BASE_URL) return {};
  return {
    languageModel: scriptedModel,
    ...(!environment.SEARCH_BASE_URL && { webSearch: scriptedSearch }),
  };
}
