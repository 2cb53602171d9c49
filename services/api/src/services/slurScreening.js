import { foldText } from '@daystone/domain/text';
import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { BadRequestError } from '../errors.js';

/** The entries of obscenity's list that are slurs. Its swear words and sexual terms are allowed. */
const SCREENED_ENTRIES = new Set([
  'abeed',
  'abo',
  'africoon',
  'arabush',
  'boonga',
  'chingchong',
  'chink',
  'dyke',
  'fag',
  'kike',
  'negro',
  'nigger',
  'retard',
  'slut',
  'spastic',
  'tranny',
  'whore',
]);

/** Ordinary British English that contains one of those words. */
const ALLOWED_PHRASES = [
  'chink in',
  'chinks in',
  'chink of',
  'chinks of',
  'chinked',
  "'s dyke",
  '’s dyke',
  'offas dyke',
  'along the dyke',
  'klondyke',
  'vandyke',
  'had a fag',
  'fagged out',
  'faggots and peas',
  'fag break',
  'fag packet',
  'fags a day',
  'packet of fags',
  'pack of fags',
  'off the fags',
  'quit the fags',
  'gave up the fags',
  'giving up the fags',
  'rio negro',
  'spastic cerebral',
];

/** Real names that contain one of those words, such as Thorndyke, Kike, Abo Bakr and Del Negro. */
const REAL_NAME = /^(?:abb?eed|abb?o|faggs?|negro|\p{L}*(?:dykes?|kike))$/u;
const WORD = /[\p{L}\d]+/gu;
const CAPITALIZED_WORD = /\p{Lu}[\p{Ll}\d]+/gu;

// Applied from a match's last character. Any other ending makes another word, as in "retardant".
const SLUR_ENDING = /^(.)\1*(?:[o0]t|ed)?(?:e?[sz])?(?!\p{L})/iu;

const { blacklistedTerms, whitelistedTerms } = new DataSet()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => !SCREENED_ENTRIES.has(metadata.originalWord))
  .build();

const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_PHRASES],
});

function containsSlur(text) {
  return matcher.getAllMatches(text).some(({ endIndex }) => SLUR_ENDING.test(text.slice(endIndex)));
}

function removeRealNames(text, wordPattern) {
  return text.replace(wordPattern, (word) => (REAL_NAME.test(foldText(word)) ? ' ' : word));
}

/** In a post or comment, only a capitalized word can be a name. */
export function assertNoSlurInBody(body) {
  if (containsSlur(removeRealNames(body, CAPITALIZED_WORD))) {
    throw new BadRequestError('SLUR_DETECTED', 'body contains a slur');
  }
}

export function assertNoSlurInName(displayName) {
  if (containsSlur(removeRealNames(displayName, WORD))) {
    throw new BadRequestError('SLUR_DETECTED', 'displayName contains a slur');
  }
}
