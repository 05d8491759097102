import fc from 'fast-check';

import { DOSE_UNITS } from '@/lib/domain/catalogue/catalogue';
import { layOutReport } from '@/lib/printing/layout/printout';
import {
  findUnprintableCharacters,
  transliterateToAscii,
} from '@/lib/printing/layout/transliterate';
import { formatPrintableLines, wrapText } from '@/lib/printing/layout/wrap-text';
import { buildFullReport } from '@/lib/reports/full-report';
import { buildHandover } from '@/lib/reports/handover/handover';

import { buildEvent, buildJob, buildVitals, parseTime } from '../../support/job-builder';

describe('transliterateToAscii', () => {
  test.each([
    ['50 µg', '50 micrograms'],
    ['50μg/kg', '50 micrograms/kg'],
    ['5 µmol', '5 micromol'],
    ['×3', 'x3'],
    ['—', '-'],
    ['38.5 °C', '38.5 C'],
    ['30° head up', '30 deg head up'],
    ['SpO₂ ≥ 94', 'SpO2 >= 94'],
    ['café, cafe\u0301', 'cafe, cafe'],
    ['1½', '1 1/2'],
    ['½ tablet', '1/2 tablet'],
    ['0·5 mg', '0.5 mg'],
    ['7 · red', '7 - red'],
    ['4 × 10⁹', '4 x 10^9'],
    ['1.8 m²', '1.8 m2'],
    ['L ≠ R', 'L =/= R'],
    ['patient’s “wife”', 'patient\'s "wife"'],
    ['a\tb\x1bc', 'a b c'],
    ['L ✓ R ✗', 'L (tick) R (cross)'],
    ['L ✔️ R ❌', 'L (tick) R (cross)'],
    ['GCS 14→9, BP ↓', 'GCS 14(to)9, BP (down)'],
    ['·5 mg', '* 5 mg'],
    ['morphine •5 mg', 'morphine * 5 mg'],
    ['пенициллин', 'penitsillin'],
    ['β-blocker', 'beta-blocker'],
    ['αλλεργία', 'allergia'],
    ['Łódź, straße', 'Lodz, strasse'],
    ['50㎍, 5㎎', '50 micrograms, 5mg'],
    ['٥ mg', '5 mg'],
    ['🚑', ':ambulance:'],
    ['1①', '1?'],
  ])('%j becomes %j', (text, expected) => {
    expect(transliterateToAscii(text)).toBe(expected);
  });

  test('no visible character vanishes', () => {
    const arbitraryCharacter = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
    fc.assert(
      fc.property(arbitraryCharacter, (character) => {
        fc.pre(!/[\s\p{Cc}\p{Cf}\ufe0e\ufe0f]/u.test(character));
        expect(transliterateToAscii(character).trim()).not.toBe('');
      }),
      { numRuns: 2000 },
    );
  });
});

test('findUnprintableCharacters lists each character that would print as ?, once', () => {
  expect(findUnprintableCharacters('① ✓ пенициллин? ∞ ①')).toEqual(['①', '∞']);
});

describe('wrapText', () => {
  test('keeps every character, in order, within 48 columns', () => {
    fc.assert(
      fc.property(fc.string({ size: 'large' }), fc.nat(9), (text, indent) => {
        const lines = wrapText(text, indent);
        expect(lines.filter((line) => line.length > 48)).toEqual([]);
        expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      }),
    );
  });

  test.each([...DOSE_UNITS.map((unit) => `12.5 ${unit}`), '1 1/2 tablets', '2 puffs'])(
    'never splits %s, wherever it falls on the line',
    (dose) => {
      for (let length = 1; length <= 100; length += 1) {
        const lines = wrapText(`${'Drug '.repeat(20).slice(0, length)} ${dose} IV`, 6);
        expect(lines).toContainEqual(expect.stringContaining(dose));
      }
    },
  );

  test('keeps the components of a GCS on one line', () => {
    expect(wrapText(`${'x'.repeat(33)} GCS 2T (E1 VT M1)`).at(-1)).toContain('(E1 VT M1)');
  });

  test('indents the lines after a typed line break', () => {
    expect(wrapText('Head\r\nChest\nPelvis', 2)).toEqual(['Head', '  Chest', '  Pelvis']);
  });
});

describe('layOutReport', () => {
  const now = parseTime('10:30');
  const contents = [
    buildVitals('10:15'),
    buildEvent('fentanyl', '10:17', {
      dose: '50',
      unit: 'micrograms',
      route: 'IV',
      detail: 'before the splint was applied',
    }),
  ];

  test('lays out a handover with times in a column', () => {
    expect(layOutReport(buildHandover(buildJob(contents), now)).slice(-14)).toEqual([
      '',
      'S - SIGNS',
      '------------------------------------------------',
      '10:15 RR 16, SpO2 98% on air, BP 120/80,',
      '      pulse 70, 37.0 C, ACVPU A',
      '      NEWS2: 0 - green (adult score) - Scale 1',
      '',
      'T - TREATMENT',
      '------------------------------------------------',
      'Fentanyl 50 micrograms IV (before the splint was',
      '  applied), 10:17',
      '',
      '================================================',
      '                 End of report',
    ]);
  });

  test.each([buildHandover, buildFullReport])('%p marks a simulation at both ends', (build) => {
    const lines = layOutReport(build(buildJob(contents, { isSimulation: true }), now));
    expect([lines[0], lines.at(-2)]).toEqual(Array(2).fill(expect.stringContaining('SIMULATION')));
  });

  test('does not mark a real job as a simulation', () => {
    expect(layOutReport(buildFullReport(buildJob(contents), now)).join()).not.toMatch(/SIMULATION/);
  });

  test("prints the app's own wording with no substitute characters", () => {
    expect(layOutReport(buildFullReport(buildJob(contents), now)).join()).not.toContain('?');
  });

  test('returns lines that the encoders leave unchanged', () => {
    const lines = layOutReport(buildFullReport(buildJob(contents), now));
    expect(formatPrintableLines(lines)).toEqual(lines);
  });
});
