import type { ViewportSize } from '@playwright/test';

export interface DeviceOptions {
  fontScale: number;
  /** Android's three-button bar doubles the small phone's bottom inset. */
  navigationBar: 'gestures' | 'buttons';
}

/** The preview gives each size its system bar insets; see dev/BrowserSafeArea.tsx. */
export const VIEWPORTS = {
  smallPhone: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
} satisfies Record<string, ViewportSize>;
