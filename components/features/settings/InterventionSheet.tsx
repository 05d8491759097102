import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Notice } from '@/components/primitives/feedback/Notice';
import { NameField } from '@/components/primitives/form/NameField';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { type Intervention, INTERVENTION_GROUPS } from '@/lib/domain/catalogue/catalogue';
import { LAST_GROUP } from '@/lib/domain/catalogue/catalogue-updates';
import { createInterventionFormSchema } from '@/lib/validations/settings-forms';

import { ItemSheetLayout } from './ItemSheetLayout';
import { useItemEditor } from './use-item-editor';
import { useSettingsForm } from './use-settings-form';

const GROUP_OPTIONS = INTERVENTION_GROUPS.map((group) => ({ value: group, label: group }));

/** Edits `intervention`, or adds one if it is absent. */
export function InterventionSheet({ intervention }: { intervention?: Intervention }): ReactElement {
  const { code, otherItems, isJobActive, isLocked, canEditName, saveItem, announceSave } =
    useItemEditor(intervention);
  const { control, isDirty, submitForm } = useSettingsForm(
    createInterventionFormSchema(otherItems),
    intervention ?? { label: '', group: LAST_GROUP },
  );
  const { field: group } = useController({ control, name: 'group' });

  return (
    <ItemSheetLayout
      category="intervention"
      item={intervention}
      isLocked={isLocked}
      hasUnsavedInput={isDirty}
      onSubmit={({ isHidden }) =>
        submitForm(
          (settings, values) =>
            saveItem(settings, { ...values, category: 'intervention', code, isHidden }),
          ({ label }) => announceSave(label, isHidden),
        )
      }
    >
      {canEditName && <NameField control={control} name="label" />}
      {isJobActive ? (
        <Notice
          tone="neutral"
          icon="lock-outline"
          title={`It goes last, under ${LAST_GROUP}`}
          message="Choose its group when the job has ended."
        />
      ) : (
        <>
          <SectionLabel>Group</SectionLabel>
          <OptionGroup
            label="Group"
            options={GROUP_OPTIONS}
            columnCount={2}
            value={group.value}
            onSelect={group.onChange}
          />
        </>
      )}
    </ItemSheetLayout>
  );
}
