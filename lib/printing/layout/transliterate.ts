const UNPRINTABLE = '?';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';

const REPLACEMENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '′': "'",
  '“': '"',
  '”': '"',
  '″': '"',
  '‐': '-',
  '‑': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '·': '-',
  '•': '*',
  '…': '...',
  '×': 'x',
  '÷': '/',
  '⁄': '/',
  '±': '+/-',
  '≥': '>=',
  '≤': '<=',
  '≠': '=/=',
  '≈': '~',
  '→': '->',
  '←': '<-',
  '↑': '(up)',
  '↓': '(down)',
  '°': 'deg',
  '℃': 'C',
  '♂': '(male)',
  '♀': '(female)',
  '£': 'GBP',
  '€': 'EUR',
  µ: 'micro',
  μ: 'micro',
  α: 'alpha',
  β: 'beta',
  Δ: 'delta',
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  ł: 'l',
  Ł: 'L',
};

function transliterateCharacter(character: string): string {
  const accentedLetter = /^([A-Za-z])[\u0300-\u036f]+$/.exec(character.normalize('NFD'));
  return REPLACEMENTS[character] ?? accentedLetter?.[1] ?? UNPRINTABLE;
}

/** Digits after a digit are an exponent (`10^9`). Otherwise they belong to a unit or ion (`m2`). */
function formatSuperscript(_match: string, baseDigit: string, superscript: string): string {
  return `${baseDigit && `${baseDigit}^`}${superscript.normalize('NFKD')}`;
}

/**
 * Returns only characters from U+0020 to U+007E. The rules are explicit because generic
 * transliteration changes doses: it turns `µg` into `ug`, `1½` into `11/2` and `10⁹` into `109`.
 */
export function transliterateToAscii(text: string): string {
  return (
    text
      .normalize('NFC')
      .replace(/[\s\0-\x1f\x7f-\x9f]/g, ' ')
      .replace(/(\d)(?=[µμ㎍°]|[¼-¾⅐-⅞])(?!°[CF]\b)/g, '$1 ')
      .replace(/([¼-¾⅐-⅞])(?=[\d¼-¾⅐-⅞])/g, '$1 ')
      .replace(/[µμ][gG]|㎍/g, 'micrograms')
      .replace(/°(?=[CF]\b)/g, '')
      // A raised decimal point, as in 0·5.
      .replace(/·(?=\d)/g, '.')
      .replace(new RegExp(`(\\d?)([${SUPERSCRIPTS}]+)`, 'g'), formatSuperscript)
      .replace(/[¼-¾⅐-⅞₀-₉]/g, (character) => character.normalize('NFKD'))
      .replace(/[^ -~]/gu, transliterateCharacter)
  );
}
