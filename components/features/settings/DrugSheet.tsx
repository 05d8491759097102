import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Notice } from '@/components/primitives/feedback/Notice';
import { FieldError } from '@/components/primitives/form/FieldError';
import { NameField } from '@/components/primitives/form/NameField';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import type { Drug } from '@/lib/domain/catalogue/catalogue';
import { createDrugFormSchema } from '@/lib/validations/settings-forms';

import { UnitOptions } from '../events/UnitOptions';
import { ItemSheetLayout } from './ItemSheetLayout';
import { useItemEditor } from './use-item-editor';
import { useSettingsForm } from './use-settings-form';

/** Edits `drug`, or adds one if it is absent. */
export function DrugSheet({ drug }: { drug?: Drug }): ReactElement {
  const { code, otherItems, isJobActive, isLocked, canEditName, saveItem, announceSave } =
    useItemEditor(drug);
  // A new drug has no default unit: one left unchanged could be wrong by a factor of 1,000.
  const { control, isDirty, submitForm } = useSettingsForm(
    createDrugFormSchema(otherItems),
    drug ?? { label: '', isArrestDrug: false },
  );
  const { field: unit, fieldState: unitState } = useController({ control, name: 'unit' });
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
          ({ label }) => announceSave(label, isHidden),
        )
      }
    >
      {canEditName && <NameField control={control} name="label" />}
      <SectionLabel>Unit</SectionLabel>
      <FieldError message={unitState.error?.message} />
      <UnitOptions value={unit.value} onSelect={unit.onChange} />
      {isJobActive && !isLocked && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          title="It goes last, on Drugs only"
          message="To have it on Arrest, switch on In Arrest when the job has ended."
        />
      )}
      {!isJobActive && (
        <SwitchRow
          title="In Arrest"
          subtitle="Also a one-tap button on Arrest"
          className="px-1"
          isOn={isArrestDrug.value}
          onChange={isArrestDrug.onChange}
        />
      )}
    </ItemSheetLayout>
  );
}
