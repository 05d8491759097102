import type { Settings } from '@/lib/domain/settings/settings';

import { useStores } from './use-app';
import { useStoreSelector } from './use-store-selector';

export function useSettings<T>(selector: (settings: Settings) => T): T {
  return useStoreSelector(useStores().settings, ({ data }) => selector(data));
}
