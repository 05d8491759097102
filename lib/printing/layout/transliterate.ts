import anyAscii from 'any-ascii';

const NON_ASCII_PATTERN = /[^ -~]/gu;
const SUPERSCRIPT_PATTERN = /(\d?)([⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻]+)/g;
// A Greek letter alone is a symbol, as in β-blocker. Next to another it is part of a word.
const GREEK_SYMBOL_PATTERN = /(?<![\u0370-\u03ff])[αβμΔ](?![\u0370-\u03ff])/g;
const SCRIPT_TEXT_PATTERN = /(?:(?![ -~])[\p{L}\p{M}\p{Nd}、。，：；（）،؛؟«»„¿¡])+/gu;
const EMOJI_NAME_PATTERN = /^:\w+:$/;

const GREEK_SYMBOL_NAMES: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  μ: 'micro',
  Δ: 'delta',
};

/** Each key lists the characters that print as its value. */
const SYMBOL_GROUPS: Record<string, string> = {
  '‘’′': "'",
  '“”″': '"',
  '‐‑–—−·': '-',
  '•●◦▪∙⋅': '*',
  '…': '...',
  '×': 'x',
  '÷⁄': '/',
  '±': '+/-',
  '≥': '>=',
  '≤': '<=',
  '≠': '=/=',
  '≈': '~',
  '✓✔☑✅': '(tick)',
  '✗✘✕✖☒❌❎': '(cross)',
  '→⇒➔➜➡⟶': '(to)',
  '←⇐⬅⟵': '(from)',
  '↔⇔⟷': '(to and from)',
  '↑⇑⬆↗': '(up)',
  '↓⇓⬇↘': '(down)',
  '°': 'deg',
  '℃': 'C',
  '♂': '(male)',
  '♀': '(female)',
  '£': 'GBP',
  '€': 'EUR',
};

const SYMBOL_TEXTS = new Map(
  Object.entries(SYMBOL_GROUPS).flatMap(([symbols, text]) =>
    Array.from(symbols, (symbol) => [symbol, text] as const),
  ),
);

/** Digits after a digit are an exponent (`10^9`). Otherwise they belong to a unit or ion (`m2`). */
function formatSuperscript(_match: string, baseDigit: string, superscript: string): string {
  return `${baseDigit && `${baseDigit}^`}${superscript.normalize('NFKD')}`;
}

/** any-ascii would change doses: it turns `µg` into `ug`, `1½` into `11/2` and `10⁹` into `109`. */
function transliterateQuantities(text: string): string {
  return (
    text
      .replace(/[µ\u3380-\u33df]/g, (unit) => unit.normalize('NFKC'))
      .replace(/(\d)(?=[μ°]|[¼-¾⅐-⅞])(?!°[CF]\b)/g, '$1 ')
      .replace(/([¼-¾⅐-⅞])(?=[\d¼-¾⅐-⅞])/g, '$1 ')
      .replace(/μ[gG]/g, 'micrograms')
      .replace(/°(?=[CF]\b)/g, '')
      // A raised dot is a decimal point between digits (0·5), and otherwise a bullet (·5 mg).
      .replace(/(\d)·(?=\d)/g, '$1.')
      .replace(/[·•●◦▪∙⋅](?=[\d.])/g, '* ')
      .replace(SUPERSCRIPT_PATTERN, formatSuperscript)
      .replace(/[¼-¾⅐-⅞₀-₉]/g, (character) => character.normalize('NFKD'))
  );
}

/** Other symbols are left, because any-ascii's lookalikes can mislead: `1①` would read `11`. */
function transliterateSymbol(symbol: string): string {
  const libraryText = anyAscii(symbol);
  return SYMBOL_TEXTS.get(symbol) ?? (EMOJI_NAME_PATTERN.test(libraryText) ? libraryText : symbol);
}

/** Leaves each character that has no ASCII form unchanged. */
function transliterateKnownCharacters(text: string): string {
  const visibleText = text
    .normalize('NFC')
    .replace(/[\s\0-\x1f\x7f-\x9f]/g, ' ')
    .replace(/\p{Cf}|\ufe0e|\ufe0f/gu, '');
  return transliterateQuantities(visibleText)
    .replace(GREEK_SYMBOL_PATTERN, (letter) => GREEK_SYMBOL_NAMES[letter] ?? letter)
    .replace(SCRIPT_TEXT_PATTERN, (word) => anyAscii(word) || word)
    .replace(NON_ASCII_PATTERN, transliterateSymbol);
}

/** Returns only characters from U+0020 to U+007E, with `?` for each unprintable character. */
export function transliterateToAscii(text: string): string {
  return transliterateKnownCharacters(text).replace(NON_ASCII_PATTERN, '?');
}

export function findUnprintableCharacters(text: string): string[] {
  return [...new Set(transliterateKnownCharacters(text).match(NON_ASCII_PATTERN))];
}
