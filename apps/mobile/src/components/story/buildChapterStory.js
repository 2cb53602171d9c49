import { getJournalDay } from '@daystone/domain/journal';
import { isBlank } from '@daystone/domain/text';
import { formatDate, formatDateRange } from '../../utils/formatDates';
import { formatDuration, formatNumber, formatPercent, selectNoun } from '../../utils/formatNumbers';
import { formatDayLabel } from '../journal/formatDayLabel';

const MINUTES_PER_HOUR = 60;

/** Four figures share the cover's width, which leaves room for one unit. */
function formatDeepWork(minutes) {
  return formatDuration(
    minutes < MINUTES_PER_HOUR ? minutes : minutes - (minutes % MINUTES_PER_HOUR),
  );
}

function listStats({ completionRate, xp, entryCount, deepWorkMinutes }) {
  return [
    { value: formatPercent(completionRate), label: 'habits kept' },
    { value: formatNumber(xp), label: 'XP earned' },
    { value: formatNumber(entryCount), label: selectNoun(entryCount, 'entry', 'entries') },
    { value: formatDeepWork(deepWorkMinutes), label: 'deep work' },
  ];
}

function listIdentitySections({ why, roles, ikigai, breaking, building }) {
  return [
    { label: 'My why', text: why },
    { label: 'My roles', text: roles.map(({ name }) => name).join(' · ') },
    { label: 'What I love', text: ikigai.love },
    { label: 'What I’m good at', text: ikigai.goodAt },
    { label: 'What I can be paid for', text: ikigai.paidFor },
    { label: 'What the world needs', text: ikigai.worldNeeds },
    { label: 'My Ikigai', text: ikigai.centre },
    { label: 'Breaking', text: breaking.map(({ text }) => text).join('\n') },
    { label: 'Building', text: building.map(({ text }) => text).join('\n') },
  ].filter(({ text }) => !isBlank(text));
}

function buildDay({ date, mode, body }, { chapter, prompts }) {
  const journalDay = getJournalDay([chapter], date);
  return {
    date,
    label: formatDayLabel(journalDay),
    dateText: formatDate(date, 'full'),
    prompt: mode === 'prompt' ? prompts[journalDay.promptIndex] : undefined,
    body,
  };
}

/**
 * Returns the texts of a chapter's story, for both the screen and the PDF. `entries` are oldest
 * first, `identity` may be null, and `closing` is null while the chapter is active.
 */
export function buildChapterStory({ chapter, summary, identity, entries, prompts }) {
  const { number, intention, startDate, endDate, closedDate, reflection, rating } = chapter;
  return {
    title: `Chapter ${number}`,
    intention,
    dateRange: formatDateRange(startDate, closedDate ?? endDate, 'shortWithYear'),
    stats: listStats(summary),
    identity: {
      title: closedDate ? 'Who I was' : 'Who I am',
      sections: identity ? listIdentitySections(identity) : [],
    },
    days: entries.map((entry) => buildDay(entry, { chapter, prompts })),
    closing: closedDate ? { title: 'How it went', reflection, rating } : null,
  };
}
