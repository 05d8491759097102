import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/primitives/display/Icon';
import { IconTile } from '@/components/primitives/display/IconTile';

import { WatchText } from '../components/WatchText';

interface MessageScreenProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function MessageScreen({ icon, title, children }: MessageScreenProps): ReactElement {
  return (
    <View accessible className="flex-1 items-center justify-center gap-1.5 px-7">
      <IconTile name={icon} />
      <WatchText className="text-lg font-semibold">{title}</WatchText>
      {children}
    </View>
  );
}
