import { cssInterop } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useHaptics } from '@/hooks/use-haptics';
import { MIN_TARGET_SIZE } from '@/lib/design/tokens';
import type { HapticType } from '@/lib/services/haptics';

import { useTapControl } from './PressProvider';

const LONG_PRESS_MS = 600;
const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'More options' }];

export interface PressTargetProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  role?: Role;
  /** The selected state of a tab, or the checked state of a radio, checkbox or switch. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isExpanded?: boolean;
  /** Set to false for keypads and steppers, where fast repeats are intended. */
  isDebounced?: boolean;
  haptic?: HapticType;
  className?: string;
  testID?: string;
  children?: ReactNode;
}

interface StyledPressTargetProps extends PressTargetProps {
  /** NativeWind resolves `className` to this. A control that sets it also sets `cssInterop`. */
  style?: StyleProp<ViewStyle>;
  cssInterop?: false;
}

/** The base of every control: it gives the 64-point minimum, the haptic and the debounce. */
export function PressTarget({
  label,
  onPress,
  onLongPress,
  role = 'button',
  isSelected,
  isDisabled = false,
  isExpanded,
  isDebounced = true,
  haptic = 'light',
  style,
  testID,
  children,
}: StyledPressTargetProps): ReactElement {
  const haptics = useHaptics();
  const control = useTapControl();

  function handlePress(event?: GestureResponderEvent): void {
    if (!control.acceptTap(event, isDebounced)) return;
    haptics.playHaptic(haptic);
    onPress();
  }

  function handleLongPress(): void {
    haptics.playHaptic('medium');
    onLongPress?.();
  }

  const pressable = (
    <Pressable
      cssInterop={false}
      testID={testID}
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'tab' || role === 'button' ? undefined : isSelected}
      aria-expanded={isExpanded}
      accessibilityActions={onLongPress && LONG_PRESS_ACTIONS}
      onAccessibilityAction={onLongPress && handleLongPress}
      disabled={isDisabled}
      onPressIn={onLongPress && (() => control.setIsLongPress(false))}
      onPress={handlePress}
      // An `active:` class would resolve every class again, on press and on release.
      style={({ pressed }) => [styles.minimumSize, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
  if (!onLongPress) return pressable;

  const longPress = Gesture.LongPress()
    .enabled(!isDisabled)
    .minDuration(LONG_PRESS_MS)
    // A gloved finger drifts, and a failed long-press would count as a press.
    .maxDistance(MIN_TARGET_SIZE)
    .runOnJS(true)
    .onStart(() => {
      control.setIsLongPress(true);
      handleLongPress();
    });
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      {pressable}
    </GestureDetector>
  );
}

cssInterop(PressTarget, { className: 'style' });

const styles = StyleSheet.create({
  minimumSize: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7, transform: [{ scaleX: 0.97 }, { scaleY: 0.97 }] },
});
