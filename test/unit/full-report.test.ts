import { ARREST_EVENTS, MARKER } from '@/lib/domain/catalogue/catalogue';
import type { Job } from '@/lib/domain/job/job';
import { addEntry, createEntry, editEntry } from '@/lib/domain/job/job-updates';
import { buildFullReport } from '@/lib/reports/full-report';

import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildPhase,
  buildVitals,
  parseTime,
} from '../support/job-builder';
import { addNotes, getSectionLines } from '../support/report-text';

const NOW = parseTime('11:00');
const RE_ARREST_JOB = buildJob([
  buildInitialEvent('arrestTime', null, '10:00'),
  buildEvent(ARREST_EVENTS.cprStart, '10:09'),
  buildEvent(ARREST_EVENTS.rosc, '10:20'),
  buildEvent(ARREST_EVENTS.reArrest, '10:24'),
  buildEvent(ARREST_EVENTS.tor, '10:50'),
]);

function getLines(job: Job, title: string) {
  return getSectionLines(buildFullReport(job, NOW), title);
}

function buildCorrectedJob(correctionTime: string) {
  const job = addEntry(buildJob(), createEntry(buildEvent('txa', '10:20'), 'dose', NOW));
  return editEntry(job, 'dose', buildEvent('txa', '10:18'), parseTime(correctionTime));
}

test('an empty job has only the sections that always apply', () => {
  const titles = buildFullReport(buildJob(), NOW).sections.map(({ title }) => title);
  expect(titles).toEqual(['Timings', 'Durations', 'Events', 'ATMIST']);
});

test('the header of a completed job gives its outcome and whether the patient was reached', () => {
  const job = buildCompletedJob([buildPhase('activation', '10:00')], '10:06', 'standDown');
  expect(buildFullReport(job, NOW).headerLines).toEqual([
    'Sunday 10 January 2027, 10:00',
    'Stand down · Patient not reached',
    `Job ID ${job.id}`,
  ]);
});

test('Timings lists every phase, and the job end', () => {
  const phases = [buildPhase('activation', '10:00'), buildPhase('onScene', '10:12')];
  expect(getLines(buildCompletedJob(phases, '10:30'), 'Timings')).toEqual([
    'Activation: 10:00:00',
    'Mobile: —',
    'On scene: 10:12:00',
    'At patient: —',
    'Leaving scene: —',
    'Hospital arrival: —',
    'Job ended: 10:30:00',
  ]);
});

test('the times and drug totals come before the full list', () => {
  const job = buildJob([buildEvent('txa', '10:20'), buildVitals('10:25')]);
  expect(buildFullReport(job, NOW).sections.map(({ title }) => title)).toEqual([
    'Timings',
    'Durations',
    'Drug totals',
    'Events',
    'Vitals',
    'ATMIST',
    'Definitions',
  ]);
});

test('the header gives the reason for not conveying, the call sign and the reference', () => {
  const job = buildCompletedJob([], '10:30', 'notConveyed', { callSign: 'M1', reference: 'Red' });
  expect(buildFullReport({ ...job, notConveyedReason: 'refused' }, NOW).headerLines).toEqual(
    expect.arrayContaining([
      'Not conveyed (refused) · Patient not reached',
      'Call sign: M1',
      'Reference: Red',
    ]),
  );
});

test('Timings begins with the incident and the 999 call, if they are recorded', () => {
  const job = buildJob([buildPhase('incident', '09:50'), buildPhase('emergencyCall', '09:52')]);
  expect(getLines(job, 'Timings')?.slice(0, 3)).toEqual([
    'Incident: 09:50:00',
    '999 call: 09:52:00',
    'Activation: —',
  ]);
});

test('Timings gives the time at which life extinct was recognised', () => {
  const job = {
    ...buildCompletedJob([], '10:30', 'lifeExtinct'),
    lifeExtinctAt: parseTime('10:20'),
  };
  expect(getLines(job, 'Timings')).toContain('Life extinct recognised: 10:20:00');
});

test('Timings says when and by how much the clock went back', () => {
  const change = {
    from: parseTime('10:30'),
    to: parseTime('10:20'),
    precedingEntryIds: [],
    correctionCount: 0,
    confirmedAt: null,
  };
  expect(getLines(buildJob([], { clockChanges: [change] }), 'Timings')).toContain(
    'The clock went back 10:00, from 10:30:00 to 10:20:00.',
  );
});

test('Durations tells the time since the 999 call from the time since activation', () => {
  const job = buildJob([buildPhase('emergencyCall', '09:50'), buildPhase('activation', '10:00')]);
  expect(getLines(job, 'Durations')?.slice(0, 2)).toEqual([
    'Since 999 call: 1:10:00 (running)',
    'Since activation: 1:00:00 (running)',
  ]);
});

