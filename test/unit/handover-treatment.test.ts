import { ARREST_EVENTS, MARKER, RHYTHM_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EventDetails } from '@/lib/domain/catalogue/event-details';
import type { EntryContent } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { addEntry, createEntry, removeEntry } from '@/lib/domain/job/job-updates';
import { buildHandover } from '@/lib/reports/handover/handover';
import { formatReportText } from '@/lib/reports/report-text';

import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildJob,
  parseTime,
} from '../support/job-builder';
import { getSectionLines } from '../support/report-text';

const NOW = parseTime('10:40');

function getTreatmentLines(job: Job) {
  return getSectionLines(buildHandover(job, NOW), 'Treatment');
}

function getTreatment(...contents: EntryContent[]) {
  return getTreatmentLines(buildJob(contents));
}

function buildDose(time: string | null, dose: string | null, details: Partial<EventDetails> = {}) {
  return buildEvent('ketamine', time, { dose, unit: 'mg', route: 'IV', ...details });
}

test('is in order of first time, with no-time entries last', () => {
  expect(
    getTreatment(
      buildEvent('ketamine', null),
      buildEvent('fentanyl', '10:20'),
      buildEvent('iv-access', '10:16', { detail: 'left ACF' }),
    ),
  ).toEqual(['IV access (left ACF), 10:16', 'Fentanyl ×1, 10:20', 'Ketamine ×1, No time']);
});

test("gives a drug's total, count and last time, and then each dose", () => {
  expect(
    getTreatment(buildDose('10:11', '80'), buildDose('10:22', '20'), buildDose('10:29', '20')),
  ).toEqual([
    'Ketamine 120 mg IV (3 doses), last 10:29\n10:11 80 mg IV\n10:22 20 mg IV\n10:29 20 mg IV',
  ]);
});

test.each([
  [[buildDose('10:11', '80'), buildDose('10:22', null)], 'at least 80 mg IV (2 doses)'],
  [[buildDose('10:11', null), buildDose('10:22', null)], '×2 (IV)'],
  [[buildDose('10:11', '8'), buildDose('10:22', '2', { route: 'IM' })], '8 mg IV + 2 mg IM'],
  [[buildDose('10:11', '8'), buildDose(null, '2')], '(2 doses, 1 with no time), last 10:11'],
  [
    [buildDose('10:11', '5', { unit: 'mL/h' }), buildDose('10:22', '8', { unit: 'mL/h' })],
    'latest 8 mL/h IV (2 entries)',
  ],
])('sums up doses %#', (doses, expected) => {
  expect(getTreatment(...doses)).toEqual([expect.stringContaining(expected)]);
});

test('keeps apart two drugs that were logged under one code', () => {
  const doses = [buildDose('10:11', '5'), buildDose('10:22', '5', { label: 'Esketamine' })];
  expect(getTreatment(...doses)).toEqual(['Ketamine 5 mg IV, 10:11', 'Esketamine 5 mg IV, 10:22']);
});

test('gives a labelled marker by its label', () => {
  expect(getTreatment(buildEvent(MARKER, '10:20', { detail: 'Tourniquet left thigh' }))).toEqual([
    'Tourniquet left thigh, 10:20',
  ]);
});

test('omits an unlabelled marker', () => {
  expect(getTreatment(buildEvent(MARKER, '10:20'))).toEqual(['Not recorded']);
});

test.each([
  [[['on', '10:00']], 'Tourniquet on for 40 min, 10:00'],
  [[['on', null]], 'Tourniquet still on, No time'],
  [[['off', '10:10']], 'Tourniquet off, 10:10'],
  [
    [
      ['on', '10:00'],
      ['off', '10:10'],
    ],
    'Tourniquet off after 10 min, last 10:10\n10:00 Tourniquet on\n10:10 Tourniquet off',
  ],
])('gives tourniquet %j as %j', (steps, expected) => {
  const events = steps.map(([state, time]) => buildEvent(`tourniquet-${state}`, time));
  expect(getTreatment(...events)).toEqual([expected]);
});

test('gives an arrest as its rhythm, shocks, ROSC and figures', () => {
  const lines = getTreatment(
    buildInitialEvent('arrestTime', null, '10:00'),
    buildInitialEvent('bystanderCpr', 'yes', '10:04'),
    buildEvent(RHYTHM_EVENTS.vf, '10:10'),
    buildEvent(ARREST_EVENTS.shock, '10:11', { dose: '150', unit: 'J' }),
    buildEvent(ARREST_EVENTS.shock, '10:13', { dose: '200', unit: 'J' }),
    buildEvent(RHYTHM_EVENTS.sinus, '10:29'),
    buildEvent(ARREST_EVENTS.rosc, '10:30'),
  );
  expect(lines?.map((line) => line.split('\n')[0])).toEqual([
    'First rhythm VF (latest sinus), last 10:29',
    'Shock ×2 (150 J, 200 J), last 10:13',
    'ROSC, 10:30',
    'No-flow 4:00',
    'Low-flow 26:00',
    'Down time 30:00',
  ]);
});

test('omits an arrest figure that lacks an input', () => {
  expect(getTreatment(buildEvent(ARREST_EVENTS.cprStart, '10:10'))).toEqual([
    'CPR start, 10:10',
    'Low-flow 30:00 (running)',
  ]);
});

test('ends with the time at which life extinct was recognised', () => {
  const job = buildCompletedJob([], '10:30', 'lifeExtinct');
  expect(getTreatmentLines({ ...job, lifeExtinctAt: parseTime('10:20') })).toEqual([
    'Life extinct recognised, 10:20',
  ]);
});

test('marks a dose logged on both phone and watch as a possible duplicate', () => {
  const watchEntry = createEntry(buildDose('10:20:10', '20'), 'watch-entry', NOW);
  const job = addEntry(buildJob([buildDose('10:20', '20')]), { ...watchEntry, source: 'watch' });
  expect(getTreatmentLines(job)?.[0]).toContain('40 mg IV (2 doses, possible duplicate)');
});

test('omits a removed entry and its correction', () => {
  const job = addEntry(buildJob(), createEntry(buildEvent('fentanyl', '10:20'), 'dose', NOW));
  expect(
    formatReportText(buildHandover(removeEntry(job, 'dose', 'removed', NOW), NOW)),
  ).not.toContain('Fentanyl');
});

test('dates each time in a job that crosses midnight', () => {
  expect(
    getTreatment(buildEvent('splint', '2027-01-09T23:58'), buildEvent('iv-access', '00:03')),
  ).toEqual(['Splint, 23:58 (9 Jan)', 'IV access, 00:03 (10 Jan)']);
});
