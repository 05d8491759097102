import { applyDoseKey } from '@/components/features/events/dose-keypad';

test.each([
  ['a digit is appended', '5', 'mg', '0', '50'],
  ['a leading point gains a zero', '', 'mg', '.', '0.'],
  ['a second point is ignored', '0.5', 'mg', '.', '0.5'],
  ['backspace removes one character', '0.5', 'mg', 'backspace', '0.'],
  ['a full dose refuses a digit', '1234567890', 'mg', '1', '1234567890'],
  ['an energy has at most three digits', '150', 'J', '0', '150'],
] as const)('%s', (_title, dose, unit, key, expected) => {
  expect(applyDoseKey({ dose, unit }, key)).toBe(expected);
});
