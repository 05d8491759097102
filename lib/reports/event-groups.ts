import { isSameEventType, RATE_UNITS } from '@/lib/domain/catalogue/catalogue';
import { formatDoseTotal } from '@/lib/domain/catalogue/dose-totals';
import { formatDose } from '@/lib/domain/catalogue/event-details';
import { isPossibleDuplicate } from '@/lib/domain/job/duplicate-doses';
import type { JobEvent } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { formatCount, joinParts } from '@/lib/domain/text/text-format';

import type { ReportLine } from './report-model';

/** Never empty, and in time order with no-time events last. */
export type EventGroup = [JobEvent, ...JobEvent[]];

/** Keeps the order of `events`, both within each group and between the groups' first events. */
export function groupEvents(
  events: JobEvent[],
  isSameGroup: (first: JobEvent, second: JobEvent) => boolean = isSameEventType,
): EventGroup[] {
  const groups: EventGroup[] = [];
  for (const event of events) {
    const group = groups.find(([first]) => isSameGroup(first, event));
    if (group) group.push(event);
    else groups.push([event]);
  }
  return groups;
}

export function formatRepeatCount(count: number): string | undefined {
  return count > 1 ? `×${count}` : undefined;
}

export function formatDuplicateWarning(job: Job, events: JobEvent[]): string | false {
  return events.some((event) => isPossibleDuplicate(job, event)) && 'possible duplicate';
}

function isRate({ dose, unit }: JobEvent): boolean {
  return dose !== null && RATE_UNITS.some((rateUnit) => rateUnit === unit);
}

/** Gives one drug's total and count. A rate has no total, so its latest value stands in for one. */
export function describeDoses(job: Job, doses: EventGroup): Pick<ReportLine, 'figure' | 'remark'> {
  const rates = doses.filter(isRate);
  const rate = rates.findLast(({ time }) => time) ?? rates.at(-1);
  const rateText = rate && joinParts([rates.length > 1 && 'latest', formatDose(rate)], ' ');
  const amount = joinParts([formatDoseTotal(doses), rateText], ', ');
  const duplicateWarning = formatDuplicateWarning(job, doses);
  if (!amount) {
    const routes = new Set(doses.map(formatDose));
    return { figure: `×${doses.length}`, remark: joinParts([...routes, duplicateWarning], ', ') };
  }
  const count =
    doses.length > 1 &&
    formatCount(doses.length, rate ? 'entry' : 'dose', rate ? 'entries' : 'doses');
  return { figure: amount, remark: joinParts([count, duplicateWarning], ', ') };
}
