import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <View role="alert" aria-live="assertive" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" color="danger" size={18} />
      <Text color="danger" className="flex-1 text-sm font-medium">
        {message}
      </Text>
    </View>
  );
}
