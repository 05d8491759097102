import { transliterateToAscii } from './transliterate';

export const COLUMN_COUNT = 48;

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;

/** A number stays with the word or fraction after it: `50 micrograms`, `1 1/2 tablets`. */
function isBreakAllowed(text: string, spaceIndex: number): boolean {
  const followsNumber = /\d *$/.test(text.slice(0, spaceIndex));
  return !followsNumber || /^ *\d(?!\/)/.test(text.slice(spaceIndex));
}

/** A reading stays with its name where it can, and a short bracket stays whole: `(E1 V2 M3)`. */
function isBreakPreferred(text: string, spaceIndex: number): boolean {
  const isInShortBracket =
    /\([^()]{0,8}$/.test(text.slice(0, spaceIndex)) && /^[^()]{0,8}\)/.test(text.slice(spaceIndex));
  return !isInShortBracket && !/^[A-Za-z] \d/.test(text.slice(spaceIndex - 1));
}

function findBreakIndex(text: string, width: number): number {
  const spaceIndexes = Array.from(text.slice(0, width + 1).matchAll(/ /g), ({ index }) => index);
  const allowedIndexes = spaceIndexes.filter((index) => isBreakAllowed(text, index));
  const preferredIndexes = allowedIndexes.filter((index) => isBreakPreferred(text, index));
  return preferredIndexes.at(-1) ?? allowedIndexes.at(-1) ?? spaceIndexes.at(-1) ?? width;
}

function wrapParagraph(paragraph: string, firstIndent: number, hangingIndent: number): string[] {
  const lines: string[] = [];
  let remainingText = paragraph.trim();
  let indent = firstIndent;
  do {
    const width = COLUMN_COUNT - indent;
    const breakIndex = remainingText.length > width ? findBreakIndex(remainingText, width) : width;
    lines.push((' '.repeat(indent) + remainingText.slice(0, breakIndex)).trimEnd());
    remainingText = remainingText.slice(breakIndex).trimStart();
    indent = hangingIndent;
  } while (remainingText);
  return lines;
}

function splitIntoParagraphs(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN).map(transliterateToAscii);
}

/** Returns printable ASCII lines that fit the paper. All but the first start at `hangingIndent`. */
export function wrapText(text: string, hangingIndent = 0): string[] {
  return splitIntoParagraphs(text).flatMap((paragraph, index) =>
    wrapParagraph(paragraph, index === 0 ? 0 : hangingIndent, hangingIndent),
  );
}

/** Makes arbitrary `lines` safe to send. A printable line that already fits is unchanged. */
export function formatPrintableLines(lines: string[]): string[] {
  return lines
    .flatMap(splitIntoParagraphs)
    .flatMap((line) => (line.length <= COLUMN_COUNT ? line : wrapParagraph(line, 0, 0)));
}
