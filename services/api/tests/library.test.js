import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { pick } from 'es-toolkit';
import { migrateDatabase } from '../scripts/migrateDatabase.js';
import { createMember } from './support/clients.js';
import { listFieldValues } from './support/pagedLists.js';
import { createTestApp } from './support/testApp.js';

const ITEM_INPUT = {
  title: 'Deep Work',
  authors: ['Cal Newport'],
  kind: 'book',
  topic: 'focus',
  description: 'On concentration.',
  premium: false,
  isbn: null,
  coverUrl: null,
  externalUrl: 'https://example.com/deep-work',
};
const LOCKED_FIELDS = { isLocked: true, description: null, externalUrl: null };
const UNLOCKED_FIELDS = {
  isLocked: false,
  description: 'On concentration.',
  externalUrl: 'https://example.com/deep-work',
};

const app = await createTestApp();
const staff = await createMember(app, { role: 'staff' });
const member = await createMember(app);

beforeEach(async () => {
  await app.db('libraryItems').delete();
  await app.db('librarySeedKeys').delete();
});

async function saveItem(overrides, itemId = randomUUID()) {
  return (await staff.put(`/admin/library/${itemId}`, { ...ITEM_INPUT, ...overrides })).body;
}

function listTitles(query) {
  return listFieldValues(member, { path: '/library', query, field: 'title' });
}

function pickAccessFields(item) {
  return pick(item, Object.keys(LOCKED_FIELDS));
}

describe('access', () => {
  test('gives a free user all of a free item', async () => {
    const { id } = await saveItem();

    assert.deepEqual(pickAccessFields((await member.get(`/library/${id}`)).body), UNLOCKED_FIELDS);
  });

  test("withholds a premium item's description and link from a free user", async () => {
    const { id } = await saveItem({ premium: true });

    assert.deepEqual(pickAccessFields((await member.get(`/library/${id}`)).body), LOCKED_FIELDS);
  });

  test('withholds them in the list too', async () => {
    await saveItem({ premium: true });

    const { body } = await member.get('/library');

    assert.deepEqual(body.items.map(pickAccessFields), [LOCKED_FIELDS]);
  });

  test('gives a premium user all of a premium item', async () => {
    const { id } = await saveItem({ premium: true });
    const premium = await createMember(app, { isPremium: true });

    assert.deepEqual(pickAccessFields((await premium.get(`/library/${id}`)).body), UNLOCKED_FIELDS);
  });

  test('locks the item again when premium has expired', async () => {
    const { id } = await saveItem({ premium: true });
    const expired = await createMember(app, { isPremium: true });
    await app
      .db('users')
      .where({ id: expired.user.id })
      .update({ premiumUntil: new Date(0) });

    assert.deepEqual(pickAccessFields((await expired.get(`/library/${id}`)).body), LOCKED_FIELDS);
  });

  test('withholds nothing in the staff list', async () => {
    await saveItem({ premium: true });

    const { body } = await staff.get('/admin/library');

    assert.deepEqual(body.items.map(pickAccessFields), [UNLOCKED_FIELDS]);
  });
});

describe('searching', () => {
  const SEARCHES = [
    ['ignores case and stray spaces', '  DEEP   wo ', ['Deep Work']],
    ['ignores accents', 'zoe', ['Man’s 100% Guide']],
    ['treats both apostrophes alike', "man's", ['Man’s 100% Guide']],
    ['combines title and author', 'newport deep', ['Deep Work']],
    ['treats % as text', '%', ['Man’s 100% Guide']],
    ['treats _ as text', '_', []],
    ['does not match descriptions, which can be withheld', 'concentration', []],
  ];

  for (const [description, search, expectedTitles] of SEARCHES) {
    test(description, async () => {
      await saveItem();
      await saveItem({ title: 'Man’s 100% Guide', authors: ['Zoë Adler'] });

      assert.deepEqual(await listTitles({ search }), expectedTitles);
    });
  }

  test('filters by topic', async () => {
    await saveItem();
    await saveItem({ title: 'Outlive', topic: 'health' });

    assert.deepEqual(await listTitles({ topic: 'health' }), ['Outlive']);
  });

  test('finds an item by its edited title', async () => {
    const { id } = await saveItem();

    await saveItem({ title: 'Slow Productivity' }, id);

    assert.deepEqual(await listTitles({ search: 'slow' }), ['Slow Productivity']);
  });
});

describe('saving an item', () => {
  test('an edit keeps the position in the list', async () => {
    const { id } = await saveItem({ title: 'Older' });
    await saveItem({ title: 'Newer' });

    await saveItem({ title: 'Edited' }, id);

    assert.deepEqual(await listTitles(), ['Newer', 'Edited']);
  });

  test('stores an ISBN without separators', async () => {
    assert.equal((await saveItem({ isbn: '978-0-306-40615-7' })).isbn, '9780306406157');
  });

  test('stores a link trimmed and with a lower-case scheme', async () => {
    const item = await saveItem({ externalUrl: ' HTTPS://example.com/Book ' });

    assert.equal(item.externalUrl, 'https://example.com/Book');
  });

  const INVALID_INPUTS = [
    ['an http link', { externalUrl: 'http://example.com' }, 'INVALID_URL'],
    ['a cover without a scheme', { coverUrl: 'example.com/cover.jpg' }, 'INVALID_URL'],
    ['a wrong ISBN check digit', { isbn: '9780306406158' }, 'INVALID_ISBN'],
    ['no authors', { authors: [] }, 'INVALID_REQUEST'],
    ['an unknown topic', { topic: 'cooking' }, 'INVALID_REQUEST'],
  ];

  for (const [description, overrides, expectedCode] of INVALID_INPUTS) {
    test(`rejects ${description}`, async () => {
      assert.equal((await saveItem(overrides)).code, expectedCode);
    });
  }
});

describe('the production seed', () => {
  async function runSeed() {
    await migrateDatabase(app.config.DATABASE_URL);
    return (await staff.get('/admin/library?limit=50')).body.items;
  }

  test('inserts 24 books once', async () => {
    await runSeed();

    assert.equal((await runSeed()).length, 24);
  });

  test('inserts only items that staff can save unchanged', async () => {
    const items = await runSeed();

    const savedItems = await Promise.all(
      items.map((item) => saveItem(pick(item, Object.keys(ITEM_INPUT)), item.id)),
    );

    assert.deepEqual(savedItems, items);
  });

  test('does not restore a deleted book', async () => {
    const [meditations] = await runSeed();
    await staff.delete(`/admin/library/${meditations.id}`);

    await runSeed();

    assert.deepEqual(await listTitles({ search: 'aurelius' }), []);
  });

  test('does not overwrite an edited book', async () => {
    const [meditations] = await runSeed();
    await saveItem({ title: 'To Himself', authors: ['Marcus Aurelius'] }, meditations.id);

    await runSeed();

    assert.deepEqual(await listTitles({ search: 'aurelius' }), ['To Himself']);
  });
});
