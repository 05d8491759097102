import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { ConfirmationTextContext } from '@/hooks/use-confirmation';

import { Icon } from '../display/Icon';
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

/** A confirmation takes the subtitle's position while it lasts, so it covers nothing. */
function Subtitle({ text }: { text: string | undefined }): ReactElement | null {
  const confirmation = useContext(ConfirmationTextContext);
  if (confirmation) {
    return (
      <View testID="confirmation" className="flex-row items-center gap-1">
        <Icon name="check-circle" color="success" size={16} />
        <Text color="success" maxFontSizeMultiplier={1.3} className="shrink text-sm font-semibold">
          {confirmation}
        </Text>
      </View>
    );
  }
  if (!text) return null;
  return (
    <Text color="muted" maxFontSizeMultiplier={1.3} className="text-sm">
      {text}
    </Text>
  );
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
        <Subtitle text={subtitle} />
      </View>
      {children}
    </View>
  );
}
