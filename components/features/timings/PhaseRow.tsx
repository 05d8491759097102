import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { IconTile } from '@/components/primitives/display/IconTile';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import type { Phase } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import {
  getNextPhase,
  getPhaseOrderWarning,
  getPhaseTimes,
  getPreviousStamp,
} from '@/lib/domain/job/phases';
import { joinParts } from '@/lib/domain/text/text-format';
import { measureSeconds } from '@/lib/domain/time/durations';
import {
  formatClockTime,
  formatDuration,
  formatTimeQualifier,
} from '@/lib/domain/time/time-format';

import { PHASE_ICONS } from '../job/appearance';
import { PhaseSheet } from './PhaseSheet';

interface PhaseRowProps {
  jobId: string;
  phase: Phase;
}

interface PhaseRowState {
  isActiveJob: boolean;
  isNext: boolean;
  clockTime: string | null;
  caption: string;
  warning: string | null;
}

function getRowState(job: Job, phase: Phase): PhaseRowState {
  const phaseTimes = getPhaseTimes(job);
  const stamp = getJobIndex(job).phases[phase];
  const isActiveJob = job.status === 'active';
  const isNext = isActiveJob && getNextPhase(phaseTimes) === phase;
  if (!stamp) return { isActiveJob, isNext, clockTime: null, caption: '', warning: null };
  const { time } = stamp;
  const previous = getPreviousStamp(job, phase);
  const gapSeconds = previous ? measureSeconds(job, previous, stamp) : -1;
  return {
    isActiveJob,
    isNext,
    clockTime: formatClockTime(time),
    caption: joinParts([
      formatTimeQualifier(time, getJobIndex(job).timeStyle),
      gapSeconds >= 0 && `+${formatDuration(gapSeconds)}`,
    ]),
    warning: getPhaseOrderWarning(job, stamp),
  };
}

export function PhaseRow({ jobId, phase }: PhaseRowProps): ReactElement {
  const { isActiveJob, isNext, clockTime, caption, warning } = useJobSelector(jobId, (job) =>
    getRowState(job, phase),
  );
  const { stampPhaseNow } = useJobActions(jobId);
  const { openSheet } = useSheet();
  const prompt = isActiveJob ? 'Tap to stamp' : 'Add time';
  const stampedTone = warning ? 'warning' : 'success';

  function openPhaseSheet(): void {
    openSheet(<PhaseSheet jobId={jobId} phase={phase} />);
  }

  return (
    <PressTarget
      label={joinParts([PHASE_LABELS[phase], clockTime ?? prompt, warning], ', ')}
      onPress={isActiveJob && !clockTime ? () => stampPhaseNow(phase) : openPhaseSheet}
      onLongPress={openPhaseSheet}
      className={`${CARD_CLASSES} min-h-[72px] flex-row items-center gap-3 px-4 py-2 ${isNext ? 'border-primary bg-primary' : ''}`}
    >
      {isNext ? (
        <View className="w-10 items-center">
          <Icon name={PHASE_ICONS[phase]} color="primary-foreground" />
        </View>
      ) : (
        <IconTile name={PHASE_ICONS[phase]} tone={clockTime ? stampedTone : 'neutral'} />
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink">
          <Text
            color={isNext ? 'primary-foreground' : 'foreground'}
            className="text-lg font-semibold"
          >
            {PHASE_LABELS[phase]}
          </Text>
          {warning && (
            <Text color="warning" className="text-xs font-semibold">
              {warning}
            </Text>
          )}
        </View>
        {clockTime ? (
          <View className="items-end">
            <Text isTabular className="text-xl font-semibold">
              {clockTime}
            </Text>
            {caption ? (
              <Text isTabular color="muted" className="text-xs">
                {caption}
              </Text>
            ) : null}
          </View>
        ) : (
          <Text color={isNext ? 'primary-foreground' : 'muted'} className="text-sm">
            {prompt}
          </Text>
        )}
      </View>
    </PressTarget>
  );
}
