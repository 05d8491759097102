import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';
import { Button } from '../form/Button';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Adds a back button and makes the title smaller, as on a sub-screen. */
  onBack?: () => void;
  /** Action buttons, usually of size `compact`. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className={`min-h-20 flex-row items-center gap-2 py-2 pr-3 ${onBack ? '' : 'pl-4'}`}>
      {onBack && (
        <Button
          label="Back"
          icon="chevron-left"
          variant="ghost"
          isIconOnly
          className="-mr-2"
          onPress={onBack}
        />
      )}
      <View className="flex-1">
        <Text
          role="heading"
          maxFontSizeMultiplier={1.3}
          className={onBack ? 'text-xl font-semibold' : 'text-3xl font-bold'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text color="muted" maxFontSizeMultiplier={1.3} className="text-sm">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
