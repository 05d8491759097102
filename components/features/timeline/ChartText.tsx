import type { ReactElement } from 'react';
import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import { usePalette } from '@/hooks/use-theme';
import { type ColorToken, FONT_FAMILIES } from '@/lib/design/tokens';

import { CHART_FONT_SIZE } from './chart-metrics';

const BASELINE_OFFSET = 4.5;

interface ChartTextProps {
  x: number;
  centerY: number;
  color: ColorToken;
  weight?: keyof typeof FONT_FAMILIES;
  anchor?: TextAnchor;
  children: string;
}

export function ChartText({
  x,
  centerY,
  color,
  weight = 'medium',
  anchor = 'start',
  children,
}: ChartTextProps): ReactElement {
  return (
    <SvgText
      x={x}
      y={centerY + BASELINE_OFFSET}
      fill={usePalette()[color]}
      fontFamily={FONT_FAMILIES[weight]}
      fontSize={CHART_FONT_SIZE}
      textAnchor={anchor}
    >
      {children}
    </SvgText>
  );
}
