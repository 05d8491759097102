import type { ReactElement } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import { TextField } from '@/components/primitives/form/TextField';

export function NameField<Values extends FieldValues>(
  props: UseControllerProps<Values>,
): ReactElement {
  const { field, fieldState } = useController(props);
  return (
    <TextField
      label="Name"
      // Autocorrect turns drug names and abbreviations into other words.
      autoCorrect={false}
      returnKeyType="done"
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
