import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget, type PressTargetProps } from '@/components/primitives/form/PressTarget';
import { usePalette } from '@/hooks/use-theme';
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
  const palette = usePalette();
  const borderColor = tone ? palette[`${tone}-border`] : palette.border;
  const colors = {
    backgroundColor: tone ? palette[`${tone}-fill`] : palette.card,
    borderColor: props.isSelected ? palette.primary : borderColor,
  };
  return (
    <PressTarget
      {...props}
      cssInterop={false}
      style={[styles.tile, props.isSelected ? styles.selected : styles.unselected, colors]}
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
          className="text-xs font-semibold"
          style={styles.count}
        >{`×${count}`}</Text>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  selected: { borderWidth: 2 },
  // The padding makes up for the thinner border, which would otherwise narrow the tile's flex basis.
  unselected: { borderWidth: 1, paddingHorizontal: 1 },
  count: { position: 'absolute', top: 0, right: 6 },
});
