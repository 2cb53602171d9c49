import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateChapterAverages, listComparableChapters } from '../src/chapterComparison.js';

const CLOSED_CHAPTER = { startDate: '2027-02-08', closedDate: '2027-02-28' };
const ACTIVE_CHAPTER = { startDate: '2027-03-01', closedDate: null };

test('a chapter is not comparable on day 6', () => {
  const chapters = listComparableChapters([CLOSED_CHAPTER, ACTIVE_CHAPTER], '2027-03-06');

  assert.deepEqual(chapters, [CLOSED_CHAPTER]);
});

test('a chapter is comparable from day 7', () => {
  assert.deepEqual(listComparableChapters([ACTIVE_CHAPTER], '2027-03-07'), [ACTIVE_CHAPTER]);
});

test('averages a closed chapter over its own days', () => {
  const summary = { completionRate: 0.8, xp: 310, entryCount: 10, deepWorkMinutes: 600 };

  const averages = calculateChapterAverages({
    chapter: CLOSED_CHAPTER,
    summary,
    today: '2027-03-10',
  });

  assert.deepEqual(averages, {
    dayCount: 21,
    completionRate: 0.8,
    weeklyXp: 103,
    weeklyEntryCount: 3.3,
    weeklyDeepWorkMinutes: 200,
  });
});
