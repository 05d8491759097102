import { calculateArrestFigure, getArrestFigureKeys } from '@/lib/domain/arrest/arrest-times';
import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { Job } from '@/lib/domain/job/job';
import { formatDuration } from '@/lib/domain/time/time-format';

import { buildEvent, buildInitialEvent, buildPhase, parseTime } from '../../support/job-builder';

const { cprStart, rosc, reArrest, tor } = ARREST_EVENTS;

export const NOW = parseTime('11:00');

export const buildArrest = (time: string) => buildInitialEvent('arrestTime', null, time);
export const buildBystanderCpr = (time: string | null) =>
  buildInitialEvent('bystanderCpr', 'yes', time);

export const BYSTANDER_CASE = [
  buildArrest('10:00'),
  buildBystanderCpr('10:04'),
  buildEvent(rosc, '10:30'),
];
export const RE_ARREST_CASE = [
  buildArrest('10:00'),
  buildEvent(cprStart, '10:09'),
  buildEvent(rosc, '10:20'),
  buildEvent(reArrest, '10:24'),
  buildEvent(tor, '10:50'),
];
export const OPEN_CASE = [buildArrest('10:00'), buildEvent(cprStart, '10:09')];
export const HOSPITAL_CASE = [...OPEN_CASE, buildPhase('hospitalArrival', '10:50')];

/** Returns no-flow, low-flow, down time and, after a re-arrest, total time in arrest. */
export function formatFigures(job: Job) {
  return getArrestFigureKeys(job).map((key) =>
    formatDuration(calculateArrestFigure(job, key, NOW).seconds),
  );
}
