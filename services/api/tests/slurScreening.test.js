import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNoSlurInBody, assertNoSlurInName } from '../src/services/slurScreening.js';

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
  'Well done, Kike! See you and Thorndyke in Åbo.',
];

const REAL_NAMES = [
  'Van Dyke',
  'greg dyke',
  'LYNDON DYKES',
  'Kike García',
  'Abo Bakr',
  'Del Negro',
  'Tom Fagg',
];

const REFUSED_TEXTS = [
  'retard',
  'You RETARDS!',
  'so retarded',
  'r3t4rd',
  'retaaarddd',
  'rétard',
  'f4gg0t',
  'you dyke',
  '💪 tranny 💪',
  '𝐫𝐞𝐭𝐚𝐫𝐝',
];

for (const text of ALLOWED_TEXTS) {
  test(`allows "${text}"`, () => {
    assert.doesNotThrow(() => assertNoSlurInBody(text));
  });
}

for (const [index, text] of REFUSED_TEXTS.entries()) {
  test(`refuses the slur at index ${index}`, () => {
    assert.throws(() => assertNoSlurInBody(text), { code: 'SLUR_DETECTED' });
  });
}

for (const name of REAL_NAMES) {
  test(`allows the name ${name}`, () => {
    assert.doesNotThrow(() => assertNoSlurInName(name));
  });
}

test('refuses a slur that starts like a real name', () => {
  assert.throws(() => assertNoSlurInName('Fagg0t'), { code: 'SLUR_DETECTED' });
});
