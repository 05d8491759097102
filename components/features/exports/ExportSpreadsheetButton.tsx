import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useJob } from '@/hooks/use-job';

import { useExportFeedback } from './use-export-feedback';

export function ExportSpreadsheetButton({ jobId }: { jobId: string }): ReactElement {
  const { writeJobSpreadsheet } = useStores().exports;
  const job = useJob(jobId);
  const { shareExport, reportWriteFailure } = useExportFeedback();
  return (
    <Button
      label="Export spreadsheet"
      icon="table"
      size="stacked"
      className="flex-1"
      onPress={() => void writeJobSpreadsheet(job).then(shareExport, reportWriteFailure)}
    />
  );
}
