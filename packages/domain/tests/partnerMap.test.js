import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildMapTree,
  countMapItems,
  listMoveTargets,
  listNodes,
  listVisibleNodes,
  UNCATEGORISED,
} from '../src/partnerMap.js';
import {
  buildAddCategoryChanges,
  buildAddCircleChanges,
  buildDeleteChanges,
  buildMoveChanges,
  buildRenameChanges,
  buildReorderChanges,
  buildReparentChanges,
} from '../src/partnerMapChanges.js';
import { getNodeFrame, getNodeLabel } from '../src/partnerMapLayout.js';

function buildCategory(name, overrides) {
  const defaults = { parentId: null, x: 0, y: 0, collapsed: false, sortOrder: 0, colorIndex: 0 };
  return { type: 'mapCategory', data: { ...defaults, id: name, name, ...overrides } };
}

function buildCircle(label, categoryId, x) {
  return { type: 'mapCircle', data: { id: label, label, categoryId, x, y: 0 } };
}

const RECORDS = [
  buildCategory('Work', { x: -200, sortOrder: 1, colorIndex: 1 }),
  buildCategory('Family', { x: 200 }),
  buildCircle('Wife', 'Family', 300),
  buildCategory('Parents', { x: 400, parentId: 'Family', collapsed: true }),
  buildCircle('Dad', 'Parents', 500),
  buildCategory('In-laws', { x: 600, parentId: 'Parents' }),
  buildCircle('Ann', 'In-laws', 700),
];

/** Returns the tree of RECORDS after `changes`. */
function applyChanges(changes) {
  const recordsById = new Map([...RECORDS, ...changes].map((record) => [record.data.id, record]));
  const listData = (type) =>
    [...recordsById.values()]
      .filter((record) => record.type === type && !record.deleted)
      .map(({ data }) => data);
  return buildMapTree({ categories: listData('mapCategory'), circles: listData('mapCircle') });
}

const ROOTS = applyChanges([]);

function findNode(name, roots = ROOTS) {
  return listNodes(roots).find((node) => node.name === name);
}

function listNames(nodes) {
  return nodes.map(({ name }) => name);
}

function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

test('lists the visible items in sortOrder, without collapsed descendants', () => {
  assert.deepEqual(listNames(listVisibleNodes(ROOTS)), ['Family', 'Wife', 'Parents', 'Work']);
});

test('labels a collapsed category with the count of its descendants', () => {
  assert.equal(getNodeLabel(findNode('Parents')), 'Parents +3');
});

test('hides Uncategorised while it has no circles', () => {
  const roots = applyChanges([{ type: 'mapCategory', data: UNCATEGORISED }]);

  assert.deepEqual(listNames(roots), ['Family', 'Work']);
});

test('shows a circle with a missing category in Uncategorised', () => {
  const roots = applyChanges([buildCircle('Tom', 'Deleted', 0)]);

  assert.equal(findNode('Tom', roots).parent.name, 'Uncategorised');
});

test('does not count Uncategorised as an item', () => {
  assert.equal(countMapItems(applyChanges([buildCircle('Tom', 'Deleted', 0)])), 8);
});

test('hides no item while a pending edit forms a cycle', () => {
  const roots = applyChanges([buildCategory('Family', { parentId: 'Parents' })]);

  assert.equal(countMapItems(roots), 7);
});

test('moves a three-level branch with a collapsed child whole, and nothing else', () => {
  const changes = buildMoveChanges(findNode('Family'), { x: 100, y: -5 });

  assert.deepEqual(
    changes.map(({ data }) => [data.id, data.x, data.y]),
    [
      ['Family', 300, -5],
      ['Wife', 400, -5],
      ['Parents', 500, -5],
      ['Dad', 600, -5],
      ['In-laws', 700, -5],
      ['Ann', 800, -5],
    ],
  );
});

test('moves a branch once when its changes are applied twice', () => {
  const changes = buildMoveChanges(findNode('Family'), { x: 100, y: 0 });

  assert.equal(findNode('Ann', applyChanges([...changes, ...changes])).x, 800);
});

test('stops a branch at the edge of the map without changing its shape', () => {
  const changes = buildMoveChanges(findNode('In-laws'), { x: 1e6, y: 0 });

  assert.deepEqual(
    changes.map(({ data }) => data.x),
    [99_900, 100_000],
  );
});

test('puts 60 new circles on free space', () => {
  const changes = [];
  for (let index = 0; index < 60; index += 1) {
    const roots = applyChanges(changes);
    const item = {
      id: `new-${index}`,
      name: 'm'.repeat(1 + (index % 30)),
      parent: findNode('Family', roots),
    };
    changes.push(...buildAddCircleChanges(roots, item));
  }

  const frames = listNodes(applyChanges(changes)).map(getNodeFrame);

  const overlapping = frames.filter((frame) =>
    frames.some((other) => other !== frame && isOverlapping(frame, other)),
  );
  assert.deepEqual([frames.length, overlapping], [67, []]);
});

test('expands the ancestors of a new circle', () => {
  const changes = buildAddCircleChanges(ROOTS, {
    id: 'new',
    name: 'Bob',
    parent: findNode('In-laws'),
  });

  assert.equal(findNode('Parents', applyChanges(changes)).data.collapsed, false);
});

test('gives a new category the last sortOrder and an unused colour', () => {
  const [{ data }] = buildAddCategoryChanges(ROOTS, { id: 'new', name: 'Gym', parent: null });

  assert.deepEqual([data.sortOrder, data.colorIndex], [2, 2]);
});

test('normalizes the white space of a new name', () => {
  assert.equal(buildRenameChanges(findNode('Dad'), '  Old   man ')[0].data.label, 'Old man');
});

test('reorders sibling categories', () => {
  const changes = buildReorderChanges([findNode('Work'), findNode('Family')]);

  assert.deepEqual(listNames(applyChanges(changes)), ['Work', 'Family']);
});

test('offers a category no move into its own branch or its current parent', () => {
  assert.deepEqual(listNames(listMoveTargets(ROOTS, findNode('Parents'))), ['Work']);
});

test('gives a moved branch the colour of its new root', () => {
  const changes = buildReparentChanges(ROOTS, {
    node: findNode('Parents'),
    parent: findNode('Work'),
  });

  assert.equal(findNode('Ann', applyChanges(changes)).colorIndex, 1);
});

test('moves the subcategories of a deleted category up a level', () => {
  const roots = applyChanges(buildDeleteChanges(ROOTS, { node: findNode('Parents') }));

  assert.equal(findNode('In-laws', roots).parent.name, 'Family');
});

test('deletes only the direct circles with their category', () => {
  const roots = applyChanges(buildDeleteChanges(ROOTS, { node: findNode('Parents') }));

  assert.deepEqual(listNames(listNodes(roots)), ['Family', 'Wife', 'In-laws', 'Ann', 'Work']);
});

test('shows Uncategorised where the category of the kept circles was', () => {
  const changes = buildDeleteChanges(ROOTS, { node: findNode('Parents'), shouldKeepCircles: true });

  const { name, x } = findNode('Dad', applyChanges(changes)).parent;

  assert.deepEqual({ name, x }, { name: 'Uncategorised', x: 400 });
});

test('deletes the circles of Uncategorised but not its record', () => {
  const roots = applyChanges([buildCircle('Tom', UNCATEGORISED.id, 0)]);

  const changes = buildDeleteChanges(roots, { node: findNode('Uncategorised', roots) });

  assert.deepEqual(changes, [{ type: 'mapCircle', deleted: true, data: { id: 'Tom' } }]);
});
