import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { NameField } from '@/components/primitives/form/NameField';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { type Intervention, INTERVENTION_GROUPS } from '@/lib/domain/catalogue/catalogue';
import type { GroupName } from '@/lib/domain/catalogue/catalogue-groups';
import { createInterventionFormSchema } from '@/lib/validations/settings-forms';

import { ItemSheetLayout } from './ItemSheetLayout';
import { useItemEditor } from './use-item-editor';
import { useSettingsForm } from './use-settings-form';

const GROUP_OPTIONS = INTERVENTION_GROUPS.map((group) => ({ value: group, label: group }));

interface InterventionSheetProps {
  /** Absent when adding. */
  intervention?: Intervention;
  /** The displayed group, which a new intervention joins unless the user chooses another. */
  groupName: GroupName;
}

export function InterventionSheet({
  intervention,
  groupName,
}: InterventionSheetProps): ReactElement {
  const { code, otherItems, isLocked, canEditName, saveItem, announceMove } =
    useItemEditor(intervention);
  const { control, isDirty, submitForm } = useSettingsForm(
    createInterventionFormSchema(otherItems),
    intervention ?? {
      label: '',
      group: INTERVENTION_GROUPS.find((name) => name === groupName) ?? 'Other',
    },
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
          (values) => announceMove({ ...values, isHidden }),
        )
      }
    >
      {canEditName && <NameField control={control} name="label" />}

      <SectionLabel>Group</SectionLabel>
      <OptionGroup
        label="Group"
        options={GROUP_OPTIONS}
        columnCount={2}
        value={group.value}
        onSelect={group.onChange}
      />
    </ItemSheetLayout>
  );
}
