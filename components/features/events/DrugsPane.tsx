import { type ReactElement, useDeferredValue } from 'react';

import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useSettings } from '@/hooks/use-settings';

import { EmptyCatalogue } from './EmptyCatalogue';
import { EventGrid } from './EventGrid';

const FIRST_FRAME_DRUG_COUNT = 12;

export function DrugsPane({ jobId }: { jobId: string }): ReactElement {
  const drugs = useSettings((settings) => settings.drugs.filter(({ isHidden }) => !isHidden));
  // The buttons that a phone has room for are drawn first, and the rest straight afterwards.
  const drawnDrugs = useDeferredValue(drugs, drugs.slice(0, FIRST_FRAME_DRUG_COUNT));
  return (
    <ScrollColumn className="pt-0">
      {drugs.length > 0 ? (
        <EventGrid jobId={jobId} eventTypes={drawnDrugs} />
      ) : (
        <EmptyCatalogue category="drug" />
      )}
    </ScrollColumn>
  );
}
