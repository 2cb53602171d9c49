import { randomUUID } from 'node:crypto';
import { calculateChapterEndDate, CHAPTER_LENGTH_DAYS } from '@daystone/domain/chapters';
import { addDays } from '@daystone/domain/dates';
import { TEXT_LIMITS } from '@daystone/domain/limits';
import { fitText } from './seederSupport.js';

const ACTIVE_INTENTION = 'Get strong and be present at home';
const CLOSED_CHAPTERS = [
  {
    intention: 'Stop drifting',
    reflection: 'I learned that the morning decides the day. Missed a week and came back anyway.',
    rating: 4,
  },
  {
    intention: 'Launch the business and tell people about it',
    reflection: 'Three paying customers. Asking was harder than building, and it mattered more.',
    rating: 5,
  },
  {
    intention: 'Clear the card and build a buffer',
    reflection: 'The card is clear. I worked too many evenings to get there.',
    rating: 3,
  },
];

function buildChapter({ number, startDate, intention, profile }) {
  return {
    id: randomUUID(),
    number,
    intention: fitText(intention, TEXT_LIMITS.intention, profile),
    startDate,
    endDate: calculateChapterEndDate(startDate),
    status: 'active',
  };
}

function buildClosedChapter({ number, startDate, profile }) {
  const { intention, reflection, rating } = CLOSED_CHAPTERS[(number - 1) % CLOSED_CHAPTERS.length];
  const chapter = buildChapter({ number, startDate, intention, profile });
  return {
    ...chapter,
    status: 'closed',
    reflection: fitText(reflection, TEXT_LIMITS.reflection, profile),
    rating,
    closedDate: chapter.endDate,
    closedAt: new Date(chapter.endDate),
  };
}

export function buildDemoChapters(profile, today) {
  const activeNumber = profile.closedChapterCount + 1;
  const activeStartDate = addDays(today, 1 - profile.chapterDay);
  return Array.from({ length: activeNumber }, (_, index) => {
    const number = index + 1;
    const startDate = addDays(activeStartDate, (number - activeNumber) * CHAPTER_LENGTH_DAYS);
    return number === activeNumber
      ? buildChapter({ number, startDate, intention: ACTIVE_INTENTION, profile })
      : buildClosedChapter({ number, startDate, profile });
  });
}
