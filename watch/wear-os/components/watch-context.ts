import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/use-required-context';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { Outbox } from '@/lib/watch/wrist/outbox';
import type { OutboxStore, WatchAction } from '@/lib/watch/wrist/outbox-store';

export interface WatchContextValue {
  store: OutboxStore;
  /** The height of the display, in points. */
  screenSize: number;
  /** Stores the event, then plays the haptic that reports the result. */
  recordAction: (jobId: string, action: WatchAction) => void;
}

export const WatchContext = createContext<WatchContextValue | null>(null);

export function useWatch(): WatchContextValue {
  return useRequiredContext(WatchContext, 'WatchContext');
}

export function useOutbox(): Outbox {
  return useStoreSelector(useWatch().store.outbox, ({ data }) => data);
}
