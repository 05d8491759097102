import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/primitives/display/Badge';
import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import type { KeyEvent } from '@/lib/domain/job/key-events';
import {
  getPatientReachedLabel,
  NOT_CONVEYED_REASON_LABELS,
  OUTCOME_LABELS,
} from '@/lib/domain/job/labels';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatDuration, formatTimestamp } from '@/lib/domain/time/time-format';

import { CATEGORY_APPEARANCE } from '../job/appearance';

interface JobRowProps {
  summary: JobSummary;
  onPress: () => void;
  /** Shows a checkbox. */
  isSelectable?: boolean;
  /** True for a checked row, or for the job that is open beside the list. */
  isHighlighted?: boolean;
}

function formatKeyEvent({ label, count }: KeyEvent): string {
  return count > 1 ? `${label} ×${count}` : label;
}

/** The stripe's colour is never the only sign that the patient was not reached. */
function formatDescription(summary: JobSummary): string {
  const { complaint, notConveyedReason, isPatientReached, sceneSeconds, totalSeconds } = summary;
  return joinParts([
    notConveyedReason && NOT_CONVEYED_REASON_LABELS[notConveyedReason],
    complaint,
    !(complaint && isPatientReached) && getPatientReachedLabel(isPatientReached),
    sceneSeconds !== null && `scene ${formatDuration(sceneSeconds)}`,
    totalSeconds !== null &&
      !(complaint && sceneSeconds !== null) &&
      `total ${formatDuration(totalSeconds)}`,
  ]);
}

export function JobRow({
  summary,
  onPress,
  isSelectable = false,
  isHighlighted = false,
}: JobRowProps): ReactElement {
  const { outcome, startedAt, isSimulation, isPatientReached, keyEvents } = summary;
  const date = formatTimestamp(startedAt, 'EEE d MMM · HH:mm');
  const identity = joinParts([summary.reference, summary.callSign]);
  const description = formatDescription(summary);
  return (
    <PressTarget
      label={joinParts(
        [
          OUTCOME_LABELS[outcome],
          isSimulation && 'Simulation',
          identity,
          date,
          description,
          ...keyEvents.map(formatKeyEvent),
        ],
        ', ',
      )}
      role={isSelectable ? 'checkbox' : 'button'}
      isSelected={isHighlighted}
      haptic={isSelectable ? 'selection' : 'light'}
      // The negative margin offsets the thicker border, so that no row moves.
      className={`flex-row items-center gap-3 overflow-hidden rounded-2xl bg-card pr-3 ${isHighlighted ? '-m-px border-2 border-primary' : 'border border-border'}`}
      onPress={onPress}
    >
      <View
        testID="job-stripe"
        className={`w-1.5 self-stretch ${isPatientReached ? 'bg-stripe' : 'bg-stripe-muted'}`}
      />
      <View className="flex-1 py-2.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text className="font-semibold">{OUTCOME_LABELS[outcome]}</Text>
          <Text color="muted" className="text-sm">
            {date}
          </Text>
        </View>
        {identity !== '' && <Text className="text-sm font-medium">{identity}</Text>}
        <Text color="muted" className="text-sm">
          {description}
        </Text>
        {(isSimulation || keyEvents.length > 0) && (
          <View className="mt-1 flex-row flex-wrap gap-1">
            {isSimulation && <Badge label="Simulation" tone="simulation" />}
            {keyEvents.map((event) => (
              <Badge
                key={event.label}
                label={formatKeyEvent(event)}
                tone={CATEGORY_APPEARANCE[event.category].tone}
              />
            ))}
          </View>
        )}
      </View>
      {isSelectable && (
        <Icon
          name={isHighlighted ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isHighlighted ? 'primary' : 'outline'}
        />
      )}
    </PressTarget>
  );
}
