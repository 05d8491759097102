import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';

import { Text } from '../display/Text';

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <ActivityIndicator aria-label={message} size="large" color={usePalette().muted} />
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
