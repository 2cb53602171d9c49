import { buildObjectSchema, stringSchema } from './common.js';
import { userSchema } from './user.js';

/** White space in a pasted code is ignored, so the schema only bounds the length. */
export const emailCodeSchema = { type: 'string', minLength: 1, maxLength: 32 };

export const sessionSchema = buildObjectSchema({ token: stringSchema, user: userSchema });
