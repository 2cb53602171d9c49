export const TAB_NAMES = ['Habits', 'Journal', 'Identity', 'Community', 'Dashboard'];

export const STACK_SCREEN_NAMES = [
  'Chapters',
  'WeeklyReview',
  'Milestones',
  'Insights',
  'DeepWork',
  'PartnerMap',
  'FutureSelf',
  'Meetups',
  'Library',
  'Profile',
];
