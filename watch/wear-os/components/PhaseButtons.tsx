import type { ReactElement } from 'react';

import { PHASES } from '@/lib/domain/job/entry';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { formatClockTime } from '@/lib/domain/time/time-format';
import type { WatchJob } from '@/lib/watch/protocol/protocol';
import { getDisplayedPhaseTimes } from '@/lib/watch/wrist/outbox';

import { useWatch } from './watch-context';
import { WatchButton } from './WatchButton';

/** A stamped phase is disabled, because a tap must never overwrite a time. */
export function PhaseButtons({ job }: { job: WatchJob }): ReactElement {
  const { recordAction } = useWatch();
  const phaseTimes = getDisplayedPhaseTimes(job);
  return (
    <>
      {PHASES.map((phase) => {
        const time = phaseTimes[phase];
        return (
          <WatchButton
            key={phase}
            label={PHASE_LABELS[phase]}
            caption={time ? formatClockTime(time) : undefined}
            variant={time ? 'stamped' : 'neutral'}
            isDisabled={Boolean(time)}
            onPress={() => recordAction(job.id, { type: 'phase', phase })}
          />
        );
      })}
    </>
  );
}
