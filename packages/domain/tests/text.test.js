import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countCodePoints,
  foldText,
  isEmailAddress,
  normalizeEmail,
  normalizeLine,
  sanitizeText,
  validateText,
} from '../src/text.js';

test('an emoji counts as one code point', () => {
  assert.equal(countCodePoints('Run 💪'), 5);
});

test('text at the limit is valid', () => {
  assert.equal(validateText('💪'.repeat(40), { min: 1, max: 40 }), null);
});

test('text past the limit is too long', () => {
  assert.equal(validateText('a'.repeat(41), { min: 1, max: 40 }), 'TOO_LONG');
});

test('white space does not satisfy a required text', () => {
  assert.equal(validateText(' \n', { min: 1, max: 40 }), 'REQUIRED');
});

test('sanitizeText removes NUL', () => {
  assert.equal(sanitizeText('a\0b'), 'ab');
});

test('sanitizeText replaces a lone surrogate and keeps a pair', () => {
  assert.equal(sanitizeText('\uD83D💪'), '\uFFFD💪');
});

test('normalizeLine collapses white space', () => {
  assert.equal(normalizeLine('  Get \n fit '), 'Get fit');
});

test('foldText removes case and accents', () => {
  assert.equal(foldText('ŁÓDŹ São Tromsø'), 'lodz sao tromso');
});

test('normalizeEmail ignores case and surrounding spaces', () => {
  assert.equal(normalizeEmail(' Ana@Example.COM '), 'ana@example.com');
});

test('an address may have accents, an apostrophe and a tag', () => {
  assert.equal(isEmailAddress("josé.o'neil+app@example.co.uk"), true);
});

for (const email of ['ana', 'ana@example', 'a@b.co,c@d.co', 'a@b.co\nBcc: c@d.co']) {
  test(`${JSON.stringify(email)} is not an address`, () => {
    assert.equal(isEmailAddress(email), false);
  });
}
