import { containsAllTerms, createSearchTerm, splitWords } from '@/lib/domain/text/text-search';

import type { GuideSection } from './content/guide-section';
import { GUIDE_SECTIONS } from './guide-sections';

/** Words that make a question and name no subject. */
const STOP_WORDS = new Set(
  'a an are be can do does how i in is it must my of should the to what when where why'.split(' '),
);

/** Removes an ending that leaves at least four letters, so `recorded` finds `record`. */
function getStem(word: string): string {
  return word.replace(/^(.{4,}?)(?:ing|ed|s)$/, '$1');
}

export function parseGuideQuery(query: string): string[] {
  const words = splitWords(query);
  const subjectWords = words.filter((word) => !STOP_WORDS.has(word));
  return (subjectWords.length > 0 ? subjectWords : words).map(getStem).map(createSearchTerm);
}

function countMatches(text: string, terms: string[]): number {
  return terms.filter((term) => containsAllTerms(text, [term])).length;
}

/** Returns the sections that match, each reduced to its matching topics: titles, then headings. */
export function searchGuide(terms: string[]): GuideSection[] {
  const results = GUIDE_SECTIONS.map((section) => {
    const title = [section.title, ...(section.keywords ?? [])].join(' ');
    const topics = section.topics
      .filter(({ heading, text }) => containsAllTerms(`${title} ${heading} ${text}`, terms))
      .sort((a, b) => countMatches(b.heading, terms) - countMatches(a.heading, terms));
    return {
      section: { ...section, topics },
      isTitleMatch: containsAllTerms(title, terms),
      matchCount: countMatches(`${title} ${topics[0]?.heading}`, terms),
    };
  });
  return results
    .filter(({ section }) => section.topics.length > 0)
    .sort((a, b) => Number(b.isTitleMatch) - Number(a.isTitleMatch) || b.matchCount - a.matchCount)
    .map(({ section }) => section);
}
