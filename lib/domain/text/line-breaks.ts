const NO_BREAK_SPACE = '\u00a0';

/** For display only: stops a line from breaking between a number and the unit after it. */
export function joinUnitsWithNoBreakSpace(text: string): string {
  return text.replace(/(\d) (?=[\p{L}°])/gu, `$1${NO_BREAK_SPACE}`);
}

/** For display only: also stops a line from breaking between a reading's name and its value. */
export function joinReadingsWithNoBreakSpace(text: string): string {
  return joinUnitsWithNoBreakSpace(text).replace(/([^,]) (?=\d)/g, `$1${NO_BREAK_SPACE}`);
}

/** For display only: keeps `text` on one line. */
export function joinWordsWithNoBreakSpace(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
