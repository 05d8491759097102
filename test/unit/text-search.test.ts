import fc from 'fast-check';

import { containsAllTerms, parseSearchTerms, splitByMatches } from '@/lib/domain/text/text-search';

function getMatches(text: string, query: string) {
  return splitByMatches(text, parseSearchTerms(query))
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);
}

test.each([
  ['ignores case', 'ROSC or rosc', 'Rosc', ['ROSC', 'rosc']],
  ['matches only at the start of a word', 'History of TOR', 'tor', ['TOR']],
  ['treats a hyphen as a space', 'No-flow time', ' no  flow ', ['No', 'flow']],
  ['treats a subscript as a digit', 'SpO₂ scale', 'spo2', ['SpO₂']],
  ['treats straight and curly apostrophes alike', 'a patient’s name', "patient's", ['patient’s']],
  ['treats pattern syntax as text', 'a T+ time (IQR)', 't+ (iqr', ['T+', '(IQR']],
  ['prefers the longest term', 'printer', 'print printer', ['printer']],
])('search %s', (_name, text, query, expected) => {
  expect(getMatches(text, query)).toEqual(expected);
});

test('a text that lacks one of the terms does not match', () => {
  expect(containsAllTerms('Scene time', parseSearchTerms('scene clock'))).toBe(false);
});

test('the segments of any text and query join to the original text', () => {
  fc.assert(
    fc.property(fc.string(), fc.string({ unit: 'binary' }), (text, query) => {
      const segments = splitByMatches(text, parseSearchTerms(`${query} ${text.slice(0, 2)}`));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
  );
});
