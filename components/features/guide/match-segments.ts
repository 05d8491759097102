import { foldText } from '@/lib/domain/text/text-search';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Folds each character to exactly one, so an index in the result is an index in `text`. */
function foldCharacters(text: string): string {
  return text.replace(/[^a-z ]/g, (character) => foldText(character)[0] ?? '-');
}

/** A term holds only letters and digits, after a space if it must start a word. */
function createTermPattern(term: string): string {
  const characters = [...term.trim()].join('[- ]?');
  return term.startsWith(' ') ? `(?<![a-z0-9])${characters}` : characters;
}

/** Splits `text` into consecutive segments that do or do not match one of the search `terms`. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];
  const longestFirst = [...terms].sort((first, second) => second.length - first.length);
  const pattern = new RegExp(longestFirst.map(createTermPattern).join('|'), 'g');
  const segments: TextSegment[] = [];
  let endIndex = 0;
  for (const match of foldCharacters(text).matchAll(pattern)) {
    segments.push({ text: text.slice(endIndex, match.index), isMatch: false });
    endIndex = match.index + match[0].length;
    segments.push({ text: text.slice(match.index, endIndex), isMatch: true });
  }
  segments.push({ text: text.slice(endIndex), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
