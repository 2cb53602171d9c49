import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateLevel, calculateLevelProgress } from '../src/xp.js';

test('a level starts at each multiple of 500 XP', () => {
  assert.deepEqual([0, 499, 500, 1000].map(calculateLevel), [1, 1, 2, 3]);
});

test('level progress gives the distance to the next level', () => {
  assert.deepEqual(calculateLevelProgress(4870), { level: 10, xpToNextLevel: 130, fraction: 0.74 });
});