test('Durations says that a tourniquet with no off is still on', () => {
  const job = buildCompletedJob([buildEvent('tourniquet-on', '10:00')], '10:30');
  expect(getLines(job, 'Durations')).toContain('Tourniquet time: — (still on)');
});

test('Durations says which are running and what the others need', () => {
  expect(getLines(buildJob([buildPhase('activation', '10:00')]), 'Durations')).toEqual([
    'Time since call: 1:00:00 (running)',
    'Scene time: — (needs on scene)',
    'Patient contact: — (needs at patient)',
    'Total job time: — (needs job end)',
  ]);
});

test('Events numbers doses in time order, with no-time doses last', () => {
  const job = buildJob([null, '10:20', '10:10'].map((time) => buildEvent('fentanyl', time)));
  expect(getLines(job, 'Events')).toEqual([
    '10:10:00 Fentanyl, dose 1',
    '10:20:00 Fentanyl, dose 2',
    'No time Fentanyl, dose 3',
  ]);
});

test('Events gives no time label to an answer that cannot have a time', () => {
  const job = buildJob([buildInitialEvent('bystanderAed', 'no', null)]);
  expect(getLines(job, 'Events')).toEqual(['Bystander AED: no']);
});

test('Cardiac arrest adds the total time in arrest after a re-arrest', () => {
  expect(getLines(RE_ARREST_JOB, 'Cardiac arrest')).toEqual([
    'No-flow: 9:00',
    'Low-flow: 37:00',
    'Down time: 20:00 (to first ROSC)',
    'Total time in arrest: 46:00',
  ]);
});

test('Definitions defines each arrest figure that is printed', () => {
  const labels = getLines(RE_ARREST_JOB, 'Definitions')?.map((line) => line.split(':')[0]);
  expect(labels).toEqual(['No-flow', 'Low-flow', 'Down time', 'Total time in arrest']);
});

test('the definition of low-flow names every event that opens a CPR period', () => {
  expect(getLines(RE_ARREST_JOB, 'Definitions')).toContainEqual(
    expect.stringContaining('from bystander CPR, CPR start, mechanical CPR on or re-arrest'),
  );
});

test('Definitions gives the limits of NEWS2 if the job has vitals', () => {
  expect(getLines(buildJob([buildVitals('10:15')]), 'Definitions')).toEqual([
    expect.stringContaining('NEWS2 is not for under-16s or pregnancy.'),
  ]);
});

test('Vitals includes a snapshot whose isInHandover is false', () => {
  expect(getLines(buildJob([buildVitals('10:15', { isInHandover: false })]), 'Vitals')).toEqual([
    '10:15:00 RR 16, SpO₂ 98% on air, BP 120/80, pulse 70, 37.0 °C, ACVPU A\nNEWS2: 0 · green (adult score) · Scale 1',
  ]);
});

test('ATMIST has the mapped notes, and refers to the vitals and events', () => {
  const job = buildJob([buildVitals('10:15'), buildEvent('txa', '10:20')]);
  expect(getLines(addNotes(job, { age: 'About 40', signs: 'Pale' }), 'ATMIST')).toEqual([
    'Age: About 40',
    'Time: Not recorded',
    'Mechanism: Not recorded',
    'Injuries: Not recorded',
    'Signs: Pale\nSee Vitals',
    'Treatment: See Events',
  ]);
});

test.each([
  ['the incident', buildPhase('incident', '09:20'), 'Time: See Timings'],
  ['the 999 call', buildPhase('emergencyCall', '09:30'), 'Time: See Timings'],
  ['the time of arrest', buildInitialEvent('arrestTime', null, '09:25'), 'Time: See Events'],
])('ATMIST refers to %s', (_name, content, expected) => {
  expect(getLines(buildJob([content]), 'ATMIST')).toContain(expected);
});

test('ATMIST does not count an unlabelled marker as treatment', () => {
  const job = buildJob([buildEvent(MARKER, '10:20')]);
  expect(getLines(job, 'ATMIST')).toContain('Treatment: Not recorded');
});

test('an unmapped note is listed under Other notes', () => {
  const job = addNotes(buildJob(), { debrief: 'Slow kit dump' });
  expect(getLines(job, 'Other notes')).toEqual(['Debrief: Slow kit dump']);
});

test('Corrections gives the time of the correction, the old value and the new value', () => {
  expect(getLines(buildCorrectedJob('10:45'), 'Corrections')).toEqual([
    '10:45:00 (10 Jan) Edited\nWas: TXA, 10:20:00 (10 Jan)\nNow: TXA, 10:18:00 (10 Jan)',
  ]);
});

test('a correction made after a clock change shows its UTC offset', () => {
  expect(getLines(buildCorrectedJob('2027-04-01T09:00'), 'Corrections')).toEqual([
    expect.stringMatching(/^09:00:00 \(1 Apr UTC\+01:00\)/),
  ]);
});
