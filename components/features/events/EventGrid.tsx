import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { EventType } from '@/lib/domain/catalogue/catalogue';

import { EventButton } from './EventButton';
import { useOpenLogSheet } from './use-open-log-sheet';

const FOUR_COLUMN_MIN_WIDTH = 1080;

interface EventGridProps {
  jobId: string;
  eventTypes: EventType[];
}

export function EventGrid({ jobId, eventTypes }: EventGridProps): ReactElement {
  const openLogSheet = useOpenLogSheet(jobId);
  const { hasLargeText } = useWindowLayout();
  const columnCount = useWindowDimensions().width >= FOUR_COLUMN_MIN_WIDTH ? 4 : 2;
  return (
    <TileGrid columnCount={hasLargeText ? columnCount / 2 : columnCount}>
      {eventTypes.map((eventType) => (
        <EventButton
          key={eventType.code}
          jobId={jobId}
          eventType={eventType}
          onPress={() => openLogSheet(eventType)}
        />
      ))}
    </TileGrid>
  );
}
