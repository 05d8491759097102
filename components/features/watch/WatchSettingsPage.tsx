import type { ReactElement } from 'react';

import { PageIntro } from '@/components/primitives/display/PageIntro';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Notice } from '@/components/primitives/feedback/Notice';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useStores } from '@/hooks/use-app';
import { useSettings } from '@/hooks/use-settings';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { MAX_WATCH_DRUG_COUNT } from '@/lib/watch/phone/phone-state';

import { DrugChecklist } from '../events/DrugChecklist';
import { LINK_STATUS_TEXT } from './link-status-text';
import { WatchReviewNotice } from './WatchReviewNotice';

export function WatchSettingsPage(): ReactElement {
  const status = useStoreSelector(useStores().watch.link, (state) => state.status);
  const drugCount = useSettings((settings) => settings.watchDrugCodes.length);
  const { summary, advice, icon, tone } = LINK_STATUS_TEXT[status];

  return (
    <ScrollColumn>
      <Notice title={summary} message={advice} icon={icon} tone={tone} />
      <WatchReviewNotice />
      <SectionLabel>{`Drugs on the watch · ${drugCount} of ${MAX_WATCH_DRUG_COUNT}`}</SectionLabel>
      <PageIntro>
        The watch lists them in the order you tick them. It logs the time only: add the dose on the
        phone.
      </PageIntro>
      <DrugChecklist
        setting="watchDrugCodes"
        maxCount={MAX_WATCH_DRUG_COUNT}
        limitTitle={`The watch holds ${MAX_WATCH_DRUG_COUNT} drugs`}
      />
    </ScrollColumn>
  );
}
