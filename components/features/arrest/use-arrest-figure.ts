import { useClockSelector, useGetNow } from '@/hooks/use-clock';
import type { ArrestFigureKey } from '@/lib/domain/arrest/arrest-intervals';
import { type ArrestFigure, calculateArrestFigure } from '@/lib/domain/arrest/arrest-times';
import type { Job } from '@/lib/domain/job/job';
import { formatDuration } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

interface ArrestFigureState {
  /** As at the last render. A running value must be displayed through `formatValue`. */
  figure: ArrestFigure;
  isNegative: boolean;
  formatValue: (now: Timestamp) => string;
}

export function useArrestFigure(job: Job, key: ArrestFigureKey): ArrestFigureState {
  const getNow = useGetNow();
  const getSeconds = (now: Timestamp): number | null =>
    calculateArrestFigure(job, key, now).seconds;
  return {
    figure: calculateArrestFigure(job, key, getNow()),
    isNegative: useClockSelector((now) => (getSeconds(now) ?? 0) < 0),
    formatValue: (now) => formatDuration(getSeconds(now)),
  };
}
