import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type FieldErrors, useForm, useWatch } from 'react-hook-form';

import { useHaptics } from '@/hooks/use-haptics';
import { READING_FIELDS, type ReadingField } from '@/lib/domain/vitals/readings';
import type { Vitals } from '@/lib/domain/vitals/vitals';
import { hasObservation, type VitalsInput } from '@/lib/domain/vitals/vitals-input';
import { EMPTY_VITALS_MESSAGE, vitalsFormSchema } from '@/lib/validations/vitals-form';
import {
  applyKey,
  getInitialCursor,
  getVisibleError,
  type KeypadKey,
  type KeypadState,
  selectField,
} from './vitals-keypad';

/** The two steps of the form on a short screen. A taller screen shows both at once. */
type VitalsStep = 'readings' | 'options';

export interface VitalsFormOptions {
  defaultInput: VitalsInput;
  onChange: (input: VitalsInput) => void;
  onSubmit: (vitals: Vitals) => void;
}

interface VitalsFormControls extends KeypadState {
  step: VitalsStep;
  /** The error of the field under the cursor or, if it has none, the first error. */
  errorMessage: string | null;
  setStep: (step: VitalsStep) => void;
  focusField: (field: ReadingField) => void;
  pressKey: (key: KeypadKey) => void;
  changeInput: (changes: Partial<VitalsInput>) => void;
  submitForm: () => void;
}

export function useVitalsForm(
  { defaultInput, onChange, onSubmit }: VitalsFormOptions,
  isTwoStep: boolean,
): VitalsFormControls {
  const haptics = useHaptics();
  const form = useForm({ resolver: zodResolver(vitalsFormSchema), defaultValues: defaultInput });
  const input = useWatch({ control: form.control, compute: (values: VitalsInput) => values });
  const [cursor, setCursor] = useState(() => getInitialCursor(defaultInput));
  const [step, setStep] = useState<VitalsStep>('readings');

  function changeInput(changes: Partial<VitalsInput>): void {
    const nextInput = { ...form.getValues(), ...changes };
    // `reset` also clears `isSubmitted`, and with it the message about an empty form.
    form.reset(nextInput);
    onChange(nextInput);
  }

  function focusField(field: ReadingField): void {
    setCursor(selectField(field));
    setStep('readings');
  }

  function pressKey(key: KeypadKey): void {
    const result = applyKey({ input: form.getValues(), cursor }, key);
    changeInput(result.input);
    setCursor(result.cursor);
    if (result.outcome === 'rejected') haptics.playHaptic('error');
    if (result.outcome === 'finished' && isTwoStep) setStep('options');
  }

  function focusFirstError(errors: FieldErrors<VitalsInput>): void {
    haptics.playHaptic('error');
    focusField(READING_FIELDS.find((field) => errors[field]) ?? cursor.field);
  }

  const readingErrors = [cursor.field, ...READING_FIELDS].map((field) =>
    getVisibleError(field, { input, cursor }),
  );
  const wasSubmittedEmpty = form.formState.isSubmitted && !hasObservation(input);

  return {
    input,
    cursor,
    step,
    errorMessage: wasSubmittedEmpty ? EMPTY_VITALS_MESSAGE : (readingErrors.find(Boolean) ?? null),
    setStep,
    focusField,
    pressKey,
    changeInput,
    submitForm: () => void form.handleSubmit((vitals) => onSubmit(vitals), focusFirstError)(),
  };
}
