import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getMeetupStatus, isMeetupDeletable, parseCoordinates } from '../src/meetups.js';

const MEETUP = {
  startsAt: '2027-03-13T07:30:00Z',
  cancelledAt: null,
  capacity: 12,
  attendeeCount: 11,
};
const BEFORE_START = '2027-03-13T07:29:59Z';

describe('getMeetupStatus', () => {
  test('is open with one free seat', () => {
    assert.equal(getMeetupStatus(MEETUP, BEFORE_START), 'open');
  });

  test('is full at capacity', () => {
    assert.equal(getMeetupStatus({ ...MEETUP, attendeeCount: 12 }, BEFORE_START), 'full');
  });

  test('is started from the instant of the start', () => {
    assert.equal(getMeetupStatus(MEETUP, '2027-03-13T07:30:00Z'), 'started');
  });

  test('stays cancelled after the start', () => {
    const meetup = { ...MEETUP, cancelledAt: BEFORE_START };

    assert.equal(getMeetupStatus(meetup, '2027-03-14T00:00:00Z'), 'cancelled');
  });
});

describe('isMeetupDeletable', () => {
  test('is true without attendees', () => {
    assert.equal(isMeetupDeletable({ ...MEETUP, attendeeCount: 0 }, BEFORE_START), true);
  });

  test('is false with attendees during the grace period', () => {
    assert.equal(isMeetupDeletable(MEETUP, '2027-03-13T10:29:59Z'), false);
  });

  test('is true with attendees after the grace period', () => {
    assert.equal(isMeetupDeletable(MEETUP, '2027-03-13T10:30:00Z'), true);
  });
});

describe('parseCoordinates', () => {
  const CASES = [
    ['53.8925, -1.6905', { lat: 53.8925, lng: -1.6905 }],
    [' (53.8925,-1.6905) ', { lat: 53.8925, lng: -1.6905 }],
    ['53.8925 −1.6905', { lat: 53.8925, lng: -1.6905 }],
    ['53.89250° N, 1.69050° W', { lat: 53.8925, lng: -1.6905 }],
    ['33.87s 151.21e', { lat: -33.87, lng: 151.21 }],
    ['-90, 180', { lat: -90, lng: 180 }],
    ['91, 0', null],
    ['0, 180.1', null],
    ['53,89, -1,69', null],
    ['53.8925', null],
    ['Otley', null],
  ];

  for (const [text, expected] of CASES) {
    test(`returns ${JSON.stringify(expected)} for "${text}"`, () => {
      assert.deepEqual(parseCoordinates(text), expected);
    });
  }
});
