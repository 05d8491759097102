import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const ICON_BACKGROUND = '#0f172a';
// The `background` tokens, so the splash screen matches the first frame.
const LIGHT_BACKGROUND = '#f1f5f9';
const DARK_BACKGROUND = '#020817';

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

/** Declared by Expo's template or by a library's manifest or plugin, and never used. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'SceneStamp',
  slug: 'scenestamp',
  description: 'Paramedic timing logger',
  version,
  platforms: ['ios', 'android'],
  experiments: { reactCompiler: true },
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: 'app.scenestamp',
    supportsTablet: true,
    // Allows Split View, for which Expo also enables every iPad orientation.
    requireFullScreen: false,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: true,
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
  },
  android: {
    package: 'app.scenestamp',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: ICON_BACKGROUND,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: isDevelopmentBuild
      ? UNUSED_ANDROID_PERMISSIONS
      : [...UNUSED_ANDROID_PERMISSIONS, 'android.permission.INTERNET'],
  },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle does not launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    [
      'expo-local-authentication',
      { faceIDPermission: 'Face ID unlocks completed jobs when the app lock is on.' },
    ],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        // Android masks the splash image to a circle of 192 dp.
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          icons: [
            {
              name: 'notification_icon',
              path: './assets/images/notification-icon.png',
              type: 'small',
            },
          ],
        },
      },
    ],
    ['./plugins/with-notification-sound', { soundPath: './assets/sounds/on_scene_alert.wav' }],
    // 10,000 jobs of 25 KB are 250 MB. This is a limit, not an allocation.
    ['./plugins/with-database-size', { sizeMb: 1024 }],
    './plugins/with-data-extraction-rules',
    './plugins/with-debug-internet-permission',
    './plugins/with-portrait-phones',
    './plugins/with-printers',
    './plugins/with-watch',
  ],
};

export default config;
