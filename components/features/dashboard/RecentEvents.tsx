import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Dot } from '@/components/primitives/display/Dot';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import type { Entry } from '@/lib/domain/job/entry';
import { getEntryDetail, getNumberedLabel } from '@/lib/domain/job/entry-format';
import type { Job } from '@/lib/domain/job/job';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { getEntryTone } from '../job/appearance';

const RECENT_EVENT_COUNT = 5;

/** Returns the last entered events, latest time first and no-time events last. */
function getRecentEvents(job: Job): Entry[] {
  return job.entries
    .filter(({ kind }) => kind !== 'phase')
    .slice(-RECENT_EVENT_COUNT)
    .reverse()
    .sort((a, b) => (b.time?.epochMs ?? 0) - (a.time?.epochMs ?? 0));
}

function RecentEventLine({ jobId, entry }: { jobId: string; entry: Entry }): ReactElement {
  const label = useJobSelector(jobId, (job) => getNumberedLabel(job, entry));
  return (
    <View className="flex-row items-center gap-2.5">
      <Text isTabular color="muted" className="min-w-16 text-sm">
        {formatClockTime(entry.time)}
      </Text>
      <Dot color={getEntryTone(entry)} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text className="shrink text-sm font-medium">{label}</Text>
        {entry.kind === 'event' && (
          <Text color="muted" className="shrink text-sm">
            {getEntryDetail(entry)}
          </Text>
        )}
      </View>
    </View>
  );
}

export function RecentEvents({ jobId }: { jobId: string }): ReactElement {
  const entries = useJobSelector(jobId, getRecentEvents);
  const navigator = useNavigator();
  return (
    <PressTarget
      label="Last five events. Open the event log"
      className={`${CARD_CLASSES} gap-2 px-4 py-3`}
      onPress={() => navigator.navigate('EventLog', { jobId })}
    >
      <SectionLabel className="p-0">Last five events</SectionLabel>
      {entries.length === 0 && (
        <Text color="muted" className="text-sm">
          Log drugs and interventions on the Job tab, or tap Mark when your hands are full.
        </Text>
      )}
      {entries.map((entry) => (
        <RecentEventLine key={entry.id} jobId={jobId} entry={entry} />
      ))}
    </PressTarget>
  );
}
