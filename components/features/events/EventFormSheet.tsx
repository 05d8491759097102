import { type ReactElement, type ReactNode, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button, type ButtonProps } from '@/components/primitives/form/Button';
import { FieldError } from '@/components/primitives/form/FieldError';
import { NumberPad, type NumberPadKey } from '@/components/primitives/form/NumberPad';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { TextField } from '@/components/primitives/form/TextField';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { DOSE_UNITS, type EventType } from '@/lib/domain/catalogue/catalogue';
import { INDUCTION_CODE } from '@/lib/domain/catalogue/default-catalogue';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { applyDoseKey } from './dose-keypad';
import { DoseField } from './DoseField';
import { InductionDoses } from './InductionDoses';
import { MainRoutes, MoreRoutes } from './RouteOptions';
import { type EventForm, setDoseValue } from './use-event-form';

const UNIT_OPTIONS = DOSE_UNITS.map((unit) => ({ value: unit, label: unit }));

/** What is displayed below the dose. */
type Panel = 'keypad' | 'unit' | 'detail';

interface EventFormSheetProps {
  form: EventForm;
  eventType: EventType;
  subtitle: string;
  hasUnsavedInput: boolean;
  /** The tall key at the top of the keypad's fourth column. */
  topKey?: ReactNode;
  /** Placed in the keypad's fourth column, or above `confirmButton` if there is no keypad. */
  actions: ButtonProps[];
  confirmButton: ReactNode;
  /** Placed below the fields. */
  children?: ReactNode;
}

function DetailField({ form, label }: { form: EventForm; label: string }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'detail' });
  return (
    <TextField
      label={label}
      returnKeyType="done"
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

function DetailText({ form }: { form: EventForm }): ReactElement | null {
  const detail = useWatch({ control: form.control, name: 'detail' });
  return detail ? <Text color="muted" className="px-1 text-sm">{`Detail: ${detail}`}</Text> : null;
}

function UnitOptions({
  form,
  index,
  onChosen,
}: {
  form: EventForm;
  index: number;
  onChosen: () => void;
}): ReactElement {
  const unit = useWatch({ control: form.control, name: `doses.${index}.unit` });
  return (
    <OptionGroup
      label="Unit"
      options={UNIT_OPTIONS}
      columnCount={2}
      value={unit}
      onSelect={(value) => {
        setDoseValue(form, index, 'unit', value);
        onChosen();
      }}
    />
  );
}

/** The dose, route and detail of a new or edited event, typed on the app's own keypad. */
export function EventFormSheet({
  form,
  eventType,
  subtitle,
  hasUnsavedInput,
  topKey,
  actions,
  confirmButton,
  children,
}: EventFormSheetProps): ReactElement {
  const { errors } = useFormState({ control: form.control });
  const { hasLargeText, isNarrow } = useWindowLayout();
  const [panel, setPanel] = useState<Panel>('keypad');
  const [doseIndex, setDoseIndex] = useState(0);
  const doses = form.getValues('doses');
  const hasDose = doses.length > 0;
  const isInduction = hasDose && eventType.code === INDUCTION_CODE;
  const hasRoute = eventType.category === 'drug' || isInduction;
  const hasKeypad = hasDose && panel === 'keypad';

  function togglePanel(nextPanel: Panel): void {
    Keyboard.dismiss();
    setPanel(nextPanel === panel ? 'keypad' : nextPanel);
  }

  function pressKey(key: NumberPadKey): void {
    setDoseValue(form, doseIndex, 'dose', applyDoseKey(form.getValues(`doses.${doseIndex}`), key));
  }

  const keypad = hasKeypad && (
    <NumberPad extraKey={hasRoute ? '.' : null} onPressKey={pressKey}>
      {isInduction ? (
        <>
          <Button
            label="Next"
            icon="arrow-right"
            size="stacked"
            isDebounced={false}
            className="flex-1"
            onPress={() => setDoseIndex((doseIndex + 1) % doses.length)}
          />
          <Button
            label="Unit"
            icon="chevron-down"
            size="stacked"
            onPress={() => togglePanel('unit')}
          />
        </>
      ) : (
        topKey
      )}
      {actions.map((action) => (
        <Button
          key={action.label}
          {...action}
          icon={hasLargeText || isNarrow || action.caption ? undefined : action.icon}
          size="stacked"
          className={`py-0 ${topKey || isInduction ? '' : 'flex-1'}`}
        />
      ))}
    </NumberPad>
  );

  return (
    <SheetLayout
      {...(hasDose ? {} : CATEGORY_APPEARANCE[eventType.category])}
      title={eventType.label}
      subtitle={subtitle}
      hasUnsavedInput={hasUnsavedInput}
      keypad={keypad}
      footer={
        <>
          {!hasDose && actions.length > 0 && (
            <TileGrid columnCount={Math.min(actions.length, 2)}>
              {actions.map((action) => (
                <Button key={action.label} {...action} className="flex-1" />
              ))}
            </TileGrid>
          )}
          {confirmButton}
        </>
      }
    >
      <View className={hasDose ? 'gap-1' : 'gap-2'}>
        {isInduction && (
          <InductionDoses
            form={form}
            doseCount={doses.length}
            selectedIndex={doseIndex}
            onSelect={setDoseIndex}
          />
        )}
        {hasDose && !isInduction && (
          <DoseField
            form={form}
            isChoosingUnit={panel === 'unit'}
            onPressUnit={() => togglePanel('unit')}
          />
        )}
        {doses.map(({ code, label }, index) => {
          const message = errors.doses?.[index]?.dose?.message;
          return (
            message && (
              <FieldError key={code} message={isInduction ? `${label}: ${message}` : message} />
            )
          );
        })}
        {panel === 'unit' && (
          <UnitOptions form={form} index={doseIndex} onChosen={() => setPanel('keypad')} />
        )}
        {hasRoute && <MainRoutes form={form} onPressMore={() => togglePanel('detail')} />}
        {hasRoute && panel === 'detail' && (
          <MoreRoutes form={form} onChosen={() => togglePanel('keypad')} />
        )}
        {hasKeypad && !hasRoute && (
          <Button label="Detail" icon="text-short" onPress={() => togglePanel('detail')} />
        )}
        {hasKeypad && <DetailText form={form} />}
        {hasKeypad && <FieldError message={errors.detail?.message} />}
        {(!hasDose || panel === 'detail') && (
          <View className="flex-row items-end gap-1">
            <View className="flex-1">
              <DetailField
                form={form}
                label={eventType.category === 'marker' ? 'Label' : 'Detail (optional)'}
              />
            </View>
            {hasDose && (
              <Button
                label="Keypad"
                icon="dialpad"
                size="stacked"
                className="px-2"
                onPress={() => togglePanel('keypad')}
              />
            )}
          </View>
        )}
        {children}
      </View>
    </SheetLayout>
  );
}
