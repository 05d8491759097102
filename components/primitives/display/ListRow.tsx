import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Tone } from '@/lib/design/tokens';
import { joinParts } from '@/lib/domain/text/text-format';

import { PressTarget, type PressTargetProps } from '../form/PressTarget';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface ListRowProps extends Omit<PressTargetProps, 'label' | 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  className,
  ...props
}: ListRowProps): ReactElement {
  // Large text needs the whole row's width to keep each word on one line.
  const { hasLargeText } = useWindowLayout();
  const isStacked = hasLargeText && trailing !== undefined;
  return (
    <PressTarget
      label={joinParts([title, subtitle], ', ')}
      className={twMerge(
        'gap-3 px-4 py-2.5',
        isStacked ? 'items-start' : 'flex-row items-center',
        className,
      )}
      {...props}
    >
      {icon && !hasLargeText && <IconTile name={icon} tone={tone} />}
      <View className={isStacked ? 'self-stretch' : 'flex-1'}>
        <Text maxFontSizeMultiplier={1.7} className="font-semibold">
          {title}
        </Text>
        {subtitle ? (
          <Text color="muted" className="text-sm">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? <Icon name="chevron-right" color="muted" />}
    </PressTarget>
  );
}
