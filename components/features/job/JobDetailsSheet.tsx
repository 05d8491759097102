import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { NameField } from '@/components/primitives/form/NameField';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { useGetNow } from '@/hooks/use-clock';
import { useInvalidInputHandler } from '@/hooks/use-invalid-input-handler';
import { useJob } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import { correctJobFacts, setJobReference } from '@/lib/domain/job/job-facts';
import { jobDetailsFormSchema } from '@/lib/validations/job-details-form';

export function JobDetailsSheet({ jobId }: { jobId: string }): ReactElement {
  const job = useJob(jobId);
  const { updateJob } = useJobActions(jobId);
  const { closeSheet } = useSheet();
  const getNow = useGetNow();
  const handleInvalidInput = useInvalidInputHandler();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(jobDetailsFormSchema),
    shouldFocusError: false,
    defaultValues: {
      reference: job.reference ?? '',
      callSign: job.callSign ?? '',
      isSimulation: job.isSimulation,
    },
  });
  const { field: simulation } = useController({ control, name: 'isSimulation' });

  function saveDetails(): void {
    void handleSubmit(({ reference, ...facts }) => {
      const isAccepted = updateJob((current) =>
        correctJobFacts(setJobReference(current, reference), facts, getNow()),
      );
      if (isAccepted) closeSheet();
    }, handleInvalidInput)();
  }

  return (
    <SheetLayout
      title="Job details"
      icon="tag-outline"
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Save" icon="check" variant="primary" onPress={saveDetails} />}
    >
      <NameField
        control={control}
        name="reference"
        label="Reference"
        placeholder="Scenario 2, team B"
      />
      <Text color="muted" className="px-1 text-sm">
        Do not enter names, addresses, incident numbers or anything else that identifies a patient.
      </Text>
      <NameField control={control} name="callSign" label="Call sign" />
      <SwitchRow
        title="Simulation"
        subtitle="A change is kept as a correction"
        icon="school"
        tone="simulation"
        className={CARD_CLASSES}
        isOn={simulation.value}
        onChange={simulation.onChange}
      />
    </SheetLayout>
  );
}
