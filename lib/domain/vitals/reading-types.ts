import { z } from 'zod';

/** How one type of reading is stored, typed and written. */
export interface ReadingType<Value> {
  schema: z.ZodType<Value>;
  /** The accepted values, as the user reads them. */
  range: string;
  /** The one key other than a digit that the reading uses. */
  extraKey: '.' | 'T' | null;
  /** False if `text` cannot be the start of a well-formed value, in range or not. */
  isPrefix(text: string): boolean;
  /** True if more keys may follow `text`, so that it is too early for an error: 9 starts 95. */
  isPartial(text: string): boolean;
  /** Returns null if `text` is empty, malformed or out of range. */
  parse(text: string): Value | null;
  /** The inverse of `parse`. */
  formatInput(value: Value): string;
  formatValue(value: Value): string;
  /** The number for a chart or a spreadsheet, or null if `value` has none. */
  toNumber(value: Value): number | null;
}

const INTEGER_PREFIX_PATTERN = /^\d{0,3}$/;

export function createIntegerType(min: number, max: number): ReadingType<number> {
  return {
    schema: z.number(),
    range: `${min}–${max}`,
    extraKey: null,
    isPrefix: (text) => INTEGER_PREFIX_PATTERN.test(text),
    isPartial: (text) => INTEGER_PREFIX_PATTERN.test(`${text}0`) && Number(text) * 10 <= max,
    parse: (text) => (/^\d+$/.test(text) ? getValueIfInRange(Number(text), min, max) : null),
    formatInput: String,
    formatValue: String,
    toNumber: (value) => value,
  };
}

/** A number with one decimal place, which may be typed with a decimal comma. */
export function createDecimalType(min: number, max: number): ReadingType<number> {
  return {
    schema: z.number(),
    range: `${min === 0 ? 0 : formatDecimal(min)}–${formatDecimal(max)}`,
    extraKey: '.',
    isPrefix: (text) => /^(\d{0,3}|\d{0,2}\.\d?)$/.test(text),
    isPartial: (text) => /^\d{0,2}\.?$/.test(text) && Number(`0${text}`) <= max,
    parse: (text) =>
      /^(\d+([.,]\d?)?|[.,]\d)$/.test(text)
        ? getValueIfInRange(Number(text.replace(',', '.')), min, max)
        : null,
    formatInput: formatDecimal,
    formatValue: formatDecimal,
    toNumber: (value) => value,
  };
}

function getValueIfInRange(value: number, min: number, max: number): number | null {
  return value >= min && value <= max ? value : null;
}

function formatDecimal(value: number): string {
  return value.toFixed(1);
}
