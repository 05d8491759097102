import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Settings } from '@/lib/domain/settings/settings';

export function formatSetupDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMMM yyyy');
}

export function formatLastSetup({ serviceSetup }: Settings): string {
  return serviceSetup
    ? `${serviceSetup.name}, ${formatSetupDate(serviceSetup.date)}`
    : 'One setup for the whole team';
}
