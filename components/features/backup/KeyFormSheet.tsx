import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { TextField } from '@/components/primitives/form/TextField';
import { useInvalidInputHandler } from '@/hooks/use-invalid-input-handler';
import { recoveryKeyFormSchema } from '@/lib/validations/recovery-key-form';

interface KeyFormSheetProps {
  title: string;
  subtitle: string;
  /** Resolves to the reason that `key` is refused, or to null. */
  onSubmit: (key: string) => Promise<string | null>;
  onShowKey?: () => void;
}

export function KeyFormSheet({
  title,
  subtitle,
  onSubmit,
  onShowKey,
}: KeyFormSheetProps): ReactElement {
  const handleInvalidInput = useInvalidInputHandler();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(recoveryKeyFormSchema),
    shouldFocusError: false,
    defaultValues: { key: '' },
  });
  const { field, fieldState } = useController({ control, name: 'key' });

  function submitKey(): void {
    void handleSubmit(async ({ key }) => {
      const message = await onSubmit(key);
      if (message) setError('key', { message });
    }, handleInvalidInput)();
  }

  return (
    <SheetLayout
      title={title}
      subtitle={subtitle}
      icon="key-variant"
      hasUnsavedInput={field.value !== ''}
      footer={
        <View className="flex-row gap-2">
          {onShowKey && <Button label="Show key" className="flex-1" onPress={onShowKey} />}
          <Button label="Continue" variant="primary" className="flex-1" onPress={submitKey} />
        </View>
      }
    >
      <TextField
        label="Recovery key"
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
        submitBehavior="blurAndSubmit"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitKey}
        error={fieldState.error?.message}
      />
    </SheetLayout>
  );
}
