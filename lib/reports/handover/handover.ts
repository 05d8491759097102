import type { Job } from '@/lib/domain/job/job';
import { getJobStartTime, getPhaseTime } from '@/lib/domain/job/job-index';
import { ATMIST_LABELS, formatOutcome } from '@/lib/domain/job/labels';
import { ATMIST_SECTIONS, type AtmistSection } from '@/lib/domain/job/note-entry';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime, formatTimestamp, getTimeStyle } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

import { buildHeaderLines, buildNoteLines, fillEmptyLines } from '../report-lines';
import {
  type HandoverDocument,
  OTHER_OBSERVATIONS_TITLE,
  type ReportLine,
  type ReportSection,
} from '../report-model';
import { buildSigns } from './signs-lines';
import { buildTimeLines } from './time-lines';
import { buildTreatmentLines } from './treatment-lines';

/** An ETA is handed over only until the patient arrives. */
export function canHaveEta(job: Job): boolean {
  return job.status === 'active' && !getPhaseTime(job, 'hospitalArrival');
}

function formatEta(job: Job, now: Timestamp): string | null {
  if (!job.eta || !canHaveEta(job)) return null;
  return `ETA ${formatClockTime(job.eta, getTimeStyle([job.eta, now]), 'HH:mm')}`;
}

function buildCaption(job: Job, now: Timestamp): HandoverDocument['caption'] {
  const name = joinParts([job.callSign, job.reference]);
  const date = formatTimestamp(getJobStartTime(job), 'EEE d MMM');
  if (job.status === 'completed')
    return { name: joinParts([name, date]), status: formatOutcome(job), eta: null };
  const status = `As at ${formatClockTime(now, undefined, 'HH:mm')}`;
  return { name: name || date, status, eta: formatEta(job, now) };
}

export function buildHandover(job: Job, now: Timestamp): HandoverDocument {
  const signs = buildSigns(job);
  const recordedLines: Partial<Record<AtmistSection, ReportLine[]>> = {
    T: buildTimeLines(job, now),
    S: signs.lines,
    T2: buildTreatmentLines(job, now),
  };
  const atmistSections = ATMIST_SECTIONS.map((section): ReportSection => ({
    title: ATMIST_LABELS[section],
    letter: section.charAt(0),
    layout: 'times',
    lines: fillEmptyLines([...(recordedLines[section] ?? []), ...buildNoteLines(job, section)]),
    columns: section === 'S' ? signs.columns : undefined,
  }));
  const otherSections: ReportSection[] =
    signs.otherLines.length > 0
      ? [{ title: OTHER_OBSERVATIONS_TITLE, layout: 'times', lines: signs.otherLines }]
      : [];
  const caption = buildCaption(job, now);
  return {
    title: 'ATMIST handover',
    headerLines: [...buildHeaderLines(job, now), ...(caption.eta ? [caption.eta] : [])],
    caption,
    isSimulation: job.isSimulation,
    sections: [...atmistSections, ...otherSections],
  };
}
