import {searchKey} from '../text';

const MIN_QUERY_LENGTH = 2;
const MAX_PAIRED_WORDS = 8;
const PAIR_PREFIX_LENGTH = 3;

function splitWords(text: string): string[] {
  return searchKey(text)
    .split(/[ .,'’"()-]+/)
    .filter(Boolean);
}

/** Splits by code point, because half of a surrogate pair cannot be stored. */
function getPrefixes(word: string, maxLength: number = 20): string[] {
  const characters = Array.from(word).slice(0, maxLength);
  return characters.map((_character, index) =>
    characters.slice(0, index + 1).join(''),
  );
}

/** Returns every pairing of the words' short prefixes, the most specific last. */
function getPairTerms(firstWord: string, secondWord: string): string[] {
  return getPrefixes(firstWord, PAIR_PREFIX_LENGTH).flatMap(first =>
    getPrefixes(secondWord, PAIR_PREFIX_LENGTH).map(second =>
      [first, second].sort().join(' '),
    ),
  );
}

/** Returns the index terms of `name`. Pair terms keep a query for a common first name and surname selective. */
export function getIndexTerms(name: string): string[] {
  const words = splitWords(name);
  const pairTerms = words
    .slice(0, MAX_PAIRED_WORDS)
    .flatMap((word, index) =>
      words
        .slice(0, index)
        .flatMap(earlierWord => getPairTerms(earlierWord, word)),
    );
  return [
    ...new Set([...words.flatMap(word => getPrefixes(word)), ...pairTerms]),
  ];
}

/** Returns the index term that selects the candidates for `query`, or null if it is too short. */
export function getQueryTerm(query: string): string | null {
  const [firstWord = '', secondWord = ''] = splitWords(query);
  if (firstWord.length + secondWord.length < MIN_QUERY_LENGTH) {
    return null;
  }
  const terms = secondWord
    ? getPairTerms(firstWord, secondWord)
    : getPrefixes(firstWord);
  return terms.at(-1) ?? null;
}

/** Whether every word of `query` starts a word of `name`. */
export function matchesQuery(name: string, query: string): boolean {
  const nameWords = splitWords(name);
  return splitWords(query).every(prefix =>
    nameWords.some(word => word.startsWith(prefix)),
  );
}
