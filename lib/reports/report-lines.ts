import {
  CALL_TIMINGS,
  type Entry,
  PHASES,
  type Timing,
  type VitalSnapshot,
} from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { getJobStartTime, getPhaseTime, isPatientReached } from '@/lib/domain/job/job-index';
import { formatOutcome, getPatientReachedLabel } from '@/lib/domain/job/labels';
import type { AtmistSection, NoteEntry } from '@/lib/domain/job/note-entry';
import { hasNoteText } from '@/lib/domain/job/notes';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime, formatTimestamp, getTimeStyle } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { calculateNews2 } from '@/lib/domain/vitals/news2';
import {
  formatNews2,
  formatNews2Flag,
  formatNews2Result,
  formatSpo2Scale,
  formatVitals,
} from '@/lib/domain/vitals/vitals-format';

import type { JobFigure } from './job-figures';
import { NOT_RECORDED, type ReportLine, type ReportNews2 } from './report-model';

export const LIFE_EXTINCT_LABEL = 'Life extinct recognised';

export function buildHeaderLines(job: Job, now: Timestamp): string[] {
  const startTime = getJobStartTime(job);
  const status =
    job.status === 'active'
      ? `Job running, as at ${formatClockTime(now, getTimeStyle([startTime, now]))}`
      : joinParts([formatOutcome(job), getPatientReachedLabel(isPatientReached(job))]);
  return [
    formatTimestamp(startTime, 'EEEE d MMMM yyyy, HH:mm'),
    status,
    job.callSign && `Call sign: ${job.callSign}`,
    job.reference && `Reference: ${job.reference}`,
    job.isUnder16OrPregnant && 'Under 16 or pregnant',
  ].filter((line) => typeof line === 'string');
}

/** Returns the six phases, after the incident and the 999 call if they are recorded. */
export function getReportedTimings(job: Job): Timing[] {
  return [...CALL_TIMINGS.filter((timing) => getPhaseTime(job, timing)), ...PHASES];
}

/** False for an answer such as `Bystander AED: no`, where `No time` would imply a missing time. */
export function hasTimeLabel(entry: Entry): boolean {
  if (entry.kind !== 'initialEvent' || entry.time) return true;
  return entry.answer === null || entry.answer === 'yes';
}

function describeNews2(job: Job, snapshot: VitalSnapshot): ReportNews2 {
  const result = calculateNews2(snapshot, job);
  const resultText = formatNews2Result(result);
  return {
    text: formatNews2(snapshot, job),
    band: result.band,
    score: result.isComplete ? `Adult ${resultText}` : null,
    qualifiers: joinParts([
      result.isApplicable && !result.isComplete && 'No NEWS2',
      !result.isComplete && resultText,
      snapshot.scale2 && formatSpo2Scale(snapshot),
      formatNews2Flag(result),
    ]),
  };
}

export function buildVitalsLine(job: Job, snapshot: VitalSnapshot, label: string): ReportLine {
  return { label, text: formatVitals(snapshot), news2: describeNews2(job, snapshot) };
}

export function describeFigure({ qualifiers, formatValue }: JobFigure, now: Timestamp): ReportLine {
  return { figure: formatValue(now), getLiveFigure: formatValue, remark: qualifiers };
}

/** True for a section's first default heading, unrenamed. "History and allergies" is not "Injuries". */
function isImpliedBySection({ headingId, title, atmistSection }: NoteEntry): boolean {
  const heading = DEFAULT_SETTINGS.headings.find((other) => other.atmistSection === atmistSection);
  return heading?.id === headingId && heading.title === title;
}

/** A note such as "None" means nothing without its heading, so only an obvious one is omitted. */
export function buildNoteLines(job: Job, section: AtmistSection): ReportLine[] {
  const notes = job.notes.filter((note) => note.atmistSection === section);
  return notes.filter(hasNoteText).map((note) => ({
    heading: notes.length === 1 && isImpliedBySection(note) ? undefined : note.title,
    text: note.text.trim(),
  }));
}

export function fillEmptyLines(lines: ReportLine[]): ReportLine[] {
  return lines.length > 0 ? lines : [{ text: NOT_RECORDED }];
}
