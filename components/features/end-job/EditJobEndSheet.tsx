import isEqual from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { useGetNow } from '@/hooks/use-clock';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import { type CompletedJob, type JobEnd, OUTCOMES } from '@/lib/domain/job/job';
import { correctJobEnd } from '@/lib/domain/job/job-end';
import { normalizeJobEnd } from '@/lib/domain/job/job-updates';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { formatTimestamp } from '@/lib/domain/time/time-format';

import { OUTCOME_ICONS } from '../job/appearance';
import { type EndTimeField, EndTimeStep } from './EndTimeStep';
import { isJobEndComplete, OutcomeFields } from './OutcomeFields';
import { ResumeJobButton } from './ResumeJobButton';
import { useRecordWarnings } from './use-record-warnings';
import { WarningList } from './WarningList';

const OUTCOME_OPTIONS = OUTCOMES.map((value) => ({
  value,
  label: OUTCOME_LABELS[value],
  icon: OUTCOME_ICONS[value],
}));

export function EditJobEndSheet({ job }: { job: CompletedJob }): ReactElement {
  const { updateJob } = useJobActions(job.id);
  const getWarnings = useRecordWarnings(job.id);
  const { closeSheet } = useSheet();
  const getNow = useGetNow();
  const [end, setEnd] = useState<JobEnd>(() => normalizeJobEnd(job));
  const [timeField, setTimeField] = useState<EndTimeField | null>(null);
  const hasUnsavedInput = !isEqual(normalizeJobEnd(end), normalizeJobEnd(job));

  function finishTimeStep(nextEnd: JobEnd): void {
    setEnd(nextEnd);
    setTimeField(null);
  }

  function saveChanges(): void {
    if (updateJob((current) => correctJobEnd(current, end, getNow()))) closeSheet();
  }

  if (timeField) {
    return (
      <EndTimeStep
        jobId={job.id}
        end={end}
        field={timeField}
        hasUnsavedInput={hasUnsavedInput}
        onDone={finishTimeStep}
      />
    );
  }
  return (
    <SheetLayout
      title="Job end"
      subtitle="Changes are kept as corrections"
      icon="stop-circle-outline"
      hasUnsavedInput={hasUnsavedInput}
      footer={
        <Button
          label="Save changes"
          variant="primary"
          isDisabled={!isJobEndComplete(end)}
          onPress={saveChanges}
        />
      }
    >
      <WarningList warnings={getWarnings(normalizeJobEnd(end))} />
      <OptionGroup
        label="Outcome"
        options={OUTCOME_OPTIONS}
        columnCount={2}
        value={end.outcome}
        onSelect={(outcome) => setEnd({ ...end, outcome })}
      />
      <OutcomeFields
        jobId={job.id}
        end={end}
        onChange={setEnd}
        onChooseRecognitionTime={() => setTimeField('lifeExtinctAt')}
      />
      <Button
        label="Change end time"
        caption={formatTimestamp(end.endedAt, 'EEE d MMM, HH:mm:ss')}
        onPress={() => setTimeField('endedAt')}
      />
      {!hasUnsavedInput && <ResumeJobButton jobId={job.id} />}
    </SheetLayout>
  );
}
