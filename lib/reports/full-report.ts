import {
  ARREST_FIGURE_DEFINITIONS,
  ARREST_FIGURE_LABELS,
  getArrestFigureKeys,
  getArrestNotes,
  hasArrestRecord,
} from '@/lib/domain/arrest/arrest-times';
import { describeCorrection } from '@/lib/domain/job/correction-format';
import type { Entry } from '@/lib/domain/job/entry';
import { getEntryDetail, getNumberedLabel } from '@/lib/domain/job/entry-format';
import { isUnlabelledMarker } from '@/lib/domain/job/entry-history';
import { getEntryTagLabels } from '@/lib/domain/job/entry-tags';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex, isCallStamp } from '@/lib/domain/job/job-index';
import { ATMIST_LABELS, PHASE_LABELS } from '@/lib/domain/job/labels';
import { ATMIST_SECTIONS } from '@/lib/domain/job/note-entry';
import { hasNoteText } from '@/lib/domain/job/notes';
import { getPhaseOrderWarning } from '@/lib/domain/job/phases';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockChange } from '@/lib/domain/time/clock-changes';
import { formatClockTime, getTimeStyle, MISSING_VALUE } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { TOURNIQUET_TIME_LABEL } from '@/lib/domain/time/tourniquet-time';
import { NEWS2_LIMITS } from '@/lib/domain/vitals/vitals-format';

import { describeDoses, groupEvents } from './event-groups';
import { getArrestFigures, getDerivedFigures, type JobFigure } from './job-figures';
import {
  buildHeaderLines,
  buildNoteLines,
  buildVitalsLine,
  describeFigure,
  fillEmptyLines,
  getReportedTimings,
  hasTimeLabel,
  LIFE_EXTINCT_LABEL,
} from './report-lines';
import type { ReportDocument, ReportLine, ReportSection } from './report-model';
import { formatReportLine } from './report-text';

const TOURNIQUET_DEFINITION = 'The sum of the periods in which at least one tourniquet was on.';

/** Phases and vitals have sections of their own. */
const IS_LISTED_AS_EVENT: Record<Entry['kind'], boolean> = {
  phase: false,
  vitals: false,
  event: true,
  initialEvent: true,
};

function buildTimingLines(job: Job): ReportLine[] {
  const { phases, timeStyle } = getJobIndex(job);
  const phaseLines = getReportedTimings(job).map((phase): ReportLine => {
    const stamp = phases[phase];
    if (!stamp) return { label: PHASE_LABELS[phase], text: MISSING_VALUE };
    const warning = getPhaseOrderWarning(job, stamp);
    return {
      label: PHASE_LABELS[phase],
      text: formatClockTime(stamp.time, timeStyle),
      remark: joinParts([...getEntryTagLabels(job, stamp), warning?.toLowerCase()], ', '),
    };
  });
  const buildEndLines = (label: string, time: Timestamp | null): ReportLine[] =>
    time ? [{ label, text: formatClockTime(time, timeStyle) }] : [];
  return [
    ...phaseLines,
    ...buildEndLines(LIFE_EXTINCT_LABEL, job.lifeExtinctAt),
    ...buildEndLines('Job ended', job.endedAt),
    ...job.clockChanges.map((change) => ({ text: formatClockChange(change, timeStyle) })),
  ];
}

function buildFigureLines(figures: JobFigure[], now: Timestamp): ReportLine[] {
  return figures.map((figure) => ({ label: figure.label, ...describeFigure(figure, now) }));
}

function buildDrugTotalLines(job: Job): ReportLine[] {
  const doses = getJobIndex(job).events.filter(({ category }) => category === 'drug');
  return groupEvents(doses).map((group) => ({
    label: group[0].label,
    ...describeDoses(job, group),
  }));
}

function buildArrestLines(job: Job, now: Timestamp): ReportLine[] {
  const noteLines = getArrestNotes(job).map((text) => ({ text }));
  return [...buildFigureLines(getArrestFigures(job, now), now), ...noteLines];
}

