import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { IconTile } from '@/components/primitives/display/IconTile';
import { Text } from '@/components/primitives/display/Text';
import { useStores } from '@/hooks/use-app';
import { useJobSummaries } from '@/hooks/use-history';
import { useIsLocked } from '@/hooks/use-is-locked';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { getJobIdFromKey } from '@/lib/storage/keys';
import { findJobCreationTime } from '@/lib/storage/raw-jobs';
import type { UnreadableRecord } from '@/lib/storage/record';

import { getRecordCause, getRecordName } from './record-description';
import { UnreadableRecordActions } from './UnreadableRecordActions';

/** Returns the date of the record's job from its list row or, failing that, from its raw value. */
function useJobTime(record: UnreadableRecord): Timestamp | null {
  const jobId = getJobIdFromKey(record.key);
  const [summary] = useJobSummaries({ jobIds: jobId ? [jobId] : [] }).data ?? [];
  return summary?.startedAt ?? ('rawValue' in record ? findJobCreationTime(record.rawValue) : null);
}

export function UnreadableRecordCard({ record }: { record: UnreadableRecord }): ReactElement {
  const isBlocking = useStores().persistentStores.some(({ key }) => key === record.key);
  const jobTime = useJobTime(record);
  const isLocked = useIsLocked();
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3 px-1 pt-1">
        <IconTile name="database-alert" tone="warning" />
        <View className="flex-1">
          <Text className="text-lg font-semibold">{getRecordName(record)}</Text>
          {jobTime && (
            <Text color="muted" className="text-sm">
              {formatTimestamp(jobTime, 'EEE d MMM yyyy · HH:mm')}
            </Text>
          )}
        </View>
      </View>
      <Text color="muted" className="px-1 text-sm">
        {joinParts(
          [
            getRecordCause(record, isLocked),
            isBlocking && 'Until it is read, it cannot be changed.',
          ],
          ' ',
        )}
      </Text>
      <UnreadableRecordActions record={record} />
    </Card>
  );
}
