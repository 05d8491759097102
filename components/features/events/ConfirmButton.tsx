import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/primitives/form/Button';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { EventType } from '@/lib/domain/catalogue/catalogue';
import { formatDose } from '@/lib/domain/catalogue/event-details';
import { formatCount, joinParts } from '@/lib/domain/text/text-format';
import { eventFormSchema } from '@/lib/validations/event-form';

import { createFormEvents, type EventForm, type FormEvents } from './use-event-form';

/** Returns, for example, `20 mg IV` or `Induction and 3 drugs, IV`. */
export function formatFormEvents([event, ...drugEvents]: FormEvents): string {
  if (drugEvents.length === 0) return formatDose(event);
  return joinParts(
    [`Induction and ${formatCount(drugEvents.length, 'drug')}`, drugEvents[0]?.route],
    ', ',
  );
}

interface ConfirmButtonProps {
  form: EventForm;
  eventType: EventType;
  label: string;
  onPress: () => void;
}

/** Shows the dose as it will be saved. */
export function ConfirmButton({
  form,
  eventType,
  label,
  onPress,
}: ConfirmButtonProps): ReactElement {
  const [doses, route] = useWatch({ control: form.control, name: ['doses', 'route'] });
  const { data } = eventFormSchema.safeParse({ doses, route, detail: '' });
  return (
    <Button
      label={label}
      caption={data && formatFormEvents(createFormEvents(eventType, data))}
      variant="primary"
      size="large"
      className={useWindowLayout().isShort ? 'min-h-16 py-0' : undefined}
      onPress={onPress}
    />
  );
}
