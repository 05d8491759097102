import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Dot } from '@/components/primitives/display/Dot';
import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Entry } from '@/lib/domain/job/entry';
import { getEntryDetail, getNumberedLabel } from '@/lib/domain/job/entry-format';
import { findEntryTags } from '@/lib/domain/job/entry-tags';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime, formatTimeQualifier } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { calculateNews2 } from '@/lib/domain/vitals/news2';
import { formatNews2 } from '@/lib/domain/vitals/vitals-format';

import { EntryTags } from '../entries/EntryTags';
import { getEntryTone, PHASE_ICONS } from '../job/appearance';
import { News2Chip } from '../vitals/News2Chip';
import { formatOriginOffset } from './timeline-origin';

interface TimelineRowProps {
  job: Job;
  entry: Entry;
  originTime: Timestamp | null;
}

export function TimelineRow({ job, entry, originTime }: TimelineRowProps): ReactElement {
  const detail = getEntryDetail(entry);
  const qualifier = entry.time && formatTimeQualifier(entry.time, getJobIndex(job).timeStyle);
  const { hasLargeText } = useWindowLayout();
  const clockTime = (
    <Text isTabular className="text-sm font-medium">
      {formatClockTime(entry.time)}
    </Text>
  );
  return (
    <View accessible testID="timeline-row" className="flex-row gap-2 px-3">
      {!hasLargeText && <View className="min-w-[68px] py-2">{clockTime}</View>}
      <View className="w-6 items-center pt-1.5">
        <View className="absolute bottom-0 top-0 w-px bg-outline opacity-40" />
        <View className="h-6 w-6 items-center justify-center">
          {entry.kind === 'phase' ? (
            <View className="rounded-md bg-success p-1">
              <Icon name={PHASE_ICONS[entry.phase]} color="card" size={16} />
            </View>
          ) : (
            <Dot color={getEntryTone(entry)} />
          )}
        </View>
      </View>
      <View className="flex-1 gap-0.5 py-2">
        {hasLargeText && clockTime}
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text
            color={entry.kind === 'phase' ? 'success' : 'foreground'}
            className={`font-semibold leading-[20px] ${hasLargeText ? 'w-full' : 'flex-1'}`}
          >
            {getNumberedLabel(job, entry)}
          </Text>
          <Text isTabular color="muted" className="text-sm font-medium">
            {formatOriginOffset(entry.time, originTime)}
          </Text>
        </View>
        {qualifier || detail ? (
          <Text color="muted" className="text-sm">
            {joinParts([qualifier, detail])}
          </Text>
        ) : null}
        {entry.kind === 'vitals' && (
          <News2Chip text={formatNews2(entry, job)} band={calculateNews2(entry, job).band} />
        )}
        <EntryTags tags={findEntryTags(job, entry)} />
      </View>
    </View>
  );
}
