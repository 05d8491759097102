import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Notice } from '@/components/primitives/feedback/Notice';
import { Button } from '@/components/primitives/form/Button';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { ScrollArea } from '@/components/primitives/layout/ScrollArea';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { PHASE_LABELS } from '@/lib/domain/job/labels';

import { getOriginTime, TIMELINE_ORIGINS, type TimelineOrigin } from './timeline-origin';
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

interface TimelineListProps {
  job: Job;
  /** Null if the job has nothing to draw. */
  onShowChart: (() => void) | null;
}

/** Every entry with its time from a chosen origin. It is also the chart's accessible version. */
export function TimelineList({ job, onShowChart }: TimelineListProps): ReactElement {
  const [chosenOrigin, setChosenOrigin] = useState<TimelineOrigin | null>(null);
  const origin =
    chosenOrigin ?? TIMELINE_ORIGINS.find((other) => getOriginTime(job, other)) ?? 'activation';
  const originTime = getOriginTime(job, origin);
  return (
    <Card className="mx-3 flex-1">
      <FlashList
        renderScrollComponent={ScrollArea}
        data={getJobIndex(job).entries}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <TimelineRow job={job} entry={item} originTime={originTime} />}
        ListHeaderComponent={
          <View className="gap-2 px-2.5 pb-2">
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
        }
      />
      {onShowChart && (
        <View className="border-t border-border">
          <Button
            label="Chart"
            icon="chart-timeline-variant"
            variant="ghost"
            onPress={onShowChart}
          />
        </View>
      )}
    </Card>
  );
}
