import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import type { ColorToken } from '@/lib/design/tokens';
import type { Timing } from '@/lib/domain/job/entry';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { joinParts } from '@/lib/domain/text/text-format';

import { PHASE_ICONS } from '../job/appearance';
import { getPhaseRowState, type PhaseRowState } from './phase-row-state';
import { PhaseSheet } from './PhaseSheet';

interface Appearance {
  classes: string;
  icon: ColorToken;
  text: ColorToken;
  prompt: ColorToken;
}

const APPEARANCES = {
  empty: { classes: 'border-border bg-card', icon: 'muted', text: 'foreground', prompt: 'muted' },
  next: {
    classes: 'border-primary bg-primary',
    icon: 'primary-foreground',
    text: 'primary-foreground',
    prompt: 'primary-foreground',
  },
  stamped: {
    classes: 'border-success-border bg-success-fill',
    icon: 'success',
    text: 'foreground',
    prompt: 'muted',
  },
  outOfOrder: {
    classes: 'border-warning-border bg-warning-fill',
    icon: 'warning',
    text: 'foreground',
    prompt: 'warning',
  },
} satisfies Record<string, Appearance>;

interface PhaseRowProps {
  jobId: string;
  phase: Timing;
  /** Puts the time under the label, for two phases side by side. */
  isHalfWidth: boolean;
}

function getAppearance({ isNext, clockTime, warning }: PhaseRowState): Appearance {
  if (warning) return APPEARANCES.outOfOrder;
  if (clockTime) return APPEARANCES.stamped;
  return isNext ? APPEARANCES.next : APPEARANCES.empty;
}

export function PhaseRow({ jobId, phase, isHalfWidth }: PhaseRowProps): ReactElement {
  const state = useJobSelector(jobId, (job) => getPhaseRowState(job, phase));
  const { stampPhaseNow } = useJobActions(jobId);
  const { openSheet } = useSheet();
  const { phaseToStamp, clockTime, caption, warning } = state;
  const appearance = getAppearance(state);
  const prompt = phaseToStamp ? 'Tap to stamp' : 'Add time';
  const detail = warning ?? caption;

  function openPhaseSheet(): void {
    openSheet(<PhaseSheet jobId={jobId} phase={phase} />);
  }

  const labelText = (
    <Text
      color={appearance.text}
      className={`font-semibold ${isHalfWidth ? 'text-sm' : 'text-lg'}`}
    >
      {PHASE_LABELS[phase]}
    </Text>
  );
  const detailText = detail ? (
    <Text isTabular color={appearance.prompt} className="text-xs font-medium">
      {detail}
    </Text>
  ) : null;
  const timeText = clockTime ? (
    <Text isTabular className={`font-bold ${isHalfWidth ? 'text-lg' : 'text-2xl'}`}>
      {clockTime}
    </Text>
  ) : (
    <Text color={appearance.prompt} className="text-sm">
      {prompt}
    </Text>
  );

  return (
    <PressTarget
      label={joinParts([PHASE_LABELS[phase], clockTime ?? prompt, warning], ', ')}
      onPress={phaseToStamp ? () => stampPhaseNow(phaseToStamp) : openPhaseSheet}
      onLongPress={openPhaseSheet}
      className={`flex-1 flex-row items-center rounded-xl border ${isHalfWidth ? 'gap-2 pl-2.5' : 'gap-3 px-3.5'} ${appearance.classes}`}
    >
      <Icon name={PHASE_ICONS[phase]} color={appearance.icon} />
      {isHalfWidth ? (
        <View className="flex-1">
          {labelText}
          {timeText}
          {detailText}
        </View>
      ) : (
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="shrink">
            {labelText}
            {detailText}
          </View>
          {timeText}
        </View>
      )}
    </PressTarget>
  );
}
