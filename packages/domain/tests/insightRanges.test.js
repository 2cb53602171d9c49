import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays, listDates } from '../src/dates.js';
import { getInsightRange, groupDaysByPeriod } from '../src/insightRanges.js';

const TODAY = '2027-03-10';

describe('getInsightRange', () => {
  const CHAPTERS = [
    { startDate: '2025-01-01', closedDate: '2027-02-28' },
    { startDate: '2027-03-01', closedDate: null },
  ];

  function getStartDate(rangeName, overrides) {
    const history = { chapters: CHAPTERS, checksByHabit: {}, today: TODAY, ...overrides };
    return getInsightRange(rangeName, history).startDate;
  }

  const START_DATES = {
    weeks: '2027-01-18',
    chapter: '2027-03-01',
    year: '2026-03-11',
    all: '2025-01-01',
  };
  for (const [rangeName, expectedDate] of Object.entries(START_DATES)) {
    test(`starts '${rangeName}' on ${expectedDate}`, () => {
      assert.equal(getStartDate(rangeName), expectedDate);
    });
  }

  test('starts no earlier than Chapter 1', () => {
    assert.equal(getStartDate('year', { chapters: [CHAPTERS[1]] }), '2027-03-01');
  });

  test('includes a check dated before Chapter 1', () => {
    const checksByHabit = { read: new Map([['2024-12-31', 10]]) };

    assert.equal(getStartDate('all', { checksByHabit }), '2024-12-31');
  });

  test('uses the closed chapter while the next one starts tomorrow', () => {
    assert.equal(getStartDate('chapter', { today: '2027-02-28' }), '2025-01-01');
  });

  test('is today alone when a change of time zone puts today before Chapter 1', () => {
    assert.equal(getStartDate('chapter', { today: '2024-12-31' }), '2024-12-31');
  });
});

describe('groupDaysByPeriod', () => {
  function buildDays(dayCount) {
    return listDates(addDays(TODAY, 1 - dayCount), TODAY).map((date) => ({ date }));
  }

  const DAY_COUNTS = { day: 21, week: 22, month: 365, quarter: 3650 };
  for (const [expectedUnit, dayCount] of Object.entries(DAY_COUNTS)) {
    test(`groups ${dayCount} days by ${expectedUnit}`, () => {
      assert.equal(groupDaysByPeriod(buildDays(dayCount)).unit, expectedUnit);
    });
  }

  test('starts each week after the first on a Monday', () => {
    const { dayGroups } = groupDaysByPeriod(buildDays(22));

    assert.deepEqual(
      dayGroups.map(([{ date }]) => date),
      ['2027-02-17', '2027-02-22', '2027-03-01', '2027-03-08'],
    );
  });
});
