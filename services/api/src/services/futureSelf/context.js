import { getChapterDayNumber } from '@daystone/domain/chapters';
import { addDays, getLaterDate, listDates } from '@daystone/domain/dates';
import { CONTEXT_ENTRY_COUNT, CONTEXT_ENTRY_LENGTH } from '@daystone/domain/futureSelf';
import { buildIdentityProfile } from '@daystone/domain/identity';
import {
  calculateStreak,
  getFirstCheckableDate,
  getHabitDayStatus,
} from '@daystone/domain/streaks';
import {
  findActiveChapter,
  listActiveHabits,
  listCheckedDates,
  listRecentEntries,
} from '../../db/aiContext.js';
import { loadIdentity } from '../identity.js';

const FIRST_WINDOW_DAYS = 60;
const WINDOW_GROWTH_FACTOR = 8;

/** Dates before the first check add nothing to a streak, and a schedule can start in any year. */
function trimSchedule(habit, firstDate) {
  const scheduleHistory = habit.scheduleHistory.map(({ startDate, days }) => ({
    startDate: getLaterDate(startDate, firstDate),
    days,
  }));
  return { ...habit, scheduleHistory };
}

function canStreakStartBefore(startDate, { habit, checkedDates, today }) {
  const isMissed = (date) => getHabitDayStatus({ habit, checkedDates, date, today }) === 'missed';
  return getFirstCheckableDate(habit) < startDate && !listDates(startDate, today).some(isMissed);
}

/** Maps habit ids to checked dates, reading only as far back as each current streak may reach. */
async function loadCheckedDates(db, { userId, habits, today }) {
  const datesByHabitId = new Map(habits.map(({ id }) => [id, new Set()]));
  let remainingHabits = habits;

  for (
    let dayCount = FIRST_WINDOW_DAYS;
    remainingHabits.length > 0;
    dayCount *= WINDOW_GROWTH_FACTOR
  ) {
    const startDate = addDays(today, -dayCount);
    const habitIds = remainingHabits.map(({ id }) => id);
    for (const { habitId, dates } of await listCheckedDates(db, { userId, habitIds, startDate })) {
      datesByHabitId.set(habitId, new Set(dates));
    }
    remainingHabits = remainingHabits.filter((habit) =>
      canStreakStartBefore(startDate, { habit, checkedDates: datesByHabitId.get(habit.id), today }),
    );
  }
  return datesByHabitId;
}

async function loadHabits(db, { userId, today }) {
  const habits = (await listActiveHabits(db, userId)).map((habit) =>
    trimSchedule(habit, habit.firstCheckDate ?? today),
  );
  const datesByHabitId = await loadCheckedDates(db, { userId, habits, today });
  return habits.map((habit) => {
    const checkedDates = datesByHabitId.get(habit.id);
    return {
      name: habit.name,
      streak: calculateStreak({ habit, checkedDates, today }),
      isDoneToday: checkedDates.has(today),
      isPaused: habit.paused,
    };
  });
}

/** Resolves to everything that the model is told about the user. It holds no name or address. */
export async function loadContext(db, { userId, today }) {
  const [chapter, identity, habits, journalEntries] = await Promise.all([
    findActiveChapter(db, userId),
    loadIdentity(db, userId),
    loadHabits(db, { userId, today }),
    listRecentEntries(db, { userId, limit: CONTEXT_ENTRY_COUNT, maxLength: CONTEXT_ENTRY_LENGTH }),
  ]);
  return {
    today,
    yesterday: addDays(today, -1),
    chapter: {
      number: chapter.number,
      day: getChapterDayNumber(chapter, today),
      intention: chapter.intention,
    },
    identity: buildIdentityProfile(identity),
    habits,
    journalEntries,
  };
}
