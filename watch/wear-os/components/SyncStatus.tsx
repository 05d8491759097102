import type { ReactElement } from 'react';

import { useStoreSelector } from '@/hooks/use-store-selector';
import type { ColorToken } from '@/lib/design/tokens';

import { useOutbox, useWatch } from './watch-context';
import { WatchText } from './WatchText';

function describeSync(pendingCount: number, hasFailedWrite: boolean): [string, ColorToken] {
  if (pendingCount === 0) return ['All sent', 'success'];
  if (hasFailedWrite) return ['Not saved on watch', 'danger'];
  return [`${pendingCount} waiting for phone`, 'warning'];
}

export function SyncStatus(): ReactElement {
  const { storageStatus } = useWatch().store;
  const hasFailedWrite = useStoreSelector(storageStatus, ({ failedKeys }) => failedKeys.length > 0);
  const [text, color] = describeSync(useOutbox().events.length, hasFailedWrite);
  return (
    <WatchText color={color} className="text-xs font-medium">
      {text}
    </WatchText>
  );
}
