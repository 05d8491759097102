import type { Job } from '@/lib/domain/job/job';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import type { ReportView } from '@/lib/navigation/routes';
import { buildFullReport } from '@/lib/reports/full-report';
import { buildHandover } from '@/lib/reports/handover/handover';
import type { ReportDocument } from '@/lib/reports/report-model';

/** The timeline has no text form, so it shares and prints the full report. */
export function buildViewDocument(view: ReportView, job: Job, now: Timestamp): ReportDocument {
  return view === 'handover' ? buildHandover(job, now) : buildFullReport(job, now);
}
