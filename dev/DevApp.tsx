import { type ReactElement, useState } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '@/app/App';
import { TABLET_MIN_WIDTH } from '@/lib/design/tokens';

import { BrowserSafeArea } from './BrowserSafeArea';
import type { DevServices } from './dev-services';
import { DevPanel } from './panel/DevPanel';

/** The app, with the control panel beside it on a wide window and over it on a narrow one. */
export function DevApp({ services }: { services: DevServices }): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  const isWide = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  return (
    <View className="flex-1 flex-row">
      <View testID="app" className="flex-1">
        <App
          key={launchCount}
          services={services}
          SafeArea={Platform.OS === 'web' ? BrowserSafeArea : undefined}
        />
      </View>
      {/* The handle fits in the screen padding, so it covers none of the app's controls. */}
      <Pressable
        role="button"
        aria-label="Open developer tools"
        testID="dev-handle"
        style={styles.handle}
        onPress={() => setIsPanelOpen(true)}
      />
      {isPanelOpen && (
        <View testID="dev-panel" style={isWide ? styles.sidePanel : StyleSheet.absoluteFill}>
          <DevPanel
            services={services}
            onRelaunch={() => setLaunchCount((count) => count + 1)}
            onClose={() => setIsPanelOpen(false)}
          />
        </View>
      )}
    </View>
  );
}

// Tailwind does not scan dev/, so that a release contains none of its styles.
const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '33%',
    width: 10,
    height: 64,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#8b5cf6',
  },
  sidePanel: { width: 360 },
});
