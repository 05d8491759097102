import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useHaptics } from '@/hooks/use-haptics';
import { useSettings } from '@/hooks/use-settings';
import { createEventDetails, type EventType } from '@/lib/domain/catalogue/catalogue';
import type { EventDetails } from '@/lib/domain/catalogue/event-details';
import {
  type EventFormInput,
  type EventFormOutput,
  eventFormSchema,
} from '@/lib/validations/event-form';

export type EventForm = UseFormReturn<EventFormInput, unknown, EventFormOutput>;

interface EventFormControls {
  form: EventForm;
  /** Empties the dose and route, which must not carry over to a different drug. */
  resetDose: (eventType: EventType) => void;
  /** Calls `onValid` if the form is valid, and otherwise shows its errors. */
  submitDetails: (eventType: EventType, onValid: (details: EventDetails) => void) => void;
}

export function useEventForm(initial: EventDetails): EventFormControls {
  const haptics = useHaptics();
  const drugs = useSettings((settings) => settings.drugs);

  function getDefaultUnit({ code }: EventType): string | null {
    return drugs.find((drug) => drug.code === code)?.unit ?? null;
  }

  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    shouldFocusError: false,
    defaultValues: {
      dose: initial.dose ?? '',
      unit: initial.unit ?? getDefaultUnit(initial),
      route: initial.route,
      detail: initial.detail ?? '',
    },
  });

  return {
    form,
    resetDose(eventType) {
      form.setValue('dose', '');
      form.setValue('unit', getDefaultUnit(eventType));
      form.setValue('route', null);
    },
    submitDetails(eventType, onValid) {
      // `handleSubmit` is asynchronous and re-renders the form first, so it runs only to show errors.
      const { data } = eventFormSchema.safeParse(form.getValues());
      if (data)
        return onValid({ ...createEventDetails(eventType), ...data, unit: data.dose && data.unit });
      haptics.playHaptic('error');
      void form.handleSubmit(() => undefined)();
    },
  };
}
