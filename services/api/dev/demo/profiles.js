const LEEDS = { city: 'Leeds', homeLat: 53.8, homeLng: -1.55 };

/**
 * - `chapterDay`: today's day number in the active chapter; 0 means that it starts tomorrow.
 * - `seeders`: names of the files in seeders/ to run; all of them when absent.
 * - `hasLongTexts`: seeders write texts of the maximum length.
 */
const BASE_PROFILE = {
  ...LEEDS,
  role: 'member',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  closedChapterCount: 1,
  chapterDay: 34,
  habitCount: 6,
  isPremium: false,
  hasLongTexts: false,
};

export const DEMO_PROFILES = {
  new: { email: 'new@example.com', description: 'New member, before onboarding' },
  free: {
    ...BASE_PROFILE,
    email: 'free@example.com',
    description: 'Free member on day 34 of Chapter 2',
    displayName: 'Marcus R.',
  },
  premium: {
    ...BASE_PROFILE,
    email: 'premium@example.com',
    description: 'Premium member with a year of history',
    displayName: 'Tunde O.',
    closedChapterCount: 4,
    isPremium: true,
  },
  threeChapters: {
    ...BASE_PROFILE,
    email: 'chapters@example.com',
    description: 'Three chapters closed, fourth ready to close',
    displayName: 'Arun S.',
    closedChapterCount: 3,
    chapterDay: 90,
  },
  staff: {
    ...BASE_PROFILE,
    email: 'staff@example.com',
    description: 'Staff member with Admin',
    displayName: 'Sam C.',
    role: 'staff',
    closedChapterCount: 0,
    chapterDay: 12,
  },
};

const BENCHMARK_PROFILE = { ...DEMO_PROFILES.premium, chapterDay: 90, habitCount: 12 };

/** The two account sizes that benchmarks compare. They are created on request, not seeded. */
export const BENCHMARK_PROFILES = {
  ninetyDays: { ...BENCHMARK_PROFILE, closedChapterCount: 0 },
  tenYears: { ...BENCHMARK_PROFILE, closedChapterCount: 40 },
};
