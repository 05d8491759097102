import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button } from '@/components/primitives/form/Button';
import { useServices, useStores } from '@/hooks/use-app';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useShareFailureToast } from '@/hooks/use-share-failure-toast';
import { useSheet } from '@/hooks/use-sheet';
import { formatCount } from '@/lib/domain/text/text-format';
import type { WrittenBackup } from '@/lib/stores/backup-store';

import { ProgressSheet } from '../exports/ProgressSheet';
import { formatBackupError } from './backup-text';
import { KeyFormSheet } from './KeyFormSheet';
import { RecoveryKeySheet } from './RecoveryKeySheet';

interface BackupRequest {
  jobCount: number;
  /** Without it, every job and the settings. */
  jobIds?: string[];
}

/** Returns a function that shares a written backup, and records it only if the file was sent. */
function useShareBackup(): (backup: WrittenBackup) => void {
  const { openSheet } = useSheet();
  const showError = useErrorToast();
  const showShareFailure = useShareFailureToast();
  const showConfirmation = useConfirmation();

  async function recordBackup({
    markAsSent,
    jobCount,
    unreadableCount,
  }: WrittenBackup): Promise<void> {
    if (!(await markAsSent())) {
      showError(
        'The backup was made but not noted',
        'Storage may be full. Its jobs still count as in no backup.',
      );
    } else if (unreadableCount > 0) {
      showError(
        `${formatCount(unreadableCount, 'job')} not backed up`,
        'Their saved data cannot be read. The others are in the file.',
      );
    } else {
      showConfirmation(`${formatCount(jobCount, 'job')} backed up`);
    }
  }

  return (backup) => {
    backup.share().then((result) => {
      if (result === 'sent') void recordBackup(backup);
      else if (result === 'cancelled')
        showError('No backup was made', 'The file was not sent or saved.');
      else
        openSheet(
          <ConfirmSheet
            title="Did you send or save the file?"
            icon="shield-check-outline"
            message="This device does not tell the app. The jobs count as backed up only if you did."
            confirmLabel="Yes, I did"
            onConfirm={() => void recordBackup(backup)}
          />,
        );
    }, showShareFailure);
  };
}

/** Returns a function that makes a backup, after creating the recovery key if there is none. */
export function useStartBackup(): (request: BackupRequest) => Promise<void> {
  const { backup } = useStores();
  const { encryption } = useServices();
  const { openSheet } = useSheet();
  const showError = useErrorToast();
  const shareBackup = useShareBackup();

  function writeBackup({ jobCount, jobIds }: BackupRequest, key: string): void {
    openSheet(
      <ProgressSheet
        title="Backing up"
        icon="shield-lock-outline"
        cancelLabel="Cancel backup"
        jobCount={jobCount}
        runTask={(options) => backup.writeBackup({ key, jobIds }, options)}
        onDone={shareBackup}
        onError={(error) => showError('No backup was made', formatBackupError(error))}
      />,
    );
  }

  function showNewKey(request: BackupRequest, key: string): void {
    async function confirmKey(typedKey: string): Promise<string | null> {
      if (typedKey !== key) return 'That is not the key that was shown. Check what you wrote.';
      if (!(await backup.saveRecoveryKey(key)))
        return 'The key could not be saved. Storage may be full.';
      writeBackup(request, key);
      return null;
    }
    const confirmationSheet = (
      <KeyFormSheet
        title="Confirm your key"
        subtitle="Type it from what you wrote down"
        onSubmit={confirmKey}
        onShowKey={() => showNewKey(request, key)}
      />
    );
    openSheet(
      <RecoveryKeySheet
        recoveryKey={key}
        footer={
          <Button
            label="I have written it down"
            variant="primary"
            onPress={() => openSheet(confirmationSheet)}
          />
        }
      />,
    );
  }

  return async (request) => {
    const { recoveryKey } = backup.persistence.getState().data;
    if (recoveryKey) writeBackup(request, recoveryKey);
    else showNewKey(request, await encryption.generateKey());
  };
}
