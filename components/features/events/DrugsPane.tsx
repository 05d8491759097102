import type { ReactElement } from 'react';

import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useSettings } from '@/hooks/use-settings';

import { EmptyCatalogue } from './EmptyCatalogue';
import { EventGrid } from './EventGrid';

export function DrugsPane({ jobId }: { jobId: string }): ReactElement {
  const drugs = useSettings((settings) => settings.drugs.filter(({ isHidden }) => !isHidden));
  return (
    <ScrollColumn className="pt-0">
      {drugs.length > 0 ? (
        <EventGrid jobId={jobId} eventTypes={drugs} />
      ) : (
        <EmptyCatalogue category="drug" />
      )}
    </ScrollColumn>
  );
}
