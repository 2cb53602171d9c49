import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildExcerpt, parseSearchTerms } from '../src/journalSearch.js';

/** Returns the excerpt with each match in brackets. */
function formatExcerpt(body, query) {
  return buildExcerpt(body, parseSearchTerms(query))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

test('terms ignore case, accents, stray spaces and repeats', () => {
  assert.deepEqual(parseSearchTerms('  CAFÉ  Zoë cafe '), ['cafe', 'zoe']);
});

test('a blank query has no terms', () => {
  assert.deepEqual(parseSearchTerms('  '), []);
});

for (const [description, body, query, expected] of [
  ['each occurrence of each term', 'Ran, read, ran', 'ran read', '[Ran], [read], [ran]'],
  ['an accented word', 'At the Café.', 'cafe', 'At the [Café].'],
  ['a combining accent with its letter', 'Zoe\u0308 ran', 'zoë', '[Zoe\u0308] ran'],
  ['a word after a letter that folds to two', 'Straße run', 'run', 'Straße [run]'],
  ['a letter that folds to two', 'Fuß', 'fus', '[Fuß]'],
  ['a word after emoji', '🏔️👍🏽 summit', 'summit', '🏔️👍🏽 [summit]'],
  ['an emoji', 'Top 🏔 at last', '🏔', 'Top [🏔] at last'],
  ['a typographic apostrophe', 'I didn’t', "didn't", 'I [didn’t]'],
  ['right-to-left text', 'אמרתי שלום', 'שלום', 'אמרתי [שלום]'],
  ['pattern characters as text', 'a.*b and axb', 'a.*b', '[a.*b] and axb'],
  ['overlapping terms as one match', 'morning', 'morn rning', '[morning]'],
]) {
  test(`marks ${description}`, () => {
    assert.equal(formatExcerpt(body, query), expected);
  });
}

test('starts at a word shortly before a distant match', () => {
  const excerpt = formatExcerpt(`${'walking '.repeat(100)}summit`, 'summit');

  assert.equal(excerpt, '…walking walking walking walking [summit]');
});

test('joins paragraphs into one line', () => {
  assert.equal(formatExcerpt('\nRan\n\nRead ', ''), 'Ran Read');
});

test('ends after 240 whole characters', () => {
  assert.equal(formatExcerpt(`a${'🏔'.repeat(500)}`, ''), `a${'🏔'.repeat(239)}`);
});
