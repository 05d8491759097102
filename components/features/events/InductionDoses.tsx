import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useSettings } from '@/hooks/use-settings';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { joinParts } from '@/lib/domain/text/text-format';

import { SyringeStripe } from './SyringeStripe';
import type { EventForm } from './use-event-form';

const MAX_FULL_WIDTH_ROW_COUNT = 3;

interface DoseTileProps {
  form: EventForm;
  index: number;
  isSelected: boolean;
  isCompact: boolean;
  onSelect: (index: number) => void;
}

function DoseTile({ form, index, isSelected, isCompact, onSelect }: DoseTileProps): ReactElement {
  const { code, label, dose, unit } = useWatch({ control: form.control, name: `doses.${index}` });
  const color = useSettings(({ drugs }) => drugs.find((drug) => drug.code === code)?.color ?? null);
  const layoutClasses = isCompact
    ? 'grow basis-[30%] justify-center pl-3'
    : 'w-full flex-row items-center gap-2 pl-5';
  return (
    <PressTarget
      role="radio"
      label={`${label}, ${dose ? joinParts([dose, unit], ' ') : 'no dose'}`}
      isSelected={isSelected}
      haptic="selection"
      className={`overflow-hidden rounded-xl ${layoutClasses} ${isSelected ? 'border-2 border-primary' : 'border border-border'}`}
      onPress={() => onSelect(index)}
    >
      <SyringeStripe color={color} />
      <Text
        maxFontSizeMultiplier={isCompact ? 1 : 1.3}
        className={
          isCompact
            ? 'text-sm font-semibold leading-[16px] tracking-[-0.3px]'
            : 'flex-1 font-semibold'
        }
      >
        {label}
      </Text>
      <Text
        isTabular
        color={dose ? 'foreground' : 'muted'}
        maxFontSizeMultiplier={isCompact ? 1 : 1.15}
        className={isCompact ? 'text-xl font-bold' : 'text-3xl font-bold'}
      >
        {dose || '—'}
      </Text>
      <Text
        color="muted"
        maxFontSizeMultiplier={1}
        className={isCompact ? 'text-xs' : 'w-[92px] text-sm'}
      >
        {unit ?? 'no unit'}
      </Text>
    </PressTarget>
  );
}

interface InductionDosesProps {
  form: EventForm;
  doseCount: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** One row per drug, or three tiles across where rows would leave no room for the keypad. */
export function InductionDoses({
  form,
  doseCount,
  selectedIndex,
  onSelect,
}: InductionDosesProps): ReactElement {
  const isCompact = useWindowLayout().isShort || doseCount > MAX_FULL_WIDTH_ROW_COUNT;
  return (
    <View role="radiogroup" aria-label="Drug being typed" className="flex-row flex-wrap gap-1">
      {Array.from({ length: doseCount }, (_, index) => (
        <DoseTile
          key={index}
          form={form}
          index={index}
          isSelected={index === selectedIndex}
          isCompact={isCompact}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
