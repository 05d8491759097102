import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn, useFormState } from 'react-hook-form';

import { useStores } from '@/hooks/use-app';
import { useHaptics } from '@/hooks/use-haptics';
import { createEventDetails, type EventType } from '@/lib/domain/catalogue/catalogue';
import { INDUCTION_CODE } from '@/lib/domain/catalogue/default-catalogue';
import type { EventDetails } from '@/lib/domain/catalogue/event-details';
import type { DoseInput, EventInput } from '@/lib/domain/catalogue/event-input';
import { type EventFormOutput, eventFormSchema } from '@/lib/validations/event-form';

export type EventForm = UseFormReturn<EventInput, unknown, EventFormOutput>;

/** The event itself, then for an induction each drug that has a dose. */
export type FormEvents = [EventDetails, ...EventDetails[]];

interface EventFormControls {
  form: EventForm;
  isDirty: boolean;
  /** Calls `onValid` if the form is valid, and otherwise shows its errors. */
  submitEvents: (eventType: EventType, onValid: (events: FormEvents) => void) => void;
}

export function createFormEvents(
  eventType: EventType,
  { doses, route, detail }: EventFormOutput,
): FormEvents {
  const event = { ...createEventDetails(eventType), detail };
  if (eventType.code === INDUCTION_CODE) {
    const givenDoses = doses.filter(({ dose }) => dose);
    return [
      event,
      ...givenDoses.map((dose): EventDetails => ({
        ...dose,
        category: 'drug',
        route,
        detail: null,
      })),
    ];
  }
  const { dose = null, unit = null } = doses[0] ?? {};
  return [{ ...event, dose, unit: dose && unit, route }];
}

/** Sets the text or the unit of the dose at `index`, and clears its error. */
export function setDoseValue(
  form: EventForm,
  index: number,
  field: keyof Pick<DoseInput, 'dose' | 'unit'>,
  value: string | null,
): void {
  form.setValue(`doses.${index}.${field}`, value, { shouldDirty: true });
  if (form.getFieldState(`doses.${index}.dose`).invalid) form.clearErrors(`doses.${index}.dose`);
}

/** Copies each change to the stored draft. */
export function useEventForm(initialInput: EventInput): EventFormControls {
  const haptics = useHaptics();
  const { updateFields } = useStores().eventDraft;
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    shouldFocusError: false,
    defaultValues: initialInput,
  });
  // `form` keeps its identity, so React Compiler would cache a read of `form.formState`.
  const { isDirty } = useFormState({ control: form.control });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateFields({ input: values }),
      }),
    [subscribe, updateFields],
  );

  return {
    form,
    isDirty,
    submitEvents(eventType, onValid) {
      // `handleSubmit` is asynchronous and re-renders the form first, so it runs only to show errors.
      const { data } = eventFormSchema.safeParse(form.getValues());
      if (data) return onValid(createFormEvents(eventType, data));
      haptics.playHaptic('error');
      void form.handleSubmit(() => undefined)();
    },
  };
}
