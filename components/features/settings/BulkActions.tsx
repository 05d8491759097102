import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/primitives/form/Button';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import type { CatalogueItem } from '@/lib/domain/catalogue/catalogue';
import { setItemsHidden } from '@/lib/domain/catalogue/catalogue-updates';
import { formatCount } from '@/lib/domain/text/text-format';

import { useAnnounceSave } from './use-announce-save';

interface BulkActionsProps {
  category: CatalogueItem['category'];
  selectedItems: CatalogueItem[];
  /** Selects the listed items, in addition to those selected under other groups. */
  onSelectAll: () => void;
  onFinish: () => void;
}

export function BulkActions({
  category,
  selectedItems,
  onSelectAll,
  onFinish,
}: BulkActionsProps): ReactElement {
  const updateSettings = useUpdateSettings();
  const announceSave = useAnnounceSave();

  function renderVisibilityButton(isHidden: boolean): ReactElement {
    const codes = new Set(
      selectedItems.filter((item) => item.isHidden !== isHidden).map(({ code }) => code),
    );

    function applyVisibility(): void {
      if (!updateSettings((settings) => setItemsHidden(settings, codes, isHidden))) return;
      onFinish();
      announceSave(`${formatCount(codes.size, category)} ${isHidden ? 'hidden' : 'shown'}`);
    }

    return (
      <Button
        label={`${isHidden ? 'Hide' : 'Show'} ${codes.size}`}
        icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
        variant={isHidden ? 'primary' : 'secondary'}
        size="stacked"
        isDisabled={codes.size === 0}
        className="flex-1"
        onPress={applyVisibility}
      />
    );
  }

  return (
    <View className="flex-row gap-2">
      <Button label="Cancel" icon="close" size="stacked" className="flex-1" onPress={onFinish} />
      <Button
        label="Select all"
        icon="check-all"
        size="stacked"
        className="flex-1"
        onPress={onSelectAll}
      />
      {renderVisibilityButton(false)}
      {renderVisibilityButton(true)}
    </View>
  );
}
