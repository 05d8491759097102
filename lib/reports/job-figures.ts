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
  DERIVED_TIME_LABELS,
  type DerivedTimeKey,
  getDerivedTimes,
  getDurationSeconds,
} from '@/lib/domain/time/derived-times';
import { CHECK_TIMES_LABEL, formatDuration } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

export interface JobFigure {
  key: DerivedTimeKey | ArrestFigureKey;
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

export function getDerivedFigures(job: Job, now: Timestamp): JobFigure[] {
  const derivedTimes = getDerivedTimes(job);
  return DERIVED_TIME_KEYS.map((key) => {
    const time = derivedTimes[key];
    const qualifiers = joinParts([
      time.isRunning && 'running',
      time.missingInput && `needs ${time.missingInput}`,
    ]);
    return createFigure(
      { key, label: DERIVED_TIME_LABELS[key], qualifiers },
      (at) => getDurationSeconds(time, at),
      now,
    );
  });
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
