import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { joinParts } from '@/lib/domain/text/text-format';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { PressTarget } from '../form/PressTarget';

const TOAST_DURATION_MS = 8000;

interface ToastHostProps {
  /** Keeps a toast until it is touched, so that no control moves while a finger is on its way. */
  isPersistent: boolean;
  children: ReactNode;
}

/** Shows errors above `children`. A toast's height is added to the top inset, so it covers nothing. */
export function ToastHost({ isPersistent, children }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [toastHeight, setToastHeight] = useState(0);

  function renderToast({
    isVisible,
    text1 = '',
    text2,
    hide,
  }: ToastConfigParams<unknown>): ReactNode {
    if (!isVisible) return null;
    return (
      <View
        testID="toast"
        className="w-full max-w-[560px] px-3 py-1"
        onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
      >
        <PressTarget
          label={joinParts(['Dismiss', text1, text2], ', ')}
          className="flex-row items-center gap-3 rounded-xl border border-danger-border bg-danger-fill px-3 py-1.5"
          onPress={() => hide()}
        >
          <Icon name="alert-circle" color="danger" />
          <View className="flex-1">
            <Text color="danger" maxFontSizeMultiplier={1.3} className="font-semibold">
              {text1}
            </Text>
            {text2 ? (
              <Text color="danger" maxFontSizeMultiplier={1.15} className="text-sm">
                {text2}
              </Text>
            ) : null}
          </View>
          <Icon name="close" color="danger" />
        </PressTarget>
      </View>
    );
  }

  return (
    <>
      <SafeAreaInsetsContext value={{ ...insets, top: insets.top + toastHeight }}>
        {children}
      </SafeAreaInsetsContext>
      <Toast
        config={{ error: renderToast, success: () => null }}
        swipeable={false}
        autoHide={!isPersistent}
        visibilityTime={TOAST_DURATION_MS}
        topOffset={insets.top}
        onHide={() => setToastHeight(0)}
      />
    </>
  );
}
