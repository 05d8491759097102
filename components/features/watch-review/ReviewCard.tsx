import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Notice } from '@/components/primitives/feedback/Notice';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useSheet } from '@/hooks/use-sheet';
import type { ReviewItem } from '@/lib/watch/phone/inbox';
import { createWatchEntry } from '@/lib/watch/phone/merge';
import type { AddToJobResult } from '@/lib/watch/phone/watch-receiver';

import { CATEGORY_APPEARANCE, getEntryTone, PHASE_ICONS } from '../job/appearance';
import { describeEvent, REVIEW_REASON_TEXT } from '../watch/review-text';
import { AddToJobSheet } from './AddToJobSheet';
import { EntryHeading } from './EntryHeading';

interface ReviewCardProps {
  item: ReviewItem;
  /** True once the user has chosen a job, until the entry is stored in it. */
  isAssigned: boolean;
  onAddResult: (result: AddToJobResult) => void;
}

export function ReviewCard({
  item: { event, reason },
  isAssigned,
  onAddResult,
}: ReviewCardProps): ReactElement {
  const { discardEvent } = useStores().watch;
  const { openSheet } = useSheet();
  const { label, timeText } = describeEvent(event);
  const icon =
    event.type === 'phase'
      ? PHASE_ICONS[event.phase]
      : CATEGORY_APPEARANCE[event.type === 'drug' ? 'drug' : 'arrest'].icon;

  function confirmDiscard(): void {
    openSheet(
      <ConfirmSheet
        title="Discard this entry?"
        message={`${label}, ${timeText}, will not be in any job. This cannot be undone.`}
        icon="delete-outline"
        confirmLabel="Discard entry"
        isDestructive
        onConfirm={() => discardEvent(event.id)}
      />,
    );
  }

  return (
    <Card className="gap-2 p-3">
      <EntryHeading
        label={label}
        timeText={timeText}
        explanation={REVIEW_REASON_TEXT[reason]}
        icon={icon}
        tone={getEntryTone(createWatchEntry(event))}
      />
      {isAssigned ? (
        <Notice
          tone="warning"
          icon="content-save-alert"
          title="Waiting to be saved"
          message="It joins the job you chose as soon as that job can be saved."
        />
      ) : (
        <View className="flex-row gap-2">
          <Button
            label="Discard"
            variant="destructiveOutline"
            className="flex-1"
            onPress={confirmDiscard}
          />
          <Button
            label="Add to a job"
            variant="primary"
            className="flex-1"
            onPress={() => openSheet(<AddToJobSheet event={event} onResult={onAddResult} />)}
          />
        </View>
      )}
    </Card>
  );
}
