import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { ColorToken } from '@/lib/design/tokens';
import { joinParts } from '@/lib/domain/text/text-format';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { PressTarget, type PressTargetProps } from './PressTarget';

const CONTENT_COLORS = {
  primary: 'primary-foreground',
  secondary: 'foreground',
  destructive: 'white',
  destructiveOutline: 'danger',
  ghost: 'foreground',
} satisfies Record<string, ColorToken>;

const SIZES = {
  /** A 64-point square with the icon above a short label. */
  compact: { labelClasses: 'text-xs font-semibold', iconSize: 24, maxFontScale: 1.15 },
  /** The icon above the label, for three or more buttons in a row. */
  stacked: { labelClasses: 'text-sm font-semibold', iconSize: 24, maxFontScale: 1.3 },
  regular: { labelClasses: 'font-semibold', iconSize: 22, maxFontScale: 1.5 },
  large: { labelClasses: 'text-2xl font-bold', iconSize: 28, maxFontScale: 1.5 },
};

const getButtonClasses = cva('items-center justify-center rounded-xl border', {
  variants: {
    variant: {
      primary: 'border-primary bg-primary',
      secondary: 'border-border bg-card',
      destructive: 'border-danger-solid bg-danger-solid',
      destructiveOutline: 'border-border bg-card',
      ghost: 'border-transparent',
    },
    size: {
      compact: 'gap-0.5 px-1',
      stacked: 'gap-0.5 px-1 py-1.5',
      regular: 'flex-row gap-2 px-3 py-1.5',
      large: 'min-h-20 flex-row gap-2.5 px-3 py-2',
    },
    isDisabled: { true: 'opacity-40' },
  },
});

export interface ButtonProps extends Omit<PressTargetProps, 'children'> {
  variant?: keyof typeof CONTENT_COLORS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Is displayed in place of `label`, which screen readers still read. */
  shortLabel?: string;
  /** A second line of text. */
  caption?: string;
  /** Shows only the icon. Screen readers still read `label`. */
  isIconOnly?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  size = 'regular',
  icon,
  shortLabel,
  caption,
  isIconOnly = false,
  className,
  ...props
}: ButtonProps): ReactElement {
  const color = CONTENT_COLORS[variant];
  const { labelClasses, iconSize, maxFontScale } = SIZES[size];
  return (
    <PressTarget
      label={joinParts([label, caption], ', ')}
      className={twMerge(
        getButtonClasses({ variant, size, isDisabled: props.isDisabled }),
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={isIconOnly ? 28 : iconSize} />}
      {!isIconOnly && (
        <View cssInterop={false} style={styles.labels}>
          <Text
            color={color}
            maxFontSizeMultiplier={maxFontScale}
            className={`text-center ${labelClasses}`}
          >
            {shortLabel ?? label}
          </Text>
          {caption ? (
            <Text
              color={color}
              maxFontSizeMultiplier={maxFontScale}
              className="text-center text-sm font-medium"
            >
              {caption}
            </Text>
          ) : null}
        </View>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({ labels: { flexShrink: 1 } });
