import { unparse } from 'papaparse';

/** An absent or null value is unknown, and is written as an empty cell. */
export type CsvRow<Column extends string> = Partial<Record<Column, string | number | null>>;

// papaparse's default pattern misses a value that contains a newline.
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@])/;
// A spreadsheet that also splits on these characters would otherwise start a new cell there.
const OTHER_DELIMITER_PATTERN = /[;\t]/;

// The only letters that Excel accepts within a date, a time or a number.
const MONTH_PATTERN =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(tember|t)?|oct(ober)?|(nov|dec)(ember)?/gi;
const DIGIT_SUFFIX_PATTERN = /\d\s*([ap]m?|[etz])/gi;
const LITERAL_PATTERN = /^\s*(?:true|false|#[a-z0-9/]+[!?]?)\s*$/i;

function isConvertedBySpreadsheet(text: string): boolean {
  if (LITERAL_PATTERN.test(text)) return true;
  const otherText = text.replace(MONTH_PATTERN, '').replace(DIGIT_SUFFIX_PATTERN, '');
  return /\d/.test(text) && !/[a-z]/i.test(otherText);
}

/**
 * Prefixes an apostrophe if a spreadsheet would convert `text`, as it does `3/4`, `007` or `TRUE`.
 * A leading apostrophe is also prefixed, so removing one always recovers the original.
 */
export function escapeUserText(text: string): string {
  return text.startsWith("'") || isConvertedBySpreadsheet(text) ? `'${text}` : text;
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
