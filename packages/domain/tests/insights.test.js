import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { summarizeRange } from '../src/completion.js';
import { getWeekday, listDates } from '../src/dates.js';
import { calculateInsights, classifyRateChange } from '../src/insights.js';
import { summarizeRoles } from '../src/roles.js';
import { EVERY_DAY } from '../src/schedule.js';

const TODAY = '2027-02-28';
const FOUR_WEEKS = { startDate: '2027-02-01', endDate: TODAY };
const SIX_DAYS = { startDate: '2027-02-23', endDate: TODAY };
const ALL_DATES = listDates(FOUR_WEEKS.startDate, TODAY);
const FRIDAY = 5;
const ROLES = [{ id: 'friend' }, { id: 'father' }];

function buildRecords({ checkedDates = [], days = EVERY_DAY, ...overrides } = {}) {
  return {
    habits: [
      { id: 'read', roleId: 'father', scheduleHistory: [{ startDate: '2027-02-01', days }] },
    ],
    checksByHabit: { read: new Map(checkedDates.map((date) => [date, 10])) },
    roles: ROLES,
    entries: [],
    sessions: [],
    xpTotal: checkedDates.length * 10,
    ...overrides,
  };
}

function calculateFourWeeks(overrides) {
  return calculateInsights(buildRecords(overrides), FOUR_WEEKS);
}

function buildEntries(dates) {
  return dates.map((date) => ({ date, body: 'Ran' }));
}

function listValues({ points }) {
  return points.map(({ value }) => value);
}

describe('agreement with the other summaries, with checks on unscheduled days', () => {
  const records = buildRecords({ days: [1, 3, 5], checkedDates: ALL_DATES.slice(0, 10) });
  const query = { ...records, ...FOUR_WEEKS, today: TODAY };

  test('the totals equal those of summarizeRange', () => {
    const { completionRate, xp } = summarizeRange(query);

    const { totals } = calculateInsights(records, FOUR_WEEKS);

    assert.deepEqual(totals, { completionRate, xp, entryCount: 0, deepWorkMinutes: 0 });
  });

  test("a role's check count equals that of summarizeRoles", () => {
    const { roleEffort } = calculateInsights(records, FOUR_WEEKS);

    assert.equal(roleEffort[0].checkCount, summarizeRoles(query)[1].checkCount);
  });
});

describe('too little data', () => {
  const records = buildRecords({ checkedDates: ALL_DATES, entries: buildEntries(ALL_DATES) });

  for (const name of ['completionTrend', 'weekdayPattern', 'xpGrowth', 'journalConsistency']) {
    test(`${name} is null for six days`, () => {
      assert.equal(calculateInsights(records, SIX_DAYS)[name], null);
    });
  }

  for (const name of ['xpGrowth', 'roleEffort', 'focusAreaEffort', 'journalConsistency']) {
    test(`${name} is null for four weeks without activity`, () => {
      assert.equal(calculateFourWeeks()[name], null);
    });
  }

  test('completionTrend is null without habits', () => {
    assert.equal(calculateFourWeeks({ habits: [] }).completionTrend, null);
  });

  test('weekdayPattern is null when habits are due on one weekday only', () => {
    assert.equal(calculateFourWeeks({ days: [FRIDAY] }).weekdayPattern, null);
  });
});

describe('completionTrend', () => {
  test('bestRate ignores the current period', () => {
    const monday = '2027-03-01';
    const records = buildRecords({ checkedDates: ['2027-02-01', monday] });

    const { completionTrend } = calculateInsights(records, { ...FOUR_WEEKS, endDate: monday });

    assert.equal(completionTrend.bestRate, 1 / 7);
  });

  const { completionTrend } = calculateFourWeeks({ checkedDates: ALL_DATES.slice(7, -1) });

  test('has the rate of each week, which an unchecked today does not lower', () => {
    assert.deepEqual(listValues(completionTrend), [0, 1, 1, 1]);
  });

  test('compares the earlier half with the later half', () => {
    const { direction, earlierRate, laterRate } = completionTrend;

    assert.deepEqual([direction, earlierRate, laterRate], ['up', 0.5, 1]);
  });
});

describe('classifyRateChange', () => {
  test('treats two points as steady', () => {
    assert.equal(classifyRateChange(0.8, 0.82), 'steady');
  });

  test('treats a fall of three points as down', () => {
    assert.equal(classifyRateChange(0.8, 0.77), 'down');
  });
});

test('weekdayPattern names the weekday that is missed', () => {
  const checkedDates = ALL_DATES.filter((date) => getWeekday(date) !== FRIDAY);

  const { weekdayPattern } = calculateFourWeeks({ checkedDates });

  assert.deepEqual(weekdayPattern.weakWeekdays, [FRIDAY]);
});

test('xpGrowth accumulates to the current total', () => {
  const { xpGrowth } = calculateFourWeeks({ checkedDates: ALL_DATES, xpTotal: 1280 });

  assert.deepEqual(listValues(xpGrowth), [1070, 1140, 1210, 1280]);
});

test('roleEffort lists a role without checks last', () => {
  const { roleEffort } = calculateFourWeeks({ checkedDates: [TODAY] });

  assert.deepEqual(roleEffort, [
    { role: { id: 'father' }, checkCount: 1, share: 1 },
    { role: { id: 'friend' }, checkCount: 0, share: 0 },
  ]);
});

test('focusAreaEffort ignores sessions before the range', () => {
  const sessions = [
    { date: '2027-01-31', focusAreaId: 'study', minutes: 200 },
    { date: '2027-02-01', focusAreaId: 'study', minutes: 25 },
    { date: TODAY, focusAreaId: 'business', minutes: 75 },
  ];

  assert.deepEqual(calculateFourWeeks({ sessions }).focusAreaEffort, [
    { focusAreaId: 'business', minutes: 75, share: 0.75 },
    { focusAreaId: 'study', minutes: 25, share: 0.25 },
  ]);
});

describe('journalConsistency', () => {
  test('does not count an unwritten today', () => {
    const entries = buildEntries(['2027-02-01']);

    assert.equal(calculateFourWeeks({ entries }).journalConsistency.dayCount, 27);
  });

  test('ends a run at a deleted entry', () => {
    const entries = [
      ...buildEntries(['2027-02-07', '2027-02-08', '2027-02-10']),
      { date: '2027-02-09', body: '' },
    ];

    assert.equal(calculateFourWeeks({ entries }).journalConsistency.longestRun, 2);
  });
});
