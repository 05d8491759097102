import { type ReactElement, useState } from 'react';
import { twMerge } from 'tailwind-merge';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { ListRow } from '@/components/primitives/display/ListRow';
import { PageIntro } from '@/components/primitives/display/PageIntro';
import { LoadingState } from '@/components/primitives/feedback/LoadingState';
import { Notice } from '@/components/primitives/feedback/Notice';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useSheet } from '@/hooks/use-sheet';
import type { AddToJobResult } from '@/lib/watch/phone/watch-receiver';
import type { EntryEvent } from '@/lib/watch/protocol/protocol';

import { UnlockRow } from '../lock/UnlockRow';
import { describeEvent } from '../watch/review-text';
import { useJobChoices } from './use-job-choices';

interface AddToJobSheetProps {
  event: EntryEvent;
  onResult: (result: AddToJobResult) => void;
}

/** No job is preselected, so that one accidental tap cannot add the entry to the wrong job. */
export function AddToJobSheet({ event, onResult }: AddToJobSheetProps): ReactElement {
  const { addToJob } = useStores().watch;
  const { choices, status } = useJobChoices(event);
  const [jobId, setJobId] = useState<string | null>(null);
  const { closeSheet } = useSheet();
  const { label, timeText } = describeEvent(event);

  async function addToChosenJob(): Promise<void> {
    if (!jobId) return;
    closeSheet();
    onResult(await addToJob(event.id, jobId));
  }

  return (
    <SheetLayout
      title={`Add ${label}`}
      subtitle={timeText}
      icon="watch-export"
      footer={
        <Button
          label="Add to this job"
          variant="primary"
          isDisabled={!choices.some(({ id }) => id === jobId)}
          onPress={() => void addToChosenJob()}
        />
      }
    >
      {event.type === 'phase' && (
        <PageIntro>
          If the job already has this phase, only one time counts. The other is kept as a
          correction.
        </PageIntro>
      )}
      {choices.map(({ id, title, subtitle }) => (
        <ListRow
          key={id}
          role="radio"
          haptic="selection"
          title={title}
          subtitle={subtitle}
          isSelected={id === jobId}
          trailing={
            id === jobId ? (
              <Icon name="check-circle" color="primary" />
            ) : (
              <Icon name="circle-outline" color="outline" />
            )
          }
          className={twMerge(CARD_CLASSES, id === jobId && 'border-2 border-primary')}
          onPress={() => setJobId(id)}
        />
      ))}
      {status === 'locked' && <UnlockRow title="Completed jobs" />}
      {status === 'loading' && <LoadingState message="Loading jobs" />}
      {status === 'failed' && (
        <Notice
          tone="warning"
          title="Completed jobs could not be read"
          message="Close this and try again. The entry is kept."
        />
      )}
      {status === 'loaded' && choices.length === 0 && (
        <Notice
          tone="neutral"
          icon="information-outline"
          title="No jobs on this phone"
          message="Start a job, then add the entry to it. It keeps its time."
        />
      )}
    </SheetLayout>
  );
}
