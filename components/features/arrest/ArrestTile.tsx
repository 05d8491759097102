import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget, type PressTargetProps } from '@/components/primitives/form/PressTarget';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Tone } from '@/lib/design/tokens';

export interface ArrestTileProps extends Omit<PressTargetProps, 'children' | 'className'> {
  /** The visible text, where `label` is too long for a 64-point tile. */
  text: string;
  count?: number;
  tone?: Tone;
}

/** A square button whose size does not depend on its count or selection. */
export function ArrestTile({ text, count = 0, tone, ...props }: ArrestTileProps): ReactElement {
  const { hasLargeText, isTablet } = useWindowLayout();
  // The padding makes up for the thinner border, which would otherwise narrow the tile's flex basis.
  const borderClasses = props.isSelected
    ? 'border-2 border-primary'
    : `border px-px ${tone ? `border-${tone}-border` : 'border-border'}`;
  return (
    <PressTarget
      {...props}
      className={`flex-1 items-center justify-center rounded-xl ${tone ? `bg-${tone}-fill` : 'bg-card'} ${borderClasses}`}
    >
      <Text
        color={tone}
        maxFontSizeMultiplier={hasLargeText ? 1.3 : 1}
        className={`text-center font-semibold ${isTablet ? 'text-base' : 'text-sm leading-[16px] tracking-[-0.2px]'}`}
      >
        {text}
      </Text>
      {props.isSelected && (
        <View className="absolute left-0.5 top-0.5">
          <Icon name="check-circle" color="primary" size={14} />
        </View>
      )}
      {count > 0 && (
        <Text
          color={tone ?? 'muted'}
          maxFontSizeMultiplier={1}
          className="absolute right-1.5 top-0 text-xs font-semibold"
        >{`×${count}`}</Text>
      )}
    </PressTarget>
  );
}
