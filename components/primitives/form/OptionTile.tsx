import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { PressTarget } from './PressTarget';

export interface OptionTileProps {
  label: string;
  /** What screen readers read, where `label` is an abbreviation. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** Smaller text, for four or more words across a phone. */
  isCompact?: boolean;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  className?: string;
}

export function OptionTile({
  label,
  accessibilityLabel = label,
  icon,
  isCompact = false,
  isSelected,
  onPress,
  role = 'radio',
  className,
}: OptionTileProps): ReactElement {
  return (
    <PressTarget
      role={role}
      label={accessibilityLabel}
      isSelected={isSelected}
      haptic="selection"
      onPress={onPress}
      className={twMerge(
        'flex-1 items-center justify-center gap-0.5 rounded-xl bg-card py-1',
        isSelected ? 'border-2 border-primary' : 'border border-border',
        className,
      )}
    >
      {icon && <Icon name={icon} />}
      <Text
        maxFontSizeMultiplier={isCompact ? 1 : 1.3}
        className={`text-center font-semibold ${isCompact ? 'text-sm' : ''}`}
      >
        {label}
      </Text>
      {isSelected && (
        <View className="absolute right-1 top-1">
          <Icon name="check-circle" color="primary" size={14} />
        </View>
      )}
    </PressTarget>
  );
}
