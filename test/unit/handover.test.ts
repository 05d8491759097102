import type { Job } from '@/lib/domain/job/job';
import type { NoteEntry } from '@/lib/domain/job/note-entry';
import { buildHandover } from '@/lib/reports/handover/handover';
import { formatReportText, formatShareTitle } from '@/lib/reports/report-text';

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

const NOW = parseTime('10:40');

function getLines(job: Job, title: string) {
  return getSectionLines(buildHandover(job, NOW), title);
}

function getText(job: Job) {
  return formatReportText(buildHandover(job, NOW));
}

test('the shared text lists the six sections in ATMIST order', () => {
  const contents = [
    buildVitals('10:15', { rr: 22, spo2: 95, sbp: 105, dbp: 68, pulse: 115, tempC: 38.5 }),
    buildEvent('fentanyl', '10:17', { dose: '50', unit: 'micrograms', route: 'IV' }),
  ];
  const job = addNotes(buildJob(contents, { callSign: 'Helimed 99', eta: parseTime('10:55') }), {
    age: 'About 40, male',
    mechanism: 'Motorcycle into car\nHelmet on',
    signs: 'Pale',
  });
  expect(getText(job)).toBe(`SceneStamp: ATMIST handover
Sunday 10 January 2027, 10:15
Job running, as at 10:40:00
Call sign: Helimed 99
ETA 10:55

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
10:15 RR 22, SpO₂ 95% on air, BP 105/68, pulse 115, 38.5 °C, ACVPU A
    NEWS2: 7 · red (adult score) · Scale 1
Pale

T - TREATMENT
Fentanyl 50 micrograms IV, 10:17
`);
});

describe('header', () => {
  test('drops the ETA at hospital arrival', () => {
    const job = buildJob([buildPhase('hospitalArrival', '10:35')], { eta: parseTime('10:30') });
    expect(getText(job)).not.toContain('ETA');
  });

  test('dates the "as at" time if the job started on an earlier day', () => {
    const job = buildJob([buildEvent('txa', '2027-01-09T23:58')]);
    expect(buildHandover(job, NOW).headerLines).toContain('Job running, as at 10:40:00 (10 Jan)');
  });

  test('marks a simulation on the first and last lines', () => {
    const lines = getText(buildJob([], { isSimulation: true }))
      .trim()
      .split('\n');
    expect([lines[0], lines.at(-1)]).toEqual(Array(2).fill('SIMULATION - NOT A REAL PATIENT'));
  });

  test('marks a simulation in the title of the shared text', () => {
    const handover = buildHandover(buildJob([], { isSimulation: true }), NOW);
    expect(formatShareTitle(handover)).toBe('SIMULATION: ATMIST handover');
  });
});

describe('notes', () => {
  test('only whitespace reads "Not recorded"', () => {
    expect(getLines(addNotes(buildJob(), { age: ' \n' }), 'Age')).toEqual(['Not recorded']);
  });

  test('keep their titles where two headings share a section', () => {
    const job = addNotes(buildJob(), { history: 'None' });
    expect(getLines(job, 'Injuries')).toEqual(['History and allergies: None']);
  });

  test.each([
    ['history', 'Allergies', 'Allergies: None'],
    ['history', 'History and allergies', 'History and allergies: None'],
    ['injuries', 'Burns', 'Burns: None'],
    ['signs', 'Signs', 'Signs: None'],
    ['injuries', 'Injuries and findings', 'None'],
  ])('heading %s titled "%s", alone in Injuries, reads "%s"', (headingId, title, expected) => {
    const note: NoteEntry = {
      headingId,
      title,
      atmistSection: 'I',
      isRequired: false,
      text: 'None',
    };
    expect(getLines(buildJob([], { notes: [note] }), 'Injuries')).toEqual([expected]);
  });

  test('an unmapped note is omitted', () => {
    expect(getText(addNotes(buildJob(), { debrief: 'Slow kit dump' }))).not.toContain('Slow kit');
  });
});

describe('Time', () => {
  const callStamps = [buildPhase('incident', '09:26'), buildPhase('emergencyCall', '09:30')];

  test('gives the time since the incident and the 999 call', () => {
    expect(getLines(buildJob(callStamps), 'Time')).toEqual([
      'Incident 09:26 (1 h 14 min ago)',
      '999 call 09:30 (1 h 10 min ago)',
    ]);
  });

  test('counts to the end of a completed job', () => {
    expect(getLines(buildCompletedJob(callStamps, '10:00'), 'Time')?.[0]).toBe(
      'Incident 09:26 (34 min before job end)',
    );
  });

  test('gives an arrest with its witness and bystander aid', () => {
    const job = buildJob([
      buildInitialEvent('arrestTime', null, '10:00'),
      buildInitialEvent('witnessed', 'bystander', null),
      buildInitialEvent('bystanderCpr', 'yes', '10:04'),
      buildInitialEvent('bystanderAed', 'no', null),
    ]);
    expect(getLines(job, 'Time')).toEqual([
      'Arrest 10:00 (40 min ago)',
      'Witnessed by bystander',
      'Bystander CPR 10:04 · No bystander AED',
    ]);
  });

  test('says when bystander CPR has no time', () => {
    const job = buildJob([buildInitialEvent('bystanderCpr', 'yes', null)]);
    expect(getLines(job, 'Time')).toEqual(['Bystander CPR (time unknown)']);
  });
});

describe('Signs', () => {
  const getTimes = (lines?: string[]) => lines?.map((line) => line.slice(0, 5));
  const seriesJob = buildJob(['10:10', '10:15', '10:20', '10:25'].map((time) => buildVitals(time)));

  test('gives the first and latest sets', () => {
    expect(getTimes(getLines(seriesJob, 'Signs'))).toEqual(['10:10', '10:25']);
  });

  test('leaves the other sets until after Treatment', () => {
    const { title, lines } = buildHandover(seriesJob, NOW).sections.at(-1)!;
    expect([title, ...lines.map(({ label }) => label)]).toEqual([
      'Other observations',
      '10:15',
      '10:20',
    ]);
  });

  test('omits a set whose isInHandover is false', () => {
    const job = buildJob([buildVitals('10:10', { isInHandover: false }), buildVitals('10:20')]);
    expect(getTimes(getLines(job, 'Signs'))).toEqual(['10:20']);
  });

  test('gives the last value and time of a reading that the latest set lacks', () => {
    const job = buildJob([
      buildVitals('10:10', { glucoseMmolL: 3.1 }),
      buildVitals('10:15', { glucoseMmolL: 6.2 }),
      buildVitals('10:20'),
    ]);
    expect(getLines(job, 'Signs')?.at(-1)).toBe('glucose 6.2 mmol/L, last 10:15');
  });

  test('does not carry an earlier value over an unrecordable one', () => {
    const job = buildJob([
      buildVitals('10:10'),
      buildVitals('10:20', { spo2: null, unrecordable: ['spo2'] }),
    ]);
    expect(getLines(job, 'Signs')?.at(-1)).toContain('SpO₂ unrecordable');
  });

  test('names Scale 2', () => {
    const job = buildJob([buildVitals('10:10', { scale2: true })]);
    expect(getLines(job, 'Signs')).toEqual([expect.stringContaining('Scale 2')]);
  });

  test('has no score or band for a patient who is under 16 or pregnant', () => {
    const job = buildJob([buildVitals('10:10', { pulse: 140 })], { isUnder16OrPregnant: true });
    expect(JSON.stringify(buildHandover(job, NOW))).not.toMatch(/NEWS2: |amber|3 points/);
  });
});
