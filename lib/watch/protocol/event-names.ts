import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import { PHASE_LABELS } from '@/lib/domain/job/labels';

import type { EntryEvent } from './protocol';

/** Returns the code and label of the entry that `event` becomes. A phase's code is the phase. */
export function getEventNames(event: EntryEvent): { code: string; label: string } {
  switch (event.type) {
    case 'phase':
      return { code: event.phase, label: PHASE_LABELS[event.phase] };
    case 'drug':
      return { code: event.code, label: event.label };
    case 'shock':
      return { code: ARREST_EVENTS.shock.code, label: ARREST_EVENTS.shock.label };
  }
}
