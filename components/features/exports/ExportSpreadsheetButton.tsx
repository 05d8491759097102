import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useJob } from '@/hooks/use-job';

import { useExportFeedback } from './use-export-feedback';

interface ExportSpreadsheetButtonProps extends Pick<ButtonProps, 'size' | 'className'> {
  jobId: string;
}

export function ExportSpreadsheetButton({
  jobId,
  ...buttonProps
}: ExportSpreadsheetButtonProps): ReactElement {
  const { exports: exportStore, appLock } = useStores();
  const job = useJob(jobId);
  const { shareExport, reportWriteFailure } = useExportFeedback();

  async function exportSpreadsheet(): Promise<void> {
    if (await appLock.unlock())
      await exportStore.writeJobSpreadsheet(job).then(shareExport, reportWriteFailure);
  }

  return (
    <Button
      label="Export spreadsheet"
      shortLabel="Spreadsheet"
      icon="table"
      {...buttonProps}
      onPress={() => void exportSpreadsheet()}
    />
  );
}
