import type { ReactElement } from 'react';

import { Card } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { PageIntro } from '@/components/primitives/display/PageIntro';
import { Notice } from '@/components/primitives/feedback/Notice';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useStores } from '@/hooks/use-app';
import { useJobCount } from '@/hooks/use-history';
import { useSheet } from '@/hooks/use-sheet';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { formatTimestamp } from '@/lib/domain/time/time-format';

import { LockGate } from '../lock/LockGate';
import { StorageNotice } from '../storage/StorageNotice';
import { formatUnbackedCount } from './backup-text';
import { RecoveryKeySheet } from './RecoveryKeySheet';
import { useStartBackup } from './use-start-backup';
import { useStartImport } from './use-start-import';

function BackupControls(): ReactElement {
  const { recoveryKey, lastBackupAt } = useStoreSelector(
    useStores().backup.persistence,
    ({ data }) => data,
  );
  const jobCount = useJobCount({}).data ?? 0;
  const unbackedCount = useJobCount({ isBackedUp: false }).data;
  const { openSheet, closeSheet } = useSheet();
  const startBackup = useStartBackup();
  const startImport = useStartImport();

  function showKey(key: string): void {
    openSheet(
      <RecoveryKeySheet recoveryKey={key} footer={<Button label="Done" onPress={closeSheet} />} />,
    );
  }

  return (
    <>
      <ScrollColumn className="pt-0">
        <StorageNotice />
        <PageIntro>
          A backup is one encrypted file of your completed jobs and settings. Save it somewhere
          other than this device.
        </PageIntro>
        {jobCount > 0 && unbackedCount !== undefined && (
          <Notice
            tone={unbackedCount > 0 ? 'warning' : 'success'}
            icon={unbackedCount > 0 ? 'shield-alert-outline' : 'shield-check-outline'}
            title={formatUnbackedCount(unbackedCount)}
            message={
              lastBackupAt
                ? `Last full backup ${formatTimestamp(lastBackupAt, 'd MMM yyyy, HH:mm')}`
                : undefined
            }
          />
        )}
        <Card>
          <ListRow
            title="Import a backup"
            subtitle="Restore your jobs, or add a colleague’s"
            icon="tray-arrow-down"
            onPress={() => void startImport()}
          />
          {recoveryKey && (
            <ListRow
              title="Recovery key"
              subtitle="Opens this device’s backups"
              icon="key-variant"
              onPress={() => showKey(recoveryKey)}
            />
          )}
        </Card>
      </ScrollColumn>
      <ActionBar>
        <Button
          label="Back up now"
          icon="shield-lock-outline"
          variant="primary"
          onPress={() => void startBackup({ jobCount })}
        />
      </ActionBar>
    </>
  );
}

export function BackupPage(): ReactElement {
  return (
    <LockGate>
      <BackupControls />
    </LockGate>
  );
}
