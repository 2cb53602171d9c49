import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNoSlur } from '../src/services/slurScreening.js';

const ALLOWED_TEXTS = [
  'Bloody hell, that was a shit week, but I got off my arse.',
  'Fuck it, starting again.',
  'Thirty days without porn.',
  'Ran from Scunthorpe to Penistone, then a class in Essex.',
  'Two weeks off the fags, down from 20 fags a day.',
  'A chink of light, and a chink in my armour.',
  'Walked Offa’s Dyke.',
  'Flame retardant paint, and physio for spasticity.',
  'From Niger and Nigeria to Montenegro and Terengganu.',
  'Nigel Fagan sniggered about my niggling knee last night.',
  'This is who really matters.',
];

const REFUSED_TEXTS = [
  'retard',
  'You RETARDS!',
  'so retarded',
  'r3t4rd',
  'retaaarddd',
  'rétard',
  'f4gg0t',
  '💪 tranny 💪',
  '𝐫𝐞𝐭𝐚𝐫𝐝',
];

for (const text of ALLOWED_TEXTS) {
  test(`allows "${text}"`, () => {
    assert.doesNotThrow(() => assertNoSlur(text, 'body'));
  });
}

for (const [index, text] of REFUSED_TEXTS.entries()) {
  test(`refuses the slur at index ${index}`, () => {
    assert.throws(() => assertNoSlur(text, 'body'), { code: 'SLUR_DETECTED' });
  });
}
