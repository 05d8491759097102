import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import fc from 'fast-check';

import { decodeLatin1 } from '@/lib/printing/bytes';
import { encodeCpclDocument } from '@/lib/printing/drivers/cpcl';
import { encodeEscPosDocument } from '@/lib/printing/drivers/esc-pos';
import { formatPrintableLines } from '@/lib/printing/layout/wrap-text';

import { parseDocument } from '../../support/printer-bytes';

const COMMAND_FRAGMENTS = [
  '\x1b@',
  '\x1bh',
  '\x10\x04\x04',
  '\x1dV\x00',
  '\r\nPRINT\r\n',
  '! U1 setvar "device.languages" "zpl"',
  '! 0 200 200 210 99',
  '{}{"device.reset":""}',
  '\n',
  '   ',
];
const arbitraryLine = fc
  .array(
    fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.constantFrom(...COMMAND_FRAGMENTS)),
  )
  .map((parts) => parts.join(''));
const arbitraryLines = fc.array(arbitraryLine, { maxLength: 40 });

function trimLines(lines: string[]) {
  return lines.map((line) => line.trimEnd());
}

describe('encodeEscPosDocument', () => {
  test('arbitrary text yields only initialise, font, printable lines and feed', () => {
    fc.assert(
      fc.property(arbitraryLines, (lines) => {
        expect(decodeLatin1(encodeEscPosDocument(lines))).toMatch(
          /^\x1b@\x1bM\x00([ -~]{0,48}\n)*\x1bd\x04$/,
        );
      }),
    );
  });

  test('matches an independent encoder', () => {
    const lines = ['SceneStamp: Job report', '10:17 Fentanyl 50 micrograms IV', '='.repeat(48)];
    const encoder = new ReceiptPrinterEncoder({ language: 'esc-pos', columns: 48, newline: '\n' });
    const reference = lines.reduce((chain, line) => chain.line(line), encoder.initialize());
    // The reference also leaves Kanji mode and selects a code page, which ASCII does not need.
    const expected = decodeLatin1(reference.encode()).replace('\x1c.', '').replace('\x1bt\x00', '');

    expect(decodeLatin1(encodeEscPosDocument(lines))).toBe(`${expected}\x1bd\x04`);
  });
});

describe('encodeCpclDocument', () => {
  test('arbitrary text yields only labels of TEXT commands', () => {
    fc.assert(
      fc.property(arbitraryLines, (lines) => {
        expect(decodeLatin1(encodeCpclDocument(lines))).toMatch(
          /^(! 0 200 200 \d+ 1\r\nJOURNAL\r\n(TEXT 7 0 \d+ \d+ [!-~][ -~]{0,47}\r\n)*PRINT\r\n)+$/,
        );
      }),
    );
  });

  test('encodes a label with indents as x positions', () => {
    expect(decodeLatin1(encodeCpclDocument(['Title', '', '  Indented'])).split('\r\n')).toEqual([
      '! 0 200 200 210 1',
      'JOURNAL',
      'TEXT 7 0 0 0 Title',
      'TEXT 7 0 24 60 Indented',
      'PRINT',
      '',
    ]);
  });

  test('starts a new label after 30 lines', () => {
    const document = decodeLatin1(encodeCpclDocument(Array(31).fill('line')));
    expect(document.match(/^! 0 .*/gm)).toEqual(['! 0 200 200 900 1', '! 0 200 200 150 1']);
  });

  test('never sends a typed settings command in one piece', () => {
    const document = decodeLatin1(encodeCpclDocument(['a ! U1 do "device.reset" {}{"b"}']));
    expect(document).not.toMatch(/! U1|\{\}/);
  });
});

test.each([
  ['escPos', encodeEscPosDocument],
  ['cpcl', encodeCpclDocument],
] as const)('%s prints exactly the printable form of arbitrary text', (language, encode) => {
  fc.assert(
    fc.property(arbitraryLines, (lines) => {
      const expected = [...formatPrintableLines(lines), '', '', '', ''];
      expect(trimLines(parseDocument(language, encode(lines)))).toEqual(trimLines(expected));
    }),
  );
});
