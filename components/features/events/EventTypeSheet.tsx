import { type ReactElement, useState } from 'react';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { SegmentedControl } from '@/components/primitives/form/SegmentedControl';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useSettings } from '@/hooks/use-settings';
import { useWindowLayout } from '@/hooks/use-window-layout';
import {
  ARREST_EVENTS,
  type EventType,
  needsName,
  OTHER_TYPES,
  RHYTHM_EVENTS,
} from '@/lib/domain/catalogue/catalogue';
import type { EventCategory } from '@/lib/domain/catalogue/event-details';

import { NameEventSheet } from './NameEventSheet';

type ListedCategory = Exclude<EventCategory, 'marker'>;

const SEGMENTS = [
  { value: 'drug', label: 'Drug' },
  { value: 'intervention', label: 'Intervention' },
  { value: 'arrest', label: 'Arrest' },
] as const;

interface EventTypeSheetProps {
  jobId: string;
  current: EventType;
  onSelect: (eventType: EventType) => void;
  onBack: () => void;
}

export function EventTypeSheet({
  jobId,
  current,
  onSelect,
  onBack,
}: EventTypeSheetProps): ReactElement {
  const { drugs, interventions } = useSettings((settings) => settings);
  const { hasLargeText } = useWindowLayout();
  const [category, setCategory] = useState<ListedCategory>(
    current.category === 'marker' ? 'drug' : current.category,
  );
  const [otherType, setOtherType] = useState<EventType | null>(null);
  const eventTypes: Record<ListedCategory, EventType[]> = {
    drug: [...drugs.filter(({ isHidden }) => !isHidden), OTHER_TYPES.drug],
    intervention: [...interventions.filter(({ isHidden }) => !isHidden), OTHER_TYPES.intervention],
    arrest: [...Object.values(ARREST_EVENTS), ...Object.values(RHYTHM_EVENTS)],
  };

  if (otherType) {
    return (
      <NameEventSheet
        jobId={jobId}
        otherType={otherType}
        onSubmit={onSelect}
        onBack={() => setOtherType(null)}
      />
    );
  }

  return (
    <SheetLayout
      title="What was it?"
      subtitle="The entry keeps its time"
      icon="swap-horizontal"
      hasUnsavedInput
      footer={
        <>
          <SegmentedControl
            label="Kind of entry"
            segments={SEGMENTS}
            value={category}
            onChange={setCategory}
          />
          <Button label="Back" icon="chevron-left" onPress={onBack} />
        </>
      }
    >
      <TileGrid columnCount={hasLargeText ? 1 : 2}>
        {eventTypes[category].map((eventType) => (
          <Button
            key={eventType.code}
            label={eventType.label}
            className="flex-1"
            onPress={() => (needsName(eventType) ? setOtherType(eventType) : onSelect(eventType))}
          />
        ))}
      </TileGrid>
    </SheetLayout>
  );
}
