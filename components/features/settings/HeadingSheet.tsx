import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { NameField } from '@/components/primitives/form/NameField';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { useServices } from '@/hooks/use-app';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import type { NoteHeading } from '@/lib/domain/settings/settings';
import { deleteHeading, saveHeading } from '@/lib/domain/settings/settings-updates';
import { createHeadingFormSchema } from '@/lib/validations/settings-forms';

import { AtmistOptions } from './AtmistOptions';
import { useSettingsForm } from './use-settings-form';

function DeleteHeadingSheet({ heading }: { heading: NoteHeading }): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <ConfirmSheet
      title={`Delete “${heading.title}”?`}
      message="New jobs will not have this heading. Text already written under it stays in its job."
      icon="trash-can-outline"
      confirmLabel="Delete heading"
      isDestructive
      onConfirm={() => updateSettings((settings) => deleteHeading(settings, heading.id))}
    />
  );
}

/** Edits `heading`, or adds one if it is absent. */
export function HeadingSheet({ heading }: { heading?: NoteHeading }): ReactElement {
  const { createId } = useServices();
  const { openSheet } = useSheet();
  const [id] = useState(() => heading?.id ?? createId());
  const otherHeadings = useSettings(({ headings }) => headings.filter((other) => other.id !== id));
  const { control, isDirty, submitForm } = useSettingsForm(
    createHeadingFormSchema(otherHeadings),
    heading ?? { title: '', atmistSection: null, isRequired: false },
  );
  const { field: isRequired } = useController({ control, name: 'isRequired' });
  const { field: atmistSection } = useController({ control, name: 'atmistSection' });

  return (
    <SheetLayout
      title={heading ? 'Edit heading' : 'New heading'}
      icon="note-text-outline"
      hasUnsavedInput={isDirty}
      footer={
        <View className="flex-row gap-2">
          {heading && (
            <Button
              label="Delete"
              icon="trash-can-outline"
              variant="destructiveOutline"
              className="flex-1"
              onPress={() => openSheet(<DeleteHeadingSheet heading={heading} />)}
            />
          )}
          <Button
            label="Save"
            variant="primary"
            className="flex-1"
            onPress={() =>
              submitForm((settings, values) => saveHeading(settings, { ...values, id }))
            }
          />
        </View>
      }
    >
      <NameField control={control} name="title" />
      <SwitchRow
        title="Required"
        subtitle="End job asks if it is empty"
        className="px-1"
        isOn={isRequired.value}
        onChange={isRequired.onChange}
      />
      <SectionLabel className="pt-0">ATMIST section</SectionLabel>
      <AtmistOptions value={atmistSection.value} onSelect={atmistSection.onChange} />
    </SheetLayout>
  );
}
