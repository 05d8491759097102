import type { ArrestFigureKey } from '@/lib/domain/arrest-intervals';
import {
  ARREST_FIGURE_LABELS,
  calculateArrestFigure,
  getArrestFigureKeys,
  hasArrestRecord,
} from '@/lib/domain/arrest-times';
import {
  DERIVED_TIME_KEYS,
  DERIVED_TIME_LABELS,
  type DerivedTimeKey,
  getDerivedTimes,
  getDurationSeconds,
} from '@/lib/domain/derived-times';
import type { Job } from '@/lib/domain/job';
import { joinParts } from '@/lib/domain/labels';
import { CHECK_TIMES_LABEL } from '@/lib/domain/time-format';
import type { Timestamp } from '@/lib/domain/timestamp';

export interface JobFigure {
  key: DerivedTimeKey | ArrestFigureKey;
  label: string;
  /** Never negative: null if an input is missing or the times are out of order. */
  seconds: number | null;
  remarks: string;
}

function createFigure(
  key: JobFigure['key'],
  label: string,
  seconds: number | null,
  qualifiers: (string | false | null)[],
): JobFigure {
  const isNegative = seconds !== null && seconds < 0;
  return {
    key,
    label,
    seconds: isNegative ? null : seconds,
    remarks: joinParts([isNegative && CHECK_TIMES_LABEL, ...qualifiers], ', '),
  };
}

export function getDerivedFigures(job: Job, now: Timestamp): JobFigure[] {
  const derivedTimes = getDerivedTimes(job);
  return DERIVED_TIME_KEYS.map((key) => {
    const time = derivedTimes[key];
    return createFigure(key, DERIVED_TIME_LABELS[key], getDurationSeconds(time, now), [
      time.isRunning && 'running',
      time.missingInput && `needs ${time.missingInput}`,
    ]);
  });
}

export function getArrestFigures(job: Job, now: Timestamp): JobFigure[] {
  if (!hasArrestRecord(job)) return [];
  return getArrestFigureKeys(job).map((key) => {
    const { seconds, qualifiers } = calculateArrestFigure(job, key, now);
    return createFigure(key, ARREST_FIGURE_LABELS[key], seconds, qualifiers);
  });
}
