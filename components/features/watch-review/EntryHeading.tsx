import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/primitives/display/Icon';
import { IconTile } from '@/components/primitives/display/IconTile';
import { Text } from '@/components/primitives/display/Text';
import type { Tone } from '@/lib/design/tokens';

interface EntryHeadingProps {
  label: string;
  timeText: string;
  explanation: string;
  icon: IconName;
  tone: Tone;
}

export function EntryHeading({
  label,
  timeText,
  explanation,
  icon,
  tone,
}: EntryHeadingProps): ReactElement {
  return (
    <>
      <View accessible className="flex-row items-center gap-3">
        <IconTile name={icon} tone={tone} />
        <View className="flex-1">
          <Text className="text-lg font-semibold">{label}</Text>
          <Text isTabular className="text-sm font-medium">
            {timeText}
          </Text>
        </View>
      </View>
      <Text color="muted" className="text-sm">
        {explanation}
      </Text>
    </>
  );
}
