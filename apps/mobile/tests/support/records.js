import { calculateChapterEndDate } from '@daystone/domain/chapters';
import { EVERY_DAY } from '@daystone/domain/schedule';

/** A Wednesday, and day 10 of the default chapter. */
export const TODAY = '2027-03-10';
export const USER_ID = 'user-1';

const CHAPTER_START_DATE = '2027-03-01';

export function buildRecord(type, data) {
  return { type, updatedAt: '2027-03-01T08:00:00.000Z', deleted: false, data };
}

export function buildUserRecord(overrides) {
  return buildRecord('user', {
    id: USER_ID,
    email: 'member@example.com',
    displayName: 'Marcus R.',
    role: 'member',
    city: 'Leeds',
    homeLat: 53.8,
    homeLng: -1.55,
    xpTotal: 0,
    plan: 'free',
    premiumUntil: null,
    subscriptionExpiresAt: null,
    freeYearGranted: false,
    hasAppleSignIn: false,
    createdAt: '2027-03-01T08:00:00.000Z',
    ...overrides,
  });
}

export function buildPremiumUserRecord() {
  return buildUserRecord({
    plan: 'premium',
    premiumUntil: '2028-01-01T00:00:00.000Z',
    freeYearGranted: true,
  });
}

/** The chapter is closed when `closedDate` is given. */
export function buildChapterRecord({
  number = 1,
  startDate = CHAPTER_START_DATE,
  closedDate = null,
  ...overrides
} = {}) {
  return buildRecord('chapter', {
    id: `chapter-${number}`,
    number,
    intention: 'Get fit',
    startDate,
    endDate: calculateChapterEndDate(startDate),
    status: closedDate ? 'closed' : 'active',
    reflection: closedDate && 'It went well.',
    rating: closedDate && 4,
    closedDate,
    closedAt: closedDate && `${closedDate}T20:00:00.000Z`,
    identitySnapshot: null,
    ...overrides,
  });
}

export function buildHabitRecord({
  days = EVERY_DAY,
  startDate = CHAPTER_START_DATE,
  ...overrides
} = {}) {
  return buildRecord('habit', {
    id: 'habit-1',
    name: 'Read',
    days,
    scheduleHistory: [{ startDate, days }],
    focusAreaId: null,
    roleId: null,
    icon: null,
    reminderTime: null,
    paused: false,
    archived: false,
    sortOrder: 0,
    xp: 10,
    ...overrides,
  });
}

export function buildCheckRecords(habitId, dates) {
  return dates.map((date) => buildRecord('habitCheck', { habitId, date, xpAwarded: 10 }));
}
