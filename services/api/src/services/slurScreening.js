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
  "'s dyke",
  '’s dyke',
  'offas dyke',
  'klondyke',
  'vandyke',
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

export function assertNoSlur(text, fieldName) {
  if (containsSlur(text))
    throw new BadRequestError('SLUR_DETECTED', `${fieldName} contains a slur`);
}
