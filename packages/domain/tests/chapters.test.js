import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateChapterEndDate,
  findChapterForDate,
  getChapterProgress,
  getPromptIndex,
  isFullChapter,
} from '../src/chapters.js';

const CHAPTER = { startDate: '2027-01-01', closedDate: null };

test('a chapter ends 89 days after it starts', () => {
  assert.equal(calculateChapterEndDate('2027-01-01'), '2027-03-31');
});

test('a chapter is upcoming on the day before it starts', () => {
  assert.equal(getChapterProgress(CHAPTER, '2026-12-31').phase, 'upcoming');
});

test('the start date is day 1', () => {
  assert.deepEqual(getChapterProgress(CHAPTER, '2027-01-01'), {
    phase: 'running',
    dayNumber: 1,
    daysOver: 0,
  });
});

test('a chapter is complete on day 90', () => {
  assert.equal(getChapterProgress(CHAPTER, '2027-03-31').phase, 'complete');
});

test('day 94 reads as day 90 with four days over', () => {
  assert.deepEqual(getChapterProgress(CHAPTER, '2027-04-04'), {
    phase: 'complete',
    dayNumber: 90,
    daysOver: 4,
  });
});

test('prompts restart from 1 on day 91', () => {
  assert.equal(getPromptIndex(CHAPTER, '2027-04-01'), 1);
});

test('the closing day belongs to the closed chapter', () => {
  const closedChapter = { ...CHAPTER, closedDate: '2027-02-10' };
  const chapters = [{ startDate: '2027-02-11', closedDate: null }, closedChapter];

  assert.equal(findChapterForDate(chapters, '2027-02-10'), closedChapter);
});

test('a chapter closed on day 89 is not full', () => {
  assert.equal(isFullChapter({ ...CHAPTER, closedDate: '2027-03-30' }), false);
});

test('a chapter closed on day 90 is full', () => {
  assert.equal(isFullChapter({ ...CHAPTER, closedDate: '2027-03-31' }), true);
});
