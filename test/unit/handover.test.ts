import { ARREST_EVENTS, MARKER } from '@/lib/domain/catalogue/catalogue';
import type { Job } from '@/lib/domain/job/job';
import { addEntry, createEntry, removeEntry } from '@/lib/domain/job/job-updates';
import { buildHandover } from '@/lib/reports/handover';
import { formatReportText } from '@/lib/reports/report-text';

import {
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildVitals,
  parseTime,
} from '../support/job-builder';
import { addNotes, getSectionLines } from '../support/report-text';

const NOW = parseTime('10:40');

function getLines(job: Job, title: string) {
  return getSectionLines(buildHandover(job, NOW), title);
}

function getText(job: Job) {
  return formatReportText(buildHandover(job, NOW));
}

test('the shared text lists the six sections in ATMIST order', () => {
  const job = addNotes(
    buildJob([
      buildVitals('10:15', { rr: 22, spo2: 95, sbp: 105, dbp: 68, pulse: 115, tempC: 38.5 }),
      buildEvent('fentanyl', '10:17', { dose: '50', unit: 'micrograms', route: 'IV' }),
    ]),
    { age: 'About 40, male', mechanism: 'Motorcycle into car\nHelmet on', signs: 'Pale' },
  );
  expect(getText(job)).toBe(`SceneStamp: ATMIST handover
Sunday 10 January 2027, 10:15
Job running, as at 10:40:00

A - AGE
About 40, male

T - TIME
Not recorded

M - MECHANISM
Motorcycle into car
    Helmet on

I - INJURIES
Not recorded

S - SIGNS
Pale
10:15 RR 22, SpO₂ 95% on air, BP 105/68, pulse 115, 38.5 °C, ACVPU A
    NEWS2: 7 · red (adult score) · Scale 1

T - TREATMENT
10:17 Fentanyl 50 micrograms IV
`);
});

test('a note of only whitespace reads "Not recorded"', () => {
  expect(getLines(addNotes(buildJob(), { age: ' \n' }), 'Age')).toEqual(['Not recorded']);
});

test('a note names its heading where two headings share a section', () => {
  const job = addNotes(buildJob(), { history: 'None' });
  expect(getLines(job, 'Injuries')).toEqual(['History and allergies: None']);
});

test('an unmapped note is omitted', () => {
  expect(getText(addNotes(buildJob(), { debrief: 'Slow kit dump' }))).not.toContain('Slow kit');
});

test('Signs omits a snapshot whose isInHandover is false', () => {
  const job = buildJob([buildVitals('10:10', { isInHandover: false }), buildVitals('10:20')]);
  expect(getLines(job, 'Signs')).toEqual([expect.stringMatching(/^10:20 RR 16/)]);
});

test('Signs names Scale 2', () => {
  const job = buildJob([buildVitals('10:10', { scale2: true })]);
  expect(getLines(job, 'Signs')).toEqual([
    expect.stringContaining('NEWS2: 0 · green (adult score) · Scale 2'),
  ]);
});

test('Treatment is in time order, with no-time entries last', () => {
  const job = buildJob([
    buildEvent('ketamine', null),
    buildEvent('fentanyl', '10:20'),
    buildEvent('iv-access', '10:16', { detail: 'left ACF' }),
  ]);
  expect(getLines(job, 'Treatment')).toEqual([
    '10:16 IV access left ACF',
    '10:20 Fentanyl',
    'No time Ketamine',
  ]);
});

test('Treatment omits markers', () => {
  expect(getLines(buildJob([buildEvent(MARKER, '10:20')]), 'Treatment')).toEqual(['Not recorded']);
});

test('Treatment ends with the arrest figures', () => {
  const job = buildJob([
    buildInitialEvent('arrestTime', null, '10:00'),
    buildInitialEvent('bystanderCpr', 'yes', '10:04'),
    buildEvent(ARREST_EVENTS.rosc, '10:30'),
  ]);
  expect(getLines(job, 'Treatment')).toEqual([
    '10:00 Time of arrest',
    '10:04 Bystander CPR: yes',
    '10:30 ROSC',
    'No-flow 4:00',
    'Low-flow 26:00',
    'Down time 30:00',
  ]);
});

test.each([
  ['witnessed', 'crew', 'Arrest witnessed: by crew'],
  ['bystanderAed', 'no', 'Bystander AED: no'],
  ['bystanderCpr', 'yes', 'No time Bystander CPR: yes'],
] as const)('%s "%s" without a time reads "%s"', (code, answer, expected) => {
  const job = buildJob([buildInitialEvent(code, answer, null)]);
  expect(getLines(job, 'Treatment')?.[0]).toBe(expected);
});

test('a dose logged on both phone and watch is marked as a possible duplicate', () => {
  const watchEntry = createEntry(buildEvent('fentanyl', '10:20:10'), 'watch-entry', NOW);
  const job = addEntry(buildJob([buildEvent('fentanyl', '10:20')]), {
    ...watchEntry,
    source: 'watch',
  });
  expect(getLines(job, 'Treatment')).toEqual(Array(2).fill('10:20 Fentanyl (possible duplicate)'));
});

test('a removed entry and its correction are omitted', () => {
  const job = addEntry(buildJob(), createEntry(buildEvent('fentanyl', '10:20'), 'dose', NOW));
  expect(getText(removeEntry(job, 'dose', 'removed', NOW))).not.toContain('Fentanyl');
});

test('a job that crosses midnight dates each entry', () => {
  const job = buildJob([buildEvent('txa', '2027-01-09T23:58'), buildEvent('fentanyl', '00:03')]);
  expect(getLines(job, 'Treatment')).toEqual(['23:58 (9 Jan) TXA', '00:03 (10 Jan) Fentanyl']);
});

test('the "as at" time has a date if the job started on an earlier day', () => {
  const job = buildJob([buildEvent('txa', '2027-01-09T23:58')]);
  expect(buildHandover(job, NOW).headerLines).toContain('Job running, as at 10:40:00 (10 Jan)');
});

test('a simulation is marked on the first and last lines', () => {
  const lines = getText(buildJob([], { isSimulation: true }))
    .trim()
    .split('\n');
  expect([lines[0], lines.at(-1)]).toEqual(Array(2).fill('SIMULATION - NOT A REAL PATIENT'));
});
