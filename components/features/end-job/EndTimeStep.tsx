import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import { useJob } from '@/hooks/use-job';
import type { JobEnd } from '@/lib/domain/job/job';
import { getJobEndWarning, getPhaseTimes } from '@/lib/domain/job/phases';

import { OUTCOME_ICONS } from '../job/appearance';
import { ChooseTimeSheet } from '../time/ChooseTimeSheet';

export type EndTimeField = 'endedAt' | 'lifeExtinctAt';

interface EndTimeStepProps {
  jobId: string;
  end: JobEnd;
  field: EndTimeField;
  hasUnsavedInput: boolean;
  /** Receives `end` itself if the user goes back. */
  onDone: (end: JobEnd) => void;
}

/** Chooses one time of a job's end. The sheet that shows this step does the saving. */
export function EndTimeStep({
  jobId,
  end,
  field,
  hasUnsavedInput,
  onDone,
}: EndTimeStepProps): ReactElement {
  const job = useJob(jobId);
  const isEndTime = field === 'endedAt';
  return (
    <ChooseTimeSheet
      jobId={jobId}
      title={isEndTime ? 'Job end' : 'Life extinct recognised'}
      icon={isEndTime ? 'stop-circle-outline' : OUTCOME_ICONS.lifeExtinct}
      hasUnsavedInput={hasUnsavedInput}
      initialTime={end[field] ?? null}
      confirmVerb="Use"
      getWarning={(time) => (isEndTime ? getJobEndWarning(getPhaseTimes(job), time) : null)}
      onConfirm={(time) => onDone({ ...end, [field]: time })}
      secondaryActions={<Button label="Back" icon="chevron-left" onPress={() => onDone(end)} />}
    />
  );
}
