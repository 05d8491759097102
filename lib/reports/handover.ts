import { isPossibleDuplicate } from '@/lib/domain/duplicate-doses';
import { getEntryDetail, getEntryLabel } from '@/lib/domain/entry-format';
import { ATMIST_SECTIONS, type AtmistSection, type Entry, type Job } from '@/lib/domain/job';
import { getJobIndex } from '@/lib/domain/job-index';
import { ATMIST_LABELS, joinParts } from '@/lib/domain/labels';
import { formatClockTime } from '@/lib/domain/time-format';
import type { Timestamp } from '@/lib/domain/timestamp';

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
      .map((snapshot) => buildVitalsLine(snapshot, formatEntryTime(snapshot)));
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
