import { range } from 'es-toolkit';
import { buildChapterRecord, buildRecord } from './records';
import { renderApp } from './renderApp';

const PROMPTS = range(1, 91).map((dayIndex) => ({
  id: dayIndex,
  dayIndex,
  text: `Prompt ${dayIndex}?`,
}));

export function buildEntryRecord(date, body, mode = 'prompt') {
  return buildRecord('journalEntry', { date, mode, body });
}

/** Chapter 1 is February, and Chapter 2 starts on 1 March. `overrides` apply to Chapter 1. */
export function buildTwoChapterRecords(overrides) {
  return [
    buildChapterRecord({ startDate: '2027-02-01', closedDate: '2027-02-28', ...overrides }),
    buildChapterRecord({ number: 2 }),
  ];
}

/** Like renderApp, with a server whose prompts read "Prompt 1?" to "Prompt 90?". */
export function renderAppWithPrompts({ routes, ...options } = {}) {
  return renderApp({
    ...options,
    routes: { 'GET /prompts': () => ({ items: PROMPTS }), ...routes },
  });
}
