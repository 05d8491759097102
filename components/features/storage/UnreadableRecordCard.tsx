import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useShareText } from '@/hooks/use-share-text';
import { useSheet } from '@/hooks/use-sheet';
import { useToast } from '@/hooks/use-toast';
import { joinParts } from '@/lib/domain/text/text-format';
import {
  ACTIVE_STATE_KEY,
  BACKUP_KEY,
  PRINTERS_KEY,
  QUARANTINE_KEY_PREFIX,
  SETTINGS_KEY,
  WATCH_KEY,
} from '@/lib/storage/keys';
import type { UnreadableRecord } from '@/lib/storage/record';

const RECORD_NAMES: Record<string, string> = {
  [ACTIVE_STATE_KEY]: 'The running job',
  [SETTINGS_KEY]: 'Settings',
  [BACKUP_KEY]: 'Recovery keys',
  [PRINTERS_KEY]: 'Saved printers',
  [WATCH_KEY]: 'Watch entries to review',
};

const CAUSES: Record<UnreadableRecord['status'], string> = {
  invalid: 'The saved data is damaged. It has been kept exactly as it was found.',
  newerVersion: 'It was saved by a newer version of SceneStamp. Update the app to open it.',
  readFailed: 'The device would not read it. Try again, and restart the device if this continues.',
};

function getRecordName(key: string): string {
  const [originalKey = ''] = key.replace(QUARANTINE_KEY_PREFIX, '').split(':');
  return RECORD_NAMES[originalKey] ?? 'A completed job';
}

export function UnreadableRecordCard({ record }: { record: UnreadableRecord }): ReactElement {
  const { persistentStores, retryRead, deleteUnreadable } = useStores();
  const { openSheet } = useSheet();
  const shareText = useShareText();
  const showToast = useToast();
  const name = getRecordName(record.key);
  const blockedStore = persistentStores.find(({ key }) => key === record.key);
  const isQuarantined = record.key.startsWith(QUARANTINE_KEY_PREFIX);

  async function readAgain(): Promise<void> {
    if (await retryRead(record.key)) showToast('success', 'Read successfully');
    else showToast('error', 'It still cannot be read');
  }

  async function deleteRecord(): Promise<void> {
    if (!(await deleteUnreadable(record.key))) showToast('error', 'Could not delete', 'Try again.');
  }

  function confirmDelete(): void {
    openSheet(
      <ConfirmSheet
        title="Delete this saved data?"
        message="Share it first if it may be needed. This cannot be undone."
        icon="trash-can-outline"
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => void deleteRecord()}
      />,
    );
  }

  return (
    <Card className="gap-2 p-3">
      <View className="px-1">
        <Text className="text-lg font-semibold">{name}</Text>
        <Text color="muted" className="text-sm">
          {joinParts(
            [CAUSES[record.status], blockedStore && 'Until it is read, it cannot be changed.'],
            ' ',
          )}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {!isQuarantined && (
          <Button
            label="Try again"
            icon="refresh"
            size="stacked"
            className="flex-1"
            onPress={() => void readAgain()}
          />
        )}
        {record.status !== 'readFailed' && (
          <Button
            label="Share data"
            icon="share-variant"
            size="stacked"
            className="flex-1"
            onPress={() => shareText(`SceneStamp data: ${name}`, record.rawValue)}
          />
        )}
        {record.status === 'newerVersion' && blockedStore && (
          <Button
            label="Set aside"
            icon="archive-arrow-down-outline"
            size="stacked"
            className="flex-1"
            onPress={() => void blockedStore.load({ quarantineNewerVersion: true })}
          />
        )}
        {record.status === 'invalid' && !blockedStore && (
          <Button
            label="Delete"
            icon="trash-can-outline"
            size="stacked"
            variant="destructiveOutline"
            className="flex-1"
            onPress={confirmDelete}
          />
        )}
      </View>
    </Card>
  );
}
