import type { ComponentType } from 'react';

import type { TimeOfDay } from '@/lib/domain/time/chosen-time';

export interface TimePickerProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

/** A control that lets the user pick an hour and minute with the system picker. */
export type TimePickerComponent = ComponentType<TimePickerProps>;
