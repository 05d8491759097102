import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Dot } from '@/components/primitives/display/Dot';
import { Text } from '@/components/primitives/display/Text';
import { Button } from '@/components/primitives/form/Button';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useNavigator } from '@/hooks/use-navigator';
import { useToast } from '@/hooks/use-toast';
import { getNumberedLabel } from '@/lib/domain/entry-format';
import type { Entry, Job } from '@/lib/domain/job';
import { isEnteredAfterEnd } from '@/lib/domain/job-index';
import { formatClockTime } from '@/lib/domain/time-format';

import { getEntryTone } from '../job/appearance';
import { formatSaveState, SaveStatus } from './SaveStatus';
import { useSaveState } from './use-save-state';

interface LastEntry {
  entry: Entry | undefined;
  label: string;
  canUndo: boolean;
}

function getLastEntry(job: Job): LastEntry {
  const entry = job.entries.at(-1);
  if (!entry) return { entry, label: 'No entries yet', canUndo: false };
  // In a completed job, Undo applies only to entries added since it ended.
  const canUndo = !job.endedAt || isEnteredAfterEnd(job, entry);
  return { entry, label: getNumberedLabel(job, entry), canUndo };
}

export function LastEntryBar({ jobId }: { jobId: string }): ReactElement {
  const { entry, label, canUndo } = useJobSelector(jobId, getLastEntry);
  const saveState = useSaveState(jobId, 'entries');
  const { undoEntry } = useJobActions(jobId);
  const navigator = useNavigator();
  const showToast = useToast();
  const detail = entry ? formatClockTime(entry.time) : 'job started';

  function undoLastEntry(): void {
    if (!entry) return;
    if (undoEntry(entry.id))
      showToast('success', `Undone: ${label}`, 'You can restore it from the event log.');
  }

  return (
    <Card
      testID="last-entry-bar"
      className={`flex-row rounded-xl ${saveState === 'failed' ? 'border-danger' : ''}`}
    >
      <PressTarget
        label={`Event log. ${label}, ${formatSaveState(saveState, detail)}`}
        className="flex-1 flex-row items-center gap-3 px-4"
        onPress={() => navigator.navigate('EventLog', { jobId })}
      >
        <Dot color={entry ? getEntryTone(entry) : 'outline'} />
        <View className="flex-1">
          <Text maxFontSizeMultiplier={1.3} className="font-semibold leading-[20px]">
            {label}
          </Text>
          <SaveStatus state={saveState} detail={detail} />
        </View>
      </PressTarget>
      <View className="w-px bg-border" />
      <Button
        label="Undo"
        icon="undo-variant"
        variant="ghost"
        isDisabled={!canUndo}
        onPress={undoLastEntry}
      />
    </Card>
  );
}
