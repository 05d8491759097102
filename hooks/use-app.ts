import { createContext } from 'react';

import type { Services } from '@/lib/services/services';
import type { Stores } from '@/lib/stores/create-stores';

import { useRequiredContext } from './use-required-context';

export const AppContext = createContext<{ services: Services; stores: Stores } | null>(null);

export function useServices(): Services {
  return useRequiredContext(AppContext, 'AppContext').services;
}

export function useStores(): Stores {
  return useRequiredContext(AppContext, 'AppContext').stores;
}
