import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  isClosedWithDraft,
  isFreeYearChapter,
  rankHabitsByCompletion,
} from '../src/chapterClosing.js';
import { addDays } from '../src/dates.js';
import { buildDailyHabits } from './support/dailyHabits.js';

const RANGE = { startDate: '2027-03-01', endDate: '2027-03-10', today: '2027-03-11' };
const CLOSING = {
  chapter: { rating: 4, reflection: 'Good.' },
  nextChapter: { intention: 'Run far' },
};

test('ranks habits by completion rate', () => {
  const history = buildDailyHabits({
    read: ['2027-03-01', '2027-03-05'],
    train: ['2027-03-01', '2027-03-08'],
  });

  const results = rankHabitsByCompletion({ ...history, ...RANGE });

  assert.deepEqual(
    results.map(({ habit, completionRate }) => `${habit.id} ${completionRate}`),
    ['train 0.8', 'read 0.5'],
  );
});

test('omits a habit that was never due', () => {
  const history = buildDailyHabits({ read: ['2027-03-11', '2027-03-11'] }, '2027-03-11');

  assert.deepEqual(rankHabitsByCompletion({ ...history, ...RANGE }), []);
});

test('matches a draft whose white space the server normalized', () => {
  const draft = { rating: 4, reflection: ' Good.\n', nextIntention: 'Run\n far ' };

  assert.equal(isClosedWithDraft({ ...CLOSING, draft }), true);
});

test('does not match a draft with another reflection', () => {
  const draft = { rating: 4, reflection: 'Great.', nextIntention: 'Run far' };

  assert.equal(isClosedWithDraft({ ...CLOSING, draft }), false);
});

test('only the fourth full chapter is the free-year chapter', () => {
  const startDate = '2027-01-01';
  const chapters = [90, 94, 89, 90, 90, 90].map((dayCount, id) => ({
    id,
    startDate,
    closedDate: addDays(startDate, dayCount - 1),
  }));

  const results = chapters.map((chapter) => isFreeYearChapter(chapter, chapters));

  assert.deepEqual(results, [false, false, false, false, true, false]);
});
