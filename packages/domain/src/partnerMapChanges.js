// Each builder returns the `{ type, data, deleted? }` changes of one mutation. Changes hold complete
// values, never deltas, so replaying a mutation changes nothing.

import {
  isCategory,
  isUncategorised,
  listCircles,
  listNodes,
  listPath,
  listSubcategories,
  MAP_COLOR_COUNT,
  MAX_MAP_COORDINATE,
  UNCATEGORISED,
} from './partnerMap.js';
import { findFreePosition, getItemSize } from './partnerMapLayout.js';
import { normalizeLine } from './text.js';

function buildUpdate({ type, data }, fields) {
  return { type, data: { ...data, ...fields } };
}

function buildDeletion({ type, id }) {
  return { type, deleted: true, data: { id } };
}

/** Expands `parent` and its ancestors, so that an item put into it is visible. */
function buildExpansions(parent) {
  return listPath(parent)
    .filter(({ data }) => data.collapsed)
    .map((node) => buildUpdate(node, { collapsed: false }));
}

function getNextSortOrder(roots, parent) {
  return (listSubcategories(roots, parent).at(-1)?.data.sortOrder ?? -1) + 1;
}

function getLeastUsedColorIndex(roots) {
  const counts = Array.from(
    { length: MAP_COLOR_COUNT },
    (_, index) => roots.filter(({ colorIndex }) => colorIndex === index).length,
  );
  return counts.indexOf(Math.min(...counts));
}

/** Limits `delta` so that each of `coordinates` stays on the map. */
function clampDelta(delta, coordinates) {
  const minDelta = -MAX_MAP_COORDINATE - Math.min(...coordinates);
  const maxDelta = MAX_MAP_COORDINATE - Math.max(...coordinates);
  return Math.min(Math.max(delta, minDelta), maxDelta);
}

function roundCoordinate(value) {
  return Math.round(value * 100) / 100;
}

/** `parent` is null for a top-level category. */
export function buildAddCategoryChanges(roots, { id, name, parent }) {
  const type = 'mapCategory';
  const label = normalizeLine(name);
  const data = {
    id,
    parentId: parent?.id ?? null,
    name: label,
    ...findFreePosition(roots, { parent, size: getItemSize({ type, label }) }),
    collapsed: false,
    sortOrder: getNextSortOrder(roots, parent),
    colorIndex: parent?.colorIndex ?? getLeastUsedColorIndex(roots),
  };
  return [...buildExpansions(parent), { type, data }];
}

export function buildAddCircleChanges(roots, { id, name, parent }) {
  const type = 'mapCircle';
  const label = normalizeLine(name);
  const position = findFreePosition(roots, { parent, size: getItemSize({ type, label }) });
  return [
    ...buildExpansions(parent),
    { type, data: { id, categoryId: parent.id, label, ...position } },
  ];
}

/** Offsets `node` and all its descendants, collapsed ones included, by the same `delta`. */
export function buildMoveChanges(node, delta) {
  const nodes = listNodes([node]);
  const deltaX = clampDelta(
    delta.x,
    nodes.map(({ x }) => x),
  );
  const deltaY = clampDelta(
    delta.y,
    nodes.map(({ y }) => y),
  );
  return nodes.map((item) =>
    buildUpdate(item, { x: roundCoordinate(item.x + deltaX), y: roundCoordinate(item.y + deltaY) }),
  );
}

export function buildRenameChanges(node, name) {
  return [buildUpdate(node, { [isCategory(node) ? 'name' : 'label']: normalizeLine(name) })];
}

export function buildCollapseChanges(category, collapsed) {
  return [buildUpdate(category, { collapsed })];
}

/** `categories` are siblings in their new order. */
export function buildReorderChanges(categories) {
  return categories.map((category, sortOrder) => buildUpdate(category, { sortOrder }));
}

/** A circle moves next to its new category. A category keeps its position, as does its branch. */
export function buildReparentChanges(roots, { node, parent }) {
  if (!isCategory(node))
    return buildAddCircleChanges(roots, { id: node.id, name: node.name, parent });
  const fields = { parentId: parent?.id ?? null, sortOrder: getNextSortOrder(roots, parent) };
  return [...buildExpansions(parent), buildUpdate(node, fields)];
}

/** When UNCATEGORISED is not on the map, it appears where the deleted `category` was. */
function buildUncategoriseChanges(roots, category) {
  const changes = listCircles(category).map((circle) =>
    buildUpdate(circle, { categoryId: UNCATEGORISED.id }),
  );
  if (changes.length === 0 || roots.some(isUncategorised)) return changes;
  const data = { ...UNCATEGORISED, x: category.x, y: category.y };
  return [{ type: 'mapCategory', data }, ...changes];
}

/** A category's subcategories move up a level. Its circles are deleted or become uncategorised. */
export function buildDeleteChanges(roots, { node, shouldKeepCircles = false }) {
  const circleChanges = shouldKeepCircles
    ? buildUncategoriseChanges(roots, node)
    : listCircles(node).map(buildDeletion);
  if (isUncategorised(node)) return circleChanges;

  const firstSortOrder = getNextSortOrder(roots, node.parent);
  const subcategoryChanges = listSubcategories(roots, node).map((subcategory, index) =>
    buildUpdate(subcategory, {
      parentId: node.parent?.id ?? null,
      sortOrder: firstSortOrder + index,
    }),
  );
  return [...circleChanges, ...subcategoryChanges, buildDeletion(node)];
}
