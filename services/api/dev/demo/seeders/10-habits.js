import { randomUUID } from 'node:crypto';
import { countDaysBetween, listDates } from '@daystone/domain/dates';
import { TEXT_LIMITS } from '@daystone/domain/limits';
import { EVERY_DAY, isScheduledOn } from '@daystone/domain/schedule';
import { DEFAULT_HABIT_XP } from '@daystone/domain/xp';
import { setUserFields } from '../../../src/services/users.js';
import { fitText, getPseudoRandom, insertSyncedRows } from '../seederSupport.js';

export const name = 'habits';

const COMPLETION_RATE = 0.8;
const CHECKED_TODAY_COUNT = 2;

/** `lastMissAge` is the number of days since the habit was last missed. */
const TEMPLATES = [
  { name: 'Train 45 minutes', icon: 'barbell', lastMissAge: 12 },
  { name: 'Read 10 pages', icon: 'book', lastMissAge: 34 },
  { name: 'Plan tomorrow', icon: 'list', lastMissAge: 6 },
  { name: 'No phone at dinner', icon: 'restaurant', lastMissAge: 22, reminderTime: '18:30' },
  { name: 'Call Dad', icon: 'call', lastMissAge: 43, days: [0] },
  { name: 'Long run', icon: 'walk', lastMissAge: 29, days: [3] },
  { name: 'In bed by 22:30', icon: 'moon', lastMissAge: 4 },
  { name: 'Drink two litres', icon: 'water', lastMissAge: 9 },
  { name: 'Ten minutes of stillness', icon: 'leaf', lastMissAge: 3 },
  { name: 'Track spending', icon: 'wallet', lastMissAge: 15 },
  { name: 'Morning daylight', icon: 'sunny', lastMissAge: 400 },
  { name: 'Make the bed', icon: 'bed', lastMissAge: Infinity },
];

function buildHabit(template, { sortOrder, startDate, profile }) {
  const days = template.days ?? EVERY_DAY;
  return {
    id: randomUUID(),
    name: fitText(template.name, TEXT_LIMITS.habitName, profile),
    days,
    scheduleHistory: [{ startDate, days }],
    icon: template.icon,
    reminderTime: template.reminderTime,
    xp: DEFAULT_HABIT_XP,
    paused: false,
    archived: false,
    sortOrder,
  };
}

function isChecked({ sortOrder }, ageInDays) {
  const { lastMissAge } = TEMPLATES[sortOrder];
  if (ageInDays === 0) return sortOrder < CHECKED_TODAY_COUNT;
  if (ageInDays <= lastMissAge) return ageInDays < lastMissAge;
  return getPseudoRandom(sortOrder, ageInDays) < COMPLETION_RATE;
}

function buildChecks(habit, { dates, today }) {
  return dates
    .filter((date) => isScheduledOn(habit, date) && isChecked(habit, countDaysBetween(date, today)))
    .map((date) => ({ habitId: habit.id, date, xpAwarded: habit.xp, receivedAt: new Date(date) }));
}

async function insertLeaderboardScores(trx, userId) {
  await trx.raw(
    `insert into leaderboard_scores (user_id, period, period_start, xp, reached_at)
     select user_id, period, date_trunc(period, date::timestamp), sum(xp_awarded), max(received_at)
     from habit_checks, unnest(array['week', 'quarter']) as period
     where user_id = :userId group by 1, 2, 3`,
    { userId },
  );
}

export async function seedMember(trx, { user, profile, chapters, today }) {
  const { startDate } = chapters[0];
  const habits = TEMPLATES.slice(0, profile.habitCount).map((template, sortOrder) =>
    buildHabit(template, { sortOrder, startDate, profile }),
  );
  const dates = listDates(startDate, today);
  const checks = habits.flatMap((habit) => buildChecks(habit, { dates, today }));
  const habitRows = habits.map((habit) => ({
    ...habit,
    scheduleHistory: JSON.stringify(habit.scheduleHistory),
  }));

  await insertSyncedRows(trx, { table: 'habits', user, rows: habitRows });
  await insertSyncedRows(trx, { table: 'habit_checks', user, rows: checks });
  await insertLeaderboardScores(trx, user.id);
  setUserFields(user, { xpTotal: checks.length * DEFAULT_HABIT_XP });
}
