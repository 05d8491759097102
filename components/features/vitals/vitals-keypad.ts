import type { NumberPadKey } from '@/components/primitives/form/NumberPad';
import { READING_FIELDS, type ReadingField, READINGS } from '@/lib/domain/vitals/readings';
import {
  findReadingError,
  UNRECORDABLE_TEXT,
  type VitalsInput,
} from '@/lib/domain/vitals/vitals-input';

import { FIRST_PAGE_FIELDS } from './reading-pages';

export type KeypadKey = NumberPadKey | 'next' | 'unrecordable';

export interface KeypadCursor {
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

export function selectField(field: ReadingField): KeypadCursor {
  return { field, isTyping: false };
}

/** Selects the first empty field of the first page, which is where an interrupted entry continues. */
export function getInitialCursor(input: VitalsInput): KeypadCursor {
  return selectField(FIRST_PAGE_FIELDS.find((field) => input[field] === '') ?? 'rr');
}

function setText({ input, cursor: { field } }: KeypadState, text: string): KeyResult {
  return {
    input: { ...input, [field]: text },
    cursor: { field, isTyping: text !== UNRECORDABLE_TEXT },
    outcome: 'accepted',
  };
}

function typeCharacter(state: KeypadState, character: string): KeyResult {
  const { field, isTyping } = state.cursor;
  const text = (isTyping ? state.input[field] : '') + character;
  if (!READINGS[field].type.isPrefix(text)) return { ...state, outcome: 'rejected' };
  const result = setText(state, text);
  return getVisibleError(field, result) ? { ...result, outcome: 'rejected' } : result;
}

function advanceCursor({ input, cursor: { field } }: KeypadState): KeyResult {
  if (findReadingError(field, input))
    return { input, cursor: selectField(field), outcome: 'rejected' };
  const nextField = READING_FIELDS[READING_FIELDS.indexOf(field) + 1];
  return {
    input,
    cursor: selectField(nextField ?? field),
    outcome: nextField ? 'accepted' : 'finished',
  };
}

/** Only Next moves the cursor, so a key can never change a field that the user did not choose. */
export function applyKey(state: KeypadState, key: KeypadKey): KeyResult {
  const text = state.input[state.cursor.field];
  switch (key) {
    case 'next':
      return advanceCursor(state);
    case 'unrecordable':
      return setText(state, UNRECORDABLE_TEXT);
    case 'backspace':
      return setText(state, text === UNRECORDABLE_TEXT ? '' : text.slice(0, -1));
    default:
      return typeCharacter(state, key);
  }
}

/** True while it is too early to reject `text`, because the user is still typing it. */
export function isPartTyped(field: ReadingField, text: string, isTyping: boolean): boolean {
  return isTyping && READINGS[field].type.isPartial(text);
}

/** As `findReadingError`, but null while `field` is part-typed. */
export function getVisibleError(
  field: ReadingField,
  { input, cursor }: KeypadState,
): string | null {
  const isTyping = cursor.field === field && cursor.isTyping;
  return isPartTyped(field, input[field], isTyping) ? null : findReadingError(field, input);
}
