import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { PressTarget } from './PressTarget';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
type ExtraKey = '.' | 'T';
export type NumberPadKey = Digit | ExtraKey | 'backspace';

const DIGIT_ROWS: Digit[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const KEY_LABELS: Partial<Record<NumberPadKey, string>> = {
  '.': 'Decimal point',
  T: 'T, tube',
  backspace: 'Delete digit',
};

interface KeyProps {
  value: NumberPadKey;
  isDisabled?: boolean;
  onPress: (key: NumberPadKey) => void;
}

const Key = memo(function Key({ value, isDisabled, onPress }: KeyProps): ReactElement {
  const palette = usePalette();
  return (
    <PressTarget
      label={KEY_LABELS[value] ?? value}
      isDebounced={false}
      isDisabled={isDisabled}
      cssInterop={false}
      style={[styles.key, { backgroundColor: palette.border }, isDisabled && styles.disabledKey]}
      onPress={() => onPress(value)}
    >
      {value === 'backspace' ? (
        <Icon name="backspace-outline" size={28} />
      ) : (
        <Text maxFontSizeMultiplier={1.5} className="text-3xl font-medium">
          {value}
        </Text>
      )}
    </PressTarget>
  );
});

interface NumberPadProps {
  /** The key to the left of 0. Null shows a disabled decimal point. */
  extraKey?: ExtraKey | null;
  /** May change on every render: no key re-renders because of it. */
  onPressKey: (key: NumberPadKey) => void;
  /** The fourth column. A button is one row high, and with `flex-1` it takes the spare rows. */
  children: ReactNode;
}

/** The app's own keypad, 268 points high, because the system keyboard fails in gloves. */
export function NumberPad({ extraKey = '.', onPressKey, children }: NumberPadProps): ReactElement {
  const onPressKeyRef = useRef(onPressKey);
  useLayoutEffect(() => {
    onPressKeyRef.current = onPressKey;
  });
  const pressKey = useCallback((key: NumberPadKey) => onPressKeyRef.current(key), []);

  return (
    <View className="flex-row gap-1">
      <View className="flex-1 gap-1">
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} cssInterop={false} style={styles.row}>
            {digits.map((digit) => (
              <Key key={digit} value={digit} onPress={pressKey} />
            ))}
          </View>
        ))}
        <View cssInterop={false} style={styles.row}>
          <Key value={extraKey ?? '.'} isDisabled={extraKey === null} onPress={pressKey} />
          <Key value="0" onPress={pressKey} />
          <Key value="backspace" onPress={pressKey} />
        </View>
      </View>
      <View className="w-[28%] gap-1">{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: 4 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  disabledKey: { opacity: 0.4 },
});
