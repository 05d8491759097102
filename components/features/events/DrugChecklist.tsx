import type { ReactElement } from 'react';

import { OptionTile } from '@/components/primitives/form/OptionTile';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useSettings } from '@/hooks/use-settings';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { toggleItem } from '@/lib/domain/settings/list-updates';

interface DrugChecklistProps {
  setting: 'watchDrugCodes' | 'inductionDrugCodes';
  maxCount: number;
  /** The title of the refusal to tick more than `maxCount`. */
  limitTitle: string;
}

/** Edits a list of drug codes, in the order ticked. A ticked drug stays ticked while hidden. */
export function DrugChecklist({ setting, maxCount, limitTitle }: DrugChecklistProps): ReactElement {
  const codes = useSettings((settings) => settings[setting]);
  const drugs = useSettings((settings) => settings.drugs);
  const updateSettings = useUpdateSettings();
  const showError = useErrorToast();
  const { hasLargeText } = useWindowLayout();

  function toggleDrug(code: string): void {
    const nextCodes = toggleItem(codes, code);
    if (nextCodes.length > maxCount) showError(limitTitle, 'Untick one first.');
    else updateSettings((settings) => ({ ...settings, [setting]: nextCodes }));
  }

  return (
    <TileGrid columnCount={hasLargeText ? 1 : 2}>
      {drugs
        .filter(({ code, isHidden }) => !isHidden || codes.includes(code))
        .map(({ code, label, isHidden }) => (
          <OptionTile
            key={code}
            role="checkbox"
            label={isHidden ? `${label} (hidden)` : label}
            isSelected={codes.includes(code)}
            className="px-3"
            onPress={() => toggleDrug(code)}
          />
        ))}
    </TileGrid>
  );
}
