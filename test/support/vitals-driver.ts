import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, openPane, press } from './app-driver';
import { buildJob, buildPhase, buildVitals } from './job-builder';
import { createStoredServices } from './stored-services';

const KEY_LABELS: Record<string, string> = { ' ': 'Next', '.': 'Decimal point', T: 'T, tube' };

/** A space in `keys` is Next. No time passes between presses. */
export function pressKeys(keys: string) {
  for (const key of keys) fireEvent.press(screen.getByLabelText(KEY_LABELS[key] ?? key));
}

export async function openVitalsPane(contents = [buildPhase('onScene', '09:50')]) {
  const services = await launchApp(createStoredServices({ activeJob: buildJob(contents) }));
  await openPane('Vitals');
  return services;
}

export async function openNewForm() {
  const services = await openVitalsPane();
  await press('New vitals');
  return services;
}

export async function openEditForm() {
  const services = await openVitalsPane([buildVitals('09:55')]);
  await press(/^Vitals at/);
  await press('Edit vitals');
  return services;
}
