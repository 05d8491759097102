import type { CompletedJob, Job } from '@/lib/domain/job/job';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import { getWallClockMs, type Timestamp } from '@/lib/domain/time/timestamp';

import { AUDIT_COLUMNS } from './audit-columns';
import { buildAuditRow, buildUnreadableAuditRow } from './audit-sheet';
import { formatCsvHeader, formatCsvRows } from './csv';
import { UNREADABLE_JOB_REMARK } from './csv-cells';
import { getJobFileStem } from './export-file-names';
import { buildFullReport } from './full-report';
import { formatReportText } from './report-text';
import { buildSpreadsheetRows, buildUnreadableRow, SPREADSHEET_COLUMNS } from './spreadsheet';
import { createZipWriter } from './zip-writer';

export type ExportFormat = 'text' | 'spreadsheet' | 'archive' | 'audit';

/** A job to export. If `job` is null it could not be read, and the file says so in its place. */
interface ExportItem {
  summary: JobSummary;
  job: CompletedJob | null;
}

interface ExportWriter {
  /** Call it for every job, in order, before the first `addJob`. */
  declareJob(summary: JobSummary): void;
  addJob(item: ExportItem): Promise<void>;
  finish(): Promise<void>;
}

type CreateWriter = (appendBytes: (bytes: Uint8Array) => void, now: Timestamp) => ExportWriter;
type FormatItem = (item: ExportItem, now: Timestamp) => string;

// Without it, Excel and some text viewers assume a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const JOB_SEPARATOR = `\n${'='.repeat(40)}\n\n`;

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function formatJobText({ summary, job }: ExportItem, now: Timestamp): string {
  if (job) return formatReportText(buildFullReport(job, now));
  return formatReportText({
    title: 'Job report',
    headerLines: [
      formatTimestamp(summary.startedAt, 'EEEE d MMMM yyyy, HH:mm'),
      `Job ID ${summary.id}`,
      UNREADABLE_JOB_REMARK,
    ],
    isSimulation: summary.isSimulation,
    sections: [],
  });
}

function formatSpreadsheetLines({ summary, job }: ExportItem, now: Timestamp): string {
  const rows = job ? buildSpreadsheetRows(job, now) : [buildUnreadableRow(summary)];
  return formatCsvRows(SPREADSHEET_COLUMNS, rows);
}

function formatAuditLine({ summary, job }: ExportItem): string {
  return formatCsvRows(AUDIT_COLUMNS, [
    job ? buildAuditRow(job) : buildUnreadableAuditRow(summary),
  ]);
}

function getSpreadsheetHeader(): string {
  return BYTE_ORDER_MARK + formatCsvHeader(SPREADSHEET_COLUMNS);
}

function getAuditHeader(): string {
  return BYTE_ORDER_MARK + formatCsvHeader(AUDIT_COLUMNS);
}

function defineCombinedWriter(
  getHeader: () => string,
  formatItem: FormatItem,
  separator = '',
): CreateWriter {
  return (appendBytes, now) => {
    let prefix = getHeader();
    return {
      declareJob: () => undefined,
      async addJob(item) {
        appendBytes(encodeText(prefix + formatItem(item, now)));
        prefix = separator;
      },
      finish: async () => undefined,
    };
  };
}

function getArchiveNames(summary: JobSummary): [textName: string, spreadsheetName: string] {
  const stem = getJobFileStem(summary);
  return [`${stem}.txt`, `${stem}.csv`];
}

const createArchiveWriter: CreateWriter = (appendBytes, now) => {
  // jszip writes a date's UTC fields, and unzip tools read them as local time.
  const modifiedAt = new Date(getWallClockMs(now));
  const zip = createZipWriter(modifiedAt, appendBytes);
  return {
    declareJob: (summary) => getArchiveNames(summary).forEach(zip.declareEntry),
    async addJob(item) {
      const [textName, spreadsheetName] = getArchiveNames(item.summary);
      const spreadsheet = getSpreadsheetHeader() + formatSpreadsheetLines(item, now);
      await zip.writeEntry(textName, encodeText(BYTE_ORDER_MARK + formatJobText(item, now)));
      await zip.writeEntry(spreadsheetName, encodeText(spreadsheet));
    },
    finish: zip.finish,
  };
};

export const EXPORT_FORMATS: Record<
  ExportFormat,
  { extension: string; mimeType: string; createWriter: CreateWriter }
> = {
  text: {
    extension: 'txt',
    mimeType: 'text/plain',
    createWriter: defineCombinedWriter(() => BYTE_ORDER_MARK, formatJobText, JOB_SEPARATOR),
  },
  spreadsheet: {
    extension: 'csv',
    mimeType: 'text/csv',
    createWriter: defineCombinedWriter(getSpreadsheetHeader, formatSpreadsheetLines),
  },
  archive: { extension: 'zip', mimeType: 'application/zip', createWriter: createArchiveWriter },
  audit: {
    extension: 'csv',
    mimeType: 'text/csv',
    createWriter: defineCombinedWriter(getAuditHeader, formatAuditLine),
  },
};

/** Returns the whole spreadsheet of one job, which may still be active. */
export function encodeJobSpreadsheet(job: Job, now: Timestamp): Uint8Array {
  const lines = formatCsvRows(SPREADSHEET_COLUMNS, buildSpreadsheetRows(job, now));
  return encodeText(getSpreadsheetHeader() + lines);
}
