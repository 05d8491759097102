import fc from 'fast-check';

import { ARREST_EVENTS, MARKER, OTHER_TYPES } from '@/lib/domain/catalogue/catalogue';
import { DEFAULT_DRUGS, DEFAULT_INTERVENTIONS } from '@/lib/domain/catalogue/default-catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import { ATMIST_SECTIONS } from '@/lib/domain/job/note-entry';
import { buildFullReport } from '@/lib/reports/full-report';
import { buildHandover } from '@/lib/reports/handover/handover';
import { formatReportText } from '@/lib/reports/report-text';

import { buildEvent, buildJob, parseTime } from '../support/job-builder';
import { getSectionLines } from '../support/report-text';

const NOW = parseTime('11:00');
const TREATMENT_TYPES = [
  ...DEFAULT_DRUGS,
  ...DEFAULT_INTERVENTIONS.filter(({ code }) => !code.startsWith('tourniquet')),
  ...Object.values(ARREST_EVENTS),
];

const timeArbitrary = fc.option(fc.integer({ min: 10, max: 59 }).map((minute) => `10:${minute}`));
const wordArbitrary = fc.uuid();

function getTreatmentLines(contents: EntryContent[]) {
  return getSectionLines(buildHandover(buildJob(contents), NOW), 'Treatment') ?? [];
}

/** Sums in thousandths, so that the expected total does not depend on the app's arithmetic. */
function sumAmounts(text: string, unitAndRoute: string) {
  const amounts = text.matchAll(new RegExp(`([\\d.]+) ${unitAndRoute}`, 'g'));
  return [...amounts].reduce((sum, [, amount]) => sum + Math.round(Number(amount) * 1000), 0);
}

test('a note is in the handover if and only if its heading is mapped', () => {
  const noteArbitrary = fc.record({
    headingId: fc.constantFrom('age', 'injuries', 'history', 'custom'),
    title: wordArbitrary,
    atmistSection: fc.option(fc.constantFrom(...ATMIST_SECTIONS)),
    isRequired: fc.constant(false),
    text: wordArbitrary,
  });
  fc.assert(
    fc.property(fc.uniqueArray(noteArbitrary, { selector: ({ text }) => text }), (notes) => {
      const text = formatReportText(buildHandover(buildJob([], { notes }), NOW));
      expect(notes.filter((note) => text.includes(`${note.title}: ${note.text}`))).toEqual(
        notes.filter(({ atmistSection }) => atmistSection),
      );
    }),
  );
});

test('every label and detail that was typed is in Treatment', () => {
  const typeArbitrary = fc.constantFrom(MARKER, 'tourniquet-on', 'tourniquet-off', 'txa', 'splint');
  fc.assert(
    fc.property(fc.array(fc.tuple(typeArbitrary, timeArbitrary, wordArbitrary)), (events) => {
      const lines = getTreatmentLines(
        events.map(([type, time, detail]) => buildEvent(type, time, { detail })),
      );
      const spokenText = lines.map((line) => line.split('\n')[0]).join();
      for (const [, , detail] of events) expect(spokenText).toContain(detail);
    }),
  );
});

test('every treatment has one line, which counts all of its entries', () => {
  const typeArbitrary = fc.oneof(
    fc.constantFrom(...TREATMENT_TYPES),
    fc.constantFrom(...TREATMENT_TYPES.slice(0, 2)),
    fc.constantFrom('Alpha', 'Beta').map((label) => ({ ...OTHER_TYPES.drug, label })),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(typeArbitrary, timeArbitrary), { size: 'medium' }), (events) => {
      const job = buildJob(events.map(([type, time]) => buildEvent(type, time)));
      const lines = buildHandover(job, NOW).sections[5].lines;
      for (const [{ label }] of events) {
        const counts = lines
          .filter(({ text }) => text === label)
          .map(({ figure = '×1' }) => Number(figure.slice(1)));
        expect(counts).toEqual([events.filter(([type]) => type.label === label).length]);
      }
    }),
  );
});

test("each total equals the exact sum of the full report's doses", () => {
  const labels = { ketamine: 'Ketamine', txa: 'TXA' };
  const doseArbitrary = fc.record({
    code: fc.constantFrom('ketamine', 'txa'),
    time: timeArbitrary,
    dose: fc.option(fc.integer({ min: 1, max: 2_000_000 }).map((value) => String(value / 1000))),
    unit: fc.constantFrom('mg', 'g'),
    route: fc.constantFrom('IV', 'IM'),
  });
  fc.assert(
    fc.property(fc.array(doseArbitrary, { size: 'medium' }), (doses) => {
      const job = buildJob(doses.map(({ code, time, ...dose }) => buildEvent(code, time, dose)));
      const report = buildFullReport(job, NOW);
      const spokenLines = getSectionLines(buildHandover(job, NOW), 'Treatment')?.map(
        (line) => line.split('\n')[0],
      );
      for (const label of Object.values(labels)) {
        const [eventText, ...totalTexts] = [
          getSectionLines(report, 'Events'),
          getSectionLines(report, 'Drug totals'),
          spokenLines,
        ].map((lines = []) => lines.filter((line) => line.includes(label)).join());
        for (const unitAndRoute of ['mg IV', 'mg IM', 'g IV', 'g IM']) {
          const expected = sumAmounts(eventText, unitAndRoute);
          expect(totalTexts.map((text) => sumAmounts(text, unitAndRoute))).toEqual([
            expected,
            expected,
          ]);
        }
      }
    }),
  );
});
