import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { useSheet } from '@/hooks/use-sheet';
import { INITIAL_EVENT_CODES, type InitialEvent } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { InitialEventsSheet } from './InitialEventsSheet';

function formatInitialEvent({ code, answer, time }: InitialEvent): string {
  const clockTime = time ? formatClockTime(time, undefined, 'HH:mm') : '(no time)';
  switch (code) {
    case 'arrestTime':
      return `Arrest ${clockTime}`;
    case 'witnessed':
      if (answer === 'unknown') return 'witness unknown';
      return answer === 'no' ? 'unwitnessed' : `${answer} witnessed`;
    case 'bystanderCpr':
      return answer === 'yes' ? `bystander CPR ${clockTime}` : 'no bystander CPR';
    case 'bystanderAed':
      return answer === 'yes' ? `AED ${clockTime}` : 'no AED';
  }
}

function formatSummary(job: Job): string {
  const { initialEvents } = getJobIndex(job);
  const parts = INITIAL_EVENT_CODES.flatMap((code) => initialEvents[code] ?? []);
  return joinParts(parts.map(formatInitialEvent)) || 'Time of arrest, witness, bystander CPR, AED';
}

/** A row with the answers so far or, on a short pane, a tile beside the figures. */
export function InitialEventsButton({
  jobId,
  isTile,
}: {
  jobId: string;
  isTile: boolean;
}): ReactElement {
  const summary = useJobSelector(jobId, formatSummary);
  const { openSheet } = useSheet();
  return (
    <PressTarget
      label={`Initial events, ${summary}`}
      className={`items-center gap-1 rounded-xl border border-border bg-card ${isTile ? 'w-16 justify-center' : 'flex-row pl-3 pr-1'}`}
      onPress={() => openSheet(<InitialEventsSheet jobId={jobId} />)}
    >
      {isTile ? (
        <>
          <Icon name="clock-start" />
          <Text
            maxFontSizeMultiplier={1}
            className="text-center text-sm font-semibold leading-[16px]"
          >
            {'Initial\nevents'}
          </Text>
        </>
      ) : (
        <>
          <View className="flex-1">
            <Text className="font-semibold">Initial events</Text>
            <Text color="muted" className="text-xs">
              {summary}
            </Text>
          </View>
          <Icon name="chevron-right" color="muted" />
        </>
      )}
    </PressTarget>
  );
}
