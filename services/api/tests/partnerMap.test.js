import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { UNCATEGORISED } from '@daystone/domain/partnerMap';
import { createMember } from './support/clients.js';
import { buildChange, buildDeletion, buildMutation } from './support/mutations.js';
import { createTestApp } from './support/testApp.js';

const app = await createTestApp();

const FAMILY = {
  id: randomUUID(),
  parentId: null,
  name: 'Family',
  x: 0,
  y: -100,
  collapsed: false,
  sortOrder: 0,
  colorIndex: 1,
};
const PARENTS = { ...FAMILY, id: randomUUID(), parentId: FAMILY.id, name: 'Parents' };
const IN_LAWS = { ...FAMILY, id: randomUUID(), parentId: PARENTS.id, name: 'In-laws' };
const DAD = { id: randomUUID(), categoryId: PARENTS.id, label: 'Dad', x: 20.25, y: -300 };

const buildCategoryChange = (data) => buildChange('mapCategory', data);
const buildCircleChange = (data) => buildChange('mapCircle', data);

function sendChanges(member, ...changes) {
  return member.sync([buildMutation(changes)]);
}

function findData(response, id) {
  return response.records.find(({ data, deleted }) => data.id === id && !deleted)?.data;
}

async function createMemberWithMap() {
  const member = await createMember(app);
  await sendChanges(
    member,
    ...[FAMILY, PARENTS, IN_LAWS].map(buildCategoryChange),
    buildCircleChange(DAD),
  );
  return member;
}

function createMemberWithFullMap() {
  return createMember(app, { seeders: ['partnerMap'], hasFullMap: true });
}

test('returns categories and circles as they were sent', async () => {
  const response = await (await createMemberWithMap()).sync();

  assert.deepEqual([findData(response, PARENTS.id), findData(response, DAD.id)], [PARENTS, DAD]);
});

test('does not move a branch twice when its mutation is replayed', async () => {
  const member = await createMemberWithMap();
  const move = buildMutation([
    buildCategoryChange({ ...PARENTS, x: 100 }),
    buildCircleChange({ ...DAD, x: 120.25 }),
  ]);
  await member.sync([move]);

  const response = await member.sync([move]);

  assert.deepEqual([findData(response, PARENTS.id).x, findData(response, DAD.id).x], [100, 120.25]);
});

test('moves no item of a branch when one change is rejected', async () => {
  const response = await sendChanges(
    await createMemberWithMap(),
    buildCircleChange({ ...DAD, x: 500 }),
    buildCategoryChange({ ...FAMILY, parentId: IN_LAWS.id }),
  );

  assert.equal(findData(response, DAD.id).x, 20.25);
});

for (const [description, change, expectedCode] of [
  [
    'a category under its descendant',
    buildCategoryChange({ ...FAMILY, parentId: IN_LAWS.id }),
    'MAP_CYCLE',
  ],
  ['a category under itself', buildCategoryChange({ ...FAMILY, parentId: FAMILY.id }), 'MAP_CYCLE'],
  [
    'a cycle with an upper-case id',
    buildCategoryChange({ ...FAMILY, id: FAMILY.id.toUpperCase(), parentId: PARENTS.id }),
    'MAP_CYCLE',
  ],
  [
    'a category with an unknown parent',
    buildCategoryChange({ ...FAMILY, parentId: randomUUID() }),
    'MAP_CATEGORY_NOT_FOUND',
  ],
  [
    'a category under Uncategorised',
    buildCategoryChange({ ...FAMILY, parentId: UNCATEGORISED.id }),
    'INVALID_MUTATION',
  ],
  [
    'the deletion of Uncategorised',
    buildDeletion('mapCategory', { id: UNCATEGORISED.id }),
    'INVALID_MUTATION',
  ],
  ['a blank name', buildCategoryChange({ ...FAMILY, name: ' ' }), 'INVALID_MUTATION'],
  [
    'a label of 31 characters',
    buildCircleChange({ ...DAD, label: 'a'.repeat(31) }),
    'INVALID_MUTATION',
  ],
  ['a position outside the map', buildCircleChange({ ...DAD, x: 100_001 }), 'INVALID_MUTATION'],
]) {
  test(`rejects ${description}`, async () => {
    const response = await sendChanges(await createMemberWithMap(), change);

    assert.equal(response.results[0].code, expectedCode);
  });
}

test('rejects a circle in the category of another user', async () => {
  await createMemberWithMap();

  const response = await sendChanges(await createMember(app), buildCircleChange(DAD));

  assert.equal(response.results[0].code, 'MAP_CATEGORY_NOT_FOUND');
});

test('moves the subcategories of a deleted category up a level', async () => {
  const response = await sendChanges(
    await createMemberWithMap(),
    buildDeletion('mapCategory', PARENTS),
  );

  assert.equal(findData(response, IN_LAWS.id).parentId, FAMILY.id);
});

test('moves the remaining circles of a deleted category to Uncategorised', async () => {
  const response = await sendChanges(
    await createMemberWithMap(),
    buildDeletion('mapCategory', PARENTS),
  );

  assert.equal(findData(response, findData(response, DAD.id).categoryId).name, 'Uncategorised');
});

test('puts a new circle in Uncategorised when another device deleted its category', async () => {
  const member = await createMemberWithMap();
  await sendChanges(member, buildDeletion('mapCategory', IN_LAWS));
  const circle = { ...DAD, id: randomUUID(), categoryId: IN_LAWS.id };

  const response = await sendChanges(member, buildCircleChange(circle));

  assert.equal(findData(response, findData(response, circle.id).categoryId).name, 'Uncategorised');
});

test('puts a new subcategory under the nearest ancestor that is not deleted', async () => {
  const member = await createMemberWithMap();
  await sendChanges(
    member,
    buildDeletion('mapCategory', IN_LAWS),
    buildDeletion('mapCategory', PARENTS),
  );
  const category = { ...FAMILY, id: randomUUID(), parentId: IN_LAWS.id };

  const response = await sendChanges(member, buildCategoryChange(category));

  assert.equal(findData(response, category.id).parentId, FAMILY.id);
});

test('keeps a rename that was made before another device deleted the category', async () => {
  const member = await createMemberWithMap();
  const rename = buildMutation([buildCircleChange({ ...DAD, label: 'Pops' })]);
  const updatedAt = new Date(Date.now() + 60_000).toISOString();
  await member.sync([buildMutation([buildDeletion('mapCategory', PARENTS)], { updatedAt })]);

  const response = await member.sync([rename], { deviceId: 'phone-b' });

  assert.deepEqual(findData(response, DAD.id), {
    ...DAD,
    label: 'Pops',
    categoryId: UNCATEGORISED.id,
  });
});

test('rejects item 501', async () => {
  const response = await sendChanges(await createMemberWithFullMap(), buildCategoryChange(FAMILY));

  assert.equal(response.results[0].code, 'MAP_ITEM_LIMIT');
});

test('adds Uncategorised to a full map', async () => {
  const response = await sendChanges(
    await createMemberWithFullMap(),
    buildCategoryChange(UNCATEGORISED),
  );

  assert.equal(response.results[0].status, 'applied');
});

test('moves a branch of 500 items in one mutation', async () => {
  const member = await createMemberWithFullMap();
  const items = (await member.sync()).records.filter(({ type }) => type.startsWith('map'));

  const response = await sendChanges(
    member,
    ...items.map(({ type, data }) => buildChange(type, { ...data, x: 7 })),
  );

  assert.equal(response.records.filter(({ data }) => data.x === 7).length, 500);
});
