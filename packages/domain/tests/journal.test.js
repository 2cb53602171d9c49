import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countWords,
  getJournalDay,
  getJournalDayStatus,
  listEarlierPromptDates,
  mergeEntryBodies,
} from '../src/journal.js';

// Chapter 1 ran for 100 days and Chapter 2 for 10.
const CHAPTERS = [
  { number: 1, startDate: '2027-01-01', closedDate: '2027-04-10' },
  { number: 2, startDate: '2027-04-11', closedDate: '2027-04-20' },
  { number: 3, startDate: '2027-04-21', closedDate: null },
];

test('a closing day has the day number of the closed chapter', () => {
  assert.deepEqual(getJournalDay(CHAPTERS, '2027-04-20'), {
    chapter: CHAPTERS[1],
    dayNumber: 10,
    promptIndex: 10,
  });
});

test('day 91 has the first prompt', () => {
  assert.deepEqual(getJournalDay(CHAPTERS, '2027-04-01'), {
    chapter: CHAPTERS[0],
    dayNumber: 91,
    promptIndex: 1,
  });
});

test('a date before Chapter 1 is not a journal day', () => {
  assert.equal(getJournalDay(CHAPTERS, '2026-12-31'), null);
});

for (const [description, date, isWritten, expected] of [
  ['a past date with an entry', '2027-03-09', true, 'written'],
  ['a past date without an entry', '2027-03-01', false, 'missed'],
  ['today without an entry', '2027-03-10', false, 'today'],
  ['today with an entry', '2027-03-10', true, 'written'],
  ['tomorrow', '2027-03-11', false, 'unavailable'],
  ['tomorrow with an entry from further east', '2027-03-11', true, 'written'],
  ['a date before Chapter 1', '2027-02-28', false, 'unavailable'],
]) {
  test(`${description} has the status ${expected}`, () => {
    const day = { date, isWritten, today: '2027-03-10', firstDate: '2027-03-01' };

    assert.equal(getJournalDayStatus(day), expected);
  });
}

test('lists each earlier date of a prompt, its repeat after day 90 included', () => {
  const dates = listEarlierPromptDates(CHAPTERS, getJournalDay(CHAPTERS, '2027-04-22'));

  assert.deepEqual(dates, ['2027-04-12', '2027-04-02', '2027-01-02']);
});

test('skips a chapter that closed before reaching the prompt', () => {
  const dates = listEarlierPromptDates(CHAPTERS, getJournalDay(CHAPTERS, '2027-05-01'));

  assert.deepEqual(dates, ['2027-01-11']);
});

test('lists no dates from later chapters', () => {
  assert.deepEqual(listEarlierPromptDates(CHAPTERS, getJournalDay(CHAPTERS, '2027-01-02')), []);
});

test('counts words across spaces and line breaks', () => {
  assert.equal(countWords(' Didn’t  run.\n\nRead '), 3);
});

test('blank text has no words', () => {
  assert.equal(countWords(' \n'), 0);
});

for (const [description, body, otherBody, expected] of [
  ['appends unrelated text as a paragraph', 'Ran\n', 'Read', 'Ran\n\nRead'],
  ['omits shared leading lines', 'Ran\nRead', 'Ran\nCalled Dad', 'Ran\nRead\n\nCalled Dad'],
  ['keeps a partly shared line whole', 'Ran far', 'Ran fast', 'Ran far\n\nRan fast'],
  ['takes text that continues the entry', 'Ran', 'Ran far', 'Ran far'],
  ['fills a blank entry', ' ', 'Read', 'Read'],
  ['adds nothing for lines that the entry starts with', 'Ran\nRead', 'Ran', 'Ran\nRead'],
  ['adds nothing a second time', 'Ran\n\nRead', 'Read', 'Ran\n\nRead'],
]) {
  test(`merging ${description}`, () => {
    assert.equal(mergeEntryBodies(body, otherBody), expected);
  });
}
