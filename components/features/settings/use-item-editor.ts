import { useState } from 'react';

import { useServices } from '@/hooks/use-app';
import { useActiveJobId } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import { useToast } from '@/hooks/use-toast';
import type { CatalogueItem } from '@/lib/domain/catalogue/catalogue';
import {
  getCatalogueItems,
  isBuiltInItem,
  saveCatalogueItem,
  saveCatalogueItemDuringJob,
} from '@/lib/domain/catalogue/catalogue-updates';
import type { Settings } from '@/lib/domain/settings/settings';

interface ItemEditor {
  code: string;
  otherItems: CatalogueItem[];
  isJobActive: boolean;
  /** The item has a button in the active job, so only its unit can change. */
  isLocked: boolean;
  canEditName: boolean;
  saveItem: (settings: Settings, item: CatalogueItem) => Settings;
  /** Confirms a save that moves the item's row, usually out of view. */
  announceSave: (label: string, isHidden: boolean) => void;
}

/** The state that the drug and intervention sheets share. `item` is absent when adding. */
export function useItemEditor(item: CatalogueItem | undefined): ItemEditor {
  const { createId } = useServices();
  const showToast = useToast();
  const [code] = useState(() => item?.code ?? createId());
  const otherItems = useSettings((settings) =>
    getCatalogueItems(settings).filter((other) => other.code !== code),
  );
  const isJobActive = useActiveJobId() !== null;
  const isLocked = isJobActive && item?.isHidden === false;
  return {
    code,
    otherItems,
    isJobActive,
    isLocked,
    canEditName: !item || (!isBuiltInItem(item) && !isLocked),
    saveItem: isJobActive ? saveCatalogueItemDuringJob : saveCatalogueItem,
    announceSave(label, isHidden) {
      if (!item) showToast('success', `${label} added`);
      else if (isHidden !== item.isHidden)
        showToast('success', `${label} ${isHidden ? 'hidden' : 'shown'}`);
    },
  };
}
