import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/design/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
}

export function IconTile({ name, tone = 'neutral' }: IconTileProps): ReactElement {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-xl border bg-${tone}-fill border-${tone}-border`}
    >
      <Icon name={name} color={tone} size={22} />
    </View>
  );
}
