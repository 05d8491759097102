import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { getLatestRhythmCode, isMechanicalCprOn } from '@/lib/domain/arrest/arrest-controls';
import {
  ARREST_EVENTS,
  createEventDetails,
  type EventType,
  RHYTHM_EVENTS,
} from '@/lib/domain/catalogue/catalogue';
import { getEventsByCode } from '@/lib/domain/job/job-index';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { ArrestDrugsSheet } from './ArrestDrugsSheet';
import { ArrestTile, type ArrestTileProps } from './ArrestTile';
import type { ArrestLayout } from './use-arrest-layout';
import { useArrestLogging } from './use-arrest-logging';

const RHYTHM_TILES = [
  { eventType: RHYTHM_EVENTS.vf, text: 'VF' },
  { eventType: RHYTHM_EVENTS.pvt, text: 'pVT' },
  { eventType: RHYTHM_EVENTS.pea, text: 'PEA' },
  { eventType: RHYTHM_EVENTS.asystole, text: 'Asystole' },
  { eventType: RHYTHM_EVENTS.sinus, text: 'Sinus' },
];

interface EventTileProps extends Pick<ArrestTileProps, 'text' | 'tone' | 'isSelected'> {
  jobId: string;
  eventType: EventType;
  /** Replaces logging at the current time. */
  onPress?: () => void;
}

function EventTile({ jobId, eventType, onPress, ...tileProps }: EventTileProps): ReactElement {
  const count = useJobSelector(jobId, (job) => getEventsByCode(job, eventType.code).length);
  const handlers = useArrestLogging(jobId, eventType);
  return (
    <ArrestTile
      {...tileProps}
      label={joinParts(
        [eventType.label, count > 0 && `×${count}`, tileProps.isSelected && 'latest'],
        ', ',
      )}
      count={count}
      onPress={onPress ?? handlers.onPress}
      onLongPress={handlers.onLongPress}
    />
  );
}

function MechanicalCprTile({ jobId }: { jobId: string }): ReactElement {
  const isOn = useJobSelector(jobId, isMechanicalCprOn);
  return (
    <EventTile
      jobId={jobId}
      eventType={isOn ? ARREST_EVENTS.mechanicalCprOff : ARREST_EVENTS.mechanicalCprOn}
      text={isOn ? 'Mech.\nCPR off' : 'Mech.\nCPR on'}
      tone={isOn ? 'warning' : undefined}
    />
  );
}

function TorTile({ jobId }: { jobId: string }): ReactElement {
  const isActiveJob = useJobSelector(jobId, (job) => job.status === 'active');
  const confirmations = useSettings((settings) => settings.confirmations);
  const { addEntry } = useJobActions(jobId);
  const { openSheet } = useSheet();
  const getNow = useGetNow();

  function openConfirmation(): void {
    const time = getNow();
    const details = createEventDetails(ARREST_EVENTS.tor);
    openSheet(
      <ConfirmSheet
        title="Log TOR?"
        message={`Termination of resuscitation is recorded at ${formatClockTime(time)}, when you tapped TOR.`}
        icon="heart-off"
        confirmLabel="Log TOR"
        isDestructive
        onConfirm={() => addEntry({ kind: 'event', ...details, timeMode: 'now', time })}
      />,
    );
  }

  return (
    <EventTile
      jobId={jobId}
      eventType={ARREST_EVENTS.tor}
      text="TOR"
      tone="danger"
      onPress={isActiveJob && confirmations ? openConfirmation : undefined}
    />
  );
}

/** The CPR row and the rhythm row. */
export function ArrestEventTiles({
  jobId,
  layout,
}: {
  jobId: string;
  layout: ArrestLayout;
}): ReactElement {
  const { openSheet } = useSheet();
  const latestRhythmCode = useJobSelector(jobId, getLatestRhythmCode);
  const cprTiles = [
    <EventTile
      key="cprStart"
      jobId={jobId}
      eventType={ARREST_EVENTS.cprStart}
      text={'CPR\nstart'}
    />,
    <MechanicalCprTile key="mechanicalCpr" jobId={jobId} />,
    <EventTile
      key="reArrest"
      jobId={jobId}
      eventType={ARREST_EVENTS.reArrest}
      text={'Re-\narrest'}
    />,
    <ArrestTile
      key="moreDrugs"
      label="More drugs"
      text={'More\ndrugs'}
      tone="drug"
      onPress={() => openSheet(<ArrestDrugsSheet jobId={jobId} />)}
    />,
    <TorTile key="tor" jobId={jobId} />,
  ];
  const rhythmTiles = RHYTHM_TILES.map(({ eventType, text }) => (
    <EventTile
      key={eventType.code}
      jobId={jobId}
      eventType={eventType}
      text={text}
      isSelected={eventType.code === latestRhythmCode}
    />
  ));

  if (layout === 'largeText') {
    return (
      <>
        <TileGrid columnCount={3}>{rhythmTiles}</TileGrid>
        <TileGrid columnCount={3}>{cprTiles}</TileGrid>
      </>
    );
  }
  return (
    <>
      <View cssInterop={false} style={styles.row}>
        {cprTiles}
      </View>
      <View cssInterop={false} style={styles.row}>
        {rhythmTiles}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
});
