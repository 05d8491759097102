import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Dot } from '@/components/primitives/display/Dot';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import type { ColorToken } from '@/lib/design/tokens';
import { getNumberedLabel } from '@/lib/domain/job/entry-format';
import type { Job } from '@/lib/domain/job/job';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { getEntryTone } from '../job/appearance';
import { formatSaveState, SaveStatus } from './SaveStatus';
import { UndoButton } from './UndoButton';
import { useSaveState } from './use-save-state';

function describeLastEntry(job: Job): { label: string; detail: string; color: ColorToken } {
  const entry = job.entries.at(-1);
  if (!entry) return { label: 'No entries yet', detail: 'job started', color: 'outline' };
  return {
    label: getNumberedLabel(job, entry),
    detail: formatClockTime(entry.time),
    color: getEntryTone(entry),
  };
}

function LastEntry({ jobId }: { jobId: string }): ReactElement {
  const { label, detail, color } = useJobSelector(jobId, describeLastEntry);
  const saveState = useSaveState(jobId, 'entries');
  const navigator = useNavigator();
  return (
    <PressTarget
      label={`Event log. ${label}, ${formatSaveState(saveState, detail)}`}
      className={`flex-1 flex-row items-center gap-3 px-4 ${saveState === 'failed' ? 'bg-danger-fill' : ''}`}
      onPress={() => navigator.navigate('EventLog', { jobId })}
    >
      <Dot color={color} />
      <View className="flex-1">
        {/* Two lines at this scale fit in 64 points, so no button below the bar moves. */}
        <Text maxFontSizeMultiplier={1.1} className="font-semibold leading-[20px]">
          {label}
        </Text>
        <SaveStatus state={saveState} detail={detail} />
      </View>
    </PressTarget>
  );
}

export function LastEntryBar({ jobId }: { jobId: string }): ReactElement {
  return (
    <Card testID="last-entry-bar" className="flex-row rounded-xl">
      <LastEntry jobId={jobId} />
      <View className="w-px bg-border" />
      <UndoButton jobId={jobId} />
    </Card>
  );
}
