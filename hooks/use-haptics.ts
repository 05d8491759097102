import { createContext } from 'react';

import type { Haptics } from '@/lib/services/haptics';

import { useRequiredContext } from './use-required-context';

export const HapticsContext = createContext<Haptics | null>(null);

export function useHaptics(): Haptics {
  return useRequiredContext(HapticsContext, 'HapticsContext');
}
