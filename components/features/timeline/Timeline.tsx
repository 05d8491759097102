import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Notice } from '@/components/primitives/feedback/Notice';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { useGetNow } from '@/hooks/use-clock';
import { useJob } from '@/hooks/use-job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import {
  buildTimelineModel,
  getOriginTime,
  TIMELINE_ORIGINS,
  type TimelineOrigin,
} from './timeline-model';

import { TimelineChart } from './TimelineChart';
import { TimelineRow } from './TimelineRow';

const ORIGIN_LABELS: Record<TimelineOrigin, string> = {
  activation: PHASE_LABELS.activation,
  onScene: PHASE_LABELS.onScene,
  arrest: 'Arrest',
};

const ORIGIN_OPTIONS = TIMELINE_ORIGINS.map((value) => ({
  value,
  label: ORIGIN_LABELS[value],
  accessibilityLabel: `T+ from ${ORIGIN_LABELS[value].toLowerCase()}`,
}));

export function Timeline({ jobId }: { jobId: string }): ReactElement {
  const job = useJob(jobId);
  const getNow = useGetNow();
  const [chosenOrigin, setChosenOrigin] = useState<TimelineOrigin | null>(null);
  const { entries } = getJobIndex(job);
  const model = buildTimelineModel(job, getNow());
  const origin =
    chosenOrigin ?? TIMELINE_ORIGINS.find((other) => getOriginTime(job, other)) ?? 'activation';
  const originTime = getOriginTime(job, origin);

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="chart-timeline"
        title="Nothing on the timeline yet"
        message="Stamp a phase or log an event, and the job is drawn here to scale."
      />
    );
  }
  return (
    <View className="flex-1">
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <TimelineRow job={job} entry={item} originTime={originTime} />}
        ListHeaderComponent={
          model && (
            <View className="gap-2 px-3 pb-2">
              <TimelineChart key={jobId} job={job} model={model} />
              <SectionLabel>T+ time from</SectionLabel>
              <OptionGroup
                label="T+ time from"
                options={ORIGIN_OPTIONS}
                value={origin}
                onSelect={setChosenOrigin}
              />
              {!originTime && (
                <Notice
                  tone="warning"
                  title={`${ORIGIN_LABELS[origin]} time is not recorded`}
                  message="Choose another starting point, or add the time to the job."
                />
              )}
            </View>
          )
        }
      />
    </View>
  );
}
