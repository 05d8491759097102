import { doseSchema } from '@/lib/validations/event-form';

test.each([
  ['50', '50'],
  ['0,5', '0.5'],
  ['.5', '0.5'],
  [',5', '0.5'],
  [' 2.50 ', '2.5'],
  ['1.0', '1'],
  ['5.', '5'],
  ['050', '50'],
  ['1000', '1000'],
  ['0,125', '0.125'],
  ['12,5', '12.5'],
  ['', null],
])('the dose "%s" saves as %s', (text, expected) => {
  expect(doseSchema.parse(text)).toBe(expected);
});

test.each([
  ['1,000', '“1,000” could mean 1 or 1000'],
  ['1,250', '“1,250” could mean 1.25 or 1250. Type the one you mean.'],
  ['2,500', '“2,500” could mean 2.5 or 2500'],
  ['50mg', 'number only'],
  ['1 000', 'number only'],
  ['1.2.3', 'number only'],
  ['-5', 'number only'],
  ['1e3', 'number only'],
  ['.', 'number only'],
  ['0', 'more than 0'],
  ['12345678901', 'at most 10 characters'],
])('the dose "%s" is rejected with the reason', (text, expectedReason) => {
  expect(doseSchema.safeParse(text).error?.issues[0].message).toContain(expectedReason);
});
