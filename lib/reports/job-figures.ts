import type { ArrestFigureKey } from '@/lib/domain/arrest/arrest-intervals';
import {
  ARREST_FIGURE_LABELS,
  calculateArrestFigure,
  getArrestFigureKeys,
  hasArrestRecord,
} from '@/lib/domain/arrest/arrest-times';
import type { Job } from '@/lib/domain/job/job';
import { joinParts } from '@/lib/domain/text/text-format';
import {
  DERIVED_TIME_KEYS,
  type DerivedTime,
  type DerivedTimeKey,
  getDerivedTimeLabel,
  getDerivedTimes,
  getDurationSeconds,
  getTimeSinceEmergencyCall,
  SINCE_EMERGENCY_CALL_LABEL,
} from '@/lib/domain/time/derived-times';
import { CHECK_TIMES_LABEL, formatDuration } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { calculateTourniquetTime, TOURNIQUET_TIME_LABEL } from '@/lib/domain/time/tourniquet-time';

export interface JobFigure {
  key: DerivedTimeKey | ArrestFigureKey | 'sinceEmergencyCall' | 'tourniquet';
  label: string;
  /** Never negative: null if an input is missing or the times are out of order. */
  seconds: number | null;
  /** `qualifiers`, led by `Check times` if the times are out of order. */
  remarks: string;
  qualifiers: string;
  formatValue: (now: Timestamp) => string;
}

function createFigure(
  fields: Pick<JobFigure, 'key' | 'label' | 'qualifiers'>,
  getSeconds: (now: Timestamp) => number | null,
  now: Timestamp,
): JobFigure {
  const seconds = getSeconds(now);
  const isNegative = seconds !== null && seconds < 0;
  return {
    ...fields,
    seconds: isNegative ? null : seconds,
    remarks: joinParts([isNegative && CHECK_TIMES_LABEL, fields.qualifiers], ', '),
    formatValue: (time) => formatDuration(getSeconds(time)),
  };
}

function createDerivedFigure(
  fields: Pick<JobFigure, 'key' | 'label'>,
  time: DerivedTime,
  now: Timestamp,
): JobFigure {
  const qualifiers = joinParts([
    time.isRunning && 'running',
    time.missingInput && `needs ${time.missingInput}`,
  ]);
  return createFigure({ ...fields, qualifiers }, (at) => getDurationSeconds(time, at), now);
}

function getEmergencyCallFigures(job: Job, now: Timestamp): JobFigure[] {
  const time = getTimeSinceEmergencyCall(job);
  const fields = { key: 'sinceEmergencyCall', label: SINCE_EMERGENCY_CALL_LABEL } as const;
  return time ? [createDerivedFigure(fields, time, now)] : [];
}

function getTourniquetFigures(job: Job, now: Timestamp): JobFigure[] {
  const time = calculateTourniquetTime(job, now);
  if (!time) return [];
  return [
    createFigure(
      { key: 'tourniquet', label: TOURNIQUET_TIME_LABEL, qualifiers: time.qualifier ?? '' },
      (at) => calculateTourniquetTime(job, at)?.seconds ?? null,
      now,
    ),
  ];
}

/** Returns the four derived times, with the 999 call's and the tourniquet's if the job has them. */
export function getDerivedFigures(job: Job, now: Timestamp): JobFigure[] {
  const derivedTimes = getDerivedTimes(job);
  return [
    ...getEmergencyCallFigures(job, now),
    ...DERIVED_TIME_KEYS.map((key) =>
      createDerivedFigure({ key, label: getDerivedTimeLabel(job, key) }, derivedTimes[key], now),
    ),
    ...getTourniquetFigures(job, now),
  ];
}

export function getArrestFigures(job: Job, now: Timestamp): JobFigure[] {
  if (!hasArrestRecord(job)) return [];
  return getArrestFigureKeys(job).map((key) => {
    const qualifiers = calculateArrestFigure(job, key, now).qualifiers.join(', ');
    return createFigure(
      { key, label: ARREST_FIGURE_LABELS[key], qualifiers },
      (at) => calculateArrestFigure(job, key, at).seconds,
      now,
    );
  });
}
