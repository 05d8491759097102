import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { joinParts } from '@/lib/domain/text/text-format';
import {
  getReadingTitle,
  READING_FIELDS,
  type ReadingField,
  READINGS,
} from '@/lib/domain/vitals/readings';
import { getVisibleError, type KeypadState } from './vitals-keypad';

const MAX_FONT_SCALE = 1.2;

interface ReadingTilesProps extends KeypadState {
  /** False where the keypad is not displayed. */
  hasCursor: boolean;
  onSelect: (field: ReadingField) => void;
}

function getBorderClasses(isActive: boolean, hasError: boolean): string {
  if (hasError) return isActive ? 'border-2 border-danger' : 'border border-danger';
  return isActive ? 'border-2 border-primary' : 'border border-border';
}

function ReadingTile({
  field,
  input,
  cursor,
  hasCursor,
  onSelect,
}: ReadingTilesProps & { field: ReadingField }): ReactElement {
  const { label, unit } = READINGS[field];
  const text = input[field];
  const error = getVisibleError(field, { input, cursor });
  const isActive = hasCursor && cursor.field === field;
  const isTextSelected = isActive && !cursor.isTyping && text !== '';
  return (
    <PressTarget
      role="radio"
      label={joinParts([getReadingTitle(field), text ? `${text} ${unit}` : 'empty', error], ', ')}
      isSelected={isActive}
      haptic="selection"
      isDebounced={false}
      className={`flex-1 justify-center rounded-xl ${isActive ? 'px-[9px]' : 'px-2.5'} ${error ? 'bg-danger-fill' : 'bg-card'} ${getBorderClasses(isActive, error !== null)}`}
      onPress={() => onSelect(field)}
    >
      <Text
        color={error ? 'danger' : 'muted'}
        maxFontSizeMultiplier={1.15}
        className="text-xs font-medium"
      >
        {label}
      </Text>
      <View className="min-h-[30px] flex-row flex-wrap items-center">
        <View className={`rounded ${isTextSelected ? 'bg-border' : ''}`}>
          <Text
            isTabular
            color={error ? 'danger' : 'foreground'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-2xl font-bold tracking-[-0.5px]"
          >
            {text}
          </Text>
        </View>
        {isActive && !isTextSelected && <View className="h-6 w-0.5 bg-primary" />}
        <View className="grow items-end pt-1.5">
          {error ? (
            <Icon name="alert-circle" color="danger" size={16} />
          ) : (
            <Text color="muted" maxFontSizeMultiplier={1} className="text-xs tracking-[-0.5px]">
              {unit}
            </Text>
          )}
        </View>
      </View>
    </PressTarget>
  );
}

export function ReadingTiles(props: ReadingTilesProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Reading to type">
      <TileGrid columnCount={3}>
        {READING_FIELDS.map((field) => (
          <ReadingTile key={field} field={field} {...props} />
        ))}
      </TileGrid>
    </View>
  );
}
