import type { CompletedJob, Job } from '@/lib/domain/job/job';
import { getJobStartTime } from '@/lib/domain/job/job-index';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { type Audit, createAuditBuilder } from '@/lib/reports/audit';
import { type AuditFacts, getAuditFacts } from '@/lib/reports/audit-facts';
import { getCombinedFileStem, getJobFileStem } from '@/lib/reports/export-file-names';
import {
  encodeJobSpreadsheet,
  EXPORT_FORMATS,
  type ExportFormat,
} from '@/lib/reports/export-formats';
import { getNow } from '@/lib/services/clock';
import type { ShareResult } from '@/lib/services/file-sharing';
import type { Services } from '@/lib/services/services';
import type { ReadResult } from '@/lib/storage/record';

import { type BatchOptions, processInTimeSlices } from './batch-processing';
import type { CoreStores, FeatureStore } from './core-stores';
import type { ExportCache } from './export-cache';

/** At two files a job, this keeps an archive within the 65,535 entries that ZIP allows. */
export const MAX_EXPORT_JOB_COUNT = 10_000;

const READ_BATCH_SIZE = 20;

export interface WrittenExport {
  /** The jobs that the file names as unreadable, in place of their entries. */
  unreadableJobs: JobSummary[];
  share: () => Promise<ShareResult>;
}

export interface ExportStore extends FeatureStore {
  /** `summaries` are newest first. Leaves no file if it rejects or, when aborted, resolves to null. */
  writeExport(
    format: ExportFormat,
    summaries: JobSummary[],
    options: BatchOptions,
  ): Promise<WrittenExport | null>;
  /** As `writeExport`, for one job that is in memory and may be active. */
  writeJobSpreadsheet(job: Job): Promise<WrittenExport>;
  /** Resolves to null if aborted. */
  auditJobs(summaries: JobSummary[], options: BatchOptions): Promise<Audit | null>;
}

export function createExportStore(
  { jobs }: CoreStores,
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  { writeFile, deleteFile, deleteAllFiles, start }: ExportCache,
): ExportStore {
  // A correction replaces the job's summary, which drops its entry here.
  const factsCache = new WeakMap<JobSummary, AuditFacts>();

  /** Returns a function to call once for each of `summaries`, in order. It reads them in batches. */
  function createJobReader(summaries: JobSummary[]): () => Promise<CompletedJob | null> {
    const unreadIds = summaries.map(({ id }) => id);
    let batch: ReadResult<Job>[] = [];
    return async () => {
      if (batch.length === 0) batch = await jobs.readJobs(unreadIds.splice(0, READ_BATCH_SIZE));
      const result = batch.shift();
      return result?.status === 'valid' && result.data.status === 'completed' ? result.data : null;
    };
  }

  function getFileName(format: ExportFormat, summaries: JobSummary[]): string {
    const [firstJob] = summaries;
    const stem =
      firstJob && summaries.length === 1 && format !== 'audit'
        ? getJobFileStem(firstJob)
        : getCombinedFileStem(summaries, format === 'audit' ? 'audit' : 'jobs', createId());
    return `${stem}.${EXPORT_FORMATS[format].extension}`;
  }

  // An exported file may hold a job that has since been deleted or discarded.
  jobs.addEraser(async () => deleteAllFiles());

  return {
    async writeExport(format, summaries, options) {
      const { createWriter, mimeType } = EXPORT_FORMATS[format];
      const oldestFirst = [...summaries].reverse();
      const unreadableJobs: JobSummary[] = [];
      const file = await writeFile(getFileName(format, oldestFirst), async (appendBytes) => {
        const writer = createWriter(appendBytes, getNow(clock));
        const readNextJob = createJobReader(oldestFirst);
        async function addJob(summary: JobSummary): Promise<void> {
          const job = await readNextJob();
          if (!job) unreadableJobs.push(summary);
          await writer.addJob({ summary, job });
        }
        await processInTimeSlices(oldestFirst, writer.declareJob, {
          ...options,
          onProgress: () => undefined,
        });
        await processInTimeSlices(oldestFirst, addJob, options);
        if (!options.signal.aborted) await writer.finish();
      });
      if (!options.signal.aborted) return { unreadableJobs, share: () => file.share(mimeType) };
      deleteFile(file);
      return null;
    },

    async writeJobSpreadsheet(job) {
      const { extension, mimeType } = EXPORT_FORMATS.spreadsheet;
      const stem = getJobFileStem({ ...job, startedAt: getJobStartTime(job) });
      const file = await writeFile(`${stem}.${extension}`, (appendBytes) =>
        appendBytes(encodeJobSpreadsheet(job, getNow(clock))),
      );
      return { unreadableJobs: [], share: () => file.share(mimeType) };
    },

    async auditJobs(summaries, options) {
      const builder = createAuditBuilder();
      const uncachedJobs = new Set(summaries.filter((summary) => !factsCache.has(summary)));
      const readNextJob = createJobReader([...uncachedJobs]);
      async function addJob(summary: JobSummary): Promise<void> {
        const job = uncachedJobs.has(summary) ? await readNextJob() : null;
        if (job) factsCache.set(summary, getAuditFacts(job));
        builder.addJob({ summary, facts: factsCache.get(summary) ?? null });
      }
      await processInTimeSlices(summaries, addJob, options);
      return options.signal.aborted ? null : builder.buildAudit();
    },

    start,
  };
}
