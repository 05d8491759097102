import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Badge } from '@/components/primitives/display/Badge';
import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { getPatientReachedLabel, OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatDuration, formatTimestamp } from '@/lib/domain/time/time-format';

interface JobRowProps {
  summary: JobSummary;
  onPress: () => void;
  /** Shows a checkbox in place of the chevron. */
  isSelectable?: boolean;
  /** True for a checked row, or for the job that is open beside the list. */
  isHighlighted?: boolean;
}

export function JobRow({
  summary,
  onPress,
  isSelectable = false,
  isHighlighted = false,
}: JobRowProps): ReactElement {
  const { outcome, startedAt, isSimulation, isPatientReached, sceneSeconds, totalSeconds } =
    summary;
  const date = formatTimestamp(startedAt, 'EEE d MMM · HH:mm');
  const figures = joinParts([
    getPatientReachedLabel(isPatientReached),
    sceneSeconds !== null && `scene ${formatDuration(sceneSeconds)}`,
    totalSeconds !== null && `total ${formatDuration(totalSeconds)}`,
  ]);
  return (
    <PressTarget
      label={joinParts(
        [OUTCOME_LABELS[outcome], isSimulation && 'Simulation', date, figures],
        ', ',
      )}
      role={isSelectable ? 'checkbox' : 'button'}
      isSelected={isHighlighted}
      haptic={isSelectable ? 'selection' : 'light'}
      className={twMerge(
        CARD_CLASSES,
        'flex-row items-center gap-3 pr-3',
        // The negative margin offsets the thicker border, so that no row moves.
        isHighlighted && '-m-px border-2 border-primary',
      )}
      onPress={onPress}
    >
      <View
        testID="job-stripe"
        className={`w-1.5 self-stretch ${isPatientReached ? 'bg-stripe' : 'bg-stripe-muted'}`}
      />
      <View className="flex-1 py-2.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text className="text-lg font-semibold">{OUTCOME_LABELS[outcome]}</Text>
          {isSimulation && <Badge label="Simulation" tone="simulation" />}
        </View>
        <Text color="muted" className="text-sm">
          {date}
        </Text>
        <Text color="muted" className="text-xs">
          {figures}
        </Text>
      </View>
      {isSelectable ? (
        <Icon
          name={isHighlighted ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isHighlighted ? 'primary' : 'outline'}
        />
      ) : (
        <Icon name="chevron-right" color="muted" />
      )}
    </PressTarget>
  );
}
