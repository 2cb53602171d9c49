// No stored item refers to a deleted category. Each function takes the `change` of a record type.

import { MAX_MAP_ITEMS } from '@daystone/domain/limits';
import { isUncategorised, UNCATEGORISED } from '@daystone/domain/partnerMap';
import { countMapItems, listCategoryPath, listMapItems } from '../db/partnerMap.js';
import { findSyncedRow, updateSyncedRow, upsertSyncedRow } from '../db/syncedRows.js';
import { ConflictError, NotFoundError } from '../errors.js';

export async function assertMapItemLimit(trx, { user, storedRow }) {
  if (!storedRow && (await countMapItems(trx, user.id)) >= MAX_MAP_ITEMS) {
    throw new ConflictError('MAP_ITEM_LIMIT', `User ${user.id} has ${MAX_MAP_ITEMS} map items`);
  }
}

async function loadCategoryPath(trx, { userId, categoryId }) {
  const path = await listCategoryPath(trx, { userId, categoryId });
  if (path.length === 0) {
    throw new NotFoundError('MAP_CATEGORY_NOT_FOUND', `Map category ${categoryId} does not exist`);
  }
  return path;
}

async function ensureUncategorised(trx, user) {
  const row = { table: 'map_categories', key: { id: UNCATEGORISED.id } };
  if (await findSyncedRow(trx, { ...row, userId: user.id })) return;
  // The earliest updatedAt lets the position that any device gives it win over this default.
  await upsertSyncedRow(trx, { ...row, user, fields: UNCATEGORISED, updatedAt: new Date(0) });
}

/** Returns the category's `parentId`, or the nearest remaining ancestor if that one is deleted. */
export async function resolveParentId(trx, { user, data: { parentId }, storedRow }) {
  if (parentId === null || parentId === storedRow?.parentId) return parentId;

  const path = await loadCategoryPath(trx, { userId: user.id, categoryId: parentId });
  if (path.some(({ id }) => id === storedRow?.id)) {
    throw new ConflictError(
      'MAP_CYCLE',
      `Map category ${parentId} is in the branch of ${storedRow.id}`,
    );
  }
  return path.find(({ deleted }) => !deleted)?.id ?? null;
}

/** Returns the circle's `categoryId`, or that of UNCATEGORISED if its category is deleted. */
export async function resolveCategoryId(trx, { user, data: { categoryId }, storedRow }) {
  if (categoryId === storedRow?.categoryId) return categoryId;

  if (!isUncategorised({ id: categoryId })) {
    const [category] = await loadCategoryPath(trx, { userId: user.id, categoryId });
    if (!category.deleted) return categoryId;
  }
  await ensureUncategorised(trx, user);
  return UNCATEGORISED.id;
}

/**
 * Sets `fields` on the rows that match `criteria` and returns their count. Each row keeps its
 * `updatedAt`, so an edit that another device has yet to send still wins.
 */
async function updateMapItems(trx, { table, user, criteria, fields }) {
  const items = await listMapItems(trx, { table, userId: user.id, criteria });
  for (const { id, updatedAt } of items) {
    await updateSyncedRow(trx, { table, user, key: { id }, fields, updatedAt });
  }
  return items.length;
}

/** Moves out those children of a deleted category that the deleting device had not seen. */
export async function reparentChildren(trx, { user, storedRow: category }) {
  await updateMapItems(trx, {
    table: 'map_categories',
    user,
    criteria: { parentId: category.id },
    fields: { parentId: category.parentId },
  });
  const circleCount = await updateMapItems(trx, {
    table: 'map_circles',
    user,
    criteria: { categoryId: category.id },
    fields: { categoryId: UNCATEGORISED.id },
  });
  // The foreign key is deferred, so the category may be inserted after its circles.
  if (circleCount > 0) await ensureUncategorised(trx, user);
}
