import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/design/tokens';

export function Dot({ color }: { color: ColorToken }): ReactElement {
  return <View className={`h-2 w-2 rounded-full bg-${color}`} />;
}
