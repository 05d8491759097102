import type { Job } from '@/lib/domain/job/job';
import { setNoteText } from '@/lib/domain/job/notes';
import type { ReportDocument } from '@/lib/reports/report-model';
import { formatReportLine } from '@/lib/reports/report-text';

/** Returns each line of the section as plain text, or undefined if `document` has no such section. */
export function getSectionLines(document: ReportDocument, title: string) {
  const section = document.sections.find((candidate) => candidate.title === title);
  return section?.lines.map((line) => formatReportLine(line, section.layout));
}

export function addNotes(job: Job, textByHeadingId: Record<string, string>) {
  return Object.entries(textByHeadingId).reduce(
    (current, [headingId, text]) => setNoteText(current, headingId, text),
    job,
  );
}
