import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/primitives/display/Text';
import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/design/tokens';
import type { News2Band } from '@/lib/domain/vitals/news2';

interface News2ChipProps {
  text: string;
  /** Undefined for an incomplete set, which has no score. */
  band: News2Band | undefined;
}

const GLYPH_SIZE = 14;

/** A circle, a triangle, a diamond and an octagon, so that a band can be told without its colour. */
const GLYPH_PATHS: Record<News2Band, string> = {
  green: 'M7 1a6 6 0 1 0 0 12A6 6 0 0 0 7 1z',
  amber: 'M7 .5 14 13H0z',
  orange: 'M7 0l7 7-7 7-7-7z',
  red: 'M4.1 0h5.8L14 4.1v5.8L9.9 14H4.1L0 9.9V4.1zM6 3v5h2V3zm0 6.2v2h2v-2z',
};

export function getBandTextColor(band: News2Band): ColorToken {
  return band === 'amber' ? 'ink' : 'white';
}

export function News2Chip({ text, band }: News2ChipProps): ReactElement {
  const color = band ? getBandTextColor(band) : 'foreground';
  const palette = usePalette();
  return (
    <View
      testID="news2-chip"
      className={`max-w-full flex-row items-center gap-1.5 self-start rounded-xl px-2.5 py-1 ${band ? `bg-news2-${band}` : 'bg-border'}`}
    >
      {band && (
        <Svg style={{ flexShrink: 0 }} aria-hidden width={GLYPH_SIZE} height={GLYPH_SIZE}>
          <Path d={GLYPH_PATHS[band]} fill={palette[color]} fillRule="evenodd" />
        </Svg>
      )}
      <Text color={color} maxFontSizeMultiplier={1.5} className="shrink text-sm font-semibold">
        {text}
      </Text>
    </View>
  );
}
