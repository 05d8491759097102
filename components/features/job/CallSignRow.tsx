import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ListRow } from '@/components/primitives/display/ListRow';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { NameField } from '@/components/primitives/form/NameField';
import { useInvalidInputHandler } from '@/hooks/use-invalid-input-handler';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { callSignFormSchema } from '@/lib/validations/job-details-form';

function CallSignSheet({ initialCallSign }: { initialCallSign: string }): ReactElement {
  const updateSettings = useUpdateSettings();
  const { closeSheet } = useSheet();
  const handleInvalidInput = useInvalidInputHandler();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(callSignFormSchema),
    shouldFocusError: false,
    defaultValues: { callSign: initialCallSign },
  });

  function saveCallSign(): void {
    void handleSubmit(({ callSign }) => {
      if (updateSettings((settings) => ({ ...settings, callSign }))) closeSheet();
    }, handleInvalidInput)();
  }

  return (
    <SheetLayout
      title="Your call sign"
      subtitle="Copied into each new job"
      icon="radio-handheld"
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Save" icon="check" variant="primary" onPress={saveCallSign} />}
    >
      <NameField control={control} name="callSign" label="Call sign" placeholder="Helimed 99" />
    </SheetLayout>
  );
}

export function CallSignRow(): ReactElement {
  const callSign = useSettings((settings) => settings.callSign);
  const { openSheet } = useSheet();
  return (
    <ListRow
      title="Call sign"
      subtitle={callSign ?? 'Not set'}
      icon="radio-handheld"
      onPress={() => openSheet(<CallSignSheet initialCallSign={callSign ?? ''} />)}
    />
  );
}
