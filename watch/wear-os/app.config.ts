import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'SceneStamp',
  slug: 'scenestamp-wear-os',
  version: '2.0.0',
  platforms: ['android'],
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  android: {
    // The data layer connects only apps with the same package name and signing key.
    package: 'app.scenestamp',
    // Google Play requires a version code that no build of the phone app uses.
    versionCode: 1_000_003,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: '../../assets/images/adaptive-icon.png',
      backgroundColor: '#0f172a',
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      // From Android 14 the permission above is denied by default, which would make alerts late.
      'android.permission.USE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'react-native-notify-kit',
      {
        android: {
          icons: [
            {
              name: 'notification_icon',
              // A copy of the phone's icon: this plugin rejects a path outside the project.
              path: './assets/notification-icon.png',
              type: 'small',
            },
          ],
        },
      },
    ],
    [
      '../../plugins/with-notification-sound',
      { soundPath: '../../assets/sounds/on_scene_alert.wav' },
    ],
    '../../plugins/with-data-extraction-rules',
    '../../plugins/with-debug-internet-permission',
    '../../plugins/with-wear-os',
  ],
};

export default config;
