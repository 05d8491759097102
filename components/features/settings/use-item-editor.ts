import { useState } from 'react';

import { useServices } from '@/hooks/use-app';
import { useActiveJobId } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import type { CatalogueItem } from '@/lib/domain/catalogue/catalogue';
import {
  findBuiltInItem,
  getCatalogueItems,
  saveCatalogueItem,
  saveCatalogueItemDuringJob,
} from '@/lib/domain/catalogue/catalogue-updates';
import type { Settings } from '@/lib/domain/settings/settings';

import { useAnnounceSave } from './use-announce-save';

interface ItemEditor {
  code: string;
  otherItems: CatalogueItem[];
  isJobActive: boolean;
  /** The item has a button in the active job, so only its unit can change. */
  isLocked: boolean;
  canEditName: boolean;
  saveItem: (settings: Settings, item: CatalogueItem) => Settings;
  /** Confirms a save that moves the item's row, usually out of view. */
  announceMove: (savedItem: Pick<CatalogueItem, 'label' | 'group' | 'isHidden'>) => void;
}

/** The state that the drug and intervention sheets share. `item` is absent when adding. */
export function useItemEditor(item: CatalogueItem | undefined): ItemEditor {
  const { createId } = useServices();
  const announceSave = useAnnounceSave();
  const [code] = useState(() => item?.code ?? createId());
  const otherItems = useSettings((settings) =>
    getCatalogueItems(settings).filter((other) => other.code !== code),
  );
  const activeJobId = useActiveJobId();
  const isJobActive = activeJobId !== null;
  const isLocked = isJobActive && item?.isHidden === false;
  return {
    code,
    otherItems,
    isJobActive,
    isLocked,
    canEditName: !item || (!findBuiltInItem(code) && !isLocked),
    saveItem: (settings, savedItem) =>
      isJobActive
        ? saveCatalogueItemDuringJob(settings, savedItem, activeJobId)
        : saveCatalogueItem(settings, savedItem),
    announceMove({ label, group, isHidden }) {
      if (!item) announceSave(`${label} added to ${group}`);
      else if (isHidden !== item.isHidden)
        announceSave(`${label} ${isHidden ? 'hidden' : 'shown'}`);
      else if (group !== item.group) announceSave(`${label} moved to ${group}`);
    },
  };
}
