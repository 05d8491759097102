import { unparse } from 'papaparse';

/** An absent or null value is unknown, and is written as an empty cell. */
export type CsvRow<Column extends string> = Partial<Record<Column, string | number | null>>;

// papaparse's default pattern misses a value that contains a newline.
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@])/;
// A spreadsheet that also splits on these characters would otherwise start a new cell there.
const OTHER_DELIMITER_PATTERN = /[;\t]/;

// The only words that Excel accepts within a date, a time or a number.
const VALUE_WORD_PATTERN =
  /^(?:(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}|[ap]m?|[etz])$/i;
const LITERAL_PATTERN = /^\s*(?:true|false|#[a-z0-9/]+[!?]?)\s*$/i;

function resemblesValue(text: string): boolean {
  if (LITERAL_PATTERN.test(text)) return true;
  const words = text.match(/[a-z]+/gi) ?? [];
  return /\d/.test(text) && words.every((word) => VALUE_WORD_PATTERN.test(word));
}

/**
 * Prefixes an apostrophe if a spreadsheet would convert `text`, as it does `3/4`, `007` or `TRUE`.
 * A leading apostrophe is also prefixed, so removing one always recovers the original.
 */
export function escapeUserText(text: string): string {
  return text.startsWith("'") || resemblesValue(text) ? `'${text}` : text;
}

function formatLines(lines: unknown[][]): string {
  const csv = unparse(lines, {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (value) => typeof value === 'string' && OTHER_DELIMITER_PATTERN.test(value),
  });
  return `${csv}\r\n`;
}

export function formatCsvHeader(columns: readonly string[]): string {
  return formatLines([[...columns]]);
}

/** Returns whole lines, so that the results of several calls can be concatenated. */
export function formatCsvRows<Column extends string>(
  columns: readonly Column[],
  rows: CsvRow<Column>[],
): string {
  return formatLines(rows.map((row) => columns.map((column) => row[column])));
}
