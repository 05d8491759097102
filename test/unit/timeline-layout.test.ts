import fc from 'fast-check';

import type { ChartCanvas } from '@/components/features/timeline/chart-canvas';
import { createRunningJob } from '@/dev/samples/sample-jobs';
import {
  ARREST_EVENTS,
  MARKER,
  OTHER_TYPES,
  RHYTHM_EVENTS,
} from '@/lib/domain/catalogue/catalogue';
import { type EntryContent, PHASES } from '@/lib/domain/job/entry';
import { completeJob } from '@/lib/domain/job/job-updates';

import { createFakeServices } from '../fakes/fake-services';
import { buildEvent, buildJob, buildPhase, buildVitals, parseTime } from '../support/job-builder';
import { buildChart } from '../support/timeline-builder';

const times = fc
  .nat(3600)
  .map((seconds) => new Date(parseTime('10:00').epochMs + seconds * 1000).toISOString());
const userText = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60 });
const doses = fc.integer({ min: 1, max: 5000 }).map(String);
const reading = (min: number, max: number) => fc.option(fc.integer({ min, max }));
const eventTypes = fc.constantFrom(
  'phea-induction',
  'tourniquet-on',
  'tourniquet-off',
  'red-cells',
  ...Object.values(ARREST_EVENTS),
  ...Object.values(RHYTHM_EVENTS),
);

const contents = fc.oneof(
  fc.tuple(fc.constantFrom(...PHASES), times).map(([phase, time]) => buildPhase(phase, time)),
  fc.tuple(eventTypes, times).map(([type, time]) => buildEvent(type, time)),
  fc
    .tuple(times, doses, fc.constantFrom('mg', 'micrograms'))
    .map(([time, dose, unit]) => buildEvent('ketamine', time, { dose, unit })),
  fc.tuple(times, userText).map(([time, label]) => buildEvent(OTHER_TYPES.drug, time, { label })),
  fc.tuple(times, userText).map(([time, detail]) => buildEvent(MARKER, time, { detail })),
  fc
    .tuple(
      times,
      fc.record({
        pulse: reading(0, 300),
        sbp: reading(30, 300),
        spo2: reading(50, 100),
        etco2Kpa: reading(0, 20),
      }),
    )
    .map(([time, vitals]) => buildVitals(time, vitals)),
);

const chartOptions = fc.record({
  width: fc.integer({ min: 330, max: 1100 }),
  fontSize: fc.constantFrom(12, 14, 15.6),
  zoom: fc.constantFrom(1, 2, 8),
});

function checkCharts(checkCanvas: (canvas: ChartCanvas) => void) {
  fc.assert(
    fc.property(
      fc.array(contents, { minLength: 1, maxLength: 120, size: 'max' }),
      chartOptions,
      (jobContents, options) => {
        Object.values(buildChart(buildJob(jobContents), options)).forEach(checkCanvas);
      },
    ),
    { numRuns: 60 },
  );
}

function getBodyTexts(jobContents: EntryContent[]) {
  return buildChart(buildJob(jobContents)).body.labels.map(({ text }) => text);
}

test('no two labels overlap', () => {
  checkCharts(({ labels, lineHeight }) => {
    const overlaps = labels.flatMap((a, index) =>
      labels
        .slice(index + 1)
        .filter((b) => a.left < b.left + b.width && b.left < a.left + a.width)
        .filter((b) => Math.abs(a.top - b.top) < lineHeight)
        .map((b) => [a.text, b.text]),
    );
    expect(overlaps).toEqual([]);
  });
});

test('every label is inside the chart', () => {
  checkCharts(({ labels, width, height, lineHeight }) => {
    const outside = labels.filter(
      (label) =>
        label.left < 0 ||
        label.left + label.width > width ||
        label.top < 0 ||
        label.top + lineHeight > height,
    );
    expect(outside).toEqual([]);
  });
});

test('every dose is labelled or is in a count', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(times, doses), { minLength: 1, maxLength: 100, size: 'max' }),
      (events) => {
        const [title, ...texts] = getBodyTexts(
          events.map(([time, dose]) => buildEvent('ketamine', time, { dose, unit: 'mg' })),
        );
        const counts = texts.map((text) => (text.startsWith('×') ? Number(text.slice(1)) : 1));
        expect([title, counts.reduce((sum, count) => sum + count)]).toEqual([
          'Ketamine, mg',
          events.length,
        ]);
      },
    ),
    { numRuns: 40 },
  );
});

test('SpO₂ and EtCO₂ are written beneath the plot', () => {
  expect(
    getBodyTexts([buildVitals('10:20', { etco2Kpa: 4.5 }), buildPhase('onScene', '10:00')]),
  ).toEqual(expect.arrayContaining(['Pulse', 'BP', 'SpO₂', '98', 'EtCO₂', '4.5']));
});

test('a reading that no set has gets no row', () => {
  expect(getBodyTexts([buildVitals('10:20')])).not.toContain('EtCO₂');
});

test('an unrecordable pressure is written, since it cannot be plotted', () => {
  const vitals = buildVitals('10:20', { sbp: null, dbp: null, unrecordable: ['sbp'] });
  expect(getBodyTexts([vitals])).toContain('Unrec.');
});

test('500 events need at most three times the native views of 50', () => {
  function countViews(eventCount: number) {
    const job = createRunningJob(createFakeServices(), { scenario: 'arrest', eventCount });
    const completedJob = completeJob(job, { outcome: 'handover', endedAt: job.createdAt });
    const canvases = Object.values(buildChart(completedJob));
    return canvases.flatMap(({ boxes, strokes, labels }) => [...boxes, ...strokes, ...labels])
      .length;
  }
  expect(countViews(500)).toBeLessThanOrEqual(3 * countViews(50));
});
