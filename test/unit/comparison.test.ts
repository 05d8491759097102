import { ARREST_EVENTS, RHYTHM_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import { buildComparison, findDefaultOrigin } from '@/lib/reports/comparison';
import { formatComparisonText, formatMissingOrigins } from '@/lib/reports/comparison-text';

import { buildCompletedJob, buildEvent, buildPhase } from '../support/job-builder';

function buildTeamJob(reference: string | null, contents: EntryContent[], isSimulation = true) {
  return buildCompletedJob(contents, '13:00', 'handover', { reference, isSimulation });
}

const TEAM_A = buildTeamJob('Team A', [
  buildPhase('onScene', '09:58'),
  buildPhase('atPatient', '10:00'),
  buildEvent(RHYTHM_EVENTS.vf, '10:00:48'),
  buildEvent(ARREST_EVENTS.shock, '10:01:02'),
  buildEvent(ARREST_EVENTS.shock, '10:03:02'),
  buildEvent('io-access', '10:03:10'),
]);
const TEAM_B = buildTeamJob('Team B', [
  buildPhase('atPatient', '11:00'),
  buildEvent(RHYTHM_EVENTS.pvt, '11:01:40'),
  buildEvent(ARREST_EVENTS.shock, '11:02:14'),
  buildEvent('iv-access', null),
]);

test.each([
  ['the first of a repeated event', 'Shock', ['1:02', '2:14']],
  ['the first rhythm of any kind', 'Rhythm', ['0:48', '1:40']],
  ['a dash for an absent event', 'IO access', ['3:10', '—']],
  ['an event with no time', 'IV access', ['—', 'No time']],
  ['a minus sign before the origin', 'On scene', ['−2:00', '—']],
  ['the number of shocks', 'Shocks', ['×2', '×1']],
])('a row shows %s', (_name, label, cells) => {
  expect(buildComparison([TEAM_A, TEAM_B], 'atPatient').rows).toContainEqual({ label, cells });
});

test('a timed event is only a bound if another of its name has no time', () => {
  const job = buildTeamJob('Team C', [
    buildPhase('atPatient', '12:00'),
    buildEvent('io-access', null),
    buildEvent('io-access', '12:09'),
  ]);
  expect(buildComparison([TEAM_A, job], 'atPatient').rows).toContainEqual({
    label: 'IO access',
    cells: ['3:10', 'by 9:00'],
  });
});

test('the columns are in order of start, whatever the order of selection', () => {
  const { columns } = buildComparison([TEAM_B, TEAM_A], 'atPatient');
  expect(columns.map(({ heading }) => heading)).toEqual(['Team A', 'Team B']);
});

test.each([
  [null, '10 Jan 12:00'],
  ['Team A', 'Team A, 10 Jan 12:00'],
])('the reference %s, beside Team A, is headed "%s"', (reference, expected) => {
  const job = buildTeamJob(reference, [buildPhase('atPatient', '12:00')]);
  expect(buildComparison([TEAM_A, job], 'atPatient').columns[1].heading).toBe(expected);
});

test('a job that lacks the origin is named', () => {
  expect(formatMissingOrigins(buildComparison([TEAM_A, TEAM_B], 'onScene'))).toBe(
    'On scene has no time in Team B',
  );
});

test('the default origin is the one that the most jobs have', () => {
  expect(findDefaultOrigin([TEAM_A, TEAM_B])).toBe('atPatient');
});

test('the text marks a simulation that is compared with a real job', () => {
  const comparison = buildComparison([TEAM_A, { ...TEAM_B, isSimulation: false }], 'atPatient');
  expect(formatComparisonText(comparison)).toContain('Team A (simulation) | Team B\n');
});

test('the rows are in time order, with those before the origin last', () => {
  const labels = buildComparison([TEAM_A, TEAM_B], 'atPatient').rows.map(({ label }) => label);
  expect(labels.slice(0, 5)).toEqual(['Rhythm', 'Shock', 'IO access', 'IV access', 'On scene']);
});
