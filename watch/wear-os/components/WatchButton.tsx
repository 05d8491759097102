import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from '@/components/primitives/display/Icon';
import { PressTarget, type PressTargetProps } from '@/components/primitives/form/PressTarget';
import type { ColorToken } from '@/lib/design/tokens';
import { joinParts } from '@/lib/domain/text/text-format';

import { WatchText } from './WatchText';

const VARIANTS = {
  primary: { color: 'primary-foreground', classes: 'border-primary bg-primary' },
  neutral: { color: 'foreground', classes: 'border-neutral-border bg-neutral-fill' },
  drug: { color: 'drug', classes: 'border-drug-border bg-drug-fill' },
  shock: { color: 'white', classes: 'border-danger-solid bg-danger-solid' },
  stamped: { color: 'success', classes: 'border-success-border bg-success-fill' },
} satisfies Record<string, { color: ColorToken; classes: string }>;

interface WatchButtonProps extends Omit<PressTargetProps, 'children'> {
  variant: keyof typeof VARIANTS;
  icon?: IconName;
  caption?: string;
}

export function WatchButton({
  label,
  variant,
  icon,
  caption,
  className,
  ...props
}: WatchButtonProps): ReactElement {
  const { color, classes } = VARIANTS[variant];
  return (
    <PressTarget
      label={joinParts([label, caption], ', ')}
      className={twMerge('justify-center rounded-2xl border px-3 py-1', classes, className)}
      {...props}
    >
      <View className="flex-row items-center justify-center gap-1.5">
        {icon && <Icon name={icon} color={color} size={20} />}
        <WatchText color={color} className="shrink text-lg font-semibold leading-[22px]">
          {label}
        </WatchText>
      </View>
      {caption ? (
        <WatchText color={color} isTabular className="text-xs font-medium">
          {caption}
        </WatchText>
      ) : null}
    </PressTarget>
  );
}
