import { TEXT_LIMITS } from '@daystone/domain/limits';
import { MAP_COLOR_COUNT, MAX_MAP_COORDINATE } from '@daystone/domain/partnerMap';
import {
  allowNull,
  booleanSchema,
  buildObjectSchema,
  buildTextSchema,
  countSchema,
  uuidSchema,
} from './common.js';

const nameSchema = buildTextSchema(TEXT_LIMITS.mapItemName);
const coordinateSchema = {
  type: 'number',
  minimum: -MAX_MAP_COORDINATE,
  maximum: MAX_MAP_COORDINATE,
};
const itemProperties = { id: uuidSchema, x: coordinateSchema, y: coordinateSchema };

export const mapCategorySchema = buildObjectSchema(
  { ...itemProperties, name: nameSchema },
  {
    parentId: { ...allowNull(uuidSchema), default: null },
    collapsed: { ...booleanSchema, default: false },
    sortOrder: { ...countSchema, default: 0 },
    colorIndex: { ...countSchema, maximum: MAP_COLOR_COUNT - 1, default: 0 },
  },
);

export const mapCircleSchema = buildObjectSchema({
  ...itemProperties,
  categoryId: uuidSchema,
  label: nameSchema,
});
