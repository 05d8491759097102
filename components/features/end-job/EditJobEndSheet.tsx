import { type ReactElement, useState } from 'react';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { useGetNow } from '@/hooks/use-clock';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import { type CompletedJob, OUTCOMES } from '@/lib/domain/job/job';
import { correctJobEnd } from '@/lib/domain/job/job-end';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { getJobEndWarning, getPhaseTimes } from '@/lib/domain/job/phases';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

import { OUTCOME_ICONS } from '../job/appearance';
import { ChooseTimeSheet } from '../time/ChooseTimeSheet';

const OUTCOME_OPTIONS = OUTCOMES.map((value) => ({
  value,
  label: OUTCOME_LABELS[value],
  icon: OUTCOME_ICONS[value],
}));

export function EditJobEndSheet({ job }: { job: CompletedJob }): ReactElement {
  const { updateJob } = useJobActions(job.id);
  const { closeSheet } = useSheet();
  const getNow = useGetNow();
  const [outcome, setOutcome] = useState(job.outcome);
  const [endedAt, setEndedAt] = useState(job.endedAt);
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const layoutProps = {
    title: 'Job end',
    subtitle: 'Changes are kept as corrections',
    icon: 'stop-circle-outline',
    hasUnsavedInput: outcome !== job.outcome || endedAt !== job.endedAt,
  } as const;

  function changeTime(time: Timestamp): void {
    setEndedAt(time);
    setIsChoosingTime(false);
  }

  function saveChanges(): void {
    closeSheet();
    updateJob((current) => correctJobEnd(current, { outcome, endedAt }, getNow()));
  }

  if (isChoosingTime) {
    return (
      <ChooseTimeSheet
        {...layoutProps}
        jobId={job.id}
        initialTime={endedAt}
        confirmVerb="Use"
        getWarning={(time) => getJobEndWarning(getPhaseTimes(job), time)}
        onConfirm={changeTime}
        secondaryActions={
          <Button label="Back" icon="chevron-left" onPress={() => setIsChoosingTime(false)} />
        }
      />
    );
  }
  return (
    <SheetLayout
      {...layoutProps}
      footer={<Button label="Save changes" variant="primary" onPress={saveChanges} />}
    >
      <OptionGroup
        label="Outcome"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onSelect={setOutcome}
      />
      <Button
        label="Change end time"
        caption={formatTimestamp(endedAt, 'EEE d MMM, HH:mm:ss')}
        onPress={() => setIsChoosingTime(true)}
      />
    </SheetLayout>
  );
}
