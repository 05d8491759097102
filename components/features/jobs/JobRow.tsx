import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/primitives/display/Badge';
import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import type { JobSummary } from '@/lib/domain/job-summary';
import { getPatientReachedLabel, joinParts, OUTCOME_LABELS } from '@/lib/domain/labels';
import { formatDuration, formatTimestamp } from '@/lib/domain/time-format';

interface JobRowProps {
  summary: JobSummary;
  onPress: () => void;
}

export function JobRow({ summary, onPress }: JobRowProps): ReactElement {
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
      className={`${CARD_CLASSES} flex-row items-center gap-3 pr-3`}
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
      <Icon name="chevron-right" color="muted" />
    </PressTarget>
  );
}
