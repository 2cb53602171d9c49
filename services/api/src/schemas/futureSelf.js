import { REPLY_REPORT_REASONS } from '@daystone/domain/futureSelf';
import {
  booleanSchema,
  buildArraySchema,
  buildEnumSchema,
  buildObjectSchema,
  dateTimeSchema,
  stringSchema,
  timeZoneSchema,
  uuidSchema,
} from './common.js';

const sourcesSchema = buildArraySchema(
  buildObjectSchema({ title: stringSchema, url: stringSchema }),
);

export const reportReasonSchema = buildEnumSchema(REPLY_REPORT_REASONS);

export const exchangeSchema = buildObjectSchema({
  id: uuidSchema,
  question: stringSchema,
  reply: stringSchema,
  sources: sourcesSchema,
  isStopped: booleanSchema,
  createdAt: dateTimeSchema,
});

export const replyReportSchema = buildObjectSchema({
  id: uuidSchema,
  reply: stringSchema,
  sources: sourcesSchema,
  reason: reportReasonSchema,
  createdAt: dateTimeSchema,
});

/** The socket's payload limit bounds the strings. */
export const clientFrameSchema = {
  type: 'object',
  discriminator: { propertyName: 'type' },
  oneOf: [
    buildObjectSchema({ type: { const: 'auth' }, token: stringSchema }),
    buildObjectSchema(
      { type: { const: 'message' }, text: stringSchema },
      { id: uuidSchema, timeZone: timeZoneSchema },
    ),
    buildObjectSchema({ type: { const: 'stop' } }),
  ],
};
