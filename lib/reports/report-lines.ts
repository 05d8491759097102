import { getArrestNotes } from '@/lib/domain/arrest/arrest-times';
import type { Entry, VitalSnapshot } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { getJobStartTime, isPatientReached } from '@/lib/domain/job/job-index';
import { getPatientReachedLabel, OUTCOME_LABELS } from '@/lib/domain/job/labels';
import type { AtmistSection } from '@/lib/domain/job/note-entry';
import { hasNoteText } from '@/lib/domain/job/notes';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime, formatTimestamp, getTimeStyle } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { calculateNews2 } from '@/lib/domain/vitals/news2';
import { formatNews2, formatVitals } from '@/lib/domain/vitals/vitals-format';

import { getArrestFigures, type JobFigure } from './job-figures';
import { NOT_RECORDED, type ReportLine } from './report-model';

export function buildHeaderLines(job: Job, now: Timestamp): string[] {
  const startTime = getJobStartTime(job);
  const status =
    job.status === 'active'
      ? `Job running, as at ${formatClockTime(now, getTimeStyle([startTime, now]))}`
      : joinParts([OUTCOME_LABELS[job.outcome], getPatientReachedLabel(isPatientReached(job))]);
  return [formatTimestamp(startTime, 'EEEE d MMMM yyyy, HH:mm'), status];
}

export function isTreatment(entry: Entry): boolean {
  return entry.kind === 'initialEvent' || (entry.kind === 'event' && entry.category !== 'marker');
}

/** False for an answer such as `Bystander AED: no`, where `No time` would imply a missing time. */
export function hasTimeLabel(entry: Entry): boolean {
  if (entry.kind !== 'initialEvent' || entry.time) return true;
  return entry.answer === null || entry.answer === 'yes';
}

export function buildVitalsLine(job: Job, snapshot: VitalSnapshot, label: string): ReportLine {
  return {
    label,
    text: formatVitals(snapshot),
    news2: { text: formatNews2(snapshot, job), band: calculateNews2(snapshot, job).band },
  };
}

export function buildFigureLine(
  { label, qualifiers, formatValue }: JobFigure,
  now: Timestamp,
): ReportLine {
  return { label, text: formatValue(now), remark: qualifiers, getLiveText: formatValue };
}

export function buildArrestFigureLines(job: Job, now: Timestamp): ReportLine[] {
  const figureLines = getArrestFigures(job, now).map((figure) => buildFigureLine(figure, now));
  return [...figureLines, ...getArrestNotes(job).map((text) => ({ text }))];
}

/** Names each note's heading where several share `section`, since "None" alone would be ambiguous. */
export function buildNoteLines(job: Job, section: AtmistSection): ReportLine[] {
  const notes = job.notes.filter((note) => note.atmistSection === section);
  return notes.filter(hasNoteText).map(({ title, text }) => ({
    text: notes.length > 1 ? `${title}: ${text.trim()}` : text.trim(),
  }));
}

export function fillEmptyLines(lines: ReportLine[]): ReportLine[] {
  return lines.length > 0 ? lines : [{ text: NOT_RECORDED }];
}
