import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/primitives/form/Button';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { CALL_TIMINGS, PHASES, type Timing, TIMINGS } from '@/lib/domain/job/entry';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { getNextPhase, getPhaseTimes } from '@/lib/domain/job/phases';

import { useIsPaneShort } from '../job/use-is-pane-short';
import { ClockChangeNotice } from '../time/ClockChangeNotice';
import { PhaseRow } from './PhaseRow';

type Rows = (readonly Timing[])[];

const TALL_ROWS: Rows = [CALL_TIMINGS, ...PHASES.map((phase) => [phase])];
const SHORT_ROWS: Rows = [CALL_TIMINGS, PHASES.slice(0, 2), PHASES.slice(2, 4), PHASES.slice(4)];
const LARGE_TEXT_ROWS: Rows = TIMINGS.map((timing) => [timing]);

function PinnedNextPhase({ jobId }: { jobId: string }): ReactElement | null {
  const nextPhase = useJobSelector(jobId, (job) =>
    job.status === 'active' ? getNextPhase(getPhaseTimes(job)) : null,
  );
  const { stampPhaseNow } = useJobActions(jobId);
  if (!nextPhase) return null;
  return (
    <Button
      label="Next phase"
      caption={PHASE_LABELS[nextPhase]}
      variant="primary"
      className="mx-3 my-1"
      onPress={() => stampPhaseNow(nextPhase)}
    />
  );
}

/** Every row fits at normal text size. With large text the rows scroll above a pinned Next phase. */
export function TimingsPane({ jobId }: { jobId: string }): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const normalRows = useIsPaneShort() ? SHORT_ROWS : TALL_ROWS;
  const rows = hasLargeText ? LARGE_TEXT_ROWS : normalRows;
  return (
    <>
      <ScrollColumn className="gap-1 py-1.5">
        <ClockChangeNotice jobId={jobId} />
        {rows.map((row) => (
          <View
            key={row[0]}
            className={`grow flex-row gap-1 ${hasLargeText ? '' : 'min-h-16 basis-0'}`}
          >
            {row.map((phase) => (
              <PhaseRow key={phase} jobId={jobId} phase={phase} isHalfWidth={row.length > 1} />
            ))}
          </View>
        ))}
      </ScrollColumn>
      {hasLargeText && <PinnedNextPhase jobId={jobId} />}
    </>
  );
}
