import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Dot } from '@/components/primitives/display/Dot';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Entry } from '@/lib/domain/job/entry';
import { getEntryDetail, getNumberedLabel } from '@/lib/domain/job/entry-format';
import type { Job } from '@/lib/domain/job/job';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime } from '@/lib/domain/time/time-format';
import { describeObservation } from '@/lib/domain/vitals/observations';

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

/** Returns, for vitals, only the pressure, pulse and saturation: `112/70 · 104 · 99%`. */
function formatShortDetail(entry: Entry): string {
  if (entry.kind !== 'vitals') return getEntryDetail(entry);
  return joinParts([
    describeObservation('bloodPressure', entry)?.cell,
    entry.pulse !== null && `${entry.pulse}`,
    entry.spo2 !== null && `${entry.spo2}%`,
  ]);
}

function RecentEventLine({ jobId, entry }: { jobId: string; entry: Entry }): ReactElement {
  const label = useJobSelector(jobId, (job) => getNumberedLabel(job, entry));
  const { isShort } = useWindowLayout();
  const detail = formatShortDetail(entry);
  const sizeClass = isShort ? 'text-sm' : 'text-base';
  return (
    <View cssInterop={false} style={styles.line}>
      <Text isTabular color="muted" className={sizeClass}>
        {formatClockTime(entry.time, undefined, 'HH:mm')}
      </Text>
      <Dot color={getEntryTone(entry)} />
      <View cssInterop={false} style={styles.texts}>
        <Text className={`shrink font-medium ${sizeClass}`}>{label}</Text>
        {detail ? (
          <Text color="muted" className={`shrink ${sizeClass}`}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function RecentEvents({ jobId }: { jobId: string }): ReactElement {
  const entries = useJobSelector(jobId, getRecentEvents);
  const navigator = useNavigator();
  const { isShort } = useWindowLayout();
  return (
    <PressTarget
      label="Last five events. Open the event log"
      className={`${CARD_CLASSES} grow px-3.5 ${isShort ? 'gap-1 py-2' : 'gap-3 py-3'}`}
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

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