function buildEventLines(job: Job): ReportLine[] {
  const { entries, timeStyle } = getJobIndex(job);
  return entries
    .filter(({ kind }) => IS_LISTED_AS_EVENT[kind])
    .map((entry) => ({
      label: hasTimeLabel(entry) ? formatClockTime(entry.time, timeStyle) : undefined,
      text: joinParts([getNumberedLabel(job, entry), getEntryDetail(entry)], ': '),
      remark: getEntryTagLabels(job, entry).join(', '),
    }));
}

function buildVitalsLines(job: Job): ReportLine[] {
  const { vitals, timeStyle } = getJobIndex(job);
  return vitals.map((snapshot) => ({
    ...buildVitalsLine(job, snapshot, formatClockTime(snapshot.time, timeStyle)),
    remark: getEntryTagLabels(job, snapshot).join(', '),
  }));
}

/** Refers to the other sections instead of repeating them, so no dose can be counted twice. */
function buildAtmistLines(job: Job): ReportLine[] {
  const { vitals, entries, initialEvents } = getJobIndex(job);
  const hasTreatment = entries.some(
    (entry) => IS_LISTED_AS_EVENT[entry.kind] && !isUnlabelledMarker(entry),
  );
  return ATMIST_SECTIONS.map((section) => {
    const lines = [
      ...buildNoteLines(job, section),
      ...(section === 'T' && entries.some(isCallStamp) ? [{ text: 'See Timings' }] : []),
      ...(section === 'T' && initialEvents.arrestTime ? [{ text: 'See Events' }] : []),
      ...(section === 'S' && vitals.length > 0 ? [{ text: 'See Vitals' }] : []),
      ...(section === 'T2' && hasTreatment ? [{ text: 'See Events' }] : []),
    ];
    const texts = fillEmptyLines(lines).map((line) => formatReportLine(line, 'fields'));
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

function buildDefinitionLines(job: Job, durations: JobFigure[]): ReportLine[] {
  const figureKeys = hasArrestRecord(job) ? getArrestFigureKeys(job) : [];
  const lines = figureKeys.map((key) => ({
    label: ARREST_FIGURE_LABELS[key],
    text: ARREST_FIGURE_DEFINITIONS[key],
  }));
  if (durations.some(({ key }) => key === 'tourniquet'))
    lines.push({ label: TOURNIQUET_TIME_LABEL, text: TOURNIQUET_DEFINITION });
  if (getJobIndex(job).vitals.length === 0) return lines;
  return [...lines, { label: 'NEWS2', text: `Royal College of Physicians, 2017. ${NEWS2_LIMITS}` }];
}

export function buildFullReport(job: Job, now: Timestamp): ReportDocument {
  const durations = getDerivedFigures(job, now);
  const sections: ReportSection[] = [
    { title: 'Timings', layout: 'fields', lines: buildTimingLines(job) },
    { title: 'Durations', layout: 'fields', lines: buildFigureLines(durations, now) },
    { title: 'Drug totals', layout: 'fields', lines: buildDrugTotalLines(job) },
    { title: 'Cardiac arrest', layout: 'fields', lines: buildArrestLines(job, now) },
    { title: 'Events', layout: 'times', lines: fillEmptyLines(buildEventLines(job)) },
    { title: 'Vitals', layout: 'times', lines: buildVitalsLines(job) },
    { title: 'ATMIST', layout: 'fields', lines: buildAtmistLines(job) },
    { title: 'Other notes', layout: 'fields', lines: buildUnmappedNoteLines(job) },
    { title: 'Corrections', layout: 'times', lines: buildCorrectionLines(job) },
    { title: 'Definitions', layout: 'fields', lines: buildDefinitionLines(job, durations) },
  ];
  return {
    title: 'Job report',
    headerLines: [...buildHeaderLines(job, now), `Job ID ${job.id}`],
    isSimulation: job.isSimulation,
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}
