import type { ReactElement } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField } from '@/components/primitives/form/TextField';

interface NameFieldProps<Values extends FieldValues, Output> extends UseControllerProps<
  Values,
  FieldPath<Values>,
  Output
> {
  label?: string;
  placeholder?: string;
  autoFocus?: boolean;
}

export function NameField<Values extends FieldValues, Output>({
  label = 'Name',
  placeholder,
  autoFocus,
  ...props
}: NameFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController(props);
  return (
    <TextField
      label={label}
      placeholder={placeholder}
      autoFocus={autoFocus}
      // Autocorrect turns drug names and abbreviations into other words.
      autoCorrect={false}
      returnKeyType="done"
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
