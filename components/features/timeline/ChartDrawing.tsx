import type { ReactElement } from 'react';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';

import { usePalette } from '@/hooks/use-theme';
import { FONT_FAMILIES } from '@/lib/design/tokens';

import type { ChartCanvas } from './chart-canvas';

const BOX_RADIUS = 6;
const DASH_PATTERN = [3, 5];
/** From the middle of a line to its baseline, in ems. */
const BASELINE_OFFSET = 0.36;

export function ChartDrawing({ canvas }: { canvas: ChartCanvas }): ReactElement {
  const palette = usePalette();
  const { width, height, fontSize, lineHeight, boxes, strokes, labels } = canvas;
  return (
    <Svg width={width} height={height}>
      {boxes.map((box, index) => (
        <Rect
          key={index}
          {...box}
          rx={Math.min(BOX_RADIUS, box.width / 2)}
          fill={palette.success}
        />
      ))}
      {strokes.map((stroke, index) => (
        <Path
          key={index}
          d={stroke.path}
          fill="none"
          stroke={palette[stroke.color]}
          strokeWidth={stroke.width}
          strokeOpacity={stroke.opacity}
          strokeDasharray={stroke.isDashed ? DASH_PATTERN : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {labels.map(({ text, color, weight = 'medium', anchor = 'start', ...box }, index) => (
        <SvgText
          key={index}
          x={anchor === 'middle' ? box.left + box.width / 2 : box.left}
          y={box.top + lineHeight / 2 + BASELINE_OFFSET * fontSize}
          fill={palette[color]}
          fontFamily={FONT_FAMILIES[weight]}
          fontSize={fontSize}
          textAnchor={anchor}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}
