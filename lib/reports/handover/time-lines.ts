import type { InitialEvent, InitialEventAnswer } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockChange, getUnconfirmedClockChanges } from '@/lib/domain/time/clock-changes';
import { createCurrentPoint, getJobEndPoint, measureSeconds } from '@/lib/domain/time/durations';
import { CHECK_TIMES_LABEL, formatSpokenDuration } from '@/lib/domain/time/time-format';
import { isTimed, type TimedEntry } from '@/lib/domain/time/time-order';
import type { Timestamp } from '@/lib/domain/time/timestamp';

import type { ReportLine } from '../report-model';
import { formatHandoverTime } from './handover-time';

const WITNESS_TEXTS: Record<InitialEventAnswer, string> = {
  yes: 'Witnessed',
  bystander: 'Witnessed by bystander',
  crew: 'Witnessed by crew',
  no: 'Not witnessed',
  unknown: 'Not known if witnessed',
};

/** A completed job counts to its end, so that its handover reads the same on any later day. */
function formatElapsedTime(job: Job, entry: TimedEntry, now: Timestamp): string {
  const seconds = measureSeconds(job, entry, getJobEndPoint(job) ?? createCurrentPoint(now));
  if (seconds < 0) return CHECK_TIMES_LABEL;
  return `${formatSpokenDuration(seconds)} ${job.endedAt ? 'before job end' : 'ago'}`;
}

function buildTimeLine(job: Job, text: string, entry: TimedEntry, now: Timestamp): ReportLine {
  const figure = formatHandoverTime(job, entry.time);
  return { text, figure, remark: formatElapsedTime(job, entry, now) };
}

function formatBystanderAid(job: Job, name: string, event?: InitialEvent): string | undefined {
  if (!event) return undefined;
  if (event.answer === 'no') return `No bystander ${name}`;
  if (event.answer !== 'yes') return `Bystander ${name} unknown`;
  return `Bystander ${name} ${event.time ? formatHandoverTime(job, event.time) : '(time unknown)'}`;
}

function buildArrestLines(job: Job, now: Timestamp): ReportLine[] {
  const { arrestTime, witnessed, bystanderCpr, bystanderAed } = getJobIndex(job).initialEvents;
  const name = witnessed?.answer === 'no' ? 'Found in arrest' : 'Arrest';
  const bystanderAid = joinParts([
    formatBystanderAid(job, 'CPR', bystanderCpr),
    formatBystanderAid(job, 'AED', bystanderAed),
  ]);
  const lines = [witnessed?.answer && WITNESS_TEXTS[witnessed.answer], bystanderAid].flatMap(
    (text): ReportLine[] => (text ? [{ text }] : []),
  );
  if (!arrestTime) return lines;
  if (!isTimed(arrestTime)) return [{ text: `${name}, time unknown` }, ...lines];
  return [buildTimeLine(job, name, arrestTime, now), ...lines];
}

/** Returns what happened before the crew arrived, and when. */
export function buildTimeLines(job: Job, now: Timestamp): ReportLine[] {
  const { phases, timeStyle } = getJobIndex(job);
  const callStamps = [phases.incident, phases.emergencyCall].filter((stamp) => stamp !== undefined);
  return [
    ...callStamps.map((stamp) => buildTimeLine(job, PHASE_LABELS[stamp.phase], stamp, now)),
    ...buildArrestLines(job, now),
    ...getUnconfirmedClockChanges(job).map((change) => ({
      text: formatClockChange(change, timeStyle),
    })),
  ];
}
