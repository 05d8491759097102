import type { ReactElement } from 'react';

import { ClockText } from '@/components/primitives/display/ClockText';
import { FIGURE_TEXT_CLASSES, FigureTile } from '@/components/primitives/display/FigureTile';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useJobSelector } from '@/hooks/use-job';
import { useWindowLayout } from '@/hooks/use-window-layout';
import {
  DERIVED_TIME_KEYS,
  DERIVED_TIME_LABELS,
  type DerivedTimeKey,
  getDerivedTimes,
  getDurationSeconds,
} from '@/lib/domain/time/derived-times';
import { formatDuration } from '@/lib/domain/time/time-format';

function DerivedTimeTile({
  jobId,
  timeKey,
}: {
  jobId: string;
  timeKey: DerivedTimeKey;
}): ReactElement {
  const time = useJobSelector(jobId, (job) => getDerivedTimes(job)[timeKey]);
  return (
    <FigureTile
      label={DERIVED_TIME_LABELS[timeKey]}
      caption={time.missingInput && `needs ${time.missingInput}`}
    >
      <ClockText
        className={FIGURE_TEXT_CLASSES}
        getText={(now) => formatDuration(getDurationSeconds(time, now))}
      />
    </FigureTile>
  );
}

export function DerivedTimeTiles({ jobId }: { jobId: string }): ReactElement {
  return (
    <TileGrid columnCount={useWindowLayout().hasLargeText ? 1 : 2}>
      {DERIVED_TIME_KEYS.map((timeKey) => (
        <DerivedTimeTile key={timeKey} jobId={jobId} timeKey={timeKey} />
      ))}
    </TileGrid>
  );
}
