import { useServices, useStores } from '@/hooks/use-app';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useSheet } from '@/hooks/use-sheet';
import { formatCount } from '@/lib/domain/text/text-format';
import type { PickedFile } from '@/lib/services/file-picking';
import { countChangedJobs, type MergeCounts, type OpenedBackup } from '@/lib/stores/backup-import';

import { ProgressSheet } from '../exports/ProgressSheet';
import { formatBackupError, isWrongKey } from './backup-text';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { KeyFormSheet } from './KeyFormSheet';

/** Returns a function that leads from the file picker, through the key and a preview, to the import. */
export function useStartImport(): () => Promise<void> {
  const { openFile, previewImport, importJobs, restoreSettings } = useStores().backup;
  const { filePicking } = useServices();
  const { openSheet } = useSheet();
  const showError = useErrorToast();
  const showConfirmation = useConfirmation();

  function reportFailure(error: unknown): void {
    showError('Nothing was imported', formatBackupError(error));
  }

  function runWithProgress(
    title: string,
    backup: OpenedBackup,
    mergeJobs: typeof importJobs,
    onDone: (counts: MergeCounts) => void,
  ): void {
    openSheet(
      <ProgressSheet
        title={title}
        icon="tray-arrow-down"
        cancelLabel="Cancel import"
        jobCount={backup.manifest.jobCount}
        runTask={(options) => mergeJobs(backup, options)}
        onDone={onDone}
        onError={reportFailure}
      />,
    );
  }

  function importBackup(backup: OpenedBackup, restoresSettings: boolean): void {
    runWithProgress('Importing', backup, importJobs, async (counts) => {
      const result = `${formatCount(countChangedJobs(counts), 'job')} imported`;
      if (!restoresSettings) showConfirmation(result);
      else if (await restoreSettings(backup)) showConfirmation(`${result}, with settings`);
      else
        showError(
          `${result}, but not the settings`,
          'Storage may be full. Free some and import again.',
        );
    });
  }

  function showPreview(backup: OpenedBackup): void {
    runWithProgress('Checking the backup', backup, previewImport, (counts) =>
      openSheet(
        <ImportPreviewSheet
          backup={backup}
          counts={counts}
          onImport={(restoresSettings) => importBackup(backup, restoresSettings)}
        />,
      ),
    );
  }

  function promptForKey(file: PickedFile): void {
    openSheet(
      <KeyFormSheet
        title="Type the recovery key"
        subtitle="From the device that made this backup"
        onSubmit={(key) =>
          openFile(file, key).then((backup) => {
            showPreview(backup);
            return null;
          }, formatBackupError)
        }
      />,
    );
  }

  return async () => {
    const file = await filePicking.pickFile();
    if (!file) return;
    await openFile(file).then(showPreview, (error: unknown) =>
      isWrongKey(error) ? promptForKey(file) : reportFailure(error),
    );
  };
}
