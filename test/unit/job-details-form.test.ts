import { callSignFormSchema } from '@/lib/validations/job-details-form';

test.each([
  ['  Helimed   99 ', 'Helimed 99'],
  ['Helimed\u00a099', 'Helimed 99'],
  ['   ', null],
])('the call sign %j is saved as %j', (callSign, expected) => {
  expect(callSignFormSchema.parse({ callSign })).toEqual({ callSign: expected });
});

test('a call sign over the limit is refused with the limit', () => {
  const { error } = callSignFormSchema.safeParse({ callSign: 'H'.repeat(25) });
  expect(error?.issues[0].message).toBe('Use 24 characters or fewer.');
});
