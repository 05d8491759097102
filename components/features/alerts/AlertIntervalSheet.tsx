import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { TextField } from '@/components/primitives/form/TextField';
import { useInvalidInputHandler } from '@/hooks/use-invalid-input-handler';
import { useSheet } from '@/hooks/use-sheet';
import {
  ALERT_INTERVAL_RANGE,
  alertIntervalFormSchema,
} from '@/lib/validations/alert-interval-form';

interface AlertIntervalSheetProps {
  initialMinutes: number;
  /** Returns whether the interval was saved. */
  onSave: (minutes: number) => boolean;
}

export function AlertIntervalSheet({
  initialMinutes,
  onSave,
}: AlertIntervalSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const handleInvalidInput = useInvalidInputHandler();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(alertIntervalFormSchema),
    shouldFocusError: false,
    defaultValues: { minutes: String(initialMinutes) },
  });
  const { field, fieldState } = useController({ control, name: 'minutes' });

  function submitInterval(): void {
    void handleSubmit(({ minutes }) => {
      if (onSave(minutes)) closeSheet();
    }, handleInvalidInput)();
  }

  return (
    <SheetLayout
      title="Other interval"
      subtitle={`${ALERT_INTERVAL_RANGE}, or 0 for off`}
      icon="timer-edit-outline"
      hasUnsavedInput={fieldState.isDirty}
      footer={<Button label="Save" variant="primary" onPress={submitInterval} />}
    >
      <TextField
        label="Minutes between alerts"
        inputMode="numeric"
        selectTextOnFocus
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submitInterval}
      />
    </SheetLayout>
  );
}
