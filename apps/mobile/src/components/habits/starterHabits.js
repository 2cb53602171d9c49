import { EVERY_DAY } from '@daystone/domain/schedule';

export const STARTER_HABITS = [
  { name: 'Train 45 minutes', icon: 'barbell', days: [1, 3, 5] },
  { name: 'Read 10 pages', icon: 'book', days: EVERY_DAY },
  { name: 'In bed by 22:30', icon: 'moon', days: EVERY_DAY },
  { name: 'Plan tomorrow', icon: 'list', days: EVERY_DAY },
  { name: 'No phone at dinner', icon: 'restaurant', days: EVERY_DAY },
  { name: 'Call someone who matters', icon: 'call', days: [0] },
];
