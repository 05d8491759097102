export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Preserves length for the guide's text, so an index in the result is an index in `text`. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[-–]/g, ' ')
    .replace(/₂/g, '2');
}

/** Matches at the start of a word only, so `TOR` does not find `history`. */
function createPattern(terms: string[]): RegExp {
  const escapedTerms = terms.map((term) => term.replace(/[^a-z0-9]/g, '\\$&'));
  return new RegExp(`(?<![a-z0-9])(?:${escapedTerms.join('|')})`, 'g');
}

/** Returns the words of `query`, longest first so that the longest match wins. */
export function parseSearchTerms(query: string): string[] {
  return normalizeText(query)
    .split(/\s+/)
    .filter(Boolean)
    .sort((first, second) => second.length - first.length);
}

export function containsAllTerms(text: string, terms: string[]): boolean {
  const normalizedText = normalizeText(text);
  return terms.every((term) => createPattern([term]).test(normalizedText));
}

/** Splits `text` into consecutive segments that do or do not match one of `terms`. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  const matches = terms.length > 0 ? normalizeText(text).matchAll(createPattern(terms)) : [];
  const segments: TextSegment[] = [];
  let endIndex = 0;
  for (const match of matches) {
    segments.push({ text: text.slice(endIndex, match.index), isMatch: false });
    endIndex = match.index + match[0].length;
    segments.push({ text: text.slice(match.index, endIndex), isMatch: true });
  }
  segments.push({ text: text.slice(endIndex), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
