import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, type FieldErrors, useForm } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand';

import { useHaptics } from '@/hooks/use-haptics';
import { READING_FIELDS, type ReadingField } from '@/lib/domain/vitals/readings';
import type { Vitals, VitalsOptions } from '@/lib/domain/vitals/vitals';
import { hasObservation, type VitalsInput } from '@/lib/domain/vitals/vitals-input';
import { vitalsFormSchema } from '@/lib/validations/vitals-form';

import {
  applyKey,
  getInitialCursor,
  type KeypadCursor,
  type KeypadKey,
  selectField,
} from './vitals-keypad';

export interface VitalsFormOptions {
  defaultInput: VitalsInput;
  onChange: (input: VitalsInput) => void;
  onSubmit: (vitals: Vitals) => void;
}

interface VitalsViewState {
  cursor: KeypadCursor;
  /** The two steps of the form on a short screen. A taller screen shows both at once. */
  step: 'readings' | 'options';
  /** True from a Save with nothing entered until the next change. */
  wasSubmittedEmpty: boolean;
}

/** Holds no rendered state: each part subscribes to what it shows, so a key re-renders one tile. */
export interface VitalsFormControls {
  control: Control<VitalsInput, unknown, Vitals>;
  viewStore: StoreApi<VitalsViewState>;
  focusField: (field: ReadingField) => void;
  focusFirstPage: () => void;
  pressKey: (key: KeypadKey) => void;
  setOption: (name: keyof VitalsOptions, value: VitalsOptions[keyof VitalsOptions]) => void;
  submitForm: () => void;
}

export function useVitalsForm({
  defaultInput,
  onChange,
  onSubmit,
}: VitalsFormOptions): VitalsFormControls {
  const haptics = useHaptics();
  const { control, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(vitalsFormSchema),
    defaultValues: defaultInput,
  });
  const [viewStore] = useState(() =>
    createStore<VitalsViewState>()(() => ({
      cursor: getInitialCursor(defaultInput),
      step: 'readings',
      wasSubmittedEmpty: false,
    })),
  );

  function changeValue(name: keyof VitalsInput, value: VitalsInput[keyof VitalsInput]): void {
    if (getValues(name) === value) return;
    setValue(name, value);
    viewStore.setState({ wasSubmittedEmpty: false });
    onChange(getValues());
  }

  function focusField(field: ReadingField): void {
    viewStore.setState({ cursor: selectField(field), step: 'readings' });
  }

  function pressKey(key: KeypadKey): void {
    const { field } = viewStore.getState().cursor;
    const { input, cursor, outcome } = applyKey(
      { input: getValues(), cursor: viewStore.getState().cursor },
      key,
    );
    changeValue(field, input[field]);
    viewStore.setState({ cursor, step: outcome === 'finished' ? 'options' : 'readings' });
    if (outcome === 'rejected') haptics.playHaptic('error');
  }

  function showFirstError(errors: FieldErrors<VitalsInput>): void {
    haptics.playHaptic('error');
    focusField(READING_FIELDS.find((field) => errors[field]) ?? 'rr');
    viewStore.setState({ wasSubmittedEmpty: !hasObservation(getValues()) });
  }

  return {
    control,
    viewStore,
    focusField,
    focusFirstPage: () => focusField(getInitialCursor(getValues()).field),
    pressKey,
    setOption: changeValue,
    submitForm: () => void handleSubmit((vitals) => onSubmit(vitals), showFirstError)(),
  };
}
