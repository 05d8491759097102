import type { Outcome } from '@/lib/domain/job/job';
import { parseSearchTerms } from '@/lib/domain/text/text-search';
import { formatPeriod } from '@/lib/domain/time/audit-period';
import type { JobFilter } from '@/lib/storage/job-list-query';

/** What the user has chosen to narrow the list. */
export interface JobCriteria {
  query: string;
  outcome?: Outcome;
  monthIndex?: number;
  callSign?: string;
}

export const NO_CRITERIA: JobCriteria = { query: '' };

export function createJobFilter({ query, outcome, monthIndex, callSign }: JobCriteria): JobFilter {
  const searchTerms = parseSearchTerms(query);
  return {
    outcome,
    callSign,
    firstMonthIndex: monthIndex,
    lastMonthIndex: monthIndex,
    searchTerms: searchTerms.length > 0 ? searchTerms : undefined,
  };
}

export function isNarrowed(filter: JobFilter): boolean {
  return Object.values(filter).some((value) => value !== undefined);
}

export function formatMonthName(monthIndex: number): string {
  return formatPeriod({ unit: 'month', monthIndex });
}
