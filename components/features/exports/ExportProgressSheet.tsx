import { type ReactElement, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';

import { Text } from '@/components/primitives/display/Text';
import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { SheetFrameContext } from '@/components/primitives/feedback/sheet-frame-context';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useSheet } from '@/hooks/use-sheet';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { formatCount } from '@/lib/domain/text/text-format';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import type { ExportFormat } from '@/lib/reports/export-formats';
import type { WrittenExport } from '@/lib/stores/export-store';

import { FORMAT_APPEARANCE } from './format-appearance';
import { JobProgress } from './JobProgress';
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

/** Runs the export while it is open. Closing it in any way cancels the export. */
export function ExportProgressSheet({ format, summaries }: ExportProgressSheetProps): ReactElement {
  const { writeExport } = useStores().exports;
  const { openSheet, closeSheet } = useSheet();
  const { shareExport, reportWriteFailure } = useExportFeedback();
  const [processedCount, setProcessedCount] = useState(0);
  const abortController = useRef<AbortController>(null);
  const frame = useContext(SheetFrameContext);
  const { label, icon } = FORMAT_APPEARANCE[format];

  // A stray tap on the backdrop must not cancel a long export.
  useEffect(() => frame?.setIsLocked(true), [frame]);

  const handleWritten = useEffectEvent((writtenExport: WrittenExport) => {
    if (writtenExport.unreadableJobs.length > 0) {
      openSheet(<IncompleteExportSheet writtenExport={writtenExport} />);
      return;
    }
    closeSheet();
    shareExport(writtenExport);
  });

  const handleFailure = useEffectEvent(() => {
    closeSheet();
    reportWriteFailure();
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    abortController.current = controller;
    writeExport(format, summaries, { signal, onProgress: setProcessedCount }).then(
      (writtenExport) => writtenExport && handleWritten(writtenExport),
      () => !signal.aborted && handleFailure(),
    );
    return () => controller.abort();
  }, [writeExport, format, summaries]);

  function cancelExport(): void {
    abortController.current?.abort();
    closeSheet();
  }

  return (
    <SheetLayout
      title={`Exporting ${label.toLowerCase()}`}
      subtitle="Keep the app open"
      icon={icon}
      footer={<Button label="Cancel export" onPress={cancelExport} />}
    >
      <JobProgress
        label="Export progress"
        processedCount={processedCount}
        jobCount={summaries.length}
      />
    </SheetLayout>
  );
}
