import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDays,
  countDaysBetween,
  getDateInTimeZone,
  getQuarterStart,
  getWeekday,
  getWeekEnd,
  getWeekStart,
  isCalendarDate,
  isTimeZone,
  listDates,
} from '../src/dates.js';

test('addDays crosses a leap day', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
});

test('countDaysBetween is unaffected by a daylight saving change', () => {
  assert.equal(countDaysBetween('2027-03-27', '2027-03-29'), 2);
});

test('listDates includes both ends', () => {
  assert.deepEqual(listDates('2026-12-31', '2027-01-02'), [
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
  ]);
});

test('listDates is empty for a reversed range', () => {
  assert.deepEqual(listDates('2027-01-02', '2027-01-01'), []);
});

test('getWeekday returns 0 for a Sunday', () => {
  assert.equal(getWeekday('2027-01-03'), 0);
});

test('a Sunday belongs to the week of the Monday before it', () => {
  assert.equal(getWeekStart('2027-01-03'), '2026-12-28');
});

test('a week ends on Sunday', () => {
  assert.equal(getWeekEnd('2027-01-04'), '2027-01-10');
});

test('the last day of June belongs to the second quarter', () => {
  assert.equal(getQuarterStart('2027-06-30'), '2027-04-01');
});

test('both occurrences of 01:30 on the day that New York leaves daylight saving have one date', () => {
  const instants = ['2027-11-07T05:30:00Z', '2027-11-07T06:30:00Z', '2027-11-08T04:30:00Z'];

  const dates = instants.map((instant) => getDateInTimeZone(instant, 'America/New_York'));

  assert.deepEqual(dates, ['2027-11-07', '2027-11-07', '2027-11-07']);
});

for (const value of ['2027-02-29', '2027-13-01', '2027-1-1', '0000-01-01', '2027-01-01T00:00']) {
  test(`${value} is not a calendar date`, () => {
    assert.equal(isCalendarDate(value), false);
  });
}

test('an unknown name is not a time zone', () => {
  assert.equal(isTimeZone('Europe/Atlantis'), false);
});
