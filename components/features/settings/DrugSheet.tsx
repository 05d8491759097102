import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { FieldError } from '@/components/primitives/form/FieldError';
import { NameField } from '@/components/primitives/form/NameField';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { type Drug, DRUG_GROUPS, DRUG_UNITS } from '@/lib/domain/catalogue/catalogue';
import type { GroupName } from '@/lib/domain/catalogue/catalogue-groups';
import { createDrugFormSchema } from '@/lib/validations/settings-forms';

import { ItemSheetLayout } from './ItemSheetLayout';
import { SyringeColorOptions } from './SyringeColorOptions';
import { useItemEditor } from './use-item-editor';
import { useSettingsForm } from './use-settings-form';

const UNIT_OPTIONS = DRUG_UNITS.map((unit) => ({ value: unit, label: unit }));
const GROUP_OPTIONS = DRUG_GROUPS.map((group) => ({ value: group, label: group }));

interface DrugSheetProps {
  /** Absent when adding. */
  drug?: Drug;
  /** The displayed group, which a new drug joins unless the user chooses another. */
  groupName: GroupName;
}

export function DrugSheet({ drug, groupName }: DrugSheetProps): ReactElement {
  const { code, otherItems, isJobActive, isLocked, canEditName, saveItem, announceMove } =
    useItemEditor(drug);
  const columnCount = useWindowLayout().hasLargeText ? 2 : 3;
  // A new drug has no default unit: one left unchanged could be wrong by a factor of 1,000.
  const { control, isDirty, submitForm } = useSettingsForm(
    createDrugFormSchema(otherItems),
    drug ?? {
      label: '',
      group: DRUG_GROUPS.find((name) => name === groupName) ?? 'Medical',
      isPinned: groupName === 'Common',
      color: null,
      isArrestDrug: false,
    },
  );
  const { field: unit, fieldState: unitState } = useController({ control, name: 'unit' });
  const { field: group } = useController({ control, name: 'group' });
  const { field: isPinned } = useController({ control, name: 'isPinned' });
  const { field: color } = useController({ control, name: 'color' });
  const { field: isArrestDrug } = useController({ control, name: 'isArrestDrug' });

  return (
    <ItemSheetLayout
      category="drug"
      item={drug}
      isLocked={isLocked}
      hasUnsavedInput={isDirty}
      onSubmit={({ isHidden }) =>
        submitForm(
          (settings, values) => saveItem(settings, { ...values, category: 'drug', code, isHidden }),
          (values) => announceMove({ ...values, isHidden }),
        )
      }
    >
      {canEditName && <NameField control={control} name="label" />}
      <SectionLabel>Unit</SectionLabel>
      <FieldError message={unitState.error?.message} />
      <OptionGroup
        label="Unit"
        options={UNIT_OPTIONS}
        columnCount={columnCount}
        value={unit.value}
        onSelect={unit.onChange}
      />
      {!isLocked && (
        <>
          <SectionLabel>Group</SectionLabel>
          <OptionGroup
            label="Group"
            options={GROUP_OPTIONS}
            columnCount={columnCount}
            value={group.value}
            onSelect={group.onChange}
          />
          <SwitchRow
            title="Pin to Common"
            subtitle="Also in the group that opens first"
            className="px-1"
            isOn={isPinned.value}
            onChange={isPinned.onChange}
          />
          {!isJobActive && (
            <SwitchRow
              title="In Arrest"
              subtitle="Also a one-tap button on Arrest"
              className="px-1"
              isOn={isArrestDrug.value}
              onChange={isArrestDrug.onChange}
            />
          )}
          <SectionLabel>Syringe label colour</SectionLabel>
          <SyringeColorOptions value={color.value} onSelect={color.onChange} />
        </>
      )}
    </ItemSheetLayout>
  );
}
