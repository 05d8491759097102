import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { ListRow } from '@/components/primitives/display/ListRow';
import { useStores } from '@/hooks/use-app';
import { useNavigator } from '@/hooks/use-navigator';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { formatCount } from '@/lib/domain/text/text-format';

/** Shown while a write is failing or a stored record is unreadable. */
export function StorageNotice({ className }: { className?: string }): ReactElement {
  const { storageStatus, retryWrites } = useStores();
  const navigator = useNavigator();
  const { hasFailedWrite, unreadableCount } = useStoreSelector(storageStatus, (state) => ({
    hasFailedWrite: state.failedKeys.length > 0,
    unreadableCount: state.unreadableRecords.length,
  }));
  return (
    <>
      {hasFailedWrite && (
        <ListRow
          title="Not saved"
          subtitle="Keep the app open, free some storage, then tap to try again."
          icon="content-save-alert"
          tone="danger"
          trailing={<Icon name="refresh" color="danger" />}
          className={twMerge(CARD_CLASSES, 'border-danger', className)}
          onPress={retryWrites}
        />
      )}
      {unreadableCount > 0 && (
        <ListRow
          title={`${formatCount(unreadableCount, 'saved record')} cannot be read`}
          subtitle="Nothing has been deleted"
          icon="database-alert"
          tone="warning"
          className={twMerge(CARD_CLASSES, 'border-warning', className)}
          onPress={() => navigator.navigate('StorageProblems')}
        />
      )}
    </>
  );
}
