import { MARKER } from '@/lib/domain/catalogue/catalogue';
import { findEntryTags } from '@/lib/domain/job/entry-format';
import { addEntry } from '@/lib/domain/job/job-updates';

import { buildEvent, buildJob } from '../support/job-builder';

test('a marker without a label has a warning tag', () => {
  const job = buildJob([buildEvent(MARKER, '10:00')]);
  expect(findEntryTags(job, job.entries[0])).toEqual([{ label: 'unlabelled', isWarning: true }]);
});

test('a marker with a label has no tag', () => {
  const job = buildJob([buildEvent(MARKER, '10:00', { detail: 'Door forced' })]);
  expect(findEntryTags(job, job.entries[0])).toEqual([]);
});

test.each([
  ['10:00:30', ['possible duplicate']],
  ['10:00:31', []],
])('after a phone dose at 10:00:00, a watch dose at %s has the warnings %j', (time, expected) => {
  const [entry] = buildJob([buildEvent('txa', time)]).entries;
  const watchEntry = { ...entry, source: 'watch' } as const;
  const job = addEntry(buildJob([buildEvent('txa', '10:00:00')]), watchEntry);
  const warnings = findEntryTags(job, watchEntry).filter(({ isWarning }) => isWarning);
  expect(warnings.map(({ label }) => label)).toEqual(expected);
});
