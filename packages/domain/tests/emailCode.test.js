import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseEmailCode } from '../src/emailCode.js';

test('keeps a partly typed code', () => {
  assert.equal(parseEmailCode('042'), '042');
});

test('drops the separators of a grouped code', () => {
  assert.equal(parseEmailCode(' 042 917\n'), '042917');
});

test('picks the code out of a pasted message', () => {
  assert.equal(parseEmailCode('Your Daystone code is 042917. It works for 10 minutes.'), '042917');
});

test('a pasted code replaces the digits typed before it', () => {
  assert.equal(parseEmailCode('04042917'), '042917');
});
