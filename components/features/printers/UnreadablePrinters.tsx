import type { ReactElement } from 'react';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';

import { StorageNotice } from '../storage/StorageNotice';

export function UnreadablePrinters(): ReactElement {
  return (
    <ScrollColumn>
      <StorageNotice />
      <EmptyState
        icon="printer-alert"
        tone="warning"
        title="Saved printers cannot be read"
        message="Open the notice above to try again. Reports can still be shared as text."
      />
    </ScrollColumn>
  );
}
