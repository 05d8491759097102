import type { ReactElement, ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { usePalette } from '@/hooks/use-theme';

import { Text } from '../display/Text';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  /** Displayed inside the field, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  trailing,
  className,
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="gap-1">
      {!isLabelHidden && (
        <Text color="muted" className="px-1 text-sm font-medium">
          {label}
        </Text>
      )}
      <View
        className={`flex-row rounded-xl border bg-card ${error ? 'border-danger' : 'border-outline'}`}
      >
        <TextInput
          aria-label={label}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.muted}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={twMerge(
            'min-h-16 min-w-16 flex-1 rounded-xl px-4 py-3 text-lg font-normal text-foreground',
            className,
          )}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}
