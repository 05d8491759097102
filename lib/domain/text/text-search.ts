/** A shorter term matches only at the start of a word, so `TOR` does not find `history`. */
const MIN_INFIX_LENGTH = 5;

/** Returns `text` in lower case, without accents or apostrophes, and with `₂` as `2`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
}

export function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/**
 * Returns the text in which terms are looked up: each word after a space, then each phrase without
 * its spaces, so that `lowflow` finds `low-flow`.
 */
export function createSearchText(phrases: string[]): string {
  const tokens = phrases.map(splitWords).flatMap((words) => [...words, words.join('')]);
  return ` ${[...new Set(tokens)].join(' ')}`;
}

/** Returns the substring that a search text contains if it matches `word`. */
export function createSearchTerm(word: string): string {
  return word.length < MIN_INFIX_LENGTH ? ` ${word}` : word;
}

export function parseSearchTerms(query: string): string[] {
  return splitWords(query).map(createSearchTerm);
}

export function containsAllTerms(text: string, terms: string[]): boolean {
  const searchText = createSearchText([text]);
  return terms.every((term) => searchText.includes(term));
}
