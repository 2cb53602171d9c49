import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getSiteName, isHttpsUrl, isIsbn, parseAuthors } from '../src/library.js';

describe('isHttpsUrl', () => {
  const CASES = [
    ['https://example.com', true],
    ['HTTPS://books.example.co.uk:8443/a?b=c#d', true],
    ['http://example.com', false],
    ['mailto:books@example.com', false],
    ['example.com', false],
    ['https://', false],
    ['https://example.com/two words', false],
    ['https://example.com@example.org', false],
  ];

  for (const [text, expected] of CASES) {
    test(`is ${expected} for ${text}`, () => {
      assert.equal(isHttpsUrl(text), expected);
    });
  }
});

describe('isIsbn', () => {
  const CASES = [
    ['978-0-306-40615-7', true],
    ['0 306 40615 2', true],
    ['080442957x', true],
    ['9780306406158', false],
    ['0306406153', false],
    ['12345', false],
  ];

  for (const [text, expected] of CASES) {
    test(`is ${expected} for ${text}`, () => {
      assert.equal(isIsbn(text), expected);
    });
  }
});

test('getSiteName omits the scheme, www and path', () => {
  assert.equal(getSiteName('https://www.gutenberg.org/ebooks/205'), 'gutenberg.org');
});

test('parseAuthors drops empty names and stray spaces', () => {
  assert.deepEqual(parseAuthors(' Vicki  Robin, ,Joe Dominguez,'), [
    'Vicki Robin',
    'Joe Dominguez',
  ]);
});
