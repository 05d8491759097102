import type { EventDraft } from '@/lib/domain/catalogue/event-draft';

export const RESTORED_SUBTITLE = 'Reopened · not saved yet';

export interface DraftSheetProps<Draft extends EventDraft> {
  draft: Draft;
  /** True if the sheet was open when the app was killed. */
  isRestored: boolean;
}
