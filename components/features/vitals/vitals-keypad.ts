import type { NumberPadKey } from '@/components/primitives/form/NumberPad';
import { READING_FIELDS, type ReadingField, READINGS } from '@/lib/domain/vitals/readings';
import { findReadingError, type VitalsInput } from '@/lib/domain/vitals/vitals-input';

export type KeypadKey = NumberPadKey | 'next';

interface KeypadCursor {
  field: ReadingField;
  /** While false, the field's text is selected and the next character replaces it. */
  isTyping: boolean;
}

export interface KeypadState {
  input: VitalsInput;
  cursor: KeypadCursor;
}

export interface KeyResult extends KeypadState {
  /** `finished` means that Next was pressed on a valid last field. */
  outcome: 'accepted' | 'rejected' | 'finished';
}

function getNextField(field: ReadingField): ReadingField | undefined {
  return READING_FIELDS[READING_FIELDS.indexOf(field) + 1];
}

export function selectField(field: ReadingField): KeypadCursor {
  return { field, isTyping: false };
}

/** Selects the first empty field, which is where an interrupted entry continues. */
export function getInitialCursor(input: VitalsInput): KeypadCursor {
  return selectField(READING_FIELDS.find((field) => input[field] === '') ?? 'rr');
}

function setText({ input, cursor: { field } }: KeypadState, text: string): KeyResult {
  return {
    input: { ...input, [field]: text },
    cursor: { field, isTyping: true },
    outcome: 'accepted',
  };
}

function typeCharacter(state: KeypadState, character: string): KeyResult {
  const { field, isTyping } = state.cursor;
  const text = isTyping ? state.input[field] : '';
  if (!READINGS[field].type.isPrefix(text + character)) return { ...state, outcome: 'rejected' };

  const result = setText(state, text + character);
  return getVisibleError(field, result) ? { ...result, outcome: 'rejected' } : result;
}

function advanceCursor({ input, cursor: { field } }: KeypadState): KeyResult {
  if (findReadingError(field, input))
    return { input, cursor: selectField(field), outcome: 'rejected' };
  const nextField = getNextField(field);
  return {
    input,
    cursor: selectField(nextField ?? field),
    outcome: nextField ? 'accepted' : 'finished',
  };
}

export function applyKey(state: KeypadState, key: KeypadKey): KeyResult {
  if (key === 'next') return advanceCursor(state);
  if (key === 'backspace') return setText(state, state.input[state.cursor.field].slice(0, -1));
  return typeCharacter(state, key);
}

/** As `findReadingError`, but null while `field` is part-typed. */
export function getVisibleError(
  field: ReadingField,
  { input, cursor }: KeypadState,
): string | null {
  const isPartTyped =
    cursor.field === field && cursor.isTyping && READINGS[field].type.isPartial(input[field]);
  return isPartTyped ? null : findReadingError(field, input);
}
