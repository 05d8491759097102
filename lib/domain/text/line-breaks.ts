const NO_BREAK_SPACE = '\u00a0';

/** For display only: stops a line from breaking between a number and the unit after it. */
export function keepUnitsTogether(text: string): string {
  return text.replace(/(\d) (?=[\p{L}°])/gu, `$1${NO_BREAK_SPACE}`);
}
