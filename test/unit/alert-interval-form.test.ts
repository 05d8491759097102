import { alertIntervalFormSchema } from '@/lib/validations/alert-interval-form';

test.each([
  ['0', 0],
  ['5', 5],
  ['120', 120],
  [' 07 ', 7],
  ['45 min', 45],
])('"%s" is an interval of %d minutes', (text, minutes) => {
  expect(alertIntervalFormSchema.parse({ minutes: text })).toEqual({ minutes });
});

test.each(['', '4', '121', '-5', '7.5', '7,5', '1e1', '10 h', 'ten'])(
  '"%s" is rejected with the range',
  (text) => {
    const { error } = alertIntervalFormSchema.safeParse({ minutes: text });
    expect(error?.issues[0].message).toContain('5 to 120 minutes, or 0 for off');
  },
);
