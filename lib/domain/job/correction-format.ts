import { joinParts } from '../text/text-format';
import { formatClockTime, type TimeStyle } from '../time/time-format';
import { formatSpo2Scale } from '../vitals/vitals-format';
import type { Entry } from './entry';
import { getEntryDetail, getEntryLabel } from './entry-format';
import type { Correction, CorrectionType, StoredJobEnd } from './job';
import { formatJobFacts } from './job-facts';
import { formatOutcome } from './labels';

const CORRECTION_LABELS: Record<CorrectionType, string> = {
  added: 'Added after the job ended',
  edited: 'Edited',
  filled: 'Filled in',
  removed: 'Removed',
  undone: 'Undone',
  restored: 'Restored',
  superseded: 'Stamped on two devices',
  erased: 'Text erased',
};

export interface CorrectionText {
  /** A stable identifier of `action`, for spreadsheets. */
  code: CorrectionType | 'resumed';
  action: string;
  oldValue: string | null;
  newValue: string | null;
}

function formatEntryValue(entry: Entry, style: TimeStyle): string {
  const scale = entry.kind === 'vitals' && entry.scale2 && formatSpo2Scale(entry);
  return joinParts(
    [getEntryLabel(entry), getEntryDetail(entry), scale, formatClockTime(entry.time, style)],
    ', ',
  );
}

function formatJobEnd(end: StoredJobEnd, style: TimeStyle): string {
  return joinParts(
    [
      'Job end',
      formatOutcome(end).toLowerCase(),
      end.lifeExtinctAt && `recognised ${formatClockTime(end.lifeExtinctAt, style)}`,
      formatClockTime(end.endedAt, style),
    ],
    ', ',
  );
}

function createCorrectionText(
  code: CorrectionType,
  oldValue: string | null,
  newValue: string | null,
): CorrectionText {
  return { code, action: CORRECTION_LABELS[code], oldValue, newValue };
}

/** Values always carry their date, because a correction may have changed only the day. */
export function describeCorrection(correction: Correction, jobStyle: TimeStyle): CorrectionText {
  const style = { ...jobStyle, showsDate: true };
  switch (correction.kind) {
    case 'entry': {
      const { type, oldValue, newValue } = correction;
      const hasOldValue = type !== 'added' && type !== 'restored' && type !== 'erased';
      return createCorrectionText(
        type,
        hasOldValue ? formatEntryValue(oldValue, style) : null,
        newValue && formatEntryValue(newValue, style),
      );
    }
    case 'jobEnd':
      return createCorrectionText(
        'edited',
        formatJobEnd(correction.oldValue, style),
        formatJobEnd(correction.newValue, style),
      );
    case 'facts':
      return createCorrectionText(
        'edited',
        formatJobFacts(correction.oldValue),
        formatJobFacts(correction.newValue),
      );
    case 'resumption':
      return {
        code: 'resumed',
        action: 'Job resumed',
        oldValue: formatJobEnd(correction.oldValue, style),
        newValue: null,
      };
  }
}
