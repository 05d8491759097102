import { getArrestNotes } from '@/lib/domain/arrest/arrest-times';
import { getRhythmName, isSameEventType } from '@/lib/domain/catalogue/catalogue';
import { formatDose } from '@/lib/domain/catalogue/event-details';
import type { JobEvent } from '@/lib/domain/job/entry';
import { getEntryDetail } from '@/lib/domain/job/entry-format';
import { isUnlabelledMarker } from '@/lib/domain/job/entry-history';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatSpokenDuration, MISSING_VALUE, NO_TIME_LABEL } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import {
  calculateTourniquetTime,
  isTourniquetEvent,
  TOURNIQUET_ON_CODE,
  type TourniquetTime,
} from '@/lib/domain/time/tourniquet-time';

import {
  describeDoses,
  type EventGroup,
  formatDuplicateWarning,
  formatRepeatCount,
  groupEvents,
} from '../event-groups';
import { getArrestFigures } from '../job-figures';
import { describeFigure, LIFE_EXTINCT_LABEL } from '../report-lines';
import type { ReportLine } from '../report-model';
import { formatHandoverTime } from './handover-time';

function isRhythm({ code }: JobEvent): boolean {
  return getRhythmName(code) !== undefined;
}

/** All rhythms share a line, and so do tourniquet on and off. A marker's label is its type. */
function isSameLine(first: JobEvent, second: JobEvent): boolean {
  if (isRhythm(first)) return isRhythm(second);
  if (isTourniquetEvent(first)) return isTourniquetEvent(second);
  if (first.category === 'marker' && first.detail !== second.detail) return false;
  return isSameEventType(first, second);
}

function describeRhythms(rhythms: EventGroup): ReportLine {
  const names = rhythms.map(({ code }) => getRhythmName(code));
  const areAllTimed = rhythms.every(({ time }) => time);
  // A no-time rhythm could have been the first or the latest.
  if (!areAllTimed) return { text: 'Rhythm', figure: [...new Set(names)].join(', ') };
  const latestName = names.at(-1);
  const hasChanged = names.some((name) => name !== names[0]);
  return {
    text: 'First rhythm',
    figure: names[0],
    remark: hasChanged ? `latest ${latestName}` : '',
  };
}

function formatTourniquetState({ seconds, isOn, qualifier }: TourniquetTime): string {
  if (seconds === null) return isOn ? 'still on' : `off, ${qualifier}`;
  const duration = formatSpokenDuration(seconds);
  if (seconds < 0) return `${isOn ? 'on' : 'off'}, ${duration.toLowerCase()}`;
  return isOn ? `on for ${duration}` : `off after ${duration}`;
}

function describeTourniquet(events: EventGroup, time: TourniquetTime): ReportLine {
  const onCount = events.filter(({ code }) => code === TOURNIQUET_ON_CODE).length;
  const text = joinParts(['Tourniquet', formatRepeatCount(onCount)], ' ');
  return { text, figure: formatTourniquetState(time) };
}

/** A shock's energy is stored as its dose. */
function describeRepeats(job: Job, events: EventGroup): ReportLine {
  const energies = [...new Set(events.map(formatDose))];
  return {
    text: events[0].label,
    figure: formatRepeatCount(events.length),
    remark: joinParts([...energies, formatDuplicateWarning(job, events)], ', '),
  };
}

function describeGroup(job: Job, events: EventGroup, now: Timestamp): ReportLine {
  const [first] = events;
  switch (first.category) {
    case 'drug':
      return { text: first.label, ...describeDoses(job, events) };
    case 'marker':
      return { text: first.detail ?? first.label, figure: formatRepeatCount(events.length) };
    case 'arrest':
      return isRhythm(first) ? describeRhythms(events) : describeRepeats(job, events);
    case 'intervention': {
      const time = isTourniquetEvent(first) && calculateTourniquetTime(job, now);
      return time ? describeTourniquet(events, time) : describeRepeats(job, events);
    }
  }
}

function formatLastTime(job: Job, events: EventGroup): string {
  const lastTime = events.findLast(({ time }) => time)?.time;
  if (!lastTime) return NO_TIME_LABEL;
  return joinParts([events.length > 1 && 'last', formatHandoverTime(job, lastTime)], ' ');
}

/** Lists the events of a line that sums up several. Bare times share one row. */
function buildDetails(job: Job, events: EventGroup): string[] {
  if (events.length === 1) return [];
  const hasOneLabel = events.every(({ label }) => label === events[0].label);
  const details = events.map((event) =>
    joinParts(
      [
        formatHandoverTime(job, event.time),
        !hasOneLabel && event.label,
        event.category !== 'marker' && getEntryDetail(event),
      ],
      ' ',
    ),
  );
  const hasOnlyTimes = events.every(
    ({ time }, index) => details[index] === formatHandoverTime(job, time),
  );
  return hasOnlyTimes ? [details.join(', ')] : details;
}

function buildGroupLine(job: Job, events: EventGroup, now: Timestamp): ReportLine {
  const line = describeGroup(job, events, now);
  const typedDetails = events[0].category === 'marker' ? [] : events.map(({ detail }) => detail);
  const untimedCount = events.filter(({ time }) => !time).length;
  const isPartlyTimed = untimedCount > 0 && untimedCount < events.length;
  return {
    ...line,
    remark: joinParts(
      [line.remark, ...new Set(typedDetails), isPartlyTimed && `${untimedCount} with no time`],
      ', ',
    ),
    time: formatLastTime(job, events),
    details: buildDetails(job, events),
  };
}

/** A figure that lacks an input is left out, because there is nothing to say. */
function buildArrestFigureLines(job: Job, now: Timestamp): ReportLine[] {
  const figureLines = getArrestFigures(job, now)
    .map((figure) => ({ text: figure.label, ...describeFigure(figure, now) }))
    .filter(({ figure }) => figure !== MISSING_VALUE);
  return [...figureLines, ...getArrestNotes(job).map((text) => ({ text }))];
}

/** Returns one line for each treatment, in order of its first time, and then the arrest's figures. */
export function buildTreatmentLines(job: Job, now: Timestamp): ReportLine[] {
  const events = getJobIndex(job).events.filter((event) => !isUnlabelledMarker(event));
  const lifeExtinctLines = job.lifeExtinctAt
    ? [{ text: LIFE_EXTINCT_LABEL, time: formatHandoverTime(job, job.lifeExtinctAt) }]
    : [];
  return [
    ...groupEvents(events, isSameLine).map((group) => buildGroupLine(job, group, now)),
    ...lifeExtinctLines,
    ...buildArrestFigureLines(job, now),
  ];
}
