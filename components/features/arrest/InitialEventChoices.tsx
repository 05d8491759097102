import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { EntryTime, InitialEventAnswer, InitialEventCode } from '@/lib/domain/job/entry';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { INITIAL_EVENT_LABELS } from '@/lib/domain/job/labels';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { ArrestTile } from './ArrestTile';
import { useInitialEvent } from './use-initial-event';

interface Choice {
  text: string;
  answer: InitialEventAnswer | null;
  timeMode: EntryTime['timeMode'];
}

const BYSTANDER_CHOICES: Choice[] = [
  { text: 'Yes,\nnow', answer: 'yes', timeMode: 'now' },
  { text: 'Yes,\nset time', answer: 'yes', timeMode: 'chosen' },
  { text: 'Yes,\nno time', answer: 'yes', timeMode: 'none' },
  { text: 'No', answer: 'no', timeMode: 'none' },
];

const CHOICES: Record<InitialEventCode, Choice[]> = {
  arrestTime: [
    { text: 'Now', answer: null, timeMode: 'now' },
    { text: 'Choose time', answer: null, timeMode: 'chosen' },
  ],
  witnessed: [
    { text: 'By\nbystander', answer: 'bystander', timeMode: 'none' },
    { text: 'By\ncrew', answer: 'crew', timeMode: 'none' },
    { text: 'No', answer: 'no', timeMode: 'none' },
    { text: 'Unknown', answer: 'unknown', timeMode: 'none' },
  ],
  bystanderCpr: BYSTANDER_CHOICES,
  bystanderAed: BYSTANDER_CHOICES,
};

interface InitialEventChoicesProps {
  jobId: string;
  code: InitialEventCode;
  onChooseTime: () => void;
  onSaved?: () => void;
}

/** One initial event as a row of one-tap answers. */
export function InitialEventChoices({
  jobId,
  code,
  onChooseTime,
  onSaved,
}: InitialEventChoicesProps): ReactElement {
  const { entry, saveEntry } = useInitialEvent(jobId, code);
  const isActiveJob = useJobSelector(jobId, (job) => job.status === 'active');
  const timeStyle = useJobSelector(jobId, (job) => getJobIndex(job).timeStyle);
  const { hasLargeText } = useWindowLayout();
  const getNow = useGetNow();
  const label = INITIAL_EVENT_LABELS[code];
  const choices = CHOICES[code].filter(({ timeMode }) => isActiveJob || timeMode !== 'now');

  function selectChoice({ answer, timeMode }: Choice): void {
    // Now never overwrites a recorded time.
    if (timeMode === 'chosen' || (timeMode === 'now' && entry?.time)) return onChooseTime();
    saveEntry(answer, timeMode === 'now' ? { timeMode, time: getNow() } : { timeMode, time: null });
    onSaved?.();
  }

  return (
    <View role="radiogroup" aria-label={label} className="gap-1">
      <View className="min-h-5 flex-row flex-wrap items-center justify-between">
        <SectionLabel className="pt-0">{label}</SectionLabel>
        {entry?.time && (
          <Text isTabular className="px-1 text-sm font-semibold">
            {formatClockTime(entry.time, timeStyle)}
          </Text>
        )}
      </View>
      <TileGrid columnCount={hasLargeText ? 2 : choices.length}>
        {choices.map((choice) => (
          <ArrestTile
            key={choice.text}
            role="radio"
            label={`${label}: ${choice.text.replace('\n', ' ')}`}
            text={choice.text}
            isSelected={entry?.answer === choice.answer && entry.timeMode === choice.timeMode}
            onPress={() => selectChoice(choice)}
            onLongPress={code === 'witnessed' || choice.answer === 'no' ? undefined : onChooseTime}
          />
        ))}
      </TileGrid>
    </View>
  );
}
