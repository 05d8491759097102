import type { GestureResponderEvent } from 'react-native';

import { createTapFilter } from '@/components/primitives/form/double-tap';

/** A tap at `x` on a control that spans 100 points from `left`. */
function createTap(x: number, left: number) {
  const bounds = { left, right: left + 100, top: 0, bottom: 64 };
  return {
    nativeEvent: { pageX: x, pageY: 30 },
    currentTarget: { getBoundingClientRect: () => bounds },
  } as GestureResponderEvent;
}

function tapFirstControl({ isDebounced = true } = {}) {
  const filter = createTapFilter();
  const [first, second] = [filter.createControl(), filter.createControl()];
  const unmountFirst = first.mount();
  second.mount();
  first.acceptTap(createTap(98, 0), isDebounced);
  jest.advanceTimersByTime(400);
  return { filter, first, second, unmountFirst };
}

beforeEach(() => jest.useFakeTimers());

test('a tap at the adjoining edge of a second control is accepted', () => {
  expect(tapFirstControl().second.acceptTap(createTap(110, 108), true)).toBe(true);
});

test('a second tap anywhere on the same control is ignored', () => {
  expect(tapFirstControl().first.acceptTap(createTap(10, 0), true)).toBe(false);
});

test('a second tap on the same control is accepted after 600 ms', () => {
  const { first } = tapFirstControl();
  jest.advanceTimersByTime(200);
  expect(first.acceptTap(createTap(98, 0), true)).toBe(true);
});

test('a tap on a control that the first tap uncovered is ignored', () => {
  const { second, unmountFirst } = tapFirstControl();
  unmountFirst();
  expect(second.acceptTap(createTap(110, 108), true)).toBe(false);
});

test('a tap on a control that the first tap mounted is ignored', () => {
  const control = tapFirstControl().filter.createControl();
  control.mount();
  expect(control.acceptTap(createTap(110, 108), true)).toBe(false);
});

test('a tap on a control that has moved under the finger is ignored', () => {
  expect(tapFirstControl().second.acceptTap(createTap(98, 0), true)).toBe(false);
});

test('a tap elsewhere is accepted although the first control has gone', () => {
  const { second, unmountFirst } = tapFirstControl();
  unmountFirst();
  expect(second.acceptTap(createTap(150, 108), true)).toBe(true);
});

test('a keypad key can be repeated at once', () => {
  const { first } = tapFirstControl({ isDebounced: false });
  expect(first.acceptTap(createTap(98, 0), false)).toBe(true);
});
