import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { PressTarget } from './PressTarget';

export interface Segment<T> {
  value: T;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<T> {
  label: string;
  segments: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
  className?: string;
}

interface SegmentTabProps<T> {
  segment: Segment<T>;
  isSelected: boolean;
  onChange: (value: T) => void;
}

function SegmentTab<T>({ segment, isSelected, onChange }: SegmentTabProps<T>): ReactElement {
  const color = isSelected ? 'foreground' : 'muted';
  return (
    <PressTarget
      role="tab"
      label={segment.label}
      isSelected={isSelected}
      haptic="selection"
      isDebounced={false}
      onPress={() => onChange(segment.value)}
      className={twMerge(
        'grow items-center justify-center gap-0.5 border-t-[3px]',
        isSelected ? 'border-primary bg-card' : 'border-transparent',
      )}
    >
      {segment.icon && <Icon name={segment.icon} color={color} />}
      <Text
        color={color}
        maxFontSizeMultiplier={1.3}
        className={
          segment.icon ? 'text-xs font-medium tracking-[-0.5px]' : 'px-2 text-sm font-semibold'
        }
      >
        {segment.label}
      </Text>
    </PressTarget>
  );
}

/** Scrolls sideways rather than shrink a segment below the minimum target size. */
export function SegmentedControl<T>({
  label,
  segments,
  value,
  onChange,
  className,
}: SegmentedControlProps<T>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={twMerge('shrink-0 grow-0 rounded-xl bg-border', className)}
      contentContainerClassName="grow"
    >
      {segments.map((segment) => (
        <SegmentTab
          key={segment.label}
          segment={segment}
          isSelected={segment.value === value}
          onChange={onChange}
        />
      ))}
    </ScrollView>
  );
}
