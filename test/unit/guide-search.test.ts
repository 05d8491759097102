import fc from 'fast-check';

import { parseGuideQuery, searchGuide } from '@/components/features/guide/guide-search';
import { splitByMatches } from '@/components/features/guide/match-segments';

test.each([
  ['how is low-flow calculated', 'Low-flow'],
  ['lowflow', 'Low-flow'],
  ['downtime', 'Down time'],
  ['How is scene time calculated?', 'Scene time'],
])('the first topic for "%s" is %s', (query, expected) => {
  expect(searchGuide(parseGuideQuery(query))[0].topics[0].heading).toBe(expected);
});

test.each([
  ['privacy', 'Data governance'],
  ['what must not be recorded', 'What not to record'],
  ['printers', 'Printers'],
  ['watch', 'Watch'],
  ['date of birth', 'What not to record'],
  ['clinical guidance', 'What not to record'],
])('the first section for "%s" is %s', (query, expected) => {
  expect(searchGuide(parseGuideQuery(query))[0].title).toBe(expected);
});

test.each([
  ['formulary', 'Drugs and interventions'],
  ['under 16', 'Vitals and NEWS2'],
  ['backup', 'Data governance'],
])('a search for "%s" finds %s', (query, expected) => {
  expect(searchGuide(parseGuideQuery(query)).map(({ title }) => title)).toContain(expected);
});

test.each([
  ['each case as written', 'ROSC or rosc', 'Rosc', ['ROSC', 'rosc']],
  ['a short term only at the start of a word', 'History of TOR', 'tor', ['TOR']],
  ['a term across a hyphen', 'The low-flow time', 'lowflow', ['low-flow']],
  ['a subscript', 'SpO₂ scale', 'spo2', ['SpO₂']],
  ['the longest term', 'printer', 'print printer', ['printer']],
])('the highlight marks %s', (_name, text, query, expected) => {
  const matches = splitByMatches(text, parseGuideQuery(query)).filter(({ isMatch }) => isMatch);
  expect(matches.map((segment) => segment.text)).toEqual(expected);
});

test('the segments of any text and query join to the original text', () => {
  fc.assert(
    fc.property(fc.string(), fc.string({ unit: 'binary' }), (text, query) => {
      const segments = splitByMatches(text, parseGuideQuery(`${query} ${text.slice(0, 2)}`));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
  );
});
