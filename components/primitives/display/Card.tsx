import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

export const CARD_CLASSES = 'overflow-hidden rounded-2xl border border-border bg-card';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={twMerge(CARD_CLASSES, className)} {...props} />;
}
