import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/primitives/form/Button';
import { useGetNow } from '@/hooks/use-clock';
import { useJob } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import { useShareText } from '@/hooks/use-share-text';
import { useSheet } from '@/hooks/use-sheet';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { ReportView } from '@/lib/navigation/routes';
import { canHaveEta } from '@/lib/reports/handover/handover';
import type { ReportDocument } from '@/lib/reports/report-model';
import { formatReportText, formatShareTitle } from '@/lib/reports/report-text';

import { ExportSpreadsheetButton } from '../exports/ExportSpreadsheetButton';
import { usePrintDocument } from '../printers/use-print-document';
import { EtaSheet } from './EtaSheet';
import { buildViewDocument } from './view-document';

interface ReportActionsProps {
  jobId: string;
  view: ReportView;
}

export function ReportActions({ jobId, view }: ReportActionsProps): ReactElement {
  const job = useJob(jobId);
  const getNow = useGetNow();
  const shareText = useShareText();
  const navigator = useNavigator();
  const { openSheet } = useSheet();
  const { isNarrow, isTablet, hasLargeText } = useWindowLayout();
  const buttonProps = {
    size: isNarrow || hasLargeText ? 'compact' : 'stacked',
    className: isTablet ? 'flex-1' : 'shrink grow',
  } as const;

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
        {job.status === 'completed' && (
          <Button
            label="Correct"
            icon="pencil-outline"
            {...buttonProps}
            onPress={() => navigator.navigate('CompletedJob', { jobId })}
          />
        )}
        {canHaveEta(job) && (
          <Button
            label="ETA"
            icon="clock-fast"
            {...buttonProps}
            onPress={() => openSheet(<EtaSheet jobId={jobId} />)}
          />
        )}
        <Button
          label="Share text"
          icon="share-variant"
          variant={hasPrinter ? 'secondary' : 'primary'}
          {...buttonProps}
          onPress={shareDocument}
        />
        <ExportSpreadsheetButton jobId={jobId} {...buttonProps} />
        {/* A fixed width, so that the other buttons do not move as its label changes. */}
        <Button
          label={progressText ?? (isPrinted ? 'Printed' : 'Print')}
          shortLabel={progressText ? 'Printing' : undefined}
          icon={isPrinted ? 'printer-check' : 'printer'}
          variant={hasPrinter ? 'primary' : 'secondary'}
          size={buttonProps.size}
          className={isTablet ? 'flex-1' : 'w-[72px]'}
          onPress={() => printDocument()}
        />
      </View>
    </>
  );
}
