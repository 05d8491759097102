import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useInvalidInputHandler } from '@/hooks/use-invalid-input-handler';
import { useSheet } from '@/hooks/use-sheet';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import type { Settings } from '@/lib/domain/settings/settings';

interface SettingsForm<Values extends FieldValues> {
  control: Control<Values>;
  isDirty: boolean;
  /** Applies valid values and closes the sheet. Otherwise the sheet stays open with its input. */
  submitForm: (
    applyValues: (settings: Settings, values: Values) => Settings,
    onSaved?: (values: Values) => void,
  ) => void;
}

export function useSettingsForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
): SettingsForm<Values> {
  const updateSettings = useUpdateSettings();
  const { closeSheet } = useSheet();
  const handleInvalidInput = useInvalidInputHandler();
  const { control, formState, handleSubmit } = useForm<Values>({
    resolver: zodResolver(schema),
    shouldFocusError: false,
    defaultValues,
  });

  return {
    control,
    isDirty: formState.isDirty,
    submitForm(applyValues, onSaved) {
      void handleSubmit((values) => {
        if (!updateSettings((settings) => applyValues(settings, values))) return;
        closeSheet();
        onSaved?.(values);
      }, handleInvalidInput)();
    },
  };
}
