import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAndroidStyles,
  withGradleProperties,
  withPlugins,
} from 'expo/config-plugins';

const SDK_VERSIONS = {
  // Wear OS 3.
  'android.minSdkVersion': '30',
  // From 36 the app stays visible in ambient mode, where its stopwatch would fall behind.
  'android.targetSdkVersion': '35',
};

const META_DATA = {
  'com.google.android.wearable.standalone': 'false',
  // The watch schedules its own on-scene alerts, so the phone's must not be mirrored to it.
  'com.google.android.wearable.notificationBridgeMode': 'NO_BRIDGING',
};

const withWatchManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch', 'android:required': 'true' } },
    ];
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [name, value] of Object.entries(META_DATA))
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    return modConfig;
  });

const withSdkVersions: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    for (const [name, value] of Object.entries(SDK_VERSIONS))
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, name, value);
    return modConfig;
  });

/** The template's launch window is white, which dazzles at night. */
const withBlackWindow: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    for (const name of ['AppTheme', 'Theme.App.SplashScreen']) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: { name },
        name: 'android:windowBackground',
        value: '@android:color/black',
      });
    }
    return modConfig;
  });

/** Turns the Android project of watch/wear-os into a Wear OS app that needs its phone. */
const withWearOs: ConfigPlugin = (config) =>
  withPlugins(config, [withWatchManifest, withSdkVersions, withBlackWindow]);

export default withWearOs;
