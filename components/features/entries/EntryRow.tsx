import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/primitives/display/Badge';
import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Dot } from '@/components/primitives/display/Dot';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useWindowLayout } from '@/hooks/use-window-layout';
import {
  getEntryDetail,
  getEntryLabel,
  getEntryTags,
  getNumberedLabel,
} from '@/lib/domain/entry-format';
import type { Entry, Job } from '@/lib/domain/job';
import { getJobIndex } from '@/lib/domain/job-index';
import { joinParts } from '@/lib/domain/labels';
import { keepUnitsTogether } from '@/lib/domain/line-breaks';
import { formatClockTime, formatTimeQualifier } from '@/lib/domain/time-format';

import { getEntryTone } from '../job/appearance';

const WARNING_TAGS = ['unlabelled', 'possible duplicate'];

interface EntryRowProps {
  job: Job;
  entry: Entry;
  /** The verb that starts the screen-reader label. */
  actionLabel: string;
  trailing: ReactNode;
  onPress: () => void;
}

export function EntryRow({
  job,
  entry,
  actionLabel,
  trailing,
  onPress,
}: EntryRowProps): ReactElement {
  const label = job.entries.includes(entry) ? getNumberedLabel(job, entry) : getEntryLabel(entry);
  const detail = getEntryDetail(entry);
  const tags = getEntryTags(job, entry);
  const { hasLargeText } = useWindowLayout();
  const clockTime = formatClockTime(entry.time);
  const qualifier = entry.time && formatTimeQualifier(entry.time, getJobIndex(job).timeStyle);
  return (
    <PressTarget
      label={joinParts([`${actionLabel} ${label}`, clockTime, qualifier, detail, ...tags], ', ')}
      className={`${CARD_CLASSES} rounded-xl px-3 py-2 ${hasLargeText ? 'items-start gap-1' : 'flex-row items-center gap-2.5'}`}
      onPress={onPress}
    >
      <View className="min-w-[68px]">
        <Text isTabular className="text-sm font-medium">
          {clockTime}
        </Text>
        {qualifier ? (
          <Text color="muted" className="text-xs">
            {qualifier.replace(' UTC', '\nUTC')}
          </Text>
        ) : null}
      </View>
      {!hasLargeText && <Dot color={getEntryTone(entry)} />}
      <View className={hasLargeText ? 'self-stretch' : 'flex-1'}>
        <Text className="font-semibold">{label}</Text>
        {detail ? (
          <Text color="muted" className="text-sm">
            {keepUnitsTogether(detail)}
          </Text>
        ) : null}
        {tags.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1">
            {tags.map((tag) => (
              <Badge
                key={tag}
                label={tag}
                tone={WARNING_TAGS.includes(tag) ? 'warning' : 'neutral'}
              />
            ))}
          </View>
        )}
      </View>
      {trailing}
    </PressTarget>
  );
}
