import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildItem, isListFull, sortItemsByIds, validateItemText } from '../src/identityLists.js';

describe('validateItemText', () => {
  const list = { section: 'roles', otherItems: [{ id: 'role-1', name: 'Big brother' }] };

  test('requires text', () => {
    assert.equal(validateItemText('  ', list), 'REQUIRED');
  });

  test('finds a duplicate whatever its case and spacing', () => {
    assert.equal(validateItemText(' big  BROTHER', list), 'DUPLICATE');
  });

  test('accepts 40 emoji with spaces around them', () => {
    assert.equal(validateItemText(` ${'💪'.repeat(40)} `, list), null);
  });

  test('rejects a role of 41 characters', () => {
    assert.equal(validateItemText('a'.repeat(41), list), 'TOO_LONG');
  });

  test('accepts a pattern of 120 characters', () => {
    assert.equal(validateItemText('a'.repeat(120), { section: 'building', otherItems: [] }), null);
  });
});

test('buildItem returns a pattern with normalized text and no link', () => {
  const item = buildItem('breaking', { id: 'pattern-1', text: ' Late\nnights ' });

  assert.deepEqual(item, { id: 'pattern-1', text: 'Late nights', replacementId: null });
});

test('isListFull is true from 20 items', () => {
  const results = [19, 20].map((length) => isListFull('roles', Array.from({ length })));

  assert.deepEqual(results, [false, true]);
});

describe('sortItemsByIds', () => {
  test('keeps an item that orderedIds does not list', () => {
    const items = sortItemsByIds([{ id: 'new' }, { id: 'a' }, { id: 'b' }], ['b', 'a']);

    assert.deepEqual(items, [{ id: 'b' }, { id: 'a' }, { id: 'new' }]);
  });

  test('ignores the id of an item that no longer exists', () => {
    assert.deepEqual(sortItemsByIds([{ id: 'a' }], ['deleted', 'a']), [{ id: 'a' }]);
  });
});
