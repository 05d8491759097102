import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { ToastType } from '@/hooks/use-toast';
import type { Tone } from '@/lib/design/tokens';

import type { IconName } from '../display/Icon';
import { Notice } from './Notice';

type ToastRenderer = (params: ToastConfigParams<unknown>) => ReactElement | null;

function createToastRenderer(tone: Tone, icon: IconName): ToastRenderer {
  return function renderToast({ isVisible, text1 = '', text2 }) {
    if (!isVisible) return null;
    // Touches pass through, so a toast never blocks the button beneath it.
    return (
      <View testID="toast" className="pointer-events-none w-full max-w-[560px] px-3">
        <Notice tone={tone} icon={icon} title={text1} message={text2} />
      </View>
    );
  };
}

const TOAST_CONFIG: Record<ToastType, ToastRenderer> = {
  success: createToastRenderer('success', 'check-circle'),
  warning: createToastRenderer('warning', 'alert'),
  error: createToastRenderer('danger', 'alert-circle'),
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} swipeable={false} topOffset={useSafeAreaInsets().top + 4} />;
}
