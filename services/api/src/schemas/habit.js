import { TEXT_LIMITS } from '@daystone/domain/limits';
import {
  allowNull,
  booleanSchema,
  buildArraySchema,
  buildObjectSchema,
  buildTextSchema,
  countSchema,
  dateSchema,
  timeOfDaySchema,
  uuidSchema,
} from './common.js';

// A history gains at most one period a day, so this allows a daily change for over ten years.
const MAX_SCHEDULE_PERIODS = 4000;

const weekdaysSchema = buildArraySchema(
  { type: 'integer', minimum: 0, maximum: 6 },
  { maxItems: 7, uniqueItems: true },
);

const scheduleHistorySchema = buildArraySchema(
  buildObjectSchema({ startDate: dateSchema, days: weekdaysSchema }),
  { minItems: 1, maxItems: MAX_SCHEDULE_PERIODS },
);

const iconSchema = { type: 'string', pattern: '^[a-z-]{1,40}$' };

export const habitSchema = buildObjectSchema(
  {
    id: uuidSchema,
    name: buildTextSchema(TEXT_LIMITS.habitName),
    days: { ...weekdaysSchema, minItems: 1, description: '0 is Sunday' },
  },
  {
    scheduleHistory: scheduleHistorySchema,
    focusAreaId: { ...allowNull(uuidSchema), default: null },
    roleId: { ...allowNull(uuidSchema), default: null },
    icon: { ...allowNull(iconSchema), default: null },
    reminderTime: { ...allowNull(timeOfDaySchema), default: null },
    paused: { ...booleanSchema, default: false },
    archived: { ...booleanSchema, default: false },
    sortOrder: { ...countSchema, default: 0 },
    xp: { ...countSchema, description: 'Set by the server; a sent value is ignored' },
  },
);
