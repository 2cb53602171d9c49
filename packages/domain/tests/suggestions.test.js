import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chooseSuggestion } from '../src/suggestions.js';

const DEFAULTS = {
  chapter: { number: 1, startDate: '2027-01-01' },
  hasMissedYesterday: false,
  listOpenSetupSteps: () => ['identity', 'journal'],
  dismissalDates: {},
  today: '2027-01-05',
};

test('a complete chapter outranks yesterday’s habits', () => {
  assert.equal(
    chooseSuggestion({ ...DEFAULTS, hasMissedYesterday: true, today: '2027-03-31' }),
    'closeChapter',
  );
});

test('yesterday’s habits outrank a setup step', () => {
  assert.equal(chooseSuggestion({ ...DEFAULTS, hasMissedYesterday: true }), 'checkYesterday');
});

test('a dismissed chapter suggestion returns on the next day', () => {
  const dismissalDates = { closeChapter: '2027-03-31' };

  assert.equal(
    chooseSuggestion({ ...DEFAULTS, dismissalDates, today: '2027-04-01' }),
    'closeChapter',
  );
});

test('a dismissed setup step stays dismissed', () => {
  assert.equal(
    chooseSuggestion({ ...DEFAULTS, dismissalDates: { identity: '2027-01-01' } }),
    'journal',
  );
});

test('setup steps end after day 14', () => {
  assert.equal(chooseSuggestion({ ...DEFAULTS, today: '2027-01-15' }), null);
});
