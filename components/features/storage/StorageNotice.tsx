import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { ListRow } from '@/components/primitives/display/ListRow';
import { useStores } from '@/hooks/use-app';
import { useNavigator } from '@/hooks/use-navigator';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { formatCount } from '@/lib/domain/text/text-format';
import { DATABASE_KEY } from '@/lib/storage/keys';
import { hasUnsavedChange } from '@/lib/stores/storage-status-store';

import { MigrationProgress } from './MigrationProgress';
import { isDamagedEntry } from './record-description';

/** Fewer jobs than this move too quickly for a progress bar to be read. */
const LONG_MIGRATION_JOB_COUNT = 100;

/** Shown while a write is failing, a stored record is unreadable, or a long migration runs. */
export function StorageNotice({ className }: { className?: string }): ReactElement {
  const { storageStatus, jobMigration, retryWrites } = useStores();
  const navigator = useNavigator();
  const { isUnsaved, hasDatabaseFailed, unreadableCount, hasDamagedEntry } = useStoreSelector(
    storageStatus,
    (state) => ({
      isUnsaved: hasUnsavedChange(state),
      hasDatabaseFailed: state.failedKeys.includes(DATABASE_KEY),
      unreadableCount: state.unreadableRecords.length,
      hasDamagedEntry: state.unreadableRecords.some(isDamagedEntry),
    }),
  );
  const { hasMigrationFailed, isMigrationLong } = useStoreSelector(jobMigration, (state) => ({
    hasMigrationFailed: state.status === 'failed',
    isMigrationLong: state.status === 'moving' && state.jobCount >= LONG_MIGRATION_JOB_COUNT,
  }));
  return (
    <>
      {isUnsaved && (
        <ListRow
          title="Not saved"
          subtitle="Keep the app open and free some storage. Tap to try again now."
          icon="content-save-alert"
          tone="danger"
          trailing={<Icon name="refresh" color="danger" />}
          className={twMerge(CARD_CLASSES, 'border-danger', className)}
          onPress={() => void retryWrites()}
        />
      )}
      {!isUnsaved && (hasDatabaseFailed || hasMigrationFailed) && (
        <ListRow
          title="Job history not updated"
          subtitle="Your jobs are saved. Free some storage, then tap to try again."
          icon="database-sync"
          tone="warning"
          trailing={<Icon name="refresh" color="warning" />}
          className={twMerge(CARD_CLASSES, 'border-warning', className)}
          onPress={() => void retryWrites()}
        />
      )}
      {unreadableCount > 0 && (
        <ListRow
          title={`${formatCount(unreadableCount, 'saved record')} cannot be read`}
          subtitle={hasDamagedEntry ? 'Part of a job is missing' : 'Nothing has been deleted'}
          icon="database-alert"
          tone="warning"
          className={twMerge(CARD_CLASSES, 'border-warning', className)}
          onPress={() => navigator.navigate('StorageProblems')}
        />
      )}
      {isMigrationLong && <MigrationProgress className={className} />}
    </>
  );
}
