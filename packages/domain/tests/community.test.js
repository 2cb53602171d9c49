import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitImageSize, normalizeParagraphs } from '../src/community.js';

test('reduces a 48-megapixel portrait photo to 1,600 pixels high', () => {
  assert.deepEqual(fitImageSize({ width: 6048, height: 8064 }), { width: 1200, height: 1600 });
});

test('does not enlarge a small image', () => {
  assert.deepEqual(fitImageSize({ width: 640, height: 480 }), { width: 640, height: 480 });
});

test('keeps each side at least one pixel long', () => {
  assert.deepEqual(fitImageSize({ width: 9000, height: 1 }), { width: 1600, height: 1 });
});

test('collapses a run of blank lines to one', () => {
  assert.equal(normalizeParagraphs(' One\r\n \r\n\r\n\r\nTwo\nThree\n'), 'One\n\nTwo\nThree');
});
