import { type ReactElement, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { ScrollArea } from '../layout/ScrollArea';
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

const MAX_FULL_SIZE_LABEL_LENGTH = 10;

/** A long label under an icon is smaller, so that six segments fit in 390 points. */
function getLabelClasses({ icon, label }: Segment<unknown>): string {
  if (!icon) return 'px-2 text-sm font-semibold';
  if (label.length <= MAX_FULL_SIZE_LABEL_LENGTH) return 'text-xs font-medium';
  return 'px-0.5 text-[11px] font-medium leading-[16px] tracking-[-0.5px]';
}

function SegmentTab<T>({ segment, isSelected, onChange }: SegmentTabProps<T>): ReactElement {
  const color = isSelected ? 'primary-foreground' : 'muted';
  return (
    <PressTarget
      role="tab"
      label={segment.label}
      isSelected={isSelected}
      haptic="selection"
      isDebounced={false}
      onPress={() => onChange(segment.value)}
      className="grow items-center justify-center gap-0.5"
    >
      {isSelected && <View className="absolute inset-x-0 inset-y-1 rounded-xl bg-primary" />}
      {segment.icon && <Icon name={segment.icon} color={color} />}
      <Text color={color} maxFontSizeMultiplier={1.3} className={getLabelClasses(segment)}>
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
  const scrollView = useRef<ScrollView>(null);
  const position = segments.findIndex((segment) => segment.value === value) / (segments.length - 1);

  // Brings a selected segment near either end fully into view.
  useEffect(() => {
    if (position < 0.25) scrollView.current?.scrollTo({ x: 0 });
    if (position > 0.75) scrollView.current?.scrollToEnd();
  }, [position]);

  return (
    <ScrollArea
      ref={scrollView}
      horizontal
      role="tablist"
      aria-label={label}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      className={twMerge('overflow-hidden rounded-2xl bg-border', className)}
      contentContainerClassName={segments[0]?.icon ? 'grow' : 'grow px-1'}
    >
      {segments.map((segment) => (
        <SegmentTab
          key={segment.label}
          segment={segment}
          isSelected={segment.value === value}
          onChange={onChange}
        />
      ))}
    </ScrollArea>
  );
}
