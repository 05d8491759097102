import { isPossibleDuplicate } from '@/lib/domain/job/duplicate-doses';
import type { Entry } from '@/lib/domain/job/entry';
import { getEntryDetail, getEntryLabel } from '@/lib/domain/job/entry-format';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { ATMIST_LABELS } from '@/lib/domain/job/labels';
import { ATMIST_SECTIONS, type AtmistSection } from '@/lib/domain/job/note-entry';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

import {
  buildArrestFigureLines,
  buildHeaderLines,
  buildNoteLines,
  buildVitalsLine,
  fillEmptyLines,
  hasTimeLabel,
  isTreatment,
} from './report-lines';
import type { ReportDocument, ReportLine } from './report-model';

function buildRecordedLines(job: Job, section: AtmistSection, now: Timestamp): ReportLine[] {
  const { entries, vitals, timeStyle } = getJobIndex(job);
  const formatEntryTime = ({ time }: Entry): string => formatClockTime(time, timeStyle, 'HH:mm');
  if (section === 'S') {
    return vitals
      .filter((snapshot) => snapshot.isInHandover)
      .map((snapshot) => buildVitalsLine(job, snapshot, formatEntryTime(snapshot)));
  }
  if (section !== 'T2') return [];
  const treatmentLines = entries.filter(isTreatment).map((entry) => ({
    label: hasTimeLabel(entry) ? formatEntryTime(entry) : undefined,
    text: joinParts([getEntryLabel(entry), getEntryDetail(entry)], ' '),
    remark: isPossibleDuplicate(job, entry) ? 'possible duplicate' : undefined,
  }));
  return [...treatmentLines, ...buildArrestFigureLines(job, now)];
}

export function buildHandover(job: Job, now: Timestamp): ReportDocument {
  return {
    title: 'ATMIST handover',
    headerLines: buildHeaderLines(job, now),
    isSimulation: job.isSimulation,
    sections: ATMIST_SECTIONS.map((section) => ({
      title: ATMIST_LABELS[section],
      letter: section.charAt(0),
      layout: 'times',
      lines: fillEmptyLines([
        ...buildNoteLines(job, section),
        ...buildRecordedLines(job, section, now),
      ]),
    })),
  };
}
