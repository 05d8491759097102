import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'SceneStamp',
  slug: 'scenestamp',
  description: 'Paramedic timing logger',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.scenestamp', supportsTablet: true },
  android: { package: 'app.scenestamp' },
  plugins: [
    'expo-font',
    '@react-native-community/datetimepicker',
    './plugins/with-printers',
    './plugins/with-watch',
  ],
};

export default config;
