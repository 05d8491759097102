import type { ReactElement } from 'react';

import type { EventDraft } from '@/lib/domain/catalogue/event-draft';

import { AddAmountSheet } from './AddAmountSheet';
import type { DraftSheetProps } from './draft-sheet-props';
import { EditEventSheet } from './EditEventSheet';
import { LogEventSheet } from './LogEventSheet';

export function DraftSheet({ draft, isRestored }: DraftSheetProps<EventDraft>): ReactElement {
  switch (draft.sheet) {
    case 'log':
      return <LogEventSheet draft={draft} isRestored={isRestored} />;
    case 'edit':
      return <EditEventSheet draft={draft} isRestored={isRestored} />;
    case 'amount':
      return <AddAmountSheet draft={draft} isRestored={isRestored} />;
  }
}
