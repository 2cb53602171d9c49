// Positions are the absolute centres of items. The origin is the user, who is not stored.

export const MAX_MAP_COORDINATE = 100_000;
export const MAP_COLOR_COUNT = 4;

/**
 * Holds the circles whose category was deleted, and is shown only while it has any. Its id is fixed,
 * so every device and the server write the same record. It is never deleted, has no parent or
 * subcategories, and does not count toward MAX_MAP_ITEMS.
 */
export const UNCATEGORISED = {
  id: '00000000-0000-4000-8000-000000000000',
  parentId: null,
  name: 'Uncategorised',
  x: 0,
  y: 90,
  collapsed: false,
  sortOrder: 1_000_000,
  colorIndex: MAP_COLOR_COUNT - 1,
};

// Hermes creates a collator for each localeCompare call, and each edit sorts the whole map.
const collator = new Intl.Collator();

export function isCategory(node) {
  return node.type === 'mapCategory';
}

export function isUncategorised({ id }) {
  return id === UNCATEGORISED.id;
}

function isOwnCategory(node) {
  return isCategory(node) && !isUncategorised(node);
}

function compareCategories(first, second) {
  return first.sortOrder - second.sortOrder || collator.compare(first.id, second.id);
}

function compareCircles(first, second) {
  return collator.compare(first.label, second.label) || collator.compare(first.id, second.id);
}

function groupByParentId(items, getParentId) {
  const groups = new Map();
  for (const item of items) {
    const parentId = getParentId(item);
    if (!groups.has(parentId)) groups.set(parentId, []);
    groups.get(parentId).push(item);
  }
  return groups;
}

function isInCycle(category, categoriesById) {
  const visited = new Set();
  let ancestor = categoriesById.get(category.parentId);
  while (ancestor && !visited.has(ancestor)) {
    visited.add(ancestor);
    ancestor = categoriesById.get(ancestor.parentId);
  }
  return visited.has(category);
}

function buildNode(type, data, parent) {
  return {
    type,
    data,
    parent,
    children: [],
    id: data.id,
    name: data.name ?? data.label,
    x: data.x,
    y: data.y,
    depth: parent ? parent.depth + 1 : 0,
    colorIndex: (parent ?? data).colorIndex,
  };
}

/**
 * Returns the root nodes in `sortOrder`. A node has the `type` and `data` of its record, and its
 * `children` are its circles by label, then its subcategories.
 *
 * Pending edits can disagree with another device's until the server resolves them. No item is hidden
 * meanwhile: a category with a missing parent or in a cycle is a root, and a circle with a missing
 * category is in UNCATEGORISED.
 */
export function buildMapTree({ categories, circles }) {
  const categoriesById = new Map([UNCATEGORISED, ...categories].map((data) => [data.id, data]));
  const subcategories = groupByParentId(
    [...categoriesById.values()].sort(compareCategories),
    (data) =>
      categoriesById.has(data.parentId) && !isInCycle(data, categoriesById) ? data.parentId : null,
  );
  const circlesByCategory = groupByParentId([...circles].sort(compareCircles), ({ categoryId }) =>
    categoriesById.has(categoryId) ? categoryId : UNCATEGORISED.id,
  );

  function buildBranch(data, parent) {
    const node = buildNode('mapCategory', data, parent);
    node.children = [
      ...(circlesByCategory.get(data.id) ?? []).map((circle) =>
        buildNode('mapCircle', circle, node),
      ),
      ...(subcategories.get(data.id) ?? []).map((category) => buildBranch(category, node)),
    ];
    return node;
  }

  return subcategories
    .get(null)
    .map((category) => buildBranch(category, null))
    .filter((node) => !isUncategorised(node) || node.children.length > 0);
}

/** Lists `nodes` and all their descendants, each parent before its children. */
export function listNodes(nodes) {
  return nodes.flatMap((node) => [node, ...listNodes(node.children)]);
}

export function listVisibleChildren(node) {
  return node.data.collapsed ? [] : node.children;
}

/** Like listNodes, without the descendants of collapsed categories. */
export function listVisibleNodes(nodes) {
  return nodes.flatMap((node) => [node, ...listVisibleNodes(listVisibleChildren(node))]);
}

/** Lists `node` and its ancestors, root first. */
export function listPath(node) {
  return node ? [...listPath(node.parent), node] : [];
}

/** Lists the user's own categories at every level. */
export function listCategories(roots) {
  return listNodes(roots).filter(isOwnCategory);
}

/** Lists the user's own categories directly under `parent`, which is null for the top level. */
export function listSubcategories(roots, parent) {
  return (parent?.children ?? roots).filter(isOwnCategory);
}

export function listCircles(category) {
  return category.children.filter((node) => !isCategory(node));
}

/** Lists the categories that `node` can move into. None of them would form a cycle. */
export function listMoveTargets(roots, node) {
  const excludedNodes = new Set([node.parent, ...listNodes([node])]);
  return listCategories(roots).filter((category) => !excludedNodes.has(category));
}

export function countDescendants(node) {
  return listNodes(node.children).length;
}

export function countMapItems(roots) {
  return listNodes(roots).filter((node) => !isUncategorised(node)).length;
}
