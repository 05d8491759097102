import {
  ARREST_FIGURE_DEFINITIONS,
  ARREST_FIGURE_LABELS,
  getArrestFigureKeys,
  hasArrestRecord,
} from '@/lib/domain/arrest/arrest-times';
import { PHASES } from '@/lib/domain/job/entry';
import {
  describeCorrection,
  getEntryDetail,
  getEntryTags,
  getNumberedLabel,
} from '@/lib/domain/job/entry-format';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { ATMIST_LABELS, PHASE_LABELS } from '@/lib/domain/job/labels';
import { ATMIST_SECTIONS } from '@/lib/domain/job/note-entry';
import { hasNoteText } from '@/lib/domain/job/notes';
import { getPhaseOrderWarning } from '@/lib/domain/job/phases';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime, getTimeStyle, MISSING_VALUE } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { NEWS2_LIMITS } from '@/lib/domain/vitals/vitals-format';

import { getDerivedFigures } from './job-figures';
import {
  buildArrestFigureLines,
  buildFigureLine,
  buildHeaderLines,
  buildNoteLines,
  buildVitalsLine,
  fillEmptyLines,
  hasTimeLabel,
  isTreatment,
} from './report-lines';
import type { ReportDocument, ReportLine, ReportSection } from './report-model';

function buildTimingLines(job: Job): ReportLine[] {
  const { phases, timeStyle } = getJobIndex(job);
  const phaseLines = PHASES.map((phase): ReportLine => {
    const stamp = phases[phase];
    if (!stamp) return { label: PHASE_LABELS[phase], text: MISSING_VALUE };
    const warning = getPhaseOrderWarning(job, stamp);
    return {
      label: PHASE_LABELS[phase],
      text: formatClockTime(stamp.time, timeStyle),
      remark: joinParts([...getEntryTags(job, stamp), warning?.toLowerCase()], ', '),
    };
  });
  if (!job.endedAt) return phaseLines;
  return [...phaseLines, { label: 'Job ended', text: formatClockTime(job.endedAt, timeStyle) }];
}

function buildDurationLines(job: Job, now: Timestamp): ReportLine[] {
  return getDerivedFigures(job, now).map((figure) => buildFigureLine(figure, now));
}

function buildEventLines(job: Job): ReportLine[] {
  const { entries, timeStyle } = getJobIndex(job);
  return entries
    .filter(({ kind }) => kind === 'event' || kind === 'initialEvent')
    .map((entry) => ({
      label: hasTimeLabel(entry) ? formatClockTime(entry.time, timeStyle) : undefined,
      text: joinParts([getNumberedLabel(job, entry), getEntryDetail(entry)], ': '),
      remark: getEntryTags(job, entry).join(', '),
    }));
}

function buildVitalsLines(job: Job): ReportLine[] {
  const { vitals, timeStyle } = getJobIndex(job);
  return vitals.map((snapshot) => ({
    ...buildVitalsLine(job, snapshot, formatClockTime(snapshot.time, timeStyle)),
    remark: getEntryTags(job, snapshot).join(', '),
  }));
}

/** Refers to the vitals and events instead of repeating them, so no dose can be counted twice. */
function buildAtmistLines(job: Job): ReportLine[] {
  const { vitals, entries } = getJobIndex(job);
  return ATMIST_SECTIONS.map((section) => {
    const lines = [
      ...buildNoteLines(job, section),
      ...(section === 'S' && vitals.length > 0 ? [{ text: 'See Vitals' }] : []),
      ...(section === 'T2' && entries.some(isTreatment) ? [{ text: 'See Events' }] : []),
    ];
    const texts = fillEmptyLines(lines).map(({ text }) => text);
    return { label: ATMIST_LABELS[section], text: texts.join('\n') };
  });
}

function buildUnmappedNoteLines(job: Job): ReportLine[] {
  return job.notes
    .filter((note) => note.atmistSection === null && hasNoteText(note))
    .map(({ title, text }) => ({ label: title, text: text.trim() }));
}

function buildCorrectionLines(job: Job): ReportLine[] {
  // A correction made after a clock change has an offset of its own.
  const correctionTimes = job.corrections.map(({ correctedAt }) => correctedAt);
  const showsOffset =
    getJobIndex(job).timeStyle.showsOffset ||
    getTimeStyle([job.createdAt, ...correctionTimes]).showsOffset;
  const timeStyle = { showsDate: true, showsOffset };
  return job.corrections.map((correction) => {
    const { action, oldValue, newValue } = describeCorrection(correction, timeStyle);
    return {
      label: formatClockTime(correction.correctedAt, timeStyle),
      text: joinParts(
        [action, oldValue && `Was: ${oldValue}`, newValue && `Now: ${newValue}`],
        '\n',
      ),
    };
  });
}

function buildDefinitionLines(job: Job): ReportLine[] {
  const figureKeys = hasArrestRecord(job) ? getArrestFigureKeys(job) : [];
  const lines = figureKeys.map((key) => ({
    label: ARREST_FIGURE_LABELS[key],
    text: ARREST_FIGURE_DEFINITIONS[key],
  }));
  if (getJobIndex(job).vitals.length === 0) return lines;
  return [...lines, { label: 'NEWS2', text: `Royal College of Physicians, 2017. ${NEWS2_LIMITS}` }];
}

export function buildFullReport(job: Job, now: Timestamp): ReportDocument {
  const sections: ReportSection[] = [
    { title: 'Timings', layout: 'fields', lines: buildTimingLines(job) },
    { title: 'Durations', layout: 'fields', lines: buildDurationLines(job, now) },
    { title: 'Events', layout: 'times', lines: fillEmptyLines(buildEventLines(job)) },
    { title: 'Cardiac arrest', layout: 'fields', lines: buildArrestFigureLines(job, now) },
    { title: 'Vitals', layout: 'times', lines: buildVitalsLines(job) },
    { title: 'ATMIST', layout: 'fields', lines: buildAtmistLines(job) },
    { title: 'Other notes', layout: 'fields', lines: buildUnmappedNoteLines(job) },
    { title: 'Corrections', layout: 'times', lines: buildCorrectionLines(job) },
    { title: 'Definitions', layout: 'fields', lines: buildDefinitionLines(job) },
  ];
  return {
    title: 'Job report',
    headerLines: [...buildHeaderLines(job, now), `Job ID ${job.id}`],
    isSimulation: job.isSimulation,
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}
