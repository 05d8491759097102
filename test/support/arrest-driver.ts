import { screen } from '@testing-library/react-native';

import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import type { Settings } from '@/lib/domain/settings/settings';

import { launchApp, openPane, setClock } from './app-driver';
import { buildEvent, buildInitialEvent, buildJob } from './job-builder';
import { createStoredServices } from './stored-services';

export const ARREST = buildInitialEvent('arrestTime', null, '10:00');
export const CPR_START = buildEvent(ARREST_EVENTS.cprStart, '10:09');

export async function openArrestPane(contents: EntryContent[] = [], settings?: Partial<Settings>) {
  await launchApp(createStoredServices({ activeJob: buildJob(contents), settings }));
  await openPane('Arrest');
  setClock('10:30:00');
}

export function expectControl(name: string | RegExp) {
  expect(screen.getByLabelText(name)).toBeOnTheScreen();
}
