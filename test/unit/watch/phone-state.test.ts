import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import { EMPTY_INBOX } from '@/lib/watch/phone/inbox';
import { createPhoneState } from '@/lib/watch/phone/phone-state';

import { buildEvent, buildJob } from '../../support/job-builder';

test("a drug's count omits the doses that were recorded under another label", () => {
  const job = buildJob([
    buildEvent('ketamine', '10:05', { label: 'Esketamine' }),
    buildEvent('ketamine', '10:10'),
  ]);
  const settings = { ...DEFAULT_SETTINGS, watchDrugCodes: ['ketamine'] };
  expect(createPhoneState(job, settings, EMPTY_INBOX).job?.counts.ketamine).toBe(1);
});
