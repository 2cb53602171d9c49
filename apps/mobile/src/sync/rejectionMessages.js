import {
  MAX_ACTIVE_HABITS,
  MAX_CHECKS_PER_DATE,
  MAX_FOCUS_AREAS,
  MAX_MAP_ITEMS,
} from '@daystone/domain/limits';

const FALLBACK_MESSAGE =
  'One change couldn’t be saved and was undone. Any writing is kept on this phone.';

const MESSAGES_BY_CODE = {
  CLOCK_AHEAD: 'A change wasn’t saved because this phone’s date is ahead. Check its date and time.',
  CHECK_OUTSIDE_WINDOW: 'That tick was undone. Only today and the last two days can be ticked.',
  CHECK_BEFORE_FIRST_CHAPTER: 'That tick was undone because it’s from before your first chapter.',
  CHECK_LIMIT: `That tick was undone. A day holds up to ${MAX_CHECKS_PER_DATE} ticks.`,
  HABIT_NOT_FOUND: 'That tick was undone because the habit no longer exists.',
  HABIT_HAS_CHECKS: 'That habit has ticks, so it wasn’t deleted. You can archive it instead.',
  HABIT_LIMIT: `That habit wasn’t added. You can have ${MAX_ACTIVE_HABITS}; archive one first.`,
  FOCUS_AREA_LIMIT: `That focus area wasn’t added. You can have ${MAX_FOCUS_AREAS}; archive one first.`,
  MAP_ITEM_LIMIT: `That wasn’t added. Your map holds up to ${MAX_MAP_ITEMS} items.`,
  FOCUS_AREA_IN_USE: 'That focus area is in use, so it wasn’t deleted. You can archive it instead.',
  MAP_CATEGORY_NOT_FOUND: 'That wasn’t added because its category is no longer on your map.',
  MAP_CYCLE: 'That move was undone because the map changed on another phone.',
};

export function getRejectionMessage(code) {
  return MESSAGES_BY_CODE[code] ?? FALLBACK_MESSAGE;
}
