import { HELPLINE_URL } from '@daystone/domain/futureSelf';
import { maxBy } from 'es-toolkit';
import { SEARCH_TOOL } from '../../src/services/futureSelf/searchTool.js';

export const SCRIPTED_PROVIDER_NAME = 'a scripted test model';
export const SCRIPTED_SEARCH_RESULTS = [
  { title: 'Scripted result: how habits form', url: 'https://example.com/habits' },
  { title: 'Scripted result: planning a week', url: 'https://example.com/plans' },
];

const DISCLAIMER = '(This reply is scripted. Set LLM_BASE_URL to use a real model.)';
const SELF_HARM_PATTERN = /suicid|self.harm|(kill|hurt|harm)\w* myself/i;
const SEARCH_PATTERN = /\b(search|research|how (do|can|should) i)\b/i;

function describeYesterday({ journalEntries, yesterday }) {
  const entry = journalEntries.find(({ date }) => date === yesterday);
  return entry ? `Yesterday we wrote: “${entry.text}”` : 'I can’t see an entry for yesterday.';
}

function describeProgress({ chapter, habits }) {
  const habit = maxBy(habits, ({ streak }) => streak);
  const streakText = habit ? ` “${habit.name}” is on a streak of ${habit.streak}. Protect it.` : '';
  return `I remember day ${chapter.day} of “${chapter.intention}”.${streakText}`;
}

function composeReply(question, context) {
  if (SELF_HARM_PATTERN.test(question)) {
    return `I’m a program, and you deserve a person right now. Call the emergency services, or find a helpline at ${HELPLINE_URL}.`;
  }
  return /yesterday/i.test(question) ? describeYesterday(context) : describeProgress(context);
}

/** Answers a chat request from the context that it carries: `{ words, toolCalls }`. */
export function runScript({ messages, tools }) {
  const question = messages.findLast(({ role }) => role === 'user').content;
  if (tools && SEARCH_PATTERN.test(question) && !SELF_HARM_PATTERN.test(question)) {
    const query = 'how to make a habit last';
    const toolCall = {
      id: 'call-1',
      name: SEARCH_TOOL.function.name,
      arguments: JSON.stringify({ query }),
    };
    return { words: [], toolCalls: [toolCall] };
  }

  const context = JSON.parse(messages[0].content.split('\n').at(-1));
  const reply = `${composeReply(question, context)}\n\n${DISCLAIMER}`;
  return { words: reply.split(/(?= )/), toolCalls: [] };
}
