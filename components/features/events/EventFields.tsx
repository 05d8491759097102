import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { TextField } from '@/components/primitives/form/TextField';
import type { EventCategory } from '@/lib/domain/catalogue/event-details';

import { DoseFields } from './DoseFields';
import type { EventForm } from './use-event-form';

interface EventFieldsProps {
  form: EventForm;
  category: EventCategory;
}

export function EventFields({ form, category }: EventFieldsProps): ReactElement {
  const { field: detail, fieldState } = useController({ control: form.control, name: 'detail' });
  const route = useWatch({ control: form.control, name: 'route' });
  const isDrug = category === 'drug';
  return (
    <>
      {isDrug && <DoseFields form={form} />}
      {(!isDrug || route === 'other' || detail.value !== '') && (
        <TextField
          label={category === 'marker' ? 'Label' : 'Detail (optional)'}
          returnKeyType="done"
          value={detail.value}
          onChangeText={detail.onChange}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}
