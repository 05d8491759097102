import type { ReactElement } from 'react';

import { Text } from '@/components/primitives/display/Text';
import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { useStores } from '@/hooks/use-app';
import { useSheet } from '@/hooks/use-sheet';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { formatCount } from '@/lib/domain/text/text-format';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import type { ExportFormat } from '@/lib/reports/export-formats';
import type { WrittenExport } from '@/lib/stores/export-store';

import { FORMAT_APPEARANCE } from './format-appearance';
import { ProgressSheet } from './ProgressSheet';
import { useExportFeedback } from './use-export-feedback';

const MAX_LISTED_JOBS = 5;

interface ExportProgressSheetProps {
  format: ExportFormat;
  summaries: JobSummary[];
}

function IncompleteExportSheet({ writtenExport }: { writtenExport: WrittenExport }): ReactElement {
  const { shareExport } = useExportFeedback();
  const { unreadableJobs } = writtenExport;
  const unlistedCount = unreadableJobs.length - MAX_LISTED_JOBS;
  return (
    <ConfirmSheet
      title={`${formatCount(unreadableJobs.length, 'job')} could not be read`}
      icon="database-alert"
      message="The file names each job below as unreadable, without its entries. Nothing has been deleted."
      confirmLabel="Share anyway"
      onConfirm={() => shareExport(writtenExport)}
    >
      {unreadableJobs.slice(0, MAX_LISTED_JOBS).map(({ id, startedAt, outcome }) => (
        <Text key={id} className="px-1 font-semibold">
          {`${formatTimestamp(startedAt, 'd MMM yyyy, HH:mm')} · ${OUTCOME_LABELS[outcome]}`}
        </Text>
      ))}
      {unlistedCount > 0 && (
        <Text color="muted" className="px-1">{`and ${formatCount(unlistedCount, 'other')}`}</Text>
      )}
    </ConfirmSheet>
  );
}

export function ExportProgressSheet({ format, summaries }: ExportProgressSheetProps): ReactElement {
  const { writeExport } = useStores().exports;
  const { openSheet } = useSheet();
  const { shareExport, reportWriteFailure } = useExportFeedback();
  const { label, icon } = FORMAT_APPEARANCE[format];

  function handleWritten(writtenExport: WrittenExport | null): void {
    if (!writtenExport) return;
    if (writtenExport.unreadableJobs.length === 0) shareExport(writtenExport);
    else openSheet(<IncompleteExportSheet writtenExport={writtenExport} />);
  }

  return (
    <ProgressSheet
      title={`Exporting ${label.toLowerCase()}`}
      icon={icon}
      cancelLabel="Cancel export"
      jobCount={summaries.length}
      runTask={(options) => writeExport(format, summaries, options)}
      onDone={handleWritten}
      onError={reportWriteFailure}
    />
  );
}
