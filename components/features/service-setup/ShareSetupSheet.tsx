import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { NameField } from '@/components/primitives/form/NameField';
import { useInvalidInputHandler } from '@/hooks/use-invalid-input-handler';
import { setupNameFormSchema } from '@/lib/validations/settings-forms';

interface ShareSetupSheetProps {
  initialName: string;
  onSubmit: (name: string) => void;
}

export function ShareSetupSheet({ initialName, onSubmit }: ShareSetupSheetProps): ReactElement {
  const handleInvalidInput = useInvalidInputHandler();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(setupNameFormSchema),
    shouldFocusError: false,
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) => onSubmit(name), handleInvalidInput);
  return (
    <SheetLayout
      title="Share this setup"
      subtitle="Colleagues see its name and today’s date"
      icon="account-group"
      hasUnsavedInput={formState.isDirty}
      footer={
        <Button
          label="Share file"
          icon="share-variant"
          variant="primary"
          onPress={() => void submitForm()}
        />
      }
    >
      <NameField control={control} name="name" placeholder="Your service or base" />
    </SheetLayout>
  );
}
