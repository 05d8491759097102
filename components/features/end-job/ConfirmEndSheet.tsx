import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useSheet } from '@/hooks/use-sheet';
import type { JobEnd } from '@/lib/domain/job/job';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { formatCount } from '@/lib/domain/text/text-format';

import { EndTimeStep } from './EndTimeStep';
import { isJobEndComplete, OutcomeFields } from './OutcomeFields';
import { useEndJob } from './use-end-job';
import { WarningList } from './WarningList';

interface ConfirmEndSheetProps {
  jobId: string;
  initialEnd: JobEnd;
}

export function ConfirmEndSheet({ jobId, initialEnd }: ConfirmEndSheetProps): ReactElement {
  const { getWarnings, endJobNow } = useEndJob(jobId);
  const { closeSheet } = useSheet();
  const [end, setEnd] = useState(initialEnd);
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const warnings = getWarnings(end);
  const hasUnsavedInput = Boolean(end.lifeExtinctAt);

  function finishTimeStep(nextEnd: JobEnd): void {
    setEnd(nextEnd);
    setIsChoosingTime(false);
  }

  if (isChoosingTime) {
    return (
      <EndTimeStep
        jobId={jobId}
        end={end}
        field="lifeExtinctAt"
        hasUnsavedInput={hasUnsavedInput}
        onDone={finishTimeStep}
      />
    );
  }
  return (
    <SheetLayout
      title={`End as ${OUTCOME_LABELS[end.outcome].toLowerCase()}?`}
      subtitle={
        warnings.length > 0
          ? `${formatCount(warnings.length, 'thing')} to check first`
          : 'You can correct it later'
      }
      hasUnsavedInput={hasUnsavedInput}
      footer={
        <View className="flex-row gap-2">
          <Button label="Cancel" className="flex-1" onPress={closeSheet} />
          <Button
            label={warnings.length > 0 ? 'End job anyway' : 'End job'}
            variant="primary"
            className="flex-1"
            isDisabled={!isJobEndComplete(end)}
            onPress={() => endJobNow(end)}
          />
        </View>
      }
    >
      <OutcomeFields
        jobId={jobId}
        end={end}
        onChange={setEnd}
        onChooseRecognitionTime={() => setIsChoosingTime(true)}
      />
      <WarningList warnings={warnings} />
    </SheetLayout>
  );
}
