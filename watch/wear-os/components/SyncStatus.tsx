import type { ReactElement } from 'react';

import { useStoreSelector } from '@/hooks/use-store-selector';
import { describeSync } from '@/lib/watch/wrist/wrist-text';

import { useOutbox, useWatch } from './watch-context';
import { WatchText } from './WatchText';

export function SyncStatus(): ReactElement {
  const { storageStatus } = useWatch().store;
  const hasFailedWrite = useStoreSelector(storageStatus, ({ failedKeys }) => failedKeys.length > 0);
  const [text, color] = describeSync(useOutbox(), hasFailedWrite);
  return (
    <WatchText color={color} className="text-xs font-medium">
      {text}
    </WatchText>
  );
}
