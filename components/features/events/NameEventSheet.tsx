import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { NameField } from '@/components/primitives/form/NameField';
import { useInvalidInputHandler } from '@/hooks/use-invalid-input-handler';
import { useJobSelector } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import type { EventType } from '@/lib/domain/catalogue/catalogue';
import { getCatalogueItems } from '@/lib/domain/catalogue/catalogue-updates';
import { resolveTypedName } from '@/lib/domain/catalogue/names';
import { isErasedText } from '@/lib/domain/job/erase-text';
import { getEventsByCode } from '@/lib/domain/job/job-index';
import { otherNameFormSchema } from '@/lib/validations/settings-forms';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { RESTORED_SUBTITLE } from './draft-sheet-props';

interface NameEventSheetProps {
  jobId: string;
  /** Other drug or Other intervention. */
  otherType: EventType;
  /** What had been typed when the app was killed. */
  restoredName?: string;
  onChangeName?: (name: string) => void;
  onSubmit: (eventType: EventType) => void;
  /** Present when this is a step of another sheet. */
  onBack?: () => void;
}

export function NameEventSheet({
  jobId,
  otherType,
  restoredName = '',
  onChangeName,
  onSubmit,
  onBack,
}: NameEventSheetProps): ReactElement {
  const earlierEvents = useJobSelector(jobId, (job) => getEventsByCode(job, otherType.code));
  const items = useSettings(getCatalogueItems);
  const handleInvalidInput = useInvalidInputHandler();
  const { control, formState, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(otherNameFormSchema),
    shouldFocusError: false,
    defaultValues: { name: restoredName },
  });
  const earlierNames = [...new Set(earlierEvents.map(({ label }) => label))].filter(
    (name) => !isErasedText(name),
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onChangeName?.(values.name),
      }),
    [subscribe, onChangeName],
  );

  function submitName(name: string): void {
    Keyboard.dismiss();
    onSubmit(resolveTypedName(otherType, name, [...earlierEvents, ...items]));
  }

  const submitForm = handleSubmit(({ name }) => submitName(name), handleInvalidInput);

  return (
    <SheetLayout
      {...CATEGORY_APPEARANCE[otherType.category]}
      title={otherType.label}
      subtitle={restoredName ? RESTORED_SUBTITLE : 'Named for this job only'}
      hasUnsavedInput={formState.isDirty || restoredName !== '' || onBack !== undefined}
      footer={
        <View className="flex-row gap-2">
          {onBack && <Button label="Back" icon="chevron-left" onPress={onBack} />}
          <Button
            label="Next"
            icon="arrow-right"
            variant="primary"
            className="flex-1"
            onPress={() => void submitForm()}
          />
        </View>
      }
    >
      <NameField control={control} name="name" autoFocus={earlierNames.length === 0} />
      {earlierNames.map((name) => (
        <Button key={name} label={name} icon="repeat" onPress={() => submitName(name)} />
      ))}
    </SheetLayout>
  );
}
