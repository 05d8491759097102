import { TABLET_MIN_WIDTH } from '@/lib/design/tokens';

const SMALL_PHONE_MAX_HEIGHT = 700;

const INSETS = {
  phone: { top: 47, bottom: 34, left: 0, right: 0 },
  smallPhone: { top: 24, bottom: 24, left: 0, right: 0 },
  smallPhoneWithButtons: { top: 24, bottom: 48, left: 0, right: 0 },
  tablet: { top: 24, bottom: 20, left: 0, right: 0 },
};

export type Insets = typeof INSETS.phone;

/** `navigationBar` is "buttons" for Android's three-button bar. */
export function getDeviceInsets(
  { width, height }: { width: number; height: number },
  navigationBar: string | null,
): Insets {
  if (width >= TABLET_MIN_WIDTH) return INSETS.tablet;
  if (height > SMALL_PHONE_MAX_HEIGHT) return INSETS.phone;
  return navigationBar === 'buttons' ? INSETS.smallPhoneWithButtons : INSETS.smallPhone;
}
