import fc from 'fast-check';

import {
  applyKey,
  getVisibleError,
  type KeypadKey,
  type KeyResult,
  selectField,
} from '@/components/features/vitals/vitals-keypad';
import { READING_FIELDS, type ReadingField } from '@/lib/domain/vitals/readings';
import { createVitalsInput } from '@/lib/domain/vitals/vitals-input';
import { vitalsFormSchema } from '@/lib/validations/vitals-form';

const NAMED_KEYS: Record<string, KeypadKey> = { '>': 'next', '<': 'backspace', U: 'unrecordable' };

/** In `keys`, `>` is Next, `<` is backspace and `U` is Unrecordable. */
function pressKeys(field: ReadingField, keys: string, vitals = {}) {
  return [...keys].reduce<KeyResult>(
    (state, key) => applyKey(state, NAMED_KEYS[key] ?? (key as KeypadKey)),
    { input: createVitalsInput(vitals), cursor: selectField(field), outcome: 'accepted' },
  );
}

test('a full set is typed in field order', () => {
  expect(pressKeys('rr', '22>95>115>105>68>38.5').input).toMatchObject({
    rr: '22',
    spo2: '95',
    pulse: '115',
    sbp: '105',
    dbp: '68',
    tempC: '38.5',
  });
});

test('any sequence of in-range readings separated by Next is saved in order', () => {
  const optional = (min: number, max: number) => fc.option(fc.integer({ min, max }));
  const optionalTenths = (min: number, max: number) =>
    optional(min, max).map((tenths) => tenths && tenths / 10);
  const readings = fc
    .record({
      rr: fc.integer({ min: 0, max: 80 }),
      spo2: optional(50, 100),
      pulse: optional(0, 300),
      sbp: optional(30, 300),
      dbp: optional(10, 250),
      tempC: optionalTenths(250, 450),
      gcs: fc.option(
        fc.record(
          {
            eyes: fc.integer({ min: 1, max: 4 }),
            verbal: fc.constantFrom(1, 2, 3, 4, 5, 'T'),
            motor: fc.integer({ min: 1, max: 6 }),
          },
          { noNullPrototype: true },
        ),
      ),
      etco2Kpa: optionalTenths(0, 200),
      glucoseMmolL: optionalTenths(5, 500),
      painScore: optional(0, 10),
      leftPupilMm: optional(1, 9),
      rightPupilMm: optional(1, 9),
    })
    .filter(({ sbp, dbp }) => sbp === null || dbp === null || dbp < sbp);
  fc.assert(
    fc.property(readings, (expected) => {
      const gcsKeys = Object.values(expected.gcs ?? {}).join('');
      const { input } = pressKeys('rr', Object.values({ ...expected, gcs: gcsKeys }).join('>'));
      expect(vitalsFormSchema.parse(input)).toMatchObject({ ...expected });
    }),
    { numRuns: 300 },
  );
});

test('a value that no further digit can correct shows its error at once', () => {
  expect(getVisibleError('rr', pressKeys('rr', '95'))).toBe(
    'Respiratory rate must be 0–80, not 95.',
  );
});

test.each(['31', '300'])('typing %s does not advance the cursor', (keys) => {
  expect(pressKeys('pulse', keys).cursor.field).toBe('pulse');
});

test('Next after three digits advances by one field', () => {
  expect(pressKeys('rr', '18>100>88>').input).toMatchObject({ spo2: '100', pulse: '88', sbp: '' });
});

test('a full field refuses further digits', () => {
  expect(pressKeys('pulse', '1158')).toMatchObject({
    input: { pulse: '115', sbp: '' },
    outcome: 'rejected',
  });
});

test('a pulse of 310 stays in its field with an error', () => {
  const state = pressKeys('pulse', '310');
  expect(state).toMatchObject({ input: { pulse: '310' }, cursor: { field: 'pulse' } });
  expect(getVisibleError('pulse', state)).toBe('Pulse must be 0–300, not 310.');
});

test('digits typed after a rejected value change no field', () => {
  expect(pressKeys('pulse', '310105').input).toMatchObject({ pulse: '310', sbp: '' });
});

test('Next does not advance the cursor from an out-of-range value', () => {
  expect(pressKeys('rr', '95>')).toMatchObject({ cursor: { field: 'rr' }, outcome: 'rejected' });
});

test('Next skips an empty field', () => {
  expect(pressKeys('rr', '>').cursor.field).toBe('spo2');
});

test('Next on the last field finishes', () => {
  expect(pressKeys(READING_FIELDS.at(-1)!, '3>').outcome).toBe('finished');
});

test('a part-typed value below the range shows no error', () => {
  expect(getVisibleError('spo2', pressKeys('spo2', '9'))).toBeNull();
});

test('typing replaces the value of a newly selected field', () => {
  expect(pressKeys('pulse', '8', { pulse: 72 }).input.pulse).toBe('8');
});

test('backspace deletes one digit of a newly selected field', () => {
  expect(pressKeys('pulse', '<8', { pulse: 72 }).input.pulse).toBe('78');
});

test('backspace in an empty field leaves the previous field unchanged', () => {
  expect(pressKeys('pulse', '115><<').input.pulse).toBe('115');
});

test.each([
  ['pulse', '7.2', '72'],
  ['pulse', '72U', 'unrecordable'],
  ['pulse', 'UU', 'unrecordable'],
  ['pulse', 'U<', ''],
  ['pulse', 'U88', '88'],
  ['gcs', '1T11', '1T1'],
  ['tempC', '38..5', '38.5'],
  ['tempC', '38.', '38.'],
  ['tempC', '38.55', '38.5'],
] as const)('in %s, the keys %s give %s', (field, keys, expected) => {
  expect(pressKeys(field, keys).input[field]).toBe(expected);
});
