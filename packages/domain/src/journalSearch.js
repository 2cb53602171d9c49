import { foldText, normalizeLine } from './text.js';

const EXCERPT_LENGTH = 240;
const EXCERPT_LEAD_LENGTH = 40;

const foldedByCharacter = new Map();

function foldCharacter(character) {
  if (!foldedByCharacter.has(character)) foldedByCharacter.set(character, foldText(character));
  return foldedByCharacter.get(character);
}

/** Returns one flag per character: whether it is part of an occurrence of one of `terms`. */
function flagMatches(characters, terms) {
  const flags = characters.map(() => false);
  if (terms.length === 0) return flags;

  // Folding changes lengths: ß becomes two characters, and a combining accent none.
  const foldedCharacters = characters.map(foldCharacter);
  const foldedText = foldedCharacters.join('');
  const indexByOffset = [];
  foldedCharacters.forEach(({ length }, index) => {
    for (let count = 0; count < length; count += 1) indexByOffset.push(index);
  });
  indexByOffset.push(characters.length);

  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      const endOffset = offset + term.length;
      const endIndex = Math.max(indexByOffset[endOffset], indexByOffset[endOffset - 1] + 1);
      flags.fill(true, indexByOffset[offset], endIndex);
      offset = foldedText.indexOf(term, endOffset);
    }
  }
  return flags;
}

/** Returns the index of a character shortly before `matchIndex`, at a word start if there is one. */
function findExcerptStart(characters, matchIndex) {
  if (matchIndex <= EXCERPT_LEAD_LENGTH) return 0;
  const earliestIndex = matchIndex - EXCERPT_LEAD_LENGTH;
  return earliestIndex + characters.slice(earliestIndex, matchIndex).indexOf(' ') + 1;
}

/** Returns the distinct folded words of `query`. An entry matches when it contains all of them. */
export function parseSearchTerms(query) {
  return [...new Set(foldText(query).match(/\S+/g))];
}

/**
 * Returns a one-paragraph excerpt of `body` as `{ text, isMatch }` segments. It starts shortly before
 * the first occurrence of any of `terms`, or at the start of `body`.
 */
export function buildExcerpt(body, terms) {
  const characters = Array.from(normalizeLine(body));
  const flags = flagMatches(characters, terms);
  const startIndex = findExcerptStart(characters, flags.indexOf(true));
  const endIndex = Math.min(startIndex + EXCERPT_LENGTH, characters.length);

  const segments = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  for (let index = startIndex; index < endIndex; index += 1) {
    const isMatch = flags[index];
    if (segments.at(-1)?.isMatch !== isMatch) segments.push({ text: '', isMatch });
    segments.at(-1).text += characters[index];
  }
  return segments;
}
