import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useShareText } from '@/hooks/use-share-text';
import { useSheet } from '@/hooks/use-sheet';
import { getJobIdFromKey, QUARANTINE_KEY_PREFIX } from '@/lib/storage/keys';
import type { UnreadableRecord } from '@/lib/storage/record';

import { getRecordName } from './record-description';

export function UnreadableRecordActions({ record }: { record: UnreadableRecord }): ReactElement {
  const { appLock, persistentStores, retryRead, deleteUnreadable } = useStores();
  const { openSheet } = useSheet();
  const shareText = useShareText();
  const showError = useErrorToast();
  const confirm = useConfirmation();
  const { key, status } = record;
  const blockedStore = persistentStores.find((store) => store.key === key);
  const canRetry = status !== 'invalid' || !key.startsWith(QUARANTINE_KEY_PREFIX);
  // A failed read of a job is the database's failure, and says nothing about the job.
  const canDelete = status === 'invalid' || (status === 'readFailed' && !getJobIdFromKey(key));

  async function readAgain(): Promise<void> {
    if (await retryRead(key)) confirm('Read successfully');
    else showError('It still cannot be read');
  }

  // A raw value can hold completed jobs or a recovery key.
  async function shareRecord(rawValue: string): Promise<void> {
    if (await appLock.unlock()) shareText(`SceneStamp data: ${getRecordName(record)}`, rawValue);
  }

  async function deleteRecord(): Promise<void> {
    if (blockedStore) await blockedStore.forceLoad();
    else if ((await appLock.unlock()) && !(await deleteUnreadable(key)))
      showError('Could not delete', 'Try again.');
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title="Delete this saved data?"
        message={
          status === 'readFailed'
            ? 'It may still be intact, so restart the device first. This cannot be undone.'
            : 'Share it first if it may be needed. This cannot be undone.'
        }
        icon="trash-can-outline"
        confirmLabel="Delete data"
        isDestructive
        onConfirm={() => void deleteRecord()}
      />,
    );
  }

  return (
    <View className="flex-row gap-2">
      {canRetry && (
        <Button
          label="Try again"
          icon="refresh"
          size="stacked"
          className="flex-1"
          onPress={() => void readAgain()}
        />
      )}
      {'rawValue' in record && (
        <Button
          label="Share data"
          icon="share-variant"
          size="stacked"
          className="flex-1"
          onPress={() => void shareRecord(record.rawValue)}
        />
      )}
      {status === 'newerVersion' && blockedStore && (
        <Button
          label="Set aside"
          icon="archive-arrow-down-outline"
          size="stacked"
          className="flex-1"
          onPress={() => void blockedStore.forceLoad()}
        />
      )}
      {canDelete && (
        <Button
          label="Delete"
          icon="trash-can-outline"
          size="stacked"
          variant="destructiveOutline"
          className="flex-1"
          onPress={confirmDeletion}
        />
      )}
    </View>
  );
}
