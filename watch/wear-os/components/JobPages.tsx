import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { getNextPhase } from '@/lib/domain/job/phases';
import { getEventNames } from '@/lib/watch/protocol/event-names';
import type { WatchJob } from '@/lib/watch/protocol/protocol';
import { getDisplayedPhaseTimes, getUndoTarget } from '@/lib/watch/wrist/outbox';
import { formatCountedLabel } from '@/lib/watch/wrist/wrist-text';

import { CompactHeader, StopwatchHeader } from './StopwatchHeader';
import { useOutbox, useWatch } from './watch-context';
import { WatchButton } from './WatchButton';

// The last button runs to the display's edge. The padding keeps its label inside a round one.
const EDGE_BUTTON_CLASSES = 'grow rounded-b-none pb-4';

interface JobPagesProps {
  job: WatchJob;
  onOpenDrugs: () => void;
  onOpenPhases: () => void;
}

/** The pages scroll vertically, because Wear OS reserves the sideways swipe for going back. */
export function JobPages({ job, onOpenDrugs, onOpenPhases }: JobPagesProps): ReactElement {
  const { screenSize, recordAction } = useWatch();
  const nextPhase = getNextPhase(getDisplayedPhaseTimes(job));
  const undoTarget = getUndoTarget(useOutbox());
  const pageStyle = { minHeight: screenSize };
  return (
    <ScrollView
      persistentScrollbar
      snapToOffsets={[0, screenSize, 2 * screenSize]}
      decelerationRate="fast"
    >
      <View className="gap-1 px-1" style={pageStyle}>
        <StopwatchHeader job={job} />
        <WatchButton
          label={nextPhase ? PHASE_LABELS[nextPhase] : 'At hospital'}
          caption={nextPhase ? 'Next phase' : 'End job on phone'}
          variant={nextPhase ? 'primary' : 'stamped'}
          isDisabled={!nextPhase}
          className="grow rounded-b-none pb-6"
          onPress={() => nextPhase && recordAction(job.id, { type: 'phase', phase: nextPhase })}
        />
      </View>
      <View className="gap-1 px-1" style={pageStyle}>
        <CompactHeader job={job} />
        <WatchButton
          label="Drug"
          icon="needle"
          variant="drug"
          haptic="selection"
          className="grow"
          onPress={onOpenDrugs}
        />
        <WatchButton
          label={formatCountedLabel(job, ARREST_EVENTS.shock)}
          icon="flash"
          variant="shock"
          className={EDGE_BUTTON_CLASSES}
          onPress={() => recordAction(job.id, { type: 'shock' })}
        />
      </View>
      <View className="gap-1 px-1" style={pageStyle}>
        <CompactHeader job={job} />
        <WatchButton
          label="Undo"
          caption={undoTarget ? getEventNames(undoTarget).label : 'Nothing to undo'}
          icon="undo-variant"
          variant="neutral"
          isDisabled={!undoTarget}
          className={undoTarget ? 'grow' : 'grow opacity-40'}
          onPress={() =>
            undoTarget && recordAction(job.id, { type: 'undo', targetEventId: undoTarget.id })
          }
        />
        <WatchButton
          label="Phases"
          icon="timer-outline"
          variant="neutral"
          haptic="selection"
          className={EDGE_BUTTON_CLASSES}
          onPress={onOpenPhases}
        />
      </View>
    </ScrollView>
  );
}
