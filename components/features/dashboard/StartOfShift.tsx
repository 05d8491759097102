import type { ReactElement } from 'react';

import { Card } from '@/components/primitives/display/Card';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { useStores } from '@/hooks/use-app';
import { useJobCount } from '@/hooks/use-history';
import { useSettings } from '@/hooks/use-settings';
import { useStoreSelector } from '@/hooks/use-store-selector';

import { AlertStatusRow } from '../alerts/AlertStatusRow';
import { useNotificationStatus } from '../alerts/use-notification-status';
import { BackupStatusRow } from '../backup/BackupStatusRow';
import { PrinterStatusRow } from '../printers/PrinterStatusRow';
import { useSavedPrinters } from '../printers/use-printers';
import { RetentionStatusRow } from '../retention/RetentionStatusRow';
import { useExpiredJobs } from '../retention/use-expired-jobs';
import { WatchStatusRow } from '../watch/WatchStatusRow';

/** The devices that are set up, and warnings. With no row, the section is left out. */
export function StartOfShift(): ReactElement | null {
  const { defaultPrinter, isLoaded: arePrintersReadable } = useSavedPrinters();
  const hasWatchApp = useStoreSelector(
    useStores().watch.link,
    ({ status }) => status !== 'notPaired' && status !== 'notInstalled',
  );
  const isAlertOn = useSettings(({ alertMinutes }) => alertMinutes > 0);
  const { status: notificationStatus } = useNotificationStatus();
  const hasAlertWarning =
    isAlertOn && notificationStatus !== null && notificationStatus !== 'granted';
  const unbackedCount = useJobCount({ isBackedUp: false }).data ?? 0;
  const expiredJobs = useExpiredJobs();

  const rows = [
    (defaultPrinter !== undefined || !arePrintersReadable) && <PrinterStatusRow key="printer" />,
    hasWatchApp && <WatchStatusRow key="watch" />,
    hasAlertWarning && <AlertStatusRow key="alert" status={notificationStatus} />,
    unbackedCount > 0 && <BackupStatusRow key="backup" unbackedCount={unbackedCount} />,
    expiredJobs !== null && <RetentionStatusRow key="retention" {...expiredJobs} />,
  ].filter((row) => row !== false);

  if (rows.length === 0) return null;
  return (
    <>
      <SectionLabel>Start of shift</SectionLabel>
      <Card>{rows}</Card>
    </>
  );
}
