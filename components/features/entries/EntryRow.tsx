import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Dot } from '@/components/primitives/display/Dot';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Entry } from '@/lib/domain/job/entry';
import { getEntryDetail, getNumberedLabel } from '@/lib/domain/job/entry-format';
import { findEntryTags } from '@/lib/domain/job/entry-tags';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { joinUnitsWithNoBreakSpace } from '@/lib/domain/text/line-breaks';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime, formatTimeQualifier } from '@/lib/domain/time/time-format';

import { getEntryTone } from '../job/appearance';
import { EntryTags } from './EntryTags';

interface EntryRowProps {
  job: Job;
  entry: Entry;
  /** The verb that starts the screen-reader label. */
  actionLabel: string;
  trailing: ReactNode;
  isHighlighted: boolean;
  onPress: () => void;
}

/** Returns the date and the UTC offset separately, each only if the job's times need it. */
function getTimeQualifiers(job: Job, { time }: Entry): string[] {
  if (!time) return [];
  const { timeStyle } = getJobIndex(job);
  return [
    formatTimeQualifier(time, { ...timeStyle, showsOffset: false }),
    formatTimeQualifier(time, { ...timeStyle, showsDate: false }),
  ].filter(Boolean);
}

export function EntryRow({
  job,
  entry,
  actionLabel,
  trailing,
  isHighlighted,
  onPress,
}: EntryRowProps): ReactElement {
  const label = getNumberedLabel(job, entry);
  const detail = getEntryDetail(entry);
  const tags = findEntryTags(job, entry);
  const { hasLargeText } = useWindowLayout();
  const clockTime = formatClockTime(entry.time);
  const qualifiers = getTimeQualifiers(job, entry);
  const tagLabels = tags.map((tag) => tag.label);
  return (
    <PressTarget
      label={joinParts(
        [`${actionLabel} ${label}`, clockTime, qualifiers.join(' '), detail, ...tagLabels],
        ', ',
      )}
      className={twMerge(
        CARD_CLASSES,
        `rounded-xl px-3 py-2 ${isHighlighted ? 'border-2 border-primary' : ''} ${hasLargeText ? 'items-start gap-1' : 'flex-row items-center gap-2.5'}`,
      )}
      onPress={onPress}
    >
      <View className="min-w-[68px]">
        <Text isTabular className="text-sm font-medium">
          {clockTime}
        </Text>
        {qualifiers.length > 0 && (
          <Text color="muted" className="text-xs">
            {qualifiers.join('\n')}
          </Text>
        )}
      </View>
      {!hasLargeText && <Dot color={getEntryTone(entry)} />}
      <View className={hasLargeText ? 'self-stretch' : 'flex-1'}>
        <Text className="font-semibold">{label}</Text>
        {detail ? (
          <Text color="muted" className="text-sm">
            {joinUnitsWithNoBreakSpace(detail)}
          </Text>
        ) : null}
        <EntryTags tags={tags} className="mt-1" />
      </View>
      {trailing}
    </PressTarget>
  );
}
