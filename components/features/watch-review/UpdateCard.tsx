import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useIsJobLocked } from '@/hooks/use-is-locked';
import { useNavigator } from '@/hooks/use-navigator';
import type { WatchUpdate } from '@/lib/watch/phone/inbox';

import { UnlockRow } from '../lock/UnlockRow';
import { formatEntryTime, UPDATE_TEXT } from '../watch/review-text';
import { EntryHeading } from './EntryHeading';

export function UpdateCard({ update }: { update: WatchUpdate }): ReactElement {
  const { dismissUpdate } = useStores().watch;
  const navigator = useNavigator();
  const { summary, explanation } = UPDATE_TEXT[update.type];
  const isLocked = useIsJobLocked(update.jobId);
  if (isLocked) return <UnlockRow title={`An entry ${summary}`} />;
  return (
    <Card className="gap-2 p-3">
      <EntryHeading
        label={`${update.label} ${summary}`}
        timeText={formatEntryTime(update.time)}
        explanation={explanation}
        icon="watch-export"
        tone="warning"
      />
      <View className="flex-row gap-2">
        <Button label="Dismiss" className="flex-1" onPress={() => dismissUpdate(update.entryId)} />
        <Button
          label="Open report"
          variant="primary"
          className="flex-1"
          onPress={() => navigator.navigate('Report', { jobId: update.jobId, view: 'report' })}
        />
      </View>
    </Card>
  );
}
