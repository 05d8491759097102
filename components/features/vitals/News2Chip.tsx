import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import type { ColorToken } from '@/lib/design/tokens';
import type { News2Band } from '@/lib/domain/news2';

interface News2ChipProps {
  text: string;
  /** Undefined for an incomplete set, which has no score. */
  band: News2Band | undefined;
}

function getTextColor(band: News2Band | undefined): ColorToken {
  if (!band) return 'foreground';
  return band === 'amber' ? 'ink' : 'white';
}

export function News2Chip({ text, band }: News2ChipProps): ReactElement {
  return (
    <View
      testID="news2-chip"
      className={`max-w-full self-start rounded-xl px-2.5 py-1 ${band ? `bg-news2-${band}` : 'bg-border'}`}
    >
      <Text color={getTextColor(band)} className="text-sm font-semibold">
        {text}
      </Text>
    </View>
  );
}
