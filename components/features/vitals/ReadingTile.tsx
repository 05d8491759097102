import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatGcsComponents, GCS_TYPE } from '@/lib/domain/vitals/gcs';
import { getReadingTitle, type ReadingField, READINGS } from '@/lib/domain/vitals/readings';
import { findReadingError, UNRECORDABLE_TEXT } from '@/lib/domain/vitals/vitals-input';

import type { VitalsFormControls } from './use-vitals-form';
import { isPartTyped } from './vitals-keypad';

const MAX_LABEL_SCALE = 1.15;

interface ReadingTileProps {
  form: VitalsFormControls;
  field: ReadingField;
  /** False where the keypad is not displayed. */
  hasCursor: boolean;
}

interface TileText {
  label: string;
  value: string;
  /** The unit or, in the empty field under the cursor, the accepted range. */
  suffix: string;
  spokenValue: string;
}

function getGcsText(keys: string, isActive: boolean): TileText {
  const gcs = GCS_TYPE.parse(keys);
  const components = formatGcsComponents(keys);
  const value = gcs ? GCS_TYPE.formatValue(gcs) : '';
  return {
    label: keys || isActive ? `GCS ${components}` : 'GCS',
    value,
    // With a tube there is no total out of 15.
    suffix: gcs?.verbal === 'T' ? 'tube' : isActive && !gcs ? '3 keys' : READINGS.gcs.unit,
    spokenValue: keys ? joinParts([value, components], ', ') : 'empty',
  };
}

function getTileText(field: ReadingField, text: string, isActive: boolean): TileText {
  const { label, unit, type } = READINGS[field];
  if (text === UNRECORDABLE_TEXT)
    return { label, value: 'Unrecordable', suffix: '', spokenValue: text };
  if (field === 'gcs') return getGcsText(text, isActive);
  return {
    label,
    value: text,
    suffix: isActive && !text ? type.range : unit,
    spokenValue: text ? `${text} ${unit}` : 'empty',
  };
}

export function ReadingTile({ form, field, hasCursor }: ReadingTileProps): ReactElement {
  const isActive = useStore(form.viewStore, ({ cursor }) => hasCursor && cursor.field === field);
  const isTyping = useStore(form.viewStore, ({ cursor }) => isActive && cursor.isTyping);
  const { text, rangeError } = useWatch({
    control: form.control,
    compute: (input) => ({ text: input[field], rangeError: findReadingError(field, input) }),
  });
  const error = isPartTyped(field, text, isTyping) ? null : rangeError;
  const { label, value, suffix, spokenValue } = getTileText(field, text, isActive);
  const isUnrecordable = text === UNRECORDABLE_TEXT;
  const isTextSelected = isActive && !isTyping && value !== '';
  const activeBorder = isActive ? 'border-primary' : 'border-border';
  return (
    <PressTarget
      testID={isActive ? 'focused-field' : undefined}
      role="radio"
      label={joinParts([getReadingTitle(field), spokenValue, error], ', ')}
      isSelected={isActive}
      haptic="selection"
      isDebounced={false}
      className={`flex-1 justify-center rounded-xl ${isActive ? 'border-2 px-[7px]' : 'border px-2'} ${error ? 'border-danger bg-danger-fill' : `bg-card ${activeBorder}`}`}
      onPress={() => form.focusField(field)}
    >
      <Text
        color={error ? 'danger' : 'muted'}
        maxFontSizeMultiplier={field === 'gcs' ? 1 : MAX_LABEL_SCALE}
        className="text-xs font-medium"
      >
        {label}
      </Text>
      <View className="min-h-[30px] flex-row items-center">
        {value !== '' && (
          <Text
            isTabular
            color={error ? 'danger' : 'foreground'}
            maxFontSizeMultiplier={isUnrecordable ? 1 : MAX_LABEL_SCALE}
            className={`rounded tracking-[-0.5px] ${isUnrecordable ? 'text-sm font-semibold' : 'text-2xl font-bold'} ${isTextSelected ? 'bg-border' : ''}`}
          >
            {value}
          </Text>
        )}
        {isActive && !isTextSelected && <View className="h-6 w-0.5 bg-primary" />}
        <Text
          color="muted"
          maxFontSizeMultiplier={1}
          className="grow pt-1.5 text-right text-xs tracking-[-0.5px]"
        >
          {suffix}
        </Text>
      </View>
    </PressTarget>
  );
}
