import type { ReactElement } from 'react';

import { PageIntro } from '@/components/primitives/display/PageIntro';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Notice } from '@/components/primitives/feedback/Notice';
import { OptionTile } from '@/components/primitives/form/OptionTile';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useStores } from '@/hooks/use-app';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useSettings } from '@/hooks/use-settings';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getWatchDrugs, MAX_WATCH_DRUG_COUNT } from '@/lib/watch/phone/phone-state';

import { LINK_STATUS_TEXT } from './link-status-text';
import { WatchReviewNotice } from './WatchReviewNotice';

export function WatchSettingsPage(): ReactElement {
  const status = useStoreSelector(useStores().watch.link, (state) => state.status);
  const drugs = useSettings((settings) => settings.drugs.filter(({ isHidden }) => !isHidden));
  const watchDrugs = useSettings(getWatchDrugs);
  const updateSettings = useUpdateSettings();
  const showError = useErrorToast();
  const { hasLargeText } = useWindowLayout();
  const { summary, advice, icon, tone } = LINK_STATUS_TEXT[status];
  const codes = watchDrugs.map(({ code }) => code);

  function toggleDrug(code: string): void {
    const isSelected = codes.includes(code);
    if (!isSelected && codes.length >= MAX_WATCH_DRUG_COUNT) {
      showError(`The watch holds ${MAX_WATCH_DRUG_COUNT} drugs`, 'Untick one first.');
      return;
    }
    updateSettings((settings) => {
      // The stored codes include those of hidden drugs, which return to the watch when shown.
      const otherCodes = settings.watchDrugCodes.filter((other) => other !== code);
      return { ...settings, watchDrugCodes: isSelected ? otherCodes : [...otherCodes, code] };
    });
  }

  return (
    <ScrollColumn>
      <Notice title={summary} message={advice} icon={icon} tone={tone} />
      <WatchReviewNotice />
      <SectionLabel>{`Drugs on the watch · ${codes.length} of ${MAX_WATCH_DRUG_COUNT}`}</SectionLabel>
      <PageIntro>
        The watch lists them in the order you tick them. It logs the time only: add the dose on the
        phone.
      </PageIntro>
      <TileGrid columnCount={hasLargeText ? 1 : 2}>
        {drugs.map(({ code, label }) => (
          <OptionTile
            key={code}
            role="checkbox"
            label={label}
            isSelected={codes.includes(code)}
            className="px-4"
            onPress={() => toggleDrug(code)}
          />
        ))}
      </TileGrid>
    </ScrollColumn>
  );
}
