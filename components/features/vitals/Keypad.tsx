import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { Button } from '@/components/primitives/form/Button';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import type { KeypadKey } from './vitals-keypad';

const KEYS: KeypadKey[] = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '.', '0', 'backspace'];
const KEY_LABELS: Partial<Record<KeypadKey, string>> = {
  '.': 'Decimal point',
  backspace: 'Delete digit',
};

interface KeypadProps {
  hasDecimalPoint: boolean;
  onPressKey: (key: KeypadKey) => void;
  /** The primary button, placed below Next. */
  children: ReactNode;
}

export function Keypad({ hasDecimalPoint, onPressKey, children }: KeypadProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <TileGrid columnCount={3}>
          {KEYS.map((key) => {
            const isDisabled = key === '.' && !hasDecimalPoint;
            return (
              <PressTarget
                key={key}
                label={KEY_LABELS[key] ?? key}
                isDebounced={false}
                isDisabled={isDisabled}
                className={`flex-1 items-center justify-center rounded-xl bg-border ${isDisabled ? 'opacity-40' : ''}`}
                onPress={() => onPressKey(key)}
              >
                {key === 'backspace' ? (
                  <Icon name="backspace-outline" size={28} />
                ) : (
                  <Text maxFontSizeMultiplier={1.5} className="text-3xl font-medium">
                    {key}
                  </Text>
                )}
              </PressTarget>
            );
          })}
        </TileGrid>
      </View>
      <View className="w-[24%] gap-2">
        <Button
          label="Next"
          icon="arrow-right"
          size="stacked"
          isDebounced={false}
          className="flex-1"
          onPress={() => onPressKey('next')}
        />
        {children}
      </View>
    </View>
  );
}
