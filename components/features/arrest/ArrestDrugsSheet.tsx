import type { ReactElement } from 'react';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useJobSelector } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getArrestDrugs } from '@/lib/domain/arrest/arrest-controls';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { ArrestDrugButton } from './ArrestDrugButton';

export function ArrestDrugsSheet({ jobId }: { jobId: string }): ReactElement {
  const drugs = useSettings((settings) => getArrestDrugs(settings.drugs));
  const isActiveJob = useJobSelector(jobId, (job) => job.status === 'active');
  const { closeSheet } = useSheet();
  const { hasLargeText } = useWindowLayout();
  return (
    <SheetLayout
      {...CATEGORY_APPEARANCE.drug}
      title="Arrest drugs"
      subtitle={isActiveJob ? 'Hold for dose or time' : 'Tap to add a dose'}
    >
      {drugs.length > 0 ? (
        <TileGrid columnCount={hasLargeText ? 1 : 2}>
          {drugs.map((drug) => (
            <ArrestDrugButton
              key={drug.code}
              jobId={jobId}
              drug={drug}
              onBeforePress={closeSheet}
            />
          ))}
        </TileGrid>
      ) : (
        <EmptyState
          icon="needle"
          title="No arrest drugs"
          message="Show a drug, or mark it as an arrest drug, in Settings."
        />
      )}
    </SheetLayout>
  );
}
