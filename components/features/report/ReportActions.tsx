import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/primitives/form/Button';
import { useGetNow } from '@/hooks/use-clock';
import { useJob } from '@/hooks/use-job';
import { useShareText } from '@/hooks/use-share-text';
import type { ReportView } from '@/lib/navigation/routes';
import type { ReportDocument } from '@/lib/reports/report-model';
import { formatReportText, formatShareTitle } from '@/lib/reports/report-text';

import { ExportSpreadsheetButton } from '../exports/ExportSpreadsheetButton';
import { usePrintDocument } from '../printers/use-print-document';
import { buildViewDocument } from './view-document';

interface ReportActionsProps {
  jobId: string;
  view: ReportView;
}

export function ReportActions({ jobId, view }: ReportActionsProps): ReactElement {
  const job = useJob(jobId);
  const getNow = useGetNow();
  const shareText = useShareText();

  // Called by each action, so that running figures are current when they leave the app.
  function buildDocument(): ReportDocument {
    return buildViewDocument(view, job, getNow());
  }

  function shareDocument(): void {
    const document = buildDocument();
    shareText(formatShareTitle(document), formatReportText(document));
  }

  const { hasPrinter, progressText, isPrinted, alternativePrinters, printDocument } =
    usePrintDocument(buildDocument);

  return (
    <>
      {alternativePrinters.map((printer) => (
        <Button
          key={printer.id}
          label={`Print on ${printer.name} instead`}
          icon="printer-wireless"
          onPress={() => printDocument(printer)}
        />
      ))}
      <View className="flex-row gap-2">
        <Button
          label="Share text"
          icon="share-variant"
          variant={hasPrinter ? 'secondary' : 'primary'}
          size="stacked"
          className="flex-1"
          onPress={shareDocument}
        />
        <ExportSpreadsheetButton jobId={jobId} />
        <Button
          label={progressText ?? (isPrinted ? 'Printed' : 'Print')}
          icon={isPrinted ? 'printer-check' : 'printer'}
          variant={hasPrinter ? 'primary' : 'secondary'}
          size="stacked"
          className="flex-1"
          onPress={() => printDocument()}
        />
      </View>
    </>
  );
}
