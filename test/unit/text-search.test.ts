import { containsAllTerms, parseSearchTerms } from '@/lib/domain/text/text-search';

test.each([
  ['case', 'ROSC', 'Rosc'],
  ['accents in the text', 'Fell in a café', 'cafe'],
  ['accents in the query', 'Fell in a cafe', 'CAFÉ'],
  ['word order', 'Motorcycle into car', 'car motorcycle'],
  ['extra spaces', 'No-flow time', ' no  flow '],
  ['a missing space', 'Down time', 'downtime'],
  ['a missing hyphen', 'Gave co-amoxiclav', 'coamoxiclav'],
  ['a subscript', 'SpO₂ scale', 'spo2'],
  ['apostrophes', 'a patient’s name', "patient's"],
  ['the missing end of a word', 'Thoracotomy', 'tho'],
  ['the missing start of a word', 'Thoracotomy', 'cotomy'],
  ['the case of another script', 'Аллергия', 'аллерг'],
])('a search ignores %s', (_name, text, query) => {
  expect(containsAllTerms(text, parseSearchTerms(query))).toBe(true);
});

test.each([
  ['a short term inside a word', 'History', 'tor'],
  ['a short term across two words', 'Sharp headache', 'phea'],
  ['a text that lacks one term', 'Scene time', 'scene clock'],
])('a search does not match %s', (_name, text, query) => {
  expect(containsAllTerms(text, parseSearchTerms(query))).toBe(false);
});
