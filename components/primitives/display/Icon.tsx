import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/design/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

export const Icon = memo(function Icon({
  name,
  color = 'foreground',
  size = 24,
}: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
});
