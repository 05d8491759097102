import { screen } from '@testing-library/react-native';

import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';

import { advanceTime, launchApp, press, setClock } from '../support/app-driver';
import { buildEvent, buildJob } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

test('a running arrest figure in an open handover stays current', async () => {
  const activeJob = buildJob([buildEvent(ARREST_EVENTS.cprStart, '09:50')]);
  await launchApp(createStoredServices({ activeJob }));
  for (const name of ['Job', 'Report', 'Handover']) await press(name);
  setClock('10:14:59');
  await advanceTime(1000);
  expect(screen.getByTestId('report-document')).toHaveTextContent(/Low-flow 25:00 running/);
});
